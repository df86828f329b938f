from rest_framework.exceptions import NotAuthenticated
from rest_framework.request import Request

from accounts.models import User


def get_request_user(request: Request) -> User:
    """Returns `request.user`, narrowed to a signed-in user."""
    if not isinstance(request.user, User):
        raise NotAuthenticated
    return request.user
