"""A mock of the App Store Server API that signs with a generated certificate chain."""

import base64
import json
import re
from datetime import timedelta

import jwt
from cryptography.hazmat.primitives.asymmetric.ec import SECP384R1
from cryptography.hazmat.primitives.serialization import Encoding
from django.utils import timezone

from api.tests.crypto import create_certificate, encode_private_key, generate_ec_key

BUNDLE_ID = "com.example.stepwell"
PURCHASE_ID = "2000000001"
STATUS_URL = re.compile(r"https://api\.storekit(-sandbox)?\.apple\.com/inApps/v1/subscriptions/\d+")
ACTIVE, EXPIRED, BILLING_RETRY, GRACE_PERIOD, REVOKED = 1, 2, 3, 4, 5


def get_timestamp_ms(*, days=0):
    return int((timezone.now() + timedelta(days=days)).timestamp()) * 1000


class SigningChain:
    """A root, an intermediate and a leaf certificate with Apple's curves and marker OIDs."""

    def __init__(
        self, *, leaf_oid="1.2.840.113635.100.6.11.1", intermediate_oid="1.2.840.113635.100.6.2.1"
    ):
        root_key, intermediate_key = generate_ec_key(SECP384R1), generate_ec_key(SECP384R1)
        self.leaf_key = generate_ec_key()
        self.root = create_certificate("Root", root_key)
        self.intermediate = create_certificate(
            "Intermediate",
            intermediate_key,
            issuer=self.root,
            issuer_key=root_key,
            marker_oid=intermediate_oid,
        )
        self.leaf = create_certificate(
            "Leaf",
            self.leaf_key,
            issuer=self.intermediate,
            issuer_key=intermediate_key,
            is_ca=False,
            marker_oid=leaf_oid,
        )

    def sign_payload(self, payload):
        x5c = [
            base64.b64encode(certificate.public_bytes(Encoding.DER)).decode()
            for certificate in (self.leaf, self.intermediate, self.root)
        ]
        claims = {"signedDate": get_timestamp_ms(), **payload}
        return jwt.encode(claims, self.leaf_key, "ES256", headers={"x5c": x5c})

    def sign_transaction(self, **overrides):
        transaction = {
            "originalTransactionId": PURCHASE_ID,
            "bundleId": BUNDLE_ID,
            "productId": "stepwell.premium.monthly",
            "environment": "Production",
            "expiresDate": get_timestamp_ms(days=30),
        }
        return self.sign_payload(transaction | overrides)


class AppStoreMock:
    def __init__(self, http_mock, settings):
        self._settings = settings
        self._http_mock = http_mock
        self._api_key = generate_ec_key()
        self._items_by_purchase_id = {}
        settings.APP_STORE_PRIVATE_KEY = encode_private_key(self._api_key)
        self.set_trusted_chain(SigningChain())
        self.status_endpoint = http_mock.add_callback("GET", STATUS_URL, self._get_statuses)

    def set_trusted_chain(self, chain):
        self.chain = chain
        self._settings.APP_STORE_ROOT_CERTIFICATE = chain.root.public_bytes(Encoding.DER)

    def set_subscription(
        self, *, purchase_id=PURCHASE_ID, status=ACTIVE, renewal=None, **transaction
    ):
        """Sets the store's record of a subscription and returns the receipt that a device holds."""
        receipt = self.chain.sign_transaction(originalTransactionId=purchase_id, **transaction)
        self._items_by_purchase_id[purchase_id] = {
            "originalTransactionId": purchase_id,
            "status": status,
            "signedTransactionInfo": receipt,
            "signedRenewalInfo": self.chain.sign_payload({"autoRenewStatus": 1} | (renewal or {})),
        }
        return receipt

    def fail_requests(self, **response):
        self._http_mock.replace("GET", STATUS_URL, **response)

    def _get_statuses(self, request):
        token = jwt.decode_complete(
            request.headers["Authorization"].removeprefix("Bearer "),
            self._api_key.public_key(),
            algorithms=["ES256"],
            issuer="issuer",
            audience="appstoreconnect-v1",
        )
        assert (token["header"]["kid"], token["payload"]["bid"]) == ("purchase-key", BUNDLE_ID)
        groups = [{"lastTransactions": [item]} for item in self._items_by_purchase_id.values()]
        return 200, {}, json.dumps({"bundleId": BUNDLE_ID, "data": groups})
