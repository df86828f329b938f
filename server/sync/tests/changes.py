"""Builds changes in their wire format."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4


def generate_id():
    return str(uuid4())


def format_time(**offset):
    """Returns the current time plus `offset` (arguments of `timedelta`) in the wire format."""
    return (
        (datetime.now(UTC) + timedelta(**offset))
        .isoformat(timespec="milliseconds")
        .replace("+00:00", "Z")
    )


def build_change(entity, entity_id, op="upsert", **payload):
    return {
        "id": generate_id(),
        "entity": entity,
        "entityId": entity_id,
        "op": op,
        "payload": {"updatedAt": format_time(), **payload},
        "createdAt": format_time(),
        "attempts": 0,
    }


def build_list_create(list_id=None, **payload):
    """The create is a day old, so that a test can date later edits in the past."""
    created_at = format_time(days=-1)
    defaults = {"title": "Home", "createdAt": created_at, "updatedAt": created_at}
    return build_change("list", list_id or generate_id(), **defaults | payload)


def build_task_create(list_id, parent_id=None, task_id=None, **payload):
    defaults = {
        "listId": list_id,
        "parentId": parent_id,
        "title": "Paint",
        "sortKey": "a0",
        "updatedAt": format_time(days=-1),
    }
    return build_change("task", task_id or generate_id(), **defaults | payload)


def build_task_edit(task_id, **payload):
    return build_change("task", task_id, **payload)


def build_move(task_id, list_id, parent_id=None, **payload):
    return build_task_edit(task_id, listId=list_id, parentId=parent_id, sortKey="a5", **payload)


def build_delete(entity, entity_id, **payload):
    return build_change(entity, entity_id, op="delete", **payload)
