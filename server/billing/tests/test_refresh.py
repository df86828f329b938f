from datetime import timedelta

import pytest
from django.utils import timezone

from billing.models import Status, Store
from billing.selectors import get_due_entitlements, has_premium
from billing.tasks import refresh_due_entitlements
from billing.tests.app_store_mock import PURCHASE_ID, REVOKED
from billing.tests.factories import EntitlementFactory
from billing.tests.google_play_mock import PURCHASE_TOKEN
from billing.tests.helpers import get_premium_state


@pytest.fixture
def create_entitlement(user):
    def create_with_offsets(*, expires_in_hours=500, verified_hours_ago=1, **fields):
        now = timezone.now()
        return EntitlementFactory(
            user=user,
            expires_at=now + timedelta(hours=expires_in_hours),
            verified_at=now - timedelta(hours=verified_hours_ago),
            **{"purchase_id": PURCHASE_ID, **fields},
        )

    return create_with_offsets


def test_periodic_refresh_picks_up_renewal_before_expiry(create_entitlement, app_store):
    entitlement = create_entitlement(expires_in_hours=0.25)
    app_store.set_subscription()

    refresh_due_entitlements()

    entitlement.refresh_from_db()
    assert entitlement.expires_at > timezone.now() + timedelta(days=29)


def test_periodic_refresh_picks_up_refund(create_entitlement, user, app_store):
    create_entitlement(verified_hours_ago=7)
    app_store.set_subscription(status=REVOKED)

    refresh_due_entitlements()

    assert not has_premium(user_id=user.id)


def test_periodic_refresh_picks_up_recovered_payment(create_entitlement, user, app_store):
    create_entitlement(status=Status.EXPIRED, expires_in_hours=-24 * 40, verified_hours_ago=7)
    app_store.set_subscription()

    refresh_due_entitlements()

    assert has_premium(user_id=user.id)


def test_periodic_refresh_repeats_failed_acknowledgement(create_entitlement, google_play):
    create_entitlement(store=Store.GOOGLE_PLAY, purchase_id=PURCHASE_TOKEN, verified_hours_ago=7)
    google_play.set_subscription()

    refresh_due_entitlements()

    assert google_play.acknowledged_tokens == [PURCHASE_TOKEN]


def test_store_outage_leaves_entitlement_active_and_due(create_entitlement, app_store):
    create_entitlement(verified_hours_ago=7)
    app_store.fail_requests(status=500)

    refresh_due_entitlements()

    assert get_due_entitlements().get().is_premium


def test_token_unknown_to_store_is_not_retried_at_once(create_entitlement, google_play):
    create_entitlement(store=Store.GOOGLE_PLAY, verified_hours_ago=7)
    google_play.fail_requests(status=410)

    refresh_due_entitlements()

    assert not get_due_entitlements().exists()


def test_recently_verified_entitlement_is_not_due(create_entitlement):
    create_entitlement(verified_hours_ago=5)

    assert not get_due_entitlements().exists()


def test_long_expired_entitlement_is_not_due(create_entitlement):
    create_entitlement(expires_in_hours=-24 * 101, verified_hours_ago=7)

    assert not get_due_entitlements().exists()


def test_reading_lapsed_entitlement_finds_renewal(api_client, create_entitlement, app_store):
    create_entitlement(expires_in_hours=-0.5)
    app_store.set_subscription()

    assert get_premium_state(api_client.get("/entitlement")) == (True, "active")


def test_reading_during_store_outage_returns_stored_state(
    api_client, create_entitlement, app_store
):
    create_entitlement(expires_in_hours=-0.5)
    app_store.fail_requests(status=500)

    assert get_premium_state(api_client.get("/entitlement")) == (False, "expired")


def test_reading_active_entitlement_does_not_call_store(api_client, create_entitlement, app_store):
    create_entitlement()

    api_client.get("/entitlement")

    assert app_store.status_endpoint.call_count == 0
