"""Bulk writes to subtrees. Callers hold a sync transaction."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from django.db.models import Case, F, Value, When
from more_itertools import chunked

from tasks.models import Task
from tasks.tree import TaskNode, TaskTree

# Bounds the memory and the parameter count of one statement.
ROWS_PER_QUERY = 5_000


def save_moved_nodes(*, tree: TaskTree, synced_at: datetime) -> None:
    """Stores the list and depth of each moved `TaskNode`. The caller saves `Task` instances."""
    for chunk in chunked(tree.original_positions.items(), ROWS_PER_QUERY):
        list_ids: dict[UUID, object] = {}
        depth_offsets: dict[UUID, object] = {}
        for task_id, original_position in chunk:
            node = tree.nodes[task_id]
            if isinstance(node, TaskNode):
                list_ids[task_id] = node.task_list_id
                depth_offsets[task_id] = node.depth - original_position.depth
        if list_ids:
            Task.objects.filter(id__in=list_ids.keys()).update(
                task_list_id=_build_case_expression(list_ids),
                depth=F("depth") + _build_case_expression(depth_offsets),
                synced_at=synced_at,
            )


def delete_tasks(*, task_ids: Iterable[UUID]) -> None:
    """Deletes the rows of `task_ids`, which must include all of their descendants."""
    for chunk in chunked(task_ids, ROWS_PER_QUERY):
        Task.objects.filter(id__in=chunk).delete()


def _build_case_expression(values_by_task: dict[UUID, object]) -> Case:
    """Returns a CASE with one branch per distinct value. The most common value is the default."""
    task_ids_by_value = defaultdict(list)
    for task_id, value in values_by_task.items():
        task_ids_by_value[value].append(task_id)
    default_value = max(task_ids_by_value, key=lambda value: len(task_ids_by_value[value]))
    del task_ids_by_value[default_value]
    branches = [When(id__in=ids, then=Value(value)) for value, ids in task_ids_by_value.items()]
    return Case(*branches, default=Value(default_value))
