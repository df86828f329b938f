from django.db import transaction

from accounts import tasks
from accounts.models import MAX_DISPLAY_NAME_LENGTH, AuthProvider, User
from accounts.providers.identity import get_id_token_verifier
from accounts.sessions import SessionTokens, start_session
from api.jobs import enqueue_on_commit
from sharing.services import publish_display_name, remove_user_data
from sync.models import UserSettings


def sign_in(
    *,
    provider: AuthProvider,
    id_token: str,
    nonce: str,
    locale: str | None = None,
    display_name: str | None = None,
    authorization_code: str | None = None,
) -> SessionTokens:
    """Verifies `id_token`, creates or updates its user and starts a session.

    Only Apple's flow passes `display_name` and `authorization_code`. Apple sends the name once, so
    an absent value never replaces a stored one.
    """
    identity = get_id_token_verifier(provider)(id_token=id_token, nonce=nonce)
    profile = {
        "display_name": (identity.display_name or display_name or "")[:MAX_DISPLAY_NAME_LENGTH],
        "email": identity.verified_email,
        "locale": locale,
    }

    with transaction.atomic():
        previous_user = User.objects.filter(
            auth_provider=identity.provider, provider_subject=identity.subject
        ).first()
        user, _ = User.objects.update_or_create(
            auth_provider=identity.provider,
            provider_subject=identity.subject,
            defaults={field: value for field, value in profile.items() if value},
        )
        tokens = start_session(user=user)

    if previous_user and previous_user.display_name != user.display_name:
        publish_display_name(user=user)
    if authorization_code:
        enqueue_on_commit(
            tasks.store_apple_credential,
            user_id=str(user.id),
            client_id=identity.client_id,
            code=authorization_code,
        )
    return tokens


@transaction.atomic
def delete_account(*, user: User) -> None:
    """Deletes `user` with their lists, sessions and entitlements."""
    # Lock order: the sync locks, then the user's row. The latter blocks new rows that refer to it.
    remove_user_data(user=user)
    user = User.objects.select_for_update().get(id=user.id)
    locale = _get_preferred_locale(user)
    user.delete()

    if user.auth_provider == AuthProvider.APPLE:
        enqueue_on_commit(tasks.revoke_apple_credentials)
    if user.email:
        enqueue_on_commit(tasks.send_deletion_confirmation, email=user.email, locale=locale)


def _get_preferred_locale(user: User) -> str:
    """Returns the language chosen in Settings, or else the device's locale at the last sign-in."""
    language = UserSettings.objects.filter(user=user).values_list("language", flat=True).first()
    return language or user.locale
