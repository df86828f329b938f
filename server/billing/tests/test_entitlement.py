from datetime import UTC, datetime, timedelta
from functools import partial
from unittest.mock import patch

import pytest
from django.utils import timezone

from accounts.tests.factories import UserFactory
from api.tests.client import get_error
from api.tests.concurrency import run_concurrently
from billing.models import Entitlement, Status, Store
from billing.selectors import has_premium
from billing.tests.app_store_mock import EXPIRED, PURCHASE_ID, REVOKED, get_timestamp_ms
from billing.tests.factories import EntitlementFactory
from billing.tests.helpers import get_premium_state, post_receipt


@pytest.fixture
def other_client(create_client):
    return create_client(UserFactory())


def test_account_without_purchase_has_status_none(api_client):
    assert api_client.get("/entitlement").json() == {
        "premium": False,
        "status": "none",
        "productId": None,
        "expiresAt": None,
        "willRenew": False,
        "store": None,
        "source": None,
    }


def test_purchase_is_visible_on_another_device(api_client, create_client, user, app_store):
    expires_at_ms = datetime(2099, 1, 1, tzinfo=UTC).timestamp() * 1000
    post_receipt(api_client, app_store.set_subscription(expiresDate=expires_at_ms))

    assert create_client(user).get("/entitlement").json() == {
        "premium": True,
        "status": "active",
        "productId": "stepwell.premium.monthly",
        "expiresAt": "2099-01-01T00:00:00Z",
        "willRenew": True,
        "store": "app_store",
        "source": "store",
    }


def test_another_user_cannot_read_entitlement(user, other_client):
    EntitlementFactory(user=user)

    response = other_client.get("/entitlement", {"userId": user.id})

    assert get_premium_state(response) == (False, "none")


def test_repeated_receipt_is_idempotent(api_client, app_store):
    receipt = app_store.set_subscription()

    assert post_receipt(api_client, receipt).json() == post_receipt(api_client, receipt).json()
    assert Entitlement.objects.count() == 1


def test_restore_records_its_source(api_client, app_store):
    response = post_receipt(api_client, app_store.set_subscription(), source="restore")

    assert response.json()["source"] == "restore"


def test_restore_returns_premium_when_store_renewed_expired_copy(api_client, app_store):
    old_receipt = app_store.set_subscription(status=EXPIRED, expiresDate=get_timestamp_ms(days=-5))
    post_receipt(api_client, old_receipt)
    app_store.set_subscription(expiresDate=get_timestamp_ms(days=25))

    response = post_receipt(api_client, old_receipt, source="restore")

    assert get_premium_state(response) == (True, "active")


@pytest.mark.parametrize("status", [EXPIRED, REVOKED])
def test_ended_receipt_keeps_premium_from_other_store(api_client, user, app_store, status):
    EntitlementFactory(user=user, store=Store.GOOGLE_PLAY)
    receipt = app_store.set_subscription(status=status, expiresDate=get_timestamp_ms(days=300))

    entitlement = post_receipt(api_client, receipt).json()

    assert (entitlement["premium"], entitlement["store"]) == (True, "google_play")


def test_failed_restore_keeps_premium(api_client, user, app_store):
    receipt = app_store.set_subscription()
    post_receipt(api_client, receipt)
    app_store.fail_requests(status=500)

    post_receipt(api_client, receipt, source="restore")

    assert has_premium(user_id=user.id)


def test_premium_ends_at_expiry(user):
    EntitlementFactory(user=user, expires_at=timezone.now() - timedelta(seconds=1))

    assert not has_premium(user_id=user.id)


def test_slow_store_response_does_not_overwrite_later_refund(api_client, user, app_store):
    later = timezone.now() + timedelta(minutes=1)
    EntitlementFactory(
        user=user, purchase_id=PURCHASE_ID, status=Status.REFUNDED, verified_at=later
    )

    response = post_receipt(api_client, app_store.set_subscription())

    assert get_premium_state(response) == (False, "refunded")


def test_another_user_cannot_take_purchase(api_client, user, other_client, app_store):
    receipt = app_store.set_subscription()
    post_receipt(api_client, receipt)

    assert get_error(post_receipt(other_client, receipt)) == (409, "receipt_in_use")
    assert Entitlement.objects.get().user == user


@pytest.mark.django_db(transaction=True)
def test_only_one_of_concurrent_accounts_gets_purchase(create_client, app_store):
    receipt = app_store.set_subscription()
    clients = [create_client(user) for user in UserFactory.create_batch(4)]

    responses = run_concurrently(*(partial(post_receipt, client, receipt) for client in clients))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


@pytest.mark.django_db(transaction=True)
def test_concurrent_devices_of_one_account_all_get_premium(create_client, user, app_store):
    receipt = app_store.set_subscription()
    clients = [create_client(user) for _ in range(4)]

    responses = run_concurrently(*(partial(post_receipt, client, receipt) for client in clients))

    assert [response.json()["premium"] for response in responses] == [True] * 4


def test_account_deletion_releases_purchase(api_client, other_client, app_store):
    receipt = app_store.set_subscription()
    post_receipt(api_client, receipt)

    api_client.delete("/account")

    assert get_premium_state(post_receipt(other_client, receipt)) == (True, "active")


def test_devices_are_notified_once_per_change(api_client, user, app_store):
    receipt = app_store.set_subscription()

    with patch("billing.services.notify_users") as notify_users:
        post_receipt(api_client, receipt)
        post_receipt(api_client, receipt)

    notify_users.assert_called_once_with(user_ids=[user.id], topic="entitlement")


@pytest.mark.usefixtures("app_store", "google_play")
@pytest.mark.parametrize("store", Store.values)
def test_real_stores_reject_development_receipt(api_client, store):
    receipt = f"fake:1:stepwell.premium.monthly:active:{get_timestamp_ms(days=30)}"

    assert get_error(post_receipt(api_client, receipt, store=store)) == (400, "invalid_receipt")
