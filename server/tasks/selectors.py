from collections.abc import Collection

from django.db.models import Q

from tasks.models import Task
from tasks.tree import Node, TaskNode

# Past either limit, one query for the whole list is cheaper than more queries per level.
MAX_LEVEL_COUNT = 32
MAX_LEVEL_SIZE = 2_000


def load_nodes(*, condition: Q) -> list[TaskNode]:
    rows = Task.objects.filter(condition).values_list(
        "id", "parent_id", "task_list_id", "depth", "deleted"
    )
    return [TaskNode(*row) for row in rows]


def load_related_nodes(
    *, ancestors_of: Collection[Node], descendants_of: Collection[Node]
) -> list[TaskNode]:
    """Returns at least the ancestors and descendants of the given nodes, with possible repeats."""
    related_nodes: list[TaskNode] = []
    parents, children = ancestors_of, descendants_of
    for _ in range(MAX_LEVEL_COUNT):
        if len(children) > MAX_LEVEL_SIZE:
            break
        parent_ids = {node.parent_id for node in parents if node.parent_id}
        parents = load_nodes(condition=Q(id__in=parent_ids))
        children = load_nodes(condition=Q(parent_id__in={node.id for node in children}))
        related_nodes += [*parents, *children]
        if not parents and not children:
            return related_nodes
    list_ids = {node.task_list_id for node in (*ancestors_of, *descendants_of)}
    return load_nodes(condition=Q(task_list_id__in=list_ids))
