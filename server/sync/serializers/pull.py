from typing import Any
from uuid import UUID

from rest_framework import serializers

from sync.models import UNIX_EPOCH
from sync.serializers.rows import (
    ListRowSerializer,
    MembershipSerializer,
    SettingsRowSerializer,
    TaskRowSerializer,
    TombstoneSerializer,
)

MAX_UUID = UUID("ffffffff-ffff-ffff-ffff-ffffffffffff")


class PullQuerySerializer(serializers.Serializer[Any]):
    since = serializers.DateTimeField(
        default=UNIX_EPOCH, help_text="`cursor.since` of the previous page, unmodified."
    )
    afterId = serializers.UUIDField(
        source="after_id", default=MAX_UUID, help_text="`cursor.afterId` of the previous page."
    )


class CursorSerializer(serializers.Serializer[Any]):
    since = serializers.DateTimeField()
    afterId = serializers.UUIDField(source="after_id")


class PullResponseSerializer(serializers.Serializer[Any]):
    lists = ListRowSerializer(many=True)
    tasks = TaskRowSerializer(many=True)
    memberships = MembershipSerializer(many=True, help_text="All memberships of `lists`.")
    settings = SettingsRowSerializer(allow_null=True)
    tombstones = TombstoneSerializer(many=True)
    cursor = CursorSerializer()
    hasMore = serializers.BooleanField(source="has_more")
