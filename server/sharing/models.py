from django.conf import settings
from django.db import models
from django.db.models import Q
from django.utils import timezone

from sharing.invite_codes import INVITE_CODE_LENGTH
from tasks.models import TaskList


class Role(models.TextChoices):
    OWNER = "owner"
    EDITOR = "editor"


class Membership(models.Model):
    """The only source of access to a list. A private list has one, for its owner."""

    task_list = models.ForeignKey(
        TaskList, models.CASCADE, related_name="memberships", db_index=False
    )
    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="memberships")
    role = models.CharField(max_length=16, choices=Role)
    joined_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = (
            models.UniqueConstraint(name="membership_is_unique", fields=["task_list", "user"]),
            models.UniqueConstraint(
                name="membership_one_owner_per_list",
                fields=["task_list"],
                condition=Q(role=Role.OWNER),
            ),
        )

    def __str__(self) -> str:
        return f"Membership list_id={self.task_list_id} user_id={self.user_id}"


class Invite(models.Model):
    """The current invite code of a list. Revoking it deletes the row."""

    code = models.CharField(max_length=INVITE_CODE_LENGTH, primary_key=True)
    task_list = models.OneToOneField(TaskList, models.CASCADE, related_name="invite")
    created_by = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+")
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"Invite list_id={self.task_list_id}"
