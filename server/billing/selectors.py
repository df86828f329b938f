from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import Q, QuerySet
from django.utils import timezone

from billing.models import PREMIUM_STATUSES, Entitlement, Status

NO_PURCHASE_STATUS = "none"

RENEWAL_LEAD_TIME = timedelta(minutes=30)
PERIODIC_REFRESH_INTERVAL = timedelta(hours=6)
ON_DEMAND_REFRESH_INTERVAL = timedelta(minutes=1)
# A store retries a failed payment for up to 60 days, and Google Play pauses for up to 3 months.
MAX_RENEWAL_DELAY = timedelta(days=100)


@dataclass(frozen=True, kw_only=True)
class EntitlementSummary:
    """An account's Premium state. The defaults describe an account without purchases."""

    premium: bool = False
    status: str = NO_PURCHASE_STATUS
    product_id: str | None = None
    expires_at: datetime | None = None
    will_renew: bool = False
    store: str | None = None
    source: str | None = None


def get_entitlement_summary(*, user_id: UUID) -> EntitlementSummary:
    """Describes the user's best entitlement: one that grants Premium, then the last to expire."""
    entitlement = max(
        Entitlement.objects.filter(user_id=user_id),
        key=lambda candidate: (candidate.is_premium, candidate.expires_at),
        default=None,
    )
    if entitlement is None:
        return EntitlementSummary()

    is_premium = entitlement.is_premium
    has_lapsed = entitlement.status in PREMIUM_STATUSES and not is_premium
    return EntitlementSummary(
        premium=is_premium,
        status=Status.EXPIRED if has_lapsed else entitlement.status,
        product_id=entitlement.product_id,
        expires_at=entitlement.expires_at,
        will_renew=is_premium and entitlement.will_renew,
        store=entitlement.store,
        source=entitlement.source,
    )


def has_premium(*, user_id: UUID) -> bool:
    return get_entitlement_summary(user_id=user_id).premium


def get_due_entitlements() -> QuerySet[Entitlement]:
    """Returns the entitlements that are about to expire or have not been verified recently."""
    now = timezone.now()
    is_expiring = Q(status__in=PREMIUM_STATUSES, expires_at__lt=now + RENEWAL_LEAD_TIME)
    is_stale = Q(verified_at__lt=now - PERIODIC_REFRESH_INTERVAL)
    return _get_renewable_entitlements().filter(is_expiring | is_stale)


def get_recoverable_entitlements(*, user_id: UUID) -> QuerySet[Entitlement]:
    """Returns the user's entitlements that a request may refresh from the store."""
    verified_before = timezone.now() - ON_DEMAND_REFRESH_INTERVAL
    return _get_renewable_entitlements().filter(user_id=user_id, verified_at__lt=verified_before)


def _get_renewable_entitlements() -> QuerySet[Entitlement]:
    return Entitlement.objects.filter(expires_at__gt=timezone.now() - MAX_RENEWAL_DELAY)
