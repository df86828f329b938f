import uuid

from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models
from django.utils import timezone

MAX_DISPLAY_NAME_LENGTH = 100
MAX_LOCALE_LENGTH = 35
MAX_SUBJECT_LENGTH = 255


class AuthProvider(models.TextChoices):
    GOOGLE = "google"
    APPLE = "apple"


class User(AbstractBaseUser):
    """An account, identified by its provider's `sub` claim. It has no password."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    auth_provider = models.CharField(max_length=10, choices=AuthProvider)
    provider_subject = models.CharField(max_length=MAX_SUBJECT_LENGTH)
    display_name = models.CharField(max_length=MAX_DISPLAY_NAME_LENGTH, null=True)
    email = models.EmailField(null=True, help_text="Set only if the provider has verified it.")
    locale = models.CharField(max_length=MAX_LOCALE_LENGTH, default="en")
    created_at = models.DateTimeField(default=timezone.now)

    password = None  # type: ignore[assignment]
    last_login = None

    USERNAME_FIELD = "id"

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["auth_provider", "provider_subject"], name="user_unique_identity"
            ),
            models.CheckConstraint(
                condition=models.Q(auth_provider__in=AuthProvider.values),
                name="user_valid_auth_provider",
            ),
        ]

    def __str__(self) -> str:
        return str(self.id)


class DeviceSession(models.Model):
    """One sign-in on one device. Deleting the row revokes its access and refresh tokens."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="sessions")
    generation = models.PositiveIntegerField(
        default=0, help_text="Generation of the newest refresh token that the device has used."
    )
    refreshed_at = models.DateTimeField(default=timezone.now, db_index=True)

    def __str__(self) -> str:
        return str(self.id)


class AppleCredential(models.Model):
    """Apple's refresh token, stored only for revocation. It is due when `user` becomes null."""

    user = models.OneToOneField(User, on_delete=models.SET_NULL, null=True)
    client_id = models.CharField(max_length=255)
    refresh_token = models.TextField()

    def __str__(self) -> str:
        return str(self.pk)
