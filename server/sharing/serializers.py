from typing import Any

from rest_framework import serializers

from sharing.models import Invite


class InviteSerializer(serializers.Serializer[Invite]):
    code = serializers.CharField()
    expiresAt = serializers.DateTimeField(source="expires_at")


class JoinRequestSerializer(serializers.Serializer[Any]):
    code = serializers.CharField(
        max_length=100, help_text="Letter case, spaces and hyphens are ignored."
    )


class JoinResponseSerializer(serializers.Serializer[Any]):
    listId = serializers.UUIDField(source="list_id")
