import uuid

import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="User",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "auth_provider",
                    models.CharField(
                        choices=[("google", "Google"), ("apple", "Apple")], max_length=10
                    ),
                ),
                ("provider_subject", models.CharField(max_length=255)),
                ("display_name", models.CharField(max_length=100, null=True)),
                (
                    "email",
                    models.EmailField(
                        help_text="Set only if the provider has verified it.",
                        max_length=254,
                        null=True,
                    ),
                ),
                ("locale", models.CharField(default="en", max_length=35)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(
                        fields=("auth_provider", "provider_subject"), name="user_unique_identity"
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("auth_provider__in", ["google", "apple"])),
                        name="user_valid_auth_provider",
                    ),
                ],
            },
        ),
        migrations.CreateModel(
            name="AppleCredential",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("client_id", models.CharField(max_length=255)),
                ("refresh_token", models.TextField()),
                (
                    "user",
                    models.OneToOneField(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="DeviceSession",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "generation",
                    models.PositiveIntegerField(
                        default=0,
                        help_text="Generation of the newest refresh token that the device has used.",
                    ),
                ),
                (
                    "refreshed_at",
                    models.DateTimeField(db_index=True, default=django.utils.timezone.now),
                ),
                (
                    "user",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="sessions",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
        ),
    ]
