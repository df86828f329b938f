from sync.changes import Change, ChangeRejectedError
from sync.models import RejectionCode
from sync.push.merge import select_winning_values, write_values
from sync.push.working_set import WorkingSet
from tasks.models import TaskList


def apply_list_change(working_set: WorkingSet, change: Change) -> None:
    task_list = working_set.lists.get(change.entity_id) or _create_list(working_set, change)
    if "deleted" in change.values and task_list.owner_id != working_set.user.id:
        raise ChangeRejectedError(
            RejectionCode.FORBIDDEN, f"Only the owner can delete or restore listId={task_list.id}."
        )
    write_values(task_list, select_winning_values(task_list, change), updated_at=change.updated_at)
    if task_list.deleted and task_list.shared:
        task_list.shared = False
        working_set.unshared_list_ids.add(task_list.id)


def _create_list(working_set: WorkingSet, change: Change) -> TaskList:
    if not change.is_create or change.entity_id in working_set.inaccessible_list_ids:
        raise ChangeRejectedError(RejectionCode.NOT_FOUND, f"listId={change.entity_id} not found.")
    task_list = TaskList(id=change.entity_id, owner=working_set.user, updated_at=change.updated_at)
    working_set.add_list(task_list)
    return task_list
