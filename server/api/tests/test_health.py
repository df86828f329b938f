from django.db import OperationalError, connection

from api.tests.client import get_error


def test_health_returns_ok_without_access_token(anonymous_client):
    response = anonymous_client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


def test_health_returns_503_when_database_is_unreachable(anonymous_client):
    def fail_query(*args):
        raise OperationalError("connection refused")

    with connection.execute_wrapper(fail_query):
        response = anonymous_client.get("/health")

    assert get_error(response) == (503, "service_unavailable")
