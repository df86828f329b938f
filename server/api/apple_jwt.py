from datetime import timedelta

import jwt
from django.utils import timezone

TOKEN_LIFETIME = timedelta(minutes=5)


def sign_apple_jwt(*, claims: dict[str, str], key_id: str, private_key: str) -> str:
    """Returns the short-lived JWT with which this server authenticates to an Apple API."""
    now = timezone.now()
    payload = {**claims, "iat": now, "exp": now + TOKEN_LIFETIME}
    return jwt.encode(payload, jwt.Key.load(private_key, "ES256"), headers={"kid": key_id})
