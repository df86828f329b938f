from unittest.mock import patch

from django.core.cache import caches
from redis import ConnectionError as RedisConnectionError

from accounts.tests.factories import UserFactory
from api.tests.client import get_error


def test_61st_sign_in_within_a_minute_returns_429_with_retry_delay(anonymous_client):
    *_, last_allowed, throttled = [anonymous_client.post("/auth/google", {}) for _ in range(61)]

    assert last_allowed.status_code == 400
    assert get_error(throttled) == (429, "throttled")
    assert 0 < int(throttled["Retry-After"]) <= 60


def test_one_user_does_not_exhaust_limit_of_another(api_client, create_client):
    *_, throttled = [api_client.post("/entitlement/verify", {}) for _ in range(31)]

    response = create_client(UserFactory()).post("/entitlement/verify", {})

    assert (throttled.status_code, response.status_code) == (429, 400)


def test_sync_is_allowed_during_redis_outage(api_client):
    with patch.object(caches["default"], "get", side_effect=RedisConnectionError):
        assert api_client.get("/sync/pull").status_code == 200


def test_join_is_refused_during_redis_outage(api_client):
    with patch.object(caches["default"], "get", side_effect=RedisConnectionError):
        response = api_client.post("/invites/join", {"code": "ABCDEFGH"})

    assert get_error(response) == (503, "service_unavailable")
