import functools
import json
import re
from datetime import datetime
from http import HTTPStatus
from typing import Any

import requests
from django.conf import settings
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import AuthorizedSession
from google.oauth2.service_account import Credentials

from billing.errors import InvalidReceiptError, StoreUnavailableError
from billing.models import PREMIUM_PRODUCT_IDS, Status, Store
from billing.stores.client import StoreClient, Subscription

API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3/applications"
API_SCOPE = "https://www.googleapis.com/auth/androidpublisher"

# A token becomes a URL path segment, so it must not be able to select another resource.
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]{0,2000}", re.ASCII)
INVALID_TOKEN_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE)

# Every other state (on hold, paused, expired or revoked) gives no access.
STATUSES_BY_STATE = {
    "SUBSCRIPTION_STATE_ACTIVE": Status.ACTIVE,
    "SUBSCRIPTION_STATE_CANCELED": Status.ACTIVE,
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": Status.GRACE,
}


class GooglePlayClient(StoreClient):
    """Client of the Google Play Developer API. A receipt is a purchase token."""

    def verify_receipt(self, receipt: str) -> Subscription:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(receipt):
            raise InvalidReceiptError
        purchase = _send_request("GET", f"subscriptionsv2/tokens/{receipt}")
        return _parse_subscription(purchase, purchase_token=receipt)

    def fetch_subscription(self, *, purchase_id: str, is_sandbox: bool) -> Subscription:
        return self.verify_receipt(purchase_id)

    def acknowledge_purchase(self, subscription: Subscription) -> None:
        """Google Play refunds a purchase that is not acknowledged within 3 days."""
        if subscription.needs_acknowledgement:
            path = f"subscriptions/{subscription.product_id}/tokens/{subscription.purchase_id}"
            _send_request("POST", f"{path}:acknowledge", body={})


@functools.cache
def get_authorized_session(service_account_json: str) -> requests.Session:
    """Returns a session that reuses its OAuth access token until it expires."""
    service_account = json.loads(service_account_json)
    return AuthorizedSession(
        Credentials.from_service_account_info(service_account, scopes=[API_SCOPE])
    )


def _send_request(method: str, path: str, *, body: dict[str, str] | None = None) -> dict[str, Any]:
    if not settings.GOOGLE_PLAY_SERVICE_ACCOUNT:
        raise StoreUnavailableError("Google Play verification is not configured.")
    try:
        response = get_authorized_session(settings.GOOGLE_PLAY_SERVICE_ACCOUNT).request(
            method,
            f"{API_URL}/{settings.GOOGLE_PLAY_PACKAGE_NAME}/purchases/{path}",
            json=body,
            timeout=settings.HTTP_TIMEOUT_SECONDS,
        )
        if response.status_code in INVALID_TOKEN_STATUSES:
            raise InvalidReceiptError
        if not response.ok:
            raise StoreUnavailableError(f"Google Play answered status={response.status_code}.")
        return dict(response.json()) if response.content else {}
    except (requests.RequestException, GoogleAuthError) as error:
        raise StoreUnavailableError from error


def _parse_subscription(purchase: dict[str, Any], *, purchase_token: str) -> Subscription:
    state = purchase["subscriptionState"]
    if state == "SUBSCRIPTION_STATE_PENDING":
        raise StoreUnavailableError("The payment is pending. Retry with the same receipt.")

    # During a deferred plan change, the plan that has not started has no expiryTime.
    line_items = [
        item
        for item in purchase.get("lineItems", [])
        if item["productId"] in PREMIUM_PRODUCT_IDS and "expiryTime" in item
    ]
    if not line_items:
        raise InvalidReceiptError
    line_item = max(line_items, key=_parse_expiry_time)

    status = STATUSES_BY_STATE.get(state, Status.EXPIRED)
    is_acknowledged = purchase.get("acknowledgementState") != "ACKNOWLEDGEMENT_STATE_PENDING"
    return Subscription(
        store=Store.GOOGLE_PLAY,
        purchase_id=purchase_token,
        product_id=line_item["productId"],
        status=status,
        expires_at=_parse_expiry_time(line_item),
        will_renew=line_item.get("autoRenewingPlan", {}).get("autoRenewEnabled", False),
        is_sandbox="testPurchase" in purchase,
        replaced_purchase_id=purchase.get("linkedPurchaseToken"),
        needs_acknowledgement=not is_acknowledged and status != Status.EXPIRED,
    )


def _parse_expiry_time(line_item: dict[str, Any]) -> datetime:
    return datetime.fromisoformat(line_item["expiryTime"])
