"""Issues, rotates and revokes Stepwell's own tokens.

A refresh token carries its session's id and a generation number. It stays valid until a token of a
later generation is used, so a device that never received a refresh response can repeat the request.
"""

import contextlib
from dataclasses import dataclass

from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken

from accounts.errors import InvalidTokenError
from accounts.models import DeviceSession, User

SESSION_CLAIM = "sid"
GENERATION_CLAIM = "gen"


@dataclass(frozen=True, kw_only=True)
class SessionTokens:
    user: User
    access_token: str
    refresh_token: str


def start_session(*, user: User) -> SessionTokens:
    return _issue_tokens(DeviceSession.objects.create(user=user), generation=1)


def refresh_session(*, refresh_token: str) -> SessionTokens:
    """Rotates `refresh_token`. Reuse of a superseded token indicates theft and ends the session."""
    token = _decode_refresh_token(refresh_token)
    generation = token[GENERATION_CLAIM]
    sessions = DeviceSession.objects.filter(id=token[SESSION_CLAIM])

    updated_count = sessions.filter(generation__lte=generation).update(
        generation=generation, refreshed_at=timezone.now()
    )
    if updated_count == 0:
        sessions.delete()

    session = sessions.select_related("user").first()
    if session is None:
        raise InvalidTokenError
    return _issue_tokens(session, generation=generation + 1)


def end_session(*, refresh_token: str) -> None:
    """Revokes the session's tokens. An invalid `refresh_token` leaves nothing to revoke."""
    with contextlib.suppress(InvalidTokenError):
        token = _decode_refresh_token(refresh_token)
        DeviceSession.objects.filter(id=token[SESSION_CLAIM]).delete()


def delete_expired_sessions() -> None:
    DeviceSession.objects.filter(refreshed_at__lt=timezone.now() - RefreshToken.lifetime).delete()


def _decode_refresh_token(refresh_token: str) -> RefreshToken:
    try:
        return RefreshToken(refresh_token)  # type: ignore[arg-type]  # Annotated as Token upstream.
    except TokenError as error:
        raise InvalidTokenError from error


def _issue_tokens(session: DeviceSession, *, generation: int) -> SessionTokens:
    token = RefreshToken.for_user(session.user)
    token[SESSION_CLAIM] = str(session.id)
    token[GENERATION_CLAIM] = generation
    return SessionTokens(
        user=session.user, access_token=str(token.access_token), refresh_token=str(token)
    )
