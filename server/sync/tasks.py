from contextlib import suppress

from celery import shared_task
from django.utils import timezone

from sync.purge import get_owner_ids_to_purge, purge_owner_rows
from sync.transactions import UserDeletedError


@shared_task
def purge_deleted_rows() -> None:
    """Purges expired lists and tasks, in one transaction per list owner."""
    now = timezone.now()
    for owner_id in get_owner_ids_to_purge(now=now):
        # Deleting an account also removes its lists, so nothing is left to purge.
        with suppress(UserDeletedError):
            purge_owner_rows(owner_id=owner_id, now=now)
