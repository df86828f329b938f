"""The rows of a pull.

These classes define the schema and, through `source`, the column behind each JSON field. A pull
reads those columns directly, because serializing 5,000 model instances is several times slower.
"""

from functools import cache
from typing import Any

from rest_framework import serializers

from sharing.models import Role
from sync.expressions import IsoTimestamp
from sync.models import Language, RowEntity, Theme
from tasks.models import Color, Priority

Row = dict[str, Any]


class RowSerializer(serializers.Serializer[Row]):
    def to_representation(self, instance: Row) -> Row:
        """Returns `instance`, which was read through `get_columns` and has its JSON keys."""
        return instance


@cache
def get_columns(serializer_class: type[RowSerializer]) -> dict[str, str | IsoTimestamp]:
    """Maps each JSON field name of `serializer_class` to the expression that reads its value."""
    columns: dict[str, str | IsoTimestamp] = {}
    for name, field in serializer_class().fields.items():
        lookup = "__".join(field.source_attrs)
        is_time = isinstance(field, serializers.DateTimeField)
        columns[name] = IsoTimestamp(lookup) if is_time else lookup
    return columns


class ListRowSerializer(RowSerializer):
    id = serializers.UUIDField()
    ownerId = serializers.UUIDField(source="owner_id")
    title = serializers.CharField()
    color = serializers.ChoiceField(Color.choices, allow_null=True)
    shared = serializers.BooleanField()
    createdAt = serializers.DateTimeField(source="created_at")
    updatedAt = serializers.DateTimeField(source="updated_at")
    deleted = serializers.BooleanField()
    deletedAt = serializers.DateTimeField(source="deleted_at", allow_null=True)


class TaskRowSerializer(RowSerializer):
    id = serializers.UUIDField()
    listId = serializers.UUIDField(source="task_list_id")
    parentId = serializers.UUIDField(source="parent_id", allow_null=True)
    title = serializers.CharField()
    notes = serializers.CharField(allow_null=True, allow_blank=True)
    sortKey = serializers.CharField(source="sort_key")
    done = serializers.BooleanField()
    completedAt = serializers.DateTimeField(source="completed_at", allow_null=True)
    deadline = serializers.DateTimeField(allow_null=True)
    allDay = serializers.BooleanField(source="all_day")
    reminderOffsetMin = serializers.IntegerField(source="reminder_offset_min", allow_null=True)
    priority = serializers.ChoiceField(Priority.choices)
    color = serializers.ChoiceField(Color.choices, allow_null=True)
    depth = serializers.IntegerField(help_text="0 at the top level of a list.")
    updatedAt = serializers.DateTimeField(source="updated_at")
    updatedBy = serializers.UUIDField(source="updated_by")
    deleted = serializers.BooleanField()
    deletedAt = serializers.DateTimeField(source="deleted_at", allow_null=True)


class MembershipSerializer(RowSerializer):
    listId = serializers.UUIDField(source="task_list_id")
    userId = serializers.UUIDField(source="user_id")
    role = serializers.ChoiceField(Role.choices)
    displayName = serializers.CharField(source="user.display_name", allow_null=True)
    joinedAt = serializers.DateTimeField(source="joined_at")


class SettingsRowSerializer(RowSerializer):
    theme = serializers.ChoiceField(Theme.choices)
    dynamicColor = serializers.BooleanField(source="dynamic_color")
    accent = serializers.ChoiceField(Color.choices)
    language = serializers.ChoiceField(Language.choices, allow_null=True)
    speechLocale = serializers.CharField(source="speech_locale", allow_null=True)
    holidayCountry = serializers.CharField(source="holiday_country", allow_null=True)
    defaultReminderMin = serializers.IntegerField(source="default_reminder_min", allow_null=True)
    listOrder = serializers.ListField(source="list_order", child=serializers.UUIDField())
    updatedAt = serializers.DateTimeField(source="updated_at")


class TombstoneSerializer(RowSerializer):
    entity = serializers.ChoiceField(RowEntity.choices)
    entityId = serializers.UUIDField(source="entity_id")
