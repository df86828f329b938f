from sync.changes import Change, ChangeRejectedError
from sync.models import RejectionCode
from sync.push.merge import select_winning_values, write_values
from sync.push.working_set import WorkingSet


def apply_settings_change(working_set: WorkingSet, change: Change) -> None:
    if change.entity_id != working_set.user.id:
        raise ChangeRejectedError(
            RejectionCode.FORBIDDEN, f"entityId={change.entity_id} is not the caller's user id."
        )
    settings = working_set.settings
    write_values(settings, select_winning_values(settings, change), updated_at=change.updated_at)
