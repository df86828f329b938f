from datetime import UTC, datetime

from django.conf import settings
from django.core.serializers.json import DjangoJSONEncoder
from django.db import models

from tasks.models import Color, SyncedRow

UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


class Theme(models.TextChoices):
    SYSTEM = "system"
    LIGHT = "light"
    DARK = "dark"
    BLACK = "black"


class Language(models.TextChoices):
    ENGLISH = "en"
    TURKISH = "tr"
    GERMAN = "de"
    FRENCH = "fr"
    SPANISH = "es"
    PORTUGUESE = "pt"
    RUSSIAN = "ru"
    HINDI = "hi"
    INDONESIAN = "id"
    ARABIC = "ar"
    JAPANESE = "ja"
    KOREAN = "ko"


class RowEntity(models.TextChoices):
    LIST = "list"
    TASK = "task"


class ChangeStatus(models.TextChoices):
    APPLIED = "applied"
    REJECTED = "rejected"


class RejectionCode(models.TextChoices):
    INVALID = "invalid"
    NOT_FOUND = "not_found"
    FORBIDDEN = "forbidden"
    MOVE_CYCLE = "move_cycle"
    MOVE_TARGET_MISSING = "move_target_missing"
    MOVE_FORBIDDEN = "move_forbidden"


class SyncState(models.Model):
    """One row per user. Its row lock serializes all reads and writes of that user's data."""

    user = models.OneToOneField(settings.AUTH_USER_MODEL, models.CASCADE, primary_key=True)
    last_synced_at = models.DateTimeField(default=UNIX_EPOCH)

    def __str__(self) -> str:
        return f"SyncState user_id={self.user_id}"


class UserSettings(SyncedRow):
    """The settings that follow an account. Null means the device's default, or no reminder."""

    user = models.OneToOneField(settings.AUTH_USER_MODEL, models.CASCADE, primary_key=True)
    theme = models.CharField(max_length=16, choices=Theme, default=Theme.SYSTEM)
    dynamic_color = models.BooleanField(default=False)
    accent = models.CharField(max_length=16, choices=Color, default=Color.TEAL)
    language = models.CharField(max_length=2, choices=Language, null=True)
    speech_locale = models.CharField(max_length=35, null=True)
    holiday_country = models.CharField(max_length=2, null=True)
    default_reminder_min = models.PositiveIntegerField(null=True, default=30)
    list_order = models.JSONField(default=list, encoder=DjangoJSONEncoder)

    def __str__(self) -> str:
        return f"UserSettings user_id={self.user_id}"


class ChangeResult(models.Model):
    """The outcome of a pushed change, returned again when the change is resent."""

    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, related_name="+", db_index=False
    )
    change_id = models.UUIDField()
    code = models.CharField(max_length=32, choices=RejectionCode, null=True)
    detail = models.TextField(null=True)

    class Meta:
        constraints = (
            models.UniqueConstraint(name="changeresult_is_unique", fields=["user", "change_id"]),
        )

    def __str__(self) -> str:
        return f"ChangeResult change_id={self.change_id}"

    @property
    def status(self) -> ChangeStatus:
        return ChangeStatus.APPLIED if self.code is None else ChangeStatus.REJECTED


class Tombstone(models.Model):
    """Records that `user` can no longer see a list or task."""

    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, related_name="+", db_index=False
    )
    entity = models.CharField(max_length=8, choices=RowEntity)
    entity_id = models.UUIDField()
    synced_at = models.DateTimeField()

    class Meta:
        constraints = (
            models.UniqueConstraint(
                name="tombstone_is_unique", fields=["entity_id", "entity", "user"]
            ),
        )
        indexes = (
            models.Index(name="tombstone_pull_index", fields=["user", "synced_at", "entity_id"]),
        )

    def __str__(self) -> str:
        return f"Tombstone entity_id={self.entity_id} user_id={self.user_id}"
