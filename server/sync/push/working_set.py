"""Loads every row that a push needs with a fixed number of queries."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from functools import cached_property
from uuid import UUID

from django.db.models import Q

from accounts.models import User
from sharing.selectors import get_member_ids_by_list
from sync.changes import Change, Entity, InvalidChange
from sync.models import UNIX_EPOCH, UserSettings
from tasks.models import Task, TaskList
from tasks.selectors import load_nodes, load_related_nodes
from tasks.tree import TaskNode, TaskTree


@dataclass
class WorkingSet:
    """The rows that a push edits in memory. `lists` and `tasks` hold only accessible rows."""

    user: User
    synced_at: datetime
    # The `entityId` of every change. These rows are saved even if their change had no effect.
    named_ids: set[UUID]
    lists: dict[UUID, TaskList]
    tasks: dict[UUID, Task]
    inaccessible_list_ids: set[UUID]
    inaccessible_task_ids: set[UUID]
    member_ids_by_list: dict[UUID, set[UUID]]
    # Holds `tasks`, the parents that changes name, and the ancestors and subtrees that moves need.
    tree: TaskTree
    unshared_list_ids: set[UUID] = field(default_factory=set)
    recovery_list: TaskList | None = None

    @cached_property
    def settings(self) -> UserSettings:
        stored_settings = UserSettings.objects.filter(user=self.user).first()
        return stored_settings or UserSettings(user=self.user, updated_at=UNIX_EPOCH)

    def add_list(self, task_list: TaskList) -> None:
        self.lists[task_list.id] = task_list
        self.member_ids_by_list[task_list.id] = {self.user.id}
        self.named_ids.add(task_list.id)

    def add_task(self, task: Task) -> None:
        self.tasks[task.id] = task
        self.tree.add_node(task)


def load_working_set(
    *, user: User, changes: Sequence[Change | InvalidChange], synced_at: datetime
) -> WorkingSet:
    named_ids = {change.entity_id for change in changes if change.entity_id is not None}
    location_changes = [
        change for change in changes if isinstance(change, Change) and "parent_id" in change.values
    ]
    parent_ids = {change.values["parent_id"] for change in location_changes} - {None}
    stored_tasks = Task.objects.in_bulk(_get_entity_ids(changes, Entity.TASK))
    stored_parents = load_nodes(condition=Q(id__in=parent_ids))
    stored_lists = TaskList.objects.in_bulk(
        _get_entity_ids(changes, Entity.LIST)
        | {change.values["task_list_id"] for change in location_changes}
        | {task.task_list_id for task in stored_tasks.values()}
        | {parent.task_list_id for parent in stored_parents}
    )
    member_ids_by_list = get_member_ids_by_list(list_ids=stored_lists.keys())
    lists = {row.id: row for row in stored_lists.values() if user.id in member_ids_by_list[row.id]}
    tasks = {task.id: task for task in stored_tasks.values() if task.task_list_id in lists}
    parents = [parent for parent in stored_parents if parent.task_list_id in lists]
    return WorkingSet(
        user=user,
        synced_at=synced_at,
        named_ids=named_ids,
        lists=lists,
        tasks=tasks,
        inaccessible_list_ids=stored_lists.keys() - lists.keys(),
        inaccessible_task_ids=stored_tasks.keys() - tasks.keys(),
        member_ids_by_list=member_ids_by_list,
        tree=_load_tree(location_changes, tasks, parents),
    )


def _get_entity_ids(changes: Sequence[Change | InvalidChange], entity: Entity) -> set[UUID]:
    return {change.entity_id for change in changes if change.entity == entity and change.entity_id}


def _load_tree(
    location_changes: list[Change], tasks: dict[UUID, Task], parents: list[TaskNode]
) -> TaskTree:
    task_ids = {change.entity_id for change in location_changes}
    moved_tasks = [task for task in tasks.values() if task.id in task_ids]
    # A repeated id means that the batch moves a task that it also creates.
    if not moved_tasks and len(task_ids) == len(location_changes):
        return TaskTree([*parents, *tasks.values()])
    related_nodes = load_related_nodes(ancestors_of=parents, descendants_of=moved_tasks)
    return TaskTree([*related_nodes, *parents, *tasks.values()])
