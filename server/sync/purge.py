"""Permanent removal of rows whose retention period after deletion has ended."""

from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import Q

from sharing.memberships import delete_lists
from sharing.selectors import get_member_ids_by_list
from sync.models import RowEntity
from sync.tombstones import TombstoneKey, create_tombstones
from sync.transactions import SyncTransaction, open_sync_transaction
from tasks.models import Task, TaskList
from tasks.selectors import load_nodes, load_related_nodes
from tasks.services import delete_tasks
from tasks.tree import TaskNode, TaskTree

RETENTION_PERIOD = timedelta(days=30)


def get_owner_ids_to_purge(*, now: datetime) -> set[UUID]:
    """Returns the owners of lists that are expired or contain an expired task."""
    lists = TaskList.objects.filter(_build_expiry_filter(now))
    tasks = Task.objects.filter(_build_expiry_filter(now))
    return {
        *lists.values_list("owner_id", flat=True).distinct(),
        *tasks.values_list("task_list__owner_id", flat=True).distinct(),
    }


def purge_owner_rows(*, owner_id: UUID, now: datetime) -> None:
    """Replaces the expired lists and subtrees in the lists of `owner_id` with tombstones."""
    is_expired = _build_expiry_filter(now)
    with open_sync_transaction(user_id=owner_id) as sync_transaction:
        lists = TaskList.objects.filter(is_expired, owner_id=owner_id)
        delete_lists(lists=lists, sync_transaction=sync_transaction)
        roots = load_nodes(condition=is_expired & Q(task_list__owner_id=owner_id))
        _purge_subtrees(roots, sync_transaction)


def _purge_subtrees(roots: list[TaskNode], sync_transaction: SyncTransaction) -> None:
    tree = TaskTree([*roots, *load_related_nodes(ancestors_of=[], descendants_of=roots)])
    task_ids: set[UUID] = set()
    for root in sorted(roots, key=lambda node: node.depth):
        if root.id not in task_ids:
            task_ids.update(node.id for node in tree.iterate_subtree(root.id))
    member_ids_by_list = get_member_ids_by_list(list_ids={root.task_list_id for root in roots})
    keys = (
        TombstoneKey(user_id, RowEntity.TASK, task_id)
        for task_id in task_ids
        for user_id in member_ids_by_list[tree.nodes[task_id].task_list_id]
    )
    create_tombstones(keys=keys, sync_transaction=sync_transaction)
    delete_tasks(task_ids=task_ids)


def _build_expiry_filter(now: datetime) -> Q:
    return Q(deleted=True, delete_received_at__lte=now - RETENTION_PERIOD)
