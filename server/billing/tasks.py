from celery import shared_task

from billing.selectors import get_due_entitlements
from billing.services import refresh_entitlement


@shared_task
def refresh_due_entitlements() -> None:
    """Picks up renewals and refunds, with one job per entitlement so that workers share them."""
    for entitlement_id in get_due_entitlements().values_list("id", flat=True):
        refresh_entitlement_if_due.delay(entitlement_id=entitlement_id)


@shared_task(rate_limit="10/s")
def refresh_entitlement_if_due(*, entitlement_id: int) -> None:
    entitlement = get_due_entitlements().filter(id=entitlement_id).first()
    if entitlement is not None:
        refresh_entitlement(entitlement=entitlement)
