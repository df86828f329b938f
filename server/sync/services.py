from collections.abc import Sequence

from django.db import IntegrityError

from accounts.models import User
from sync.changes import Change, ChangeRejectedError, Entity, InvalidChange
from sync.models import ChangeResult, RejectionCode
from sync.push.list_changes import apply_list_change
from sync.push.merge import normalize_change
from sync.push.persistence import save_working_set
from sync.push.settings_changes import apply_settings_change
from sync.push.task_changes import apply_task_change
from sync.push.working_set import WorkingSet, load_working_set
from sync.transactions import open_sync_transaction

CHANGE_HANDLERS = {
    Entity.LIST: apply_list_change,
    Entity.TASK: apply_task_change,
    Entity.SETTINGS: apply_settings_change,
}


def push_changes(*, user: User, changes: Sequence[Change | InvalidChange]) -> list[ChangeResult]:
    """Applies `changes` in order in one transaction and returns one result for each."""
    try:
        return _apply_batch(user, changes)
    except IntegrityError:
        # Users who share no list share no lock, so both can insert one id. A retry sees the row.
        return _apply_batch(user, changes)


def _apply_batch(user: User, changes: Sequence[Change | InvalidChange]) -> list[ChangeResult]:
    with open_sync_transaction(user_id=user.id) as sync_transaction:
        stored_results = ChangeResult.objects.filter(
            user=user, change_id__in=[change.id for change in changes]
        )
        results = {result.change_id: result for result in stored_results}
        working_set = load_working_set(
            user=user, changes=changes, synced_at=sync_transaction.synced_at
        )
        for change in changes:
            if change.id not in results:
                results[change.id] = _apply_change(working_set, change)
        save_working_set(working_set=working_set, sync_transaction=sync_transaction)
        ChangeResult.objects.bulk_create(result for result in results.values() if result.pk is None)
    return [results[change.id] for change in changes]


def _apply_change(working_set: WorkingSet, change: Change | InvalidChange) -> ChangeResult:
    result = ChangeResult(user_id=working_set.user.id, change_id=change.id)
    if isinstance(change, InvalidChange):
        result.code, result.detail = RejectionCode.INVALID, change.detail
        return result
    handle_change = CHANGE_HANDLERS[change.entity]
    try:
        handle_change(working_set, normalize_change(change, synced_at=working_set.synced_at))
    except ChangeRejectedError as error:
        result.code, result.detail = error.code, str(error)
    return result
