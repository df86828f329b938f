"""Writes a working set with bulk queries."""

from datetime import datetime
from typing import TypeVar
from uuid import UUID

from sharing.memberships import stop_sharing_lists
from sharing.models import Membership, Role
from sync.models import RowEntity
from sync.push.working_set import WorkingSet
from sync.tombstones import TombstoneKey, create_tombstones, delete_tombstones
from sync.transactions import SyncTransaction
from tasks.models import Task, TaskList
from tasks.services import save_moved_nodes

RowT = TypeVar("RowT", TaskList, Task)


def save_working_set(*, working_set: WorkingSet, sync_transaction: SyncTransaction) -> None:
    _save_lists(working_set, sync_transaction)
    _save_tasks(working_set, sync_transaction)
    _save_moves(working_set, sync_transaction)
    _save_settings(working_set, sync_transaction)
    if working_set.unshared_list_ids:
        stop_sharing_lists(
            list_ids=working_set.unshared_list_ids, sync_transaction=sync_transaction
        )


def _save_lists(working_set: WorkingSet, sync_transaction: SyncTransaction) -> None:
    user = working_set.user
    lists = [row for row in working_set.lists.values() if row.id in working_set.named_ids]
    new_lists = _save_rows(TaskList, lists, sync_transaction.synced_at)
    Membership.objects.bulk_create(
        Membership(task_list=task_list, user=user, role=Role.OWNER) for task_list in new_lists
    )
    delete_tombstones(keys=(TombstoneKey(user.id, RowEntity.LIST, row.id) for row in new_lists))
    for task_list in lists:
        sync_transaction.affected_user_ids.update(working_set.member_ids_by_list[task_list.id])


def _save_tasks(working_set: WorkingSet, sync_transaction: SyncTransaction) -> None:
    tasks = [row for row in working_set.tasks.values() if row.id in working_set.named_ids]
    new_tasks = _save_rows(Task, tasks, sync_transaction.synced_at)
    delete_tombstones(
        keys=(
            TombstoneKey(user_id, RowEntity.TASK, task.id)
            for task in new_tasks
            for user_id in working_set.member_ids_by_list[task.task_list_id]
        )
    )
    for list_id in {task.task_list_id for task in tasks}:
        sync_transaction.affected_user_ids.update(working_set.member_ids_by_list[list_id])


def _save_moves(working_set: WorkingSet, sync_transaction: SyncTransaction) -> None:
    """Saves the descendants of moved tasks, and the tombstones of tasks that changed lists."""
    tree = working_set.tree
    save_moved_nodes(tree=tree, synced_at=sync_transaction.synced_at)
    revoked_keys: list[TombstoneKey] = []
    granted_keys: list[TombstoneKey] = []
    for task_id, original_position in tree.original_positions.items():
        old_member_ids = working_set.member_ids_by_list[original_position.list_id]
        new_member_ids = working_set.member_ids_by_list[tree.nodes[task_id].task_list_id]
        revoked_keys += _build_task_keys(task_id, old_member_ids - new_member_ids)
        granted_keys += _build_task_keys(task_id, new_member_ids - old_member_ids)
    create_tombstones(keys=revoked_keys, sync_transaction=sync_transaction)
    delete_tombstones(keys=granted_keys)


def _save_settings(working_set: WorkingSet, sync_transaction: SyncTransaction) -> None:
    user_id = working_set.user.id
    if user_id in working_set.named_ids and working_set.settings.field_timestamps:
        working_set.settings.synced_at = sync_transaction.synced_at
        working_set.settings.save()
        sync_transaction.affected_user_ids.add(user_id)


def _save_rows(model: type[RowT], rows: list[RowT], synced_at: datetime) -> list[RowT]:
    """Saves `rows` with `synced_at` and returns the ones that were inserted."""
    for row in rows:
        row.synced_at = synced_at
    new_rows = [row for row in rows if row._state.adding]
    # An upsert is several times faster than `bulk_update`, which builds a CASE per column.
    model.objects.bulk_create(
        [row for row in rows if not row._state.adding],
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=[field.name for field in model._meta.fields if not field.primary_key],
    )
    # No upsert here: it could overwrite a row that an unrelated user inserted concurrently.
    return model.objects.bulk_create(new_rows)


def _build_task_keys(task_id: UUID, user_ids: set[UUID]) -> list[TombstoneKey]:
    return [TombstoneKey(user_id, RowEntity.TASK, task_id) for user_id in user_ids]
