from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from billing.models import PREMIUM_STATUSES, Entitlement, Status

NO_PURCHASE_STATUS = "none"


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
