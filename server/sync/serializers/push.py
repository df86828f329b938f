from typing import Any

from rest_framework import serializers

from sync.changes import Entity, Operation
from sync.models import ChangeResult, ChangeStatus, RejectionCode
from sync.serializers.fields import EnumField
from sync.serializers.payloads import (
    ListPayloadSerializer,
    SettingsPayloadSerializer,
    TaskPayloadSerializer,
)


class ChangeSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    entityId = serializers.UUIDField(source="entity_id")
    op = EnumField(Operation.choices)
    createdAt = serializers.CharField(required=False, help_text="Not used by the server.")
    attempts = serializers.IntegerField(required=False, help_text="Not used by the server.")


class ListChangeSerializer(ChangeSerializer):
    entity = EnumField([Entity.LIST.value])
    payload = ListPayloadSerializer()


class TaskChangeSerializer(ChangeSerializer):
    entity = EnumField([Entity.TASK.value])
    payload = TaskPayloadSerializer()


class SettingsChangeSerializer(ChangeSerializer):
    """`entityId` is the id of the signed-in user."""

    entity = EnumField([Entity.SETTINGS.value])
    payload = SettingsPayloadSerializer()

    def validate_op(self, operation: str) -> str:
        if operation == Operation.DELETE:
            raise serializers.ValidationError("Settings cannot be deleted.")
        return operation


CHANGE_SERIALIZERS: dict[str, type[ChangeSerializer]] = {
    Entity.LIST.value: ListChangeSerializer,
    Entity.TASK.value: TaskChangeSerializer,
    Entity.SETTINGS.value: SettingsChangeSerializer,
}


class ChangeResultSerializer(serializers.Serializer[ChangeResult]):
    id = serializers.UUIDField(source="change_id")
    status = serializers.ChoiceField(ChangeStatus.choices)
    code = serializers.ChoiceField(RejectionCode.choices, allow_null=True)
    detail = serializers.CharField(required=False, allow_null=True)


class PushResponseSerializer(serializers.Serializer[Any]):
    results = ChangeResultSerializer(many=True)
