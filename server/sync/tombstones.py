from collections import defaultdict
from collections.abc import Collection, Iterable, Iterator
from typing import NamedTuple
from uuid import UUID

from django.db.models import OuterRef, Subquery
from more_itertools import chunked

from sharing.models import Membership
from sync.models import RowEntity, Tombstone
from sync.transactions import SyncTransaction
from tasks.models import Task
from tasks.services import ROWS_PER_QUERY


class TombstoneKey(NamedTuple):
    user_id: UUID
    entity: str
    entity_id: UUID


def iterate_membership_keys(*, memberships: Collection[Membership]) -> Iterator[TombstoneKey]:
    """Yields a key for the list and for each task that each of `memberships` gives access to."""
    user_ids_by_list = defaultdict(list)
    for membership in memberships:
        user_ids_by_list[membership.task_list_id].append(membership.user_id)
        yield TombstoneKey(membership.user_id, RowEntity.LIST, membership.task_list_id)
    tasks = Task.objects.filter(task_list_id__in=user_ids_by_list.keys())
    for task_id, list_id in tasks.values_list("id", "task_list_id"):
        for user_id in user_ids_by_list[list_id]:
            yield TombstoneKey(user_id, RowEntity.TASK, task_id)


def create_tombstones(*, keys: Iterable[TombstoneKey], sync_transaction: SyncTransaction) -> None:
    """Records that the users of `keys` lost access to the rows of `keys`."""
    for chunk in chunked(keys, ROWS_PER_QUERY):
        Tombstone.objects.bulk_create(
            [Tombstone(**key._asdict(), synced_at=sync_transaction.synced_at) for key in chunk],
            update_conflicts=True,
            unique_fields=["entity_id", "entity", "user"],
            update_fields=["synced_at"],
        )
        sync_transaction.affected_user_ids.update(key.user_id for key in chunk)


def delete_tombstones(*, keys: Iterable[TombstoneKey]) -> None:
    """Deletes the tombstones of `keys`, whose users can see those rows again."""
    for chunk in map(set, chunked(keys, ROWS_PER_QUERY)):
        candidates = Tombstone.objects.filter(
            entity_id__in={key.entity_id for key in chunk}
        ).values_list("pk", *TombstoneKey._fields)
        Tombstone.objects.filter(
            pk__in=[pk for pk, *key in candidates if TombstoneKey(*key) in chunk]
        ).delete()


def delete_list_tombstones(*, user_id: UUID, list_id: UUID) -> None:
    """Deletes the tombstones of `user_id` for the list and for the tasks that are now in it."""
    tombstones = Tombstone.objects.filter(user_id=user_id)
    tombstones.filter(entity=RowEntity.LIST, entity_id=list_id).delete()
    current_list_id = Task.objects.filter(id=OuterRef("entity_id")).values("task_list_id")
    tombstones.alias(list_id=Subquery(current_list_id)).filter(
        entity=RowEntity.TASK, list_id=list_id
    ).delete()
