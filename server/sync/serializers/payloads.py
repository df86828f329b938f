"""The fields that a device can write. Other keys, such as `shared` or `depth`, are ignored."""

from typing import Any

from rest_framework import serializers

from sync.models import Language, Theme
from sync.serializers.fields import EnumField, TextField, TimestampField, validate_deadline
from tasks.models import MAX_NOTES_LENGTH, MAX_SORT_KEY_LENGTH, MAX_TITLE_LENGTH, Color, Priority

MAX_INTEGER = 2**31 - 1


class PayloadSerializer(serializers.Serializer[Any]):
    updatedAt = TimestampField(source="updated_at")


class ListPayloadSerializer(PayloadSerializer):
    """The changed fields. A create has `title` and `createdAt`."""

    title = TextField(required=False, max_length=MAX_TITLE_LENGTH)
    color = EnumField(Color.choices, required=False, allow_null=True)
    createdAt = TimestampField(source="created_at", required=False)
    deleted = serializers.BooleanField(required=False)
    deletedAt = TimestampField(source="deleted_at", required=False, allow_null=True)


class TaskPayloadSerializer(PayloadSerializer):
    """The changed fields. A create has `listId`, `parentId`, `title` and `sortKey`."""

    listId = serializers.UUIDField(source="task_list_id", required=False)
    parentId = serializers.UUIDField(source="parent_id", required=False, allow_null=True)
    title = TextField(required=False, max_length=MAX_TITLE_LENGTH)
    notes = TextField(
        required=False,
        allow_null=True,
        allow_blank=True,
        trim_whitespace=False,
        max_length=MAX_NOTES_LENGTH,
    )
    sortKey = serializers.RegexField(
        r"^[0-9A-Za-z]+$", source="sort_key", required=False, max_length=MAX_SORT_KEY_LENGTH
    )
    done = serializers.BooleanField(required=False)
    completedAt = TimestampField(source="completed_at", required=False, allow_null=True)
    deadline = TimestampField(required=False, allow_null=True, validators=[validate_deadline])
    allDay = serializers.BooleanField(source="all_day", required=False)
    reminderOffsetMin = serializers.IntegerField(
        source="reminder_offset_min",
        required=False,
        allow_null=True,
        min_value=0,
        max_value=MAX_INTEGER,
    )
    priority = EnumField(Priority.choices, required=False)
    color = EnumField(Color.choices, required=False, allow_null=True)
    deleted = serializers.BooleanField(required=False)
    deletedAt = TimestampField(source="deleted_at", required=False, allow_null=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if "parent_id" in attrs and "task_list_id" not in attrs:
            raise serializers.ValidationError({"listId": "This field is required with parentId."})
        if "task_list_id" in attrs and "parent_id" not in attrs:
            raise serializers.ValidationError({"parentId": "This field is required with listId."})
        return attrs


class SettingsPayloadSerializer(PayloadSerializer):
    """The changed fields."""

    theme = EnumField(Theme.choices, required=False)
    dynamicColor = serializers.BooleanField(source="dynamic_color", required=False)
    accent = EnumField(Color.choices, required=False)
    language = EnumField(Language.choices, required=False, allow_null=True)
    speechLocale = serializers.RegexField(
        r"^[0-9A-Za-z_-]{2,35}$", source="speech_locale", required=False, allow_null=True
    )
    holidayCountry = serializers.RegexField(
        r"^[A-Z]{2}$", source="holiday_country", required=False, allow_null=True
    )
    defaultReminderMin = serializers.IntegerField(
        source="default_reminder_min",
        required=False,
        allow_null=True,
        min_value=0,
        max_value=MAX_INTEGER,
    )
    listOrder = serializers.ListField(
        source="list_order", required=False, child=serializers.UUIDField()
    )
