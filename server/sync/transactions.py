"""The locking protocol that makes `synced_at` order equal commit order for each user."""

from collections.abc import Collection, Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import AuthenticationFailed

from sharing.models import Membership
from sync.models import SyncState
from sync.notifications import notify_users


class UserDeletedError(AuthenticationFailed):
    """The account was deleted while the caller waited for its lock."""


@dataclass(frozen=True)
class SyncTransaction:
    # The value for every row and tombstone that the transaction writes.
    synced_at: datetime
    # The writer adds each user who can see one of those rows or tombstones.
    affected_user_ids: set[UUID] = field(default_factory=set)


@contextmanager
def open_sync_transaction(
    *, user_id: UUID, joined_list_id: UUID | None = None
) -> Iterator[SyncTransaction]:
    """Opens a transaction that locks `user_id` and every user who shares a list with them.

    Every write to synced data runs inside one. The members of `joined_list_id` are locked too.
    After the commit, the affected users' devices are told to pull.
    """
    while True:
        user_ids = _get_related_user_ids(user_id, joined_list_id)
        with transaction.atomic():
            last_synced_at = lock_sync_states(user_id=user_id, other_user_ids=user_ids)
            if not _get_related_user_ids(user_id, joined_list_id) <= user_ids:
                # A user joined in between. Locking them now would break the lock order.
                transaction.set_rollback(True)
                continue
            synced_at = max(timezone.now(), last_synced_at + timedelta(microseconds=1))
            sync_transaction = SyncTransaction(synced_at)
            yield sync_transaction
            _publish_transaction(sync_transaction)
            return


def lock_sync_states(*, user_id: UUID, other_user_ids: Collection[UUID] = ()) -> datetime:
    """Locks the users' `SyncState` rows in id order and returns the greatest `last_synced_at`."""
    last_synced_at_by_user = dict(
        SyncState.objects.select_for_update()
        .filter(user_id__in={user_id, *other_user_ids})
        .order_by("user_id")
        .values_list("user_id", "last_synced_at")
    )
    if user_id not in last_synced_at_by_user:
        raise UserDeletedError
    return max(last_synced_at_by_user.values())


def _get_related_user_ids(user_id: UUID, joined_list_id: UUID | None) -> set[UUID]:
    member_ids = Membership.objects.values_list("user_id", flat=True).distinct()
    list_ids = Membership.objects.filter(user_id=user_id).values("task_list_id")
    user_ids = {user_id, *member_ids.filter(task_list_id__in=list_ids)}
    if joined_list_id is not None:
        user_ids.update(member_ids.filter(task_list_id=joined_list_id))
    return user_ids


def _publish_transaction(sync_transaction: SyncTransaction) -> None:
    if user_ids := sync_transaction.affected_user_ids:
        SyncState.objects.filter(user_id__in=user_ids).update(
            last_synced_at=sync_transaction.synced_at
        )
        notify_users(user_ids=user_ids)
