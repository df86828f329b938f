"""A mock of Google's OAuth token endpoint and of the Google Play Developer API."""

import json
import re
from datetime import timedelta

from django.utils import timezone
from responses.matchers import header_matcher

from api.tests.crypto import encode_private_key, generate_rsa_key
from billing.stores.google_play import get_authorized_session

PURCHASE_TOKEN = "opaque.AO-J1Oz_token"
PURCHASES_URL = re.escape(
    "https://androidpublisher.googleapis.com/androidpublisher/v3"
    "/applications/com.example.stepwell/purchases"
)
SUBSCRIPTION_URL = re.compile(PURCHASES_URL + "/subscriptionsv2/tokens/([^/]+)")
ACKNOWLEDGE_URL = re.compile(PURCHASES_URL + "/subscriptions/[^/]+/tokens/([^/]+):acknowledge")
SERVICE_ACCOUNT = {
    "type": "service_account",
    "client_email": "billing@example.com",
    "private_key": encode_private_key(generate_rsa_key()),
    "token_uri": "https://oauth2.googleapis.com/token",
}


def create_line_item(*, product_id="stepwell.premium.monthly", days=30, will_renew=True):
    return {
        "productId": product_id,
        "expiryTime": f"{timezone.now() + timedelta(days=days):%Y-%m-%dT%H:%M:%S}.123456789Z",
        # The API omits a boolean that is false.
        "autoRenewingPlan": {"autoRenewEnabled": True} if will_renew else {},
    }


class GooglePlayMock:
    def __init__(self, http_mock, settings):
        get_authorized_session.cache_clear()
        self.acknowledged_tokens = []
        self.accepts_acknowledgements = True
        self._http_mock = http_mock
        self._purchases_by_token = {}
        settings.GOOGLE_PLAY_SERVICE_ACCOUNT = json.dumps(SERVICE_ACCOUNT)

        http_mock.post(
            SERVICE_ACCOUNT["token_uri"], json={"access_token": "oauth-token", "expires_in": 3600}
        )
        matchers = [header_matcher({"authorization": "Bearer oauth-token"})]
        http_mock.add_callback("GET", SUBSCRIPTION_URL, self._get_purchase, match=matchers)
        http_mock.add_callback("POST", ACKNOWLEDGE_URL, self._acknowledge_purchase, match=matchers)

    def set_subscription(self, *, token=PURCHASE_TOKEN, state="ACTIVE", **overrides):
        """Sets the store's record of a subscription and returns the receipt that a device holds."""
        self._purchases_by_token[token] = {
            "kind": "androidpublisher#subscriptionPurchaseV2",
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "lineItems": [create_line_item()],
            **overrides,
        }
        return token

    def fail_requests(self, **response):
        self._http_mock.replace("GET", SUBSCRIPTION_URL, **response)

    def _get_purchase(self, request):
        purchase = self._purchases_by_token.get(SUBSCRIPTION_URL.match(request.url)[1])
        if purchase is None:
            return 400, {}, json.dumps({"error": {"code": 400, "message": "Invalid Value"}})
        return 200, {}, json.dumps(purchase)

    def _acknowledge_purchase(self, request):
        if not self.accepts_acknowledgements:
            return 503, {}, ""
        token = ACKNOWLEDGE_URL.match(request.url)[1]
        self.acknowledged_tokens.append(token)
        purchase = self._purchases_by_token[token]
        purchase["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        return 204, {}, ""
