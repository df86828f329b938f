import uuid

from django.conf import settings
from django.db import models
from django.db.models import F, Q
from django.utils import timezone

MAX_TITLE_LENGTH = 500
MAX_NOTES_LENGTH = 5_000
MAX_SORT_KEY_LENGTH = 255


class Color(models.TextChoices):
    TEAL = "teal"
    BLUE = "blue"
    VIOLET = "violet"
    ROSE = "rose"
    AMBER = "amber"
    GREEN = "green"


class Priority(models.TextChoices):
    NONE = "none"
    LOW = "low"
    MEDIUM = "medium"
    HIGH = "high"


class SyncedRow(models.Model):
    """A row that devices edit offline and the server merges field by field."""

    updated_at = models.DateTimeField(default=timezone.now)
    # Maps a field group to the time of its last write, in microseconds since the Unix epoch.
    field_timestamps = models.JSONField(default=dict)
    # The server's time of the last write. Pulls are ordered by it.
    synced_at = models.DateTimeField()

    class Meta:
        abstract = True


class DeletableRow(SyncedRow):
    """A synced row with soft deletion. Only the root of a deleted subtree is marked."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    deleted = models.BooleanField(default=False)
    deleted_at = models.DateTimeField(null=True)
    # The retention period starts here, because `deleted_at` comes from a device's clock.
    delete_received_at = models.DateTimeField(null=True)

    class Meta:
        abstract = True
        constraints = (
            models.CheckConstraint(
                name="%(class)s_deletion_is_consistent",
                condition=Q(
                    deleted=True, deleted_at__isnull=False, delete_received_at__isnull=False
                )
                | Q(deleted=False, deleted_at__isnull=True, delete_received_at__isnull=True),
            ),
        )
        indexes = (
            models.Index(
                name="%(class)s_purge_index",
                fields=["delete_received_at"],
                condition=Q(deleted=True),
            ),
        )


class TaskList(DeletableRow):
    owner = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="owned_lists")
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    color = models.CharField(max_length=16, choices=Color, null=True)
    shared = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = (
            *DeletableRow.Meta.constraints,
            models.CheckConstraint(name="tasklist_title_is_not_empty", condition=~Q(title="")),
            models.CheckConstraint(
                name="tasklist_deleted_is_private", condition=~Q(deleted=True, shared=True)
            ),
        )
        indexes = DeletableRow.Meta.indexes

    def __str__(self) -> str:
        return f"TaskList id={self.id}"


class Task(DeletableRow):
    task_list = models.ForeignKey(TaskList, models.CASCADE, related_name="tasks", db_index=False)
    # Django's CASCADE recurses once per level, so callers delete whole subtrees explicitly.
    parent = models.ForeignKey("self", models.DO_NOTHING, null=True, related_name="children")
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    notes = models.CharField(max_length=MAX_NOTES_LENGTH, null=True)
    sort_key = models.CharField(max_length=MAX_SORT_KEY_LENGTH)
    done = models.BooleanField(default=False)
    completed_at = models.DateTimeField(null=True)
    deadline = models.DateTimeField(null=True)
    all_day = models.BooleanField(default=False)
    reminder_offset_min = models.PositiveIntegerField(null=True)
    priority = models.CharField(max_length=16, choices=Priority, default=Priority.NONE)
    color = models.CharField(max_length=16, choices=Color, null=True)
    depth = models.PositiveIntegerField(default=0)
    # Not a foreign key: a task in another user's list outlives the account of its author.
    updated_by = models.UUIDField()

    class Meta:
        constraints = (
            *DeletableRow.Meta.constraints,
            models.CheckConstraint(name="task_title_is_not_empty", condition=~Q(title="")),
            models.CheckConstraint(name="task_is_not_its_parent", condition=~Q(parent=F("id"))),
            models.CheckConstraint(
                name="task_depth_is_zero_at_top_level",
                condition=Q(parent__isnull=True, depth=0) | Q(parent__isnull=False, depth__gt=0),
            ),
        )
        indexes = (
            *DeletableRow.Meta.indexes,
            models.Index(name="task_pull_index", fields=["task_list", "synced_at", "id"]),
        )

    def __str__(self) -> str:
        return f"Task id={self.id}"
