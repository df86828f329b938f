from django.conf import settings
from django.db import models
from django.utils import timezone

PREMIUM_PRODUCT_IDS = ("stepwell.premium.monthly", "stepwell.premium.yearly")


class Store(models.TextChoices):
    APP_STORE = "app_store"
    GOOGLE_PLAY = "google_play"


class Status(models.TextChoices):
    ACTIVE = "active"
    GRACE = "grace"
    EXPIRED = "expired"
    REFUNDED = "refunded"


class Source(models.TextChoices):
    STORE = "store"
    RESTORE = "restore"


PREMIUM_STATUSES = (Status.ACTIVE, Status.GRACE)


class Entitlement(models.Model):
    """One store subscription and the account that owns it, as the store last reported it."""

    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="entitlements"
    )
    store = models.CharField(max_length=20, choices=Store)
    purchase_id = models.TextField(
        help_text="The App Store's originalTransactionId or Google Play's purchase token."
    )
    product_id = models.CharField(max_length=100)
    status = models.CharField(max_length=10, choices=Status)
    expires_at = models.DateTimeField(help_text="End of access, including any grace period.")
    will_renew = models.BooleanField()
    is_sandbox = models.BooleanField(default=False)
    source = models.CharField(max_length=10, choices=Source)
    verified_at = models.DateTimeField(help_text="Start of the store request that gave this state.")

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["store", "purchase_id"], name="entitlement_unique_purchase"
            ),
            models.CheckConstraint(
                condition=models.Q(
                    store__in=Store.values, status__in=Status.values, source__in=Source.values
                ),
                name="entitlement_valid_choices",
            ),
        ]

    def __str__(self) -> str:
        return f"{self.product_id} ({self.status})"

    @property
    def is_premium(self) -> bool:
        return self.status in PREMIUM_STATUSES and self.expires_at > timezone.now()
