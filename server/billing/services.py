import dataclasses
import logging
from datetime import datetime
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from accounts.models import User
from billing.errors import InvalidReceiptError, ReceiptInUseError, StoreUnavailableError
from billing.models import Entitlement, Source, Status, Store
from billing.selectors import get_entitlement_summary, get_recoverable_entitlements, has_premium
from billing.stores.client import Subscription, create_store_client
from billing.stores.google_play import PURCHASE_TOKEN_PATTERN
from sync.notifications import notify_users

logger = logging.getLogger(__name__)

# Base64 of `{"`, which starts every signed App Store transaction.
JWS_PREFIX = "eyJ"


def verify_receipt(
    *, user_id: UUID, receipt: str, store: str | None = None, source: str = Source.STORE
) -> None:
    """Assigns the subscription behind `receipt` to the user, in the state that the store reports.

    It is idempotent. Raises ReceiptInUseError if another account owns the subscription.
    """
    verified_at = timezone.now()
    subscription = create_store_client(store or _infer_store(receipt)).verify_receipt(receipt)
    if subscription.is_sandbox and not settings.ALLOW_SANDBOX_PURCHASES:
        raise InvalidReceiptError("This server does not accept sandbox purchases.")

    _record_subscription(subscription, user_id=user_id, source=source, verified_at=verified_at)
    _acknowledge_purchase(subscription)


def refresh_entitlement(*, entitlement: Entitlement) -> None:
    """Updates `entitlement` from its store. On failure it keeps its last known state."""
    verified_at = timezone.now()
    try:
        subscription = create_store_client(entitlement.store).fetch_subscription(
            purchase_id=entitlement.purchase_id, is_sandbox=entitlement.is_sandbox
        )
        _record_subscription(
            subscription,
            user_id=entitlement.user_id,
            source=entitlement.source,
            verified_at=verified_at,
        )
    except StoreUnavailableError as error:
        logger.warning("Refresh of entitlement_id=%s failed: %s", entitlement.pk, error)
    except (InvalidReceiptError, ReceiptInUseError):
        # An immediate retry would fail too: Google Play forgets a token 60 days after expiry.
        Entitlement.objects.filter(pk=entitlement.pk).update(verified_at=verified_at)
    else:
        _acknowledge_purchase(subscription)


def recover_premium(*, user_id: UUID) -> None:
    """If the user has no Premium, asks the stores whether a lapsed subscription was renewed."""
    if not has_premium(user_id=user_id):
        for entitlement in get_recoverable_entitlements(user_id=user_id):
            refresh_entitlement(entitlement=entitlement)


def _infer_store(receipt: str) -> Store:
    if PURCHASE_TOKEN_PATTERN.fullmatch(receipt) and not receipt.startswith(JWS_PREFIX):
        return Store.GOOGLE_PLAY
    return Store.APP_STORE


@transaction.atomic
def _record_subscription(
    subscription: Subscription, *, user_id: UUID, source: str, verified_at: datetime
) -> None:
    # The lock serializes this user's entitlement writes with each other and with account deletion.
    if not User.objects.select_for_update(no_key=True).filter(id=user_id).exists():
        return
    previous_summary = get_entitlement_summary(user_id=user_id)

    if subscription.replaced_purchase_id:
        # The user keeps the replaced purchase too, so that no other account can claim it.
        replaced = dataclasses.replace(
            subscription,
            purchase_id=subscription.replaced_purchase_id,
            status=Status.EXPIRED,
            expires_at=min(verified_at, subscription.expires_at),
            will_renew=False,
        )
        _save_entitlement(replaced, user_id=user_id, source=source, verified_at=verified_at)
    _save_entitlement(subscription, user_id=user_id, source=source, verified_at=verified_at)

    if get_entitlement_summary(user_id=user_id) != previous_summary:
        notify_users(user_ids=[user_id], topic="entitlement")


def _save_entitlement(
    subscription: Subscription, *, user_id: UUID, source: str, verified_at: datetime
) -> None:
    state = {
        "product_id": subscription.product_id,
        "status": subscription.status,
        "expires_at": subscription.expires_at,
        "will_renew": subscription.will_renew,
        "is_sandbox": subscription.is_sandbox,
        "source": source,
        "verified_at": verified_at,
    }
    # The unique constraint decides between two accounts that claim one purchase concurrently.
    entitlement, _ = Entitlement.objects.get_or_create(
        store=subscription.store,
        purchase_id=subscription.purchase_id,
        defaults={**state, "user_id": user_id},
    )
    if entitlement.user_id != user_id:
        raise ReceiptInUseError
    # A slow store response must not overwrite the result of a later request.
    Entitlement.objects.filter(pk=entitlement.pk, verified_at__lte=verified_at).update(**state)


def _acknowledge_purchase(subscription: Subscription) -> None:
    """A failure does not withhold Premium; the periodic refresh repeats the acknowledgement."""
    try:
        create_store_client(subscription.store).acknowledge_purchase(subscription)
    except (InvalidReceiptError, StoreUnavailableError) as error:
        logger.warning("Acknowledgement in store=%s failed: %s", subscription.store, error)
