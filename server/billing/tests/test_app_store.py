from datetime import datetime, timedelta

import jwt
import pytest
import requests
from django.utils import timezone

from api.tests.client import get_error
from api.tests.crypto import generate_ec_key
from billing.stores.app_store_jws import decode_signed_payload
from billing.tests.app_store_mock import (
    ACTIVE,
    BILLING_RETRY,
    EXPIRED,
    GRACE_PERIOD,
    PURCHASE_ID,
    REVOKED,
    SigningChain,
    get_timestamp_ms,
)
from billing.tests.helpers import get_premium_state, post_receipt

INVALID_RECEIPT = (400, "invalid_receipt")
STORE_UNAVAILABLE = (503, "store_unavailable")


@pytest.mark.parametrize(
    ("status", "expected_state"),
    [
        (ACTIVE, (True, "active")),
        (EXPIRED, (False, "expired")),
        (BILLING_RETRY, (False, "expired")),
        (GRACE_PERIOD, (True, "grace")),
        (REVOKED, (False, "refunded")),
    ],
)
def test_current_store_status_overrides_receipt(api_client, app_store, status, expected_state):
    receipt = app_store.set_subscription(status=ACTIVE)
    app_store.set_subscription(status=status)

    assert get_premium_state(post_receipt(api_client, receipt)) == expected_state


def test_grace_period_extends_expiry(api_client, app_store):
    grace_end_ms = get_timestamp_ms(days=15)
    receipt = app_store.set_subscription(
        status=GRACE_PERIOD,
        expiresDate=get_timestamp_ms(days=-1),
        renewal={"gracePeriodExpiresDate": grace_end_ms},
    )

    expires_at = datetime.fromisoformat(post_receipt(api_client, receipt).json()["expiresAt"])

    assert expires_at.timestamp() * 1000 == grace_end_ms


def test_cancelled_subscription_is_premium_without_renewal(api_client, app_store):
    receipt = app_store.set_subscription(renewal={"autoRenewStatus": 0})

    entitlement = post_receipt(api_client, receipt).json()

    assert (entitlement["premium"], entitlement["willRenew"]) == (True, False)


def test_other_subscription_of_same_customer_is_ignored(api_client, app_store):
    app_store.set_subscription(purchase_id="7", status=ACTIVE)
    receipt = app_store.set_subscription(status=EXPIRED)

    assert get_premium_state(post_receipt(api_client, receipt)) == (False, "expired")


@pytest.mark.parametrize(
    "claims",
    [
        {"bundleId": "com.example.other"},
        {"productId": "other.product"},
        {"environment": "Xcode"},
        {"environment": "Sandbox"},
        {"signedDate": 0},
        {"signedDate": "yesterday"},
        {"signedDate": 10**30},
    ],
    ids=str,
)
def test_receipt_with_unacceptable_claim_is_rejected(api_client, app_store, claims):
    app_store.set_subscription()
    receipt = app_store.chain.sign_transaction(**claims)

    assert get_error(post_receipt(api_client, receipt)) == INVALID_RECEIPT


def test_chain_to_another_root_is_rejected(api_client, app_store):
    app_store.set_subscription()

    assert get_error(post_receipt(api_client, SigningChain().sign_transaction())) == INVALID_RECEIPT


def test_leaf_not_signed_by_trusted_intermediate_is_rejected(api_client, app_store):
    chain = SigningChain()
    chain.intermediate, chain.root = app_store.chain.intermediate, app_store.chain.root

    assert get_error(post_receipt(api_client, chain.sign_transaction())) == INVALID_RECEIPT


def test_signature_by_another_key_is_rejected(api_client, app_store):
    app_store.chain.leaf_key = generate_ec_key()

    assert get_error(post_receipt(api_client, app_store.set_subscription())) == INVALID_RECEIPT


@pytest.mark.parametrize("missing_oid", ["leaf_oid", "intermediate_oid"])
def test_chain_without_marker_oid_is_rejected(api_client, app_store, missing_oid):
    app_store.set_trusted_chain(SigningChain(**{missing_oid: None}))

    assert get_error(post_receipt(api_client, app_store.set_subscription())) == INVALID_RECEIPT


@pytest.mark.parametrize("x5c", [None, [], ["AAAA"], ["AAAA"] * 3, [1, 2, 3], "abc"], ids=str)
def test_malformed_chain_is_rejected(api_client, app_store, x5c):
    payload = {"signedDate": get_timestamp_ms()}
    receipt = jwt.encode(payload, app_store.chain.leaf_key, "ES256", headers={"x5c": x5c})

    assert get_error(post_receipt(api_client, receipt)) == INVALID_RECEIPT


def test_receipt_stays_valid_after_its_certificate_expires(app_store, time_machine):
    receipt = app_store.set_subscription()
    time_machine.move_to(timezone.now() + timedelta(days=800))

    assert decode_signed_payload(receipt)["originalTransactionId"] == PURCHASE_ID


@pytest.mark.parametrize(
    ("environment", "expected_host"),
    [("Production", "api.storekit.apple.com"), ("Sandbox", "api.storekit-sandbox.apple.com")],
)
def test_environment_selects_api_host(api_client, app_store, settings, environment, expected_host):
    settings.ALLOW_SANDBOX_PURCHASES = True

    post_receipt(api_client, app_store.set_subscription(environment=environment))

    request = app_store.status_endpoint.calls[0].request
    assert request.url == f"https://{expected_host}/inApps/v1/subscriptions/{PURCHASE_ID}"


@pytest.mark.parametrize(
    "failure",
    [
        {"status": 401},
        {"status": 404},
        {"status": 500},
        {"body": requests.Timeout()},
        {"body": "<"},
    ],
    ids=str,
)
def test_store_failure_returns_503(api_client, app_store, failure):
    app_store.fail_requests(**failure)

    assert get_error(post_receipt(api_client, app_store.set_subscription())) == STORE_UNAVAILABLE


def test_purchase_that_store_does_not_list_yet_returns_503(api_client, app_store):
    receipt = app_store.chain.sign_transaction()

    assert get_error(post_receipt(api_client, receipt)) == STORE_UNAVAILABLE


def test_store_response_with_untrusted_signature_returns_503(api_client, app_store):
    receipt = app_store.set_subscription()
    app_store.chain = SigningChain()
    app_store.set_subscription()

    assert get_error(post_receipt(api_client, receipt)) == STORE_UNAVAILABLE
