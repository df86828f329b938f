from http import HTTPStatus

import jwt
import requests
from django.conf import settings

from accounts.errors import InvalidTokenError, ProviderUnavailableError
from accounts.models import AuthProvider
from accounts.providers.identity import CLOCK_SKEW_SECONDS, Identity, create_identity
from accounts.providers.public_keys import get_public_keys
from api.apple_jwt import sign_apple_jwt

ISSUER_URL = "https://appleid.apple.com"


def verify_id_token(*, id_token: str, nonce: str) -> Identity:
    key_set = get_public_keys(f"{ISSUER_URL}/auth/keys")
    try:
        key_id = jwt.get_unverified_header(id_token)["kid"]
        claims = jwt.decode(
            id_token,
            jwt.PyJWKSet.from_dict(key_set)[key_id],
            algorithms=["RS256"],
            audience=settings.APPLE_CLIENT_IDS,
            issuer=ISSUER_URL,
            leeway=CLOCK_SKEW_SECONDS,
            options={"require": ["exp"]},
        )
    except (jwt.PyJWTError, KeyError) as error:
        raise InvalidTokenError from error
    return create_identity(provider=AuthProvider.APPLE, claims=claims, nonce=nonce)


def exchange_authorization_code(*, client_id: str, code: str, expected_subject: str) -> str:
    """Returns Apple's refresh token for `code`, which must belong to `expected_subject`."""
    form = {
        "grant_type": "authorization_code",
        "code": code,
        "redirect_uri": settings.AUTH_CALLBACK_URL,
    }
    tokens = _post_form("/auth/token", client_id=client_id, form=form).json()
    # This ID token comes directly from Apple over TLS, so its signature adds nothing.
    claims = jwt.decode(tokens["id_token"], options={"verify_signature": False})
    if claims["sub"] != expected_subject:
        raise InvalidTokenError
    return str(tokens["refresh_token"])


def revoke_refresh_token(*, client_id: str, refresh_token: str) -> None:
    form = {"token": refresh_token, "token_type_hint": "refresh_token"}
    _post_form("/auth/revoke", client_id=client_id, form=form)


def _post_form(path: str, *, client_id: str, form: dict[str, str]) -> requests.Response:
    client_secret = sign_apple_jwt(
        claims={"iss": settings.APPLE_TEAM_ID, "aud": ISSUER_URL, "sub": client_id},
        key_id=settings.APPLE_KEY_ID,
        private_key=settings.APPLE_PRIVATE_KEY,
    )
    try:
        response = requests.post(
            ISSUER_URL + path,
            data={**form, "client_id": client_id, "client_secret": client_secret},
            timeout=settings.HTTP_TIMEOUT_SECONDS,
        )
        is_bad_request = response.status_code == HTTPStatus.BAD_REQUEST
        error_code = response.json().get("error") if is_bad_request else None
    except requests.RequestException as error:
        raise ProviderUnavailableError from error

    if error_code == "invalid_grant":
        raise InvalidTokenError
    if not response.ok:
        raise ProviderUnavailableError(
            f"Apple answered {path} with status={response.status_code}, error={error_code}."
        )
    return response
