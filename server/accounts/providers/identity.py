import hashlib
from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any, Protocol

from django.conf import settings
from django.utils.crypto import constant_time_compare
from django.utils.module_loading import import_string

from accounts.errors import InvalidTokenError

CLOCK_SKEW_SECONDS = 30


@dataclass(frozen=True, kw_only=True)
class Identity:
    """What a verified ID token says about its user."""

    provider: str
    subject: str
    client_id: str
    display_name: str | None
    verified_email: str | None


class IdTokenVerifier(Protocol):
    def __call__(self, *, id_token: str, nonce: str) -> Identity:
        """Raises InvalidTokenError or ProviderUnavailableError if `id_token` is not verified."""


def get_id_token_verifier(provider: str) -> IdTokenVerifier:
    verifier: IdTokenVerifier = import_string(settings.ID_TOKEN_VERIFIERS[provider])
    return verifier


def create_identity(*, provider: str, claims: Mapping[str, Any], nonce: str) -> Identity:
    """Reads the OpenID Connect `claims` of a token whose signature has been verified.

    The token must carry the hex SHA-256 of `nonce`. Only the app that started the sign-in knows
    `nonce`, so an intercepted token is unusable.
    """
    nonce_hash = hashlib.sha256(nonce.encode()).hexdigest()
    if not claims.get("sub") or not constant_time_compare(claims.get("nonce", ""), nonce_hash):
        raise InvalidTokenError

    # Apple sends this claim as either a boolean or a string.
    is_email_verified = claims.get("email_verified") in (True, "true")
    return Identity(
        provider=provider,
        subject=claims["sub"],
        client_id=claims["aud"],
        display_name=claims.get("name"),
        verified_email=claims.get("email") if is_email_verified else None,
    )
