import json
from collections.abc import Callable
from typing import Any

from cryptography import x509
from django.conf import settings
from django.core.checks import Error
from google.oauth2.service_account import Credentials
from jwt import PyJWTError

from api.apple_jwt import sign_apple_jwt


def check_credentials(**kwargs: Any) -> list[Error]:
    """Reports a key that cannot be parsed, which would otherwise fail the first purchase."""
    errors = []
    for name, (expected_format, parse) in CREDENTIAL_FORMATS.items():
        try:
            if value := getattr(settings, name):
                parse(value)
        except (ValueError, PyJWTError):
            errors.append(Error(f"{name} is not {expected_format}.", id="api.E001"))
    return errors


def _validate_apple_key(private_key: str) -> None:
    sign_apple_jwt(claims={}, key_id="", private_key=private_key)


def _validate_service_account(service_account_json: str) -> None:
    Credentials.from_service_account_info(json.loads(service_account_json))


CREDENTIAL_FORMATS: dict[str, tuple[str, Callable[[Any], object]]] = {
    "APPLE_PRIVATE_KEY": ("a .p8 private key", _validate_apple_key),
    "APP_STORE_PRIVATE_KEY": ("a .p8 private key", _validate_apple_key),
    "APP_STORE_ROOT_CERTIFICATE": ("a DER (.cer) certificate", x509.load_der_x509_certificate),
    "GOOGLE_PLAY_SERVICE_ACCOUNT": ("a service account's JSON key", _validate_service_account),
}
