from typing import Any

import requests
from django.conf import settings

from api.apple_jwt import sign_apple_jwt
from billing.errors import InvalidReceiptError, StoreUnavailableError
from billing.models import PREMIUM_PRODUCT_IDS, Status, Store
from billing.stores.app_store_jws import decode_signed_payload, parse_timestamp_ms
from billing.stores.client import StoreClient, Subscription

PRODUCTION_API_URL = "https://api.storekit.apple.com"
SANDBOX_API_URL = "https://api.storekit-sandbox.apple.com"

STATUSES_BY_CODE = {
    1: Status.ACTIVE,
    2: Status.EXPIRED,
    3: Status.EXPIRED,  # Billing retry, outside any grace period.
    4: Status.GRACE,
    5: Status.REFUNDED,
}


class AppStoreClient(StoreClient):
    """Client of the App Store Server API. A receipt is a StoreKit 2 signed transaction."""

    def verify_receipt(self, receipt: str) -> Subscription:
        transaction = decode_signed_payload(receipt)
        if transaction.get("bundleId") != settings.APP_STORE_BUNDLE_ID:
            raise InvalidReceiptError("The receipt's bundleId is that of another app.")
        if transaction.get("productId") not in PREMIUM_PRODUCT_IDS:
            raise InvalidReceiptError
        if transaction.get("environment") not in ("Production", "Sandbox"):
            raise InvalidReceiptError("The receipt's environment is not Production or Sandbox.")

        # The signature stays valid after a renewal or refund, so the receipt only identifies.
        return self.fetch_subscription(
            purchase_id=transaction["originalTransactionId"],
            is_sandbox=transaction["environment"] == "Sandbox",
        )

    def fetch_subscription(self, *, purchase_id: str, is_sandbox: bool) -> Subscription:
        for group in _fetch_subscription_groups(purchase_id=purchase_id, is_sandbox=is_sandbox):
            for item in group["lastTransactions"]:
                if item["originalTransactionId"] == purchase_id:
                    return _parse_subscription(item, is_sandbox=is_sandbox)
        raise StoreUnavailableError("The App Store does not list the subscription yet.")


def _fetch_subscription_groups(*, purchase_id: str, is_sandbox: bool) -> list[dict[str, Any]]:
    """Calls Get All Subscription Statuses. Apple signed `purchase_id`, so even a 404 is retried."""
    api_url = SANDBOX_API_URL if is_sandbox else PRODUCTION_API_URL
    api_token = sign_apple_jwt(
        claims={
            "iss": settings.APP_STORE_ISSUER_ID,
            "aud": "appstoreconnect-v1",
            "bid": settings.APP_STORE_BUNDLE_ID,
        },
        key_id=settings.APP_STORE_KEY_ID,
        private_key=settings.APP_STORE_PRIVATE_KEY,
    )
    try:
        response = requests.get(
            f"{api_url}/inApps/v1/subscriptions/{purchase_id}",
            headers={"Authorization": f"Bearer {api_token}"},
            timeout=settings.HTTP_TIMEOUT_SECONDS,
        )
        if not response.ok:
            raise StoreUnavailableError(f"The App Store answered status={response.status_code}.")
        return list(response.json().get("data", []))
    except requests.RequestException as error:
        raise StoreUnavailableError from error


def _parse_subscription(item: dict[str, Any], *, is_sandbox: bool) -> Subscription:
    try:
        transaction = decode_signed_payload(item["signedTransactionInfo"])
        renewal = decode_signed_payload(item["signedRenewalInfo"])
        status = STATUSES_BY_CODE[item["status"]]
    except (InvalidReceiptError, KeyError) as error:
        raise StoreUnavailableError("The App Store's response could not be verified.") from error

    expires_at_ms = transaction["expiresDate"]
    if status == Status.GRACE:
        expires_at_ms = renewal.get("gracePeriodExpiresDate", expires_at_ms)
    elif status == Status.REFUNDED:
        expires_at_ms = transaction.get("revocationDate", expires_at_ms)

    return Subscription(
        store=Store.APP_STORE,
        purchase_id=transaction["originalTransactionId"],
        product_id=transaction["productId"],
        status=status,
        expires_at=parse_timestamp_ms(expires_at_ms),
        will_renew=renewal.get("autoRenewStatus") == 1,
        is_sandbox=is_sandbox,
    )
