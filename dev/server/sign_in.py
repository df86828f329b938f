"""Replaces Google and Apple: the ID token `test-<name>[-<suffix>]` signs in one user per token."""

import functools

from django.utils.text import slugify

from accounts.errors import InvalidTokenError
from accounts.models import MAX_SUBJECT_LENGTH, AuthProvider, User
from accounts.providers.identity import Identity

TOKEN_PREFIX = "test-"


def verify_test_token(*, provider: str, id_token: str, nonce: str) -> Identity:
    if not id_token.startswith(TOKEN_PREFIX) or len(id_token) > MAX_SUBJECT_LENGTH:
        raise InvalidTokenError
    name = id_token.removeprefix(TOKEN_PREFIX).partition("-")[0]

    # Both sign-in buttons reach the same account, which keeps the provider that created it.
    existing_user = User.objects.filter(provider_subject=id_token).first()
    return Identity(
        provider=existing_user.auth_provider if existing_user else provider,
        subject=id_token,
        client_id="dev",
        display_name=name.capitalize(),
        verified_email=f"{slugify(name) or 'user'}@example.com",
    )


verify_google_token = functools.partial(verify_test_token, provider=AuthProvider.GOOGLE)
verify_apple_token = functools.partial(verify_test_token, provider=AuthProvider.APPLE)
