"""Validates the body of a push item by item, so that one bad change does not block the rest."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from rest_framework import serializers

from api.exception_handler import format_error_detail
from sync.changes import Change, Entity, InvalidChange, Operation
from sync.serializers.push import CHANGE_SERIALIZERS, ChangeSerializer

MAX_CHANGES_PER_PUSH = 500


def parse_changes(body: object) -> list[Change | InvalidChange]:
    """Raises `ValidationError` only if `body` cannot be answered with one result per item."""
    if not isinstance(body, list) or len(body) > MAX_CHANGES_PER_PUSH:
        raise serializers.ValidationError(
            {"body": f"Expected an array of at most {MAX_CHANGES_PER_PUSH} changes."}
        )
    # Building a serializer costs more than running it, so one instance validates all items.
    serializers_by_entity = {
        entity: serializer_class() for entity, serializer_class in CHANGE_SERIALIZERS.items()
    }
    return [_parse_change(item, serializers_by_entity) for item in body]


def _parse_change(
    item: object, serializers_by_entity: Mapping[str, ChangeSerializer]
) -> Change | InvalidChange:
    if not isinstance(item, dict):
        raise serializers.ValidationError({"body": "Each change must be an object."})
    serializer = serializers_by_entity.get(str(item.get("entity")))
    if serializer is None:
        return _build_invalid_change(item, "entity: Not a valid choice.")
    try:
        data = serializer.run_validation(item)
    except serializers.ValidationError as error:
        return _build_invalid_change(item, format_error_detail(error.detail))
    values = data["payload"]
    updated_at = values.pop("updated_at")
    return Change(
        id=data["id"],
        entity=Entity(data["entity"]),
        entity_id=data["entity_id"],
        updated_at=updated_at,
        values={"deleted": True} if data["op"] == Operation.DELETE else values,
    )


def _build_invalid_change(item: dict[str, Any], detail: str) -> InvalidChange:
    change_id = _parse_uuid(item.get("id"))
    if change_id is None:
        raise serializers.ValidationError({"id": "Each change needs a valid UUID."})
    return InvalidChange(
        change_id, str(item.get("entity")), _parse_uuid(item.get("entityId")), detail
    )


def _parse_uuid(value: object) -> UUID | None:
    try:
        return UUID(str(value))
    except ValueError:
        return None
