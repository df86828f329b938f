import django.db.models.deletion
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Entitlement",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                (
                    "store",
                    models.CharField(
                        choices=[("app_store", "App Store"), ("google_play", "Google Play")],
                        max_length=20,
                    ),
                ),
                (
                    "purchase_id",
                    models.TextField(
                        help_text="The App Store's originalTransactionId or Google Play's purchase token."
                    ),
                ),
                ("product_id", models.CharField(max_length=100)),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("active", "Active"),
                            ("grace", "Grace"),
                            ("expired", "Expired"),
                            ("refunded", "Refunded"),
                        ],
                        max_length=10,
                    ),
                ),
                (
                    "expires_at",
                    models.DateTimeField(help_text="End of access, including any grace period."),
                ),
                ("will_renew", models.BooleanField()),
                ("is_sandbox", models.BooleanField(default=False)),
                (
                    "source",
                    models.CharField(
                        choices=[("store", "Store"), ("restore", "Restore")], max_length=10
                    ),
                ),
                (
                    "verified_at",
                    models.DateTimeField(
                        help_text="Start of the store request that gave this state."
                    ),
                ),
                (
                    "user",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="entitlements",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(
                        fields=("store", "purchase_id"), name="entitlement_unique_purchase"
                    ),
                    models.CheckConstraint(
                        condition=models.Q(
                            ("source__in", ["store", "restore"]),
                            ("status__in", ["active", "grace", "expired", "refunded"]),
                            ("store__in", ["app_store", "google_play"]),
                        ),
                        name="entitlement_valid_choices",
                    ),
                ],
            },
        ),
    ]
