import contextlib
import logging

from celery import shared_task
from django.conf import settings

from accounts.errors import InvalidTokenError, ProviderUnavailableError
from accounts.mail import create_deletion_message
from accounts.models import AppleCredential, User
from accounts.providers import apple
from accounts.sessions import delete_expired_sessions

logger = logging.getLogger(__name__)


# The delays add up to at most 255 s; an authorization code is valid for 300 s.
@shared_task(autoretry_for=(ProviderUnavailableError,), retry_backoff=True, max_retries=8)
def store_apple_credential(*, user_id: str, client_id: str, code: str) -> None:
    """Exchanges `code` for the refresh token that Apple requires us to revoke at deletion."""
    user = User.objects.filter(id=user_id).first()
    if user is None or client_id not in settings.APPLE_CLIENT_IDS:
        return
    try:
        refresh_token = apple.exchange_authorization_code(
            client_id=client_id, code=code, expected_subject=user.provider_subject
        )
    except InvalidTokenError:
        logger.warning("Apple rejected the authorization code of user_id=%s", user_id)
        return
    AppleCredential.objects.update_or_create(
        user=user, defaults={"client_id": client_id, "refresh_token": refresh_token}
    )


@shared_task
def revoke_apple_credentials() -> None:
    """Revokes the tokens of deleted accounts. A failed one remains for the next periodic run."""
    for credential in AppleCredential.objects.filter(user=None):
        try:
            with contextlib.suppress(InvalidTokenError):
                apple.revoke_refresh_token(
                    client_id=credential.client_id, refresh_token=credential.refresh_token
                )
        except ProviderUnavailableError as error:
            logger.warning("Revocation of credential_id=%s failed: %s", credential.pk, error)
        else:
            credential.delete()


# SMTPException is a subclass of OSError.
@shared_task(autoretry_for=(OSError,), retry_backoff=60, max_retries=10)
def send_deletion_confirmation(*, email: str, locale: str) -> None:
    create_deletion_message(email=email, locale=locale).send()


@shared_task
def purge_expired_sessions() -> None:
    delete_expired_sessions()
