"""Loads every row that a push needs with a fixed number of queries."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from functools import cached_property
from uuid import UUID

from accounts.models import User
from sharing.selectors import get_member_ids_by_list
from sync.changes import Change, InvalidChange
from sync.models import UNIX_EPOCH, UserSettings
from tasks.models import Task, TaskList
from tasks.tree import TaskTree, load_task_nodes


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
    # Holds `tasks` and the whole structure of each list that a move can involve.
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
    stored_tasks = Task.objects.in_bulk(
        named_ids | ({change.values["parent_id"] for change in location_changes} - {None})
    )
    stored_lists = TaskList.objects.in_bulk(
        named_ids
        | {change.values["task_list_id"] for change in location_changes}
        | {task.task_list_id for task in stored_tasks.values()}
    )
    member_ids_by_list = get_member_ids_by_list(list_ids=stored_lists.keys())
    lists = {
        list_id: task_list
        for list_id, task_list in stored_lists.items()
        if user.id in member_ids_by_list[list_id]
    }
    tasks = {task.id: task for task in stored_tasks.values() if task.task_list_id in lists}
    move_list_ids = _get_move_list_ids(location_changes, tasks) & lists.keys()
    return WorkingSet(
        user=user,
        synced_at=synced_at,
        named_ids=named_ids,
        lists=lists,
        tasks=tasks,
        inaccessible_list_ids=stored_lists.keys() - lists.keys(),
        inaccessible_task_ids=stored_tasks.keys() - tasks.keys(),
        member_ids_by_list=member_ids_by_list,
        tree=TaskTree([*load_task_nodes(list_ids=move_list_ids), *tasks.values()]),
    )


def _get_move_list_ids(location_changes: list[Change], tasks: dict[UUID, Task]) -> set[UUID]:
    """Returns the source and target lists of `location_changes`, or none if all are creates."""
    task_ids = {change.entity_id for change in location_changes}
    if len(task_ids) == len(location_changes) and task_ids.isdisjoint(tasks):
        return set()
    task_ids.update(change.values["parent_id"] for change in location_changes)
    list_ids = {change.values["task_list_id"] for change in location_changes}
    return list_ids | {task.task_list_id for task in tasks.values() if task.id in task_ids}
