from rest_framework.exceptions import AuthenticationFailed, NotAuthenticated
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.tokens import Token

from accounts.models import User
from accounts.sessions import SESSION_CLAIM


class DeviceSessionAuthentication(JWTAuthentication):
    """Accepts an access token only while its session exists, so sign-out takes effect at once."""

    def get_user(self, validated_token: Token) -> User:  # type: ignore[override]
        try:
            return User.objects.get(sessions__id=validated_token[SESSION_CLAIM])
        except (KeyError, User.DoesNotExist) as error:
            raise AuthenticationFailed from error


def get_request_user(request: Request) -> User:
    """Returns `request.user`, narrowed to a signed-in user."""
    if not isinstance(request.user, User):
        raise NotAuthenticated
    return request.user
