"""Last writer wins, per field."""

from datetime import datetime, timedelta
from typing import Any

from sync.changes import Change
from sync.models import UNIX_EPOCH
from tasks.models import SyncedRow

MICROSECOND = timedelta(microseconds=1)

# Fields that are only meaningful together share the timestamp of the field that they map to.
FIELD_GROUPS = {
    "task_list_id": "parent_id",
    "completed_at": "done",
    "all_day": "deadline",
    "deleted_at": "deleted",
    "delete_received_at": "deleted",
}
# Holds the timestamp of every field that has not been written since the row was created.
CREATE_KEY = "create"


def build_create_timestamps(change: Change) -> dict[str, int]:
    timestamp = _convert_to_microseconds(change.updated_at)
    # A delete wins over the create, even if the deleting device's clock is slow.
    return {CREATE_KEY: timestamp, "deleted": timestamp if "deleted" in change.values else 0}


def normalize_change(change: Change, *, synced_at: datetime) -> Change:
    """Caps the time of `change` at `synced_at` and fills in the values that the server derives."""
    updated_at = min(change.updated_at, synced_at)
    values = dict(change.values)
    if "done" in values:
        values.setdefault("completed_at", updated_at if values["done"] else None)
    deleted = values.pop("deleted", None)
    deleted_at = values.pop("deleted_at", None) or updated_at
    if deleted:
        values.update(deleted=True, deleted_at=deleted_at, delete_received_at=synced_at)
    elif deleted is False and not change.is_create:
        # In a create, `deleted: false` is only the default and must not compete with a delete.
        values.update(deleted=False, deleted_at=None, delete_received_at=None)
    return Change(change.id, change.entity, change.entity_id, updated_at, values)


def select_winning_values(row: SyncedRow, change: Change) -> dict[str, Any]:
    """Returns the values of `change` that are not older than the ones in `row`."""
    timestamp = _convert_to_microseconds(change.updated_at)
    create_timestamp = row.field_timestamps.get(CREATE_KEY, timestamp)
    return {
        name: value
        for name, value in change.values.items()
        if timestamp >= row.field_timestamps.get(FIELD_GROUPS.get(name, name), create_timestamp)
    }


def write_values(row: SyncedRow, values: dict[str, Any], *, updated_at: datetime) -> None:
    """Sets `values` on `row` in memory and records `updated_at` as their time."""
    timestamp = _convert_to_microseconds(updated_at)
    for name, value in values.items():
        setattr(row, name, value)
        row.field_timestamps[FIELD_GROUPS.get(name, name)] = timestamp
    row.updated_at = max(row.updated_at, updated_at)


def _convert_to_microseconds(value: datetime) -> int:
    return (value - UNIX_EPOCH) // MICROSECOND
