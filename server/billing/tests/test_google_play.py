import pytest
import requests

from accounts.tests.factories import UserFactory
from api.tests.client import get_error
from billing.tests.google_play_mock import create_line_item
from billing.tests.helpers import get_premium_state, post_receipt

YEARLY_PRODUCT_ID = "stepwell.premium.yearly"


@pytest.mark.parametrize(
    ("state", "expected_state"),
    [
        ("ACTIVE", (True, "active")),
        ("CANCELED", (True, "active")),
        ("IN_GRACE_PERIOD", (True, "grace")),
        ("ON_HOLD", (False, "expired")),
        ("PAUSED", (False, "expired")),
        ("EXPIRED", (False, "expired")),
    ],
)
def test_subscription_state_decides_access(api_client, google_play, state, expected_state):
    receipt = google_play.set_subscription(state=state)

    assert get_premium_state(post_receipt(api_client, receipt)) == expected_state


def test_cancelled_subscription_ends_at_expiry_time(api_client, google_play):
    receipt = google_play.set_subscription(state="CANCELED", lineItems=[create_line_item(days=-1)])

    assert get_premium_state(post_receipt(api_client, receipt)) == (False, "expired")


@pytest.mark.parametrize("will_renew", [True, False])
def test_auto_renewal_is_reported(api_client, google_play, will_renew):
    receipt = google_play.set_subscription(lineItems=[create_line_item(will_renew=will_renew)])

    assert post_receipt(api_client, receipt).json()["willRenew"] is will_renew


def test_purchase_is_acknowledged_once(api_client, google_play):
    receipt = google_play.set_subscription()

    post_receipt(api_client, receipt)
    post_receipt(api_client, receipt)

    assert google_play.acknowledged_tokens == [receipt]


def test_failed_acknowledgement_still_grants_premium(api_client, google_play):
    google_play.accepts_acknowledgements = False

    assert post_receipt(api_client, google_play.set_subscription()).json()["premium"] is True


def test_pending_payment_returns_503_so_that_app_retries(api_client, google_play):
    receipt = google_play.set_subscription(state="PENDING")

    assert get_error(post_receipt(api_client, receipt)) == (503, "store_unavailable")


def test_plan_change_ends_replaced_purchase(api_client, google_play):
    yearly_item = create_line_item(product_id=YEARLY_PRODUCT_ID, days=300)
    old_token = google_play.set_subscription(token="old", lineItems=[yearly_item])
    post_receipt(api_client, old_token)

    response = post_receipt(api_client, google_play.set_subscription(linkedPurchaseToken=old_token))

    assert response.json()["productId"] == "stepwell.premium.monthly"


def test_deferred_plan_change_reports_current_plan(api_client, google_play):
    line_items = [{"productId": YEARLY_PRODUCT_ID}, create_line_item()]

    response = post_receipt(api_client, google_play.set_subscription(lineItems=line_items))

    assert response.json()["productId"] == "stepwell.premium.monthly"


@pytest.mark.parametrize(("own_token", "linked_token"), [("old", "new"), ("new", "old")])
def test_linked_tokens_cannot_serve_two_accounts(
    api_client, create_client, google_play, own_token, linked_token
):
    google_play.set_subscription(token="old")
    google_play.set_subscription(token="new", linkedPurchaseToken="old")
    post_receipt(api_client, own_token)

    response = post_receipt(create_client(UserFactory()), linked_token)

    assert get_error(response) == (409, "receipt_in_use")


@pytest.mark.parametrize(
    "overrides",
    [{"lineItems": [create_line_item(product_id="other.product")]}, {"testPurchase": {}}],
    ids=["another product", "license tester"],
)
def test_unacceptable_purchase_is_rejected(api_client, google_play, overrides):
    receipt = google_play.set_subscription(**overrides)

    assert get_error(post_receipt(api_client, receipt)) == (400, "invalid_receipt")


@pytest.mark.usefixtures("google_play")
def test_unknown_token_is_rejected(api_client):
    assert get_error(post_receipt(api_client, "unknown")) == (400, "invalid_receipt")


@pytest.mark.usefixtures("google_play")
@pytest.mark.parametrize("receipt", ["..", "../../products", "token?alt=json", "token#copy"])
def test_token_with_url_syntax_is_rejected_without_request(api_client, http_mock, receipt):
    response = post_receipt(api_client, receipt, store="google_play")

    assert get_error(response) == (400, "invalid_receipt")
    assert len(http_mock.calls) == 0


@pytest.mark.parametrize(
    "failure",
    [{"status": 403}, {"status": 500}, {"body": requests.Timeout()}, {"body": "<"}],
    ids=str,
)
def test_store_failure_returns_503(api_client, google_play, failure):
    google_play.fail_requests(**failure)

    response = post_receipt(api_client, google_play.set_subscription())

    assert get_error(response) == (503, "store_unavailable")


def test_missing_service_account_returns_503(api_client):
    assert get_error(post_receipt(api_client, "token")) == (503, "store_unavailable")
