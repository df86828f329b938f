from uuid import UUID

from sync.changes import Change, ChangeRejectedError
from sync.models import RejectionCode
from sync.push.merge import build_create_timestamps, select_winning_values, write_values
from sync.push.recovery import get_or_create_recovery_list
from sync.push.working_set import WorkingSet
from tasks.models import Task
from tasks.tree import Node, get_child_position


def apply_task_change(working_set: WorkingSet, change: Change) -> None:
    if task := working_set.tasks.get(change.entity_id):
        _update_task(working_set, task, change)
    elif change.is_create and change.entity_id not in working_set.inaccessible_task_ids:
        _create_task(working_set, change)
    else:
        raise ChangeRejectedError(RejectionCode.NOT_FOUND, f"taskId={change.entity_id} not found.")


def _create_task(working_set: WorkingSet, change: Change) -> None:
    """Creates the task under its parent, else at the top of its list, else in a recovery list."""
    parent = working_set.tree.nodes.get(change.values["parent_id"])
    list_id, depth = get_child_position(parent=parent, list_id=change.values["task_list_id"])
    if list_id not in working_set.lists:
        list_id = get_or_create_recovery_list(working_set).id
    location = {"task_list_id": list_id, "parent_id": parent.id if parent else None, "depth": depth}
    task = Task(
        id=change.entity_id,
        updated_at=change.updated_at,
        updated_by=working_set.user.id,
        field_timestamps=build_create_timestamps(change),
        **(change.values | location),
    )
    working_set.add_task(task)


def _update_task(working_set: WorkingSet, task: Task, change: Change) -> None:
    values = select_winning_values(task, change)
    if "parent_id" in values:
        _move_task(working_set, task, parent_id=values["parent_id"], list_id=values["task_list_id"])
        # The parent's list takes precedence over the list in the payload.
        values["task_list_id"] = task.task_list_id
    write_values(task, values, updated_at=change.updated_at)
    if values:
        task.updated_by = working_set.user.id


def _move_task(
    working_set: WorkingSet, task: Task, *, parent_id: UUID | None, list_id: UUID
) -> None:
    parent = _get_target_parent(working_set, task, parent_id) if parent_id else None
    position = get_child_position(parent=parent, list_id=list_id)
    target_list = working_set.lists.get(position.list_id)
    if target_list is None or target_list.deleted:
        raise ChangeRejectedError(
            RejectionCode.MOVE_TARGET_MISSING, f"listId={position.list_id} is deleted or not found."
        )
    source_list = working_set.lists[task.task_list_id]
    if target_list != source_list and source_list.owner_id != working_set.user.id:
        raise ChangeRejectedError(
            RejectionCode.MOVE_FORBIDDEN,
            f"Only the owner can move a task out of listId={source_list.id}.",
        )
    working_set.tree.move_subtree(task, parent_id=parent_id, position=position)


def _get_target_parent(working_set: WorkingSet, task: Task, parent_id: UUID) -> Node:
    if parent_id not in working_set.tree.nodes:
        raise ChangeRejectedError(
            RejectionCode.MOVE_TARGET_MISSING, f"parentId={parent_id} not found."
        )
    path = list(working_set.tree.iterate_path_to_root(parent_id))
    if any(node is task for node in path):
        raise ChangeRejectedError(
            RejectionCode.MOVE_CYCLE, f"parentId={parent_id} is in the subtree of taskId={task.id}."
        )
    if any(node.deleted for node in path):
        raise ChangeRejectedError(
            RejectionCode.MOVE_TARGET_MISSING, f"parentId={parent_id} is deleted."
        )
    return path[0]
