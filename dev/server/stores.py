"""Replaces both stores. A receipt states what the store would report about its subscription:

fake:<purchaseId>:<productId>:<active|grace|expired|refunded>:<expiresAtMs>
"""

import re

from billing.errors import InvalidReceiptError
from billing.models import PREMIUM_PRODUCT_IDS, PREMIUM_STATUSES, Status, Store
from billing.stores.app_store_jws import parse_timestamp_ms
from billing.stores.client import StoreClient, Subscription

RECEIPT_PATTERN = re.compile(
    r"fake:(?P<purchase_id>[^:]{1,200}):(?P<product_id>[^:]+)"
    r":(?P<status>active|grace|expired|refunded):(?P<expires_at_ms>[0-9]{1,14})"
)


class FakeStoreClient(StoreClient):
    store: Store

    def verify_receipt(self, receipt: str) -> Subscription:
        match = RECEIPT_PATTERN.fullmatch(receipt)
        if match is None or match["product_id"] not in PREMIUM_PRODUCT_IDS:
            raise InvalidReceiptError
        return Subscription(
            store=self.store,
            purchase_id=match["purchase_id"],
            product_id=match["product_id"],
            status=Status(match["status"]),
            expires_at=parse_timestamp_ms(int(match["expires_at_ms"])),
            will_renew=match["status"] in PREMIUM_STATUSES,
        )

    def fetch_subscription(self, *, purchase_id: str, is_sandbox: bool) -> Subscription:
        """The fake stores keep no records, so an entitlement changes only with a new receipt."""
        raise InvalidReceiptError


class FakeAppStoreClient(FakeStoreClient):
    store = Store.APP_STORE


class FakeGooglePlayClient(FakeStoreClient):
    store = Store.GOOGLE_PLAY
