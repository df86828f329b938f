from typing import Any

from rest_framework import serializers

from billing.models import Source, Status, Store
from billing.selectors import NO_PURCHASE_STATUS, EntitlementSummary

MAX_RECEIPT_LENGTH = 20_000


class VerifyReceiptRequestSerializer(serializers.Serializer[Any]):
    receipt = serializers.CharField(
        max_length=MAX_RECEIPT_LENGTH,
        help_text="A signed App Store transaction or a Google Play purchase token.",
    )
    store = serializers.ChoiceField(
        Store.values, required=False, help_text="If absent, the receipt's format decides."
    )
    source = serializers.ChoiceField(Source.values, required=False)  # type: ignore[assignment]


class EntitlementSerializer(serializers.Serializer[EntitlementSummary]):
    premium = serializers.BooleanField()
    status = serializers.ChoiceField([NO_PURCHASE_STATUS, *Status.values])
    productId = serializers.CharField(source="product_id", allow_null=True)
    expiresAt = serializers.DateTimeField(source="expires_at", allow_null=True)
    willRenew = serializers.BooleanField(source="will_renew")
    store = serializers.ChoiceField(Store.values, allow_null=True)
    source = serializers.ChoiceField(Source.values, allow_null=True)  # type: ignore[assignment]
