from django.conf import settings
from google.auth import jwt
from google.auth.exceptions import GoogleAuthError

from accounts.errors import InvalidTokenError
from accounts.models import AuthProvider
from accounts.providers.identity import CLOCK_SKEW_SECONDS, Identity, create_identity
from accounts.providers.public_keys import get_public_keys

CERTIFICATES_URL = "https://www.googleapis.com/oauth2/v1/certs"
ISSUERS = ("https://accounts.google.com", "accounts.google.com")


def verify_id_token(*, id_token: str, nonce: str) -> Identity:
    # google-auth's verify_oauth2_token would download the certificates for every token.
    certificates = get_public_keys(CERTIFICATES_URL)
    try:
        claims = jwt.decode(
            id_token,
            certs=certificates,
            audience=settings.GOOGLE_CLIENT_IDS,
            clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
        )
    except (GoogleAuthError, ValueError, RecursionError) as error:
        raise InvalidTokenError from error
    if claims.get("iss") not in ISSUERS:
        raise InvalidTokenError
    return create_identity(provider=AuthProvider.GOOGLE, claims=claims, nonce=nonce)
