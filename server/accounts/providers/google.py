import functools
import json

import requests
from cachecontrol import CacheControl
from django.conf import settings
from google.auth.exceptions import GoogleAuthError, TransportError
from google.auth.transport.requests import Request
from google.oauth2.id_token import verify_oauth2_token

from accounts.errors import InvalidTokenError, ProviderUnavailableError
from accounts.models import AuthProvider
from accounts.providers.identity import CLOCK_SKEW_SECONDS, Identity, create_identity


@functools.cache
def get_certificate_transport() -> Request:
    """google-auth requests the certificates for every token; this transport caches them."""
    return Request(CacheControl(requests.Session()))


def verify_id_token(*, id_token: str, nonce: str) -> Identity:
    try:
        claims = verify_oauth2_token(
            id_token,
            functools.partial(get_certificate_transport(), timeout=settings.HTTP_TIMEOUT_SECONDS),
            audience=settings.GOOGLE_CLIENT_IDS,
            clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
        )
    except (TransportError, json.JSONDecodeError) as error:
        raise ProviderUnavailableError from error
    except (GoogleAuthError, ValueError, RecursionError) as error:
        raise InvalidTokenError from error
    return create_identity(provider=AuthProvider.GOOGLE, claims=claims, nonce=nonce)
