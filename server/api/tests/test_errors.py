import re
from unittest.mock import patch
from uuid import uuid4

from api.exception_handler import format_error_detail
from api.tests.client import get_error, get_openapi_schema

PUBLIC_PATH_PREFIXES = ("/auth/", "/health", "/holidays")


def test_every_private_operation_requires_access_token(anonymous_client):
    errors = {
        get_error(anonymous_client.generic(method.upper(), re.sub(r"\{\w+\}", str(uuid4()), path)))
        for path, operations in get_openapi_schema()["paths"].items()
        if not path.startswith(PUBLIC_PATH_PREFIXES)
        for method in operations
    }

    assert errors == {(401, "invalid_token")}


def test_validation_error_names_the_field(anonymous_client):
    response = anonymous_client.post("/auth/refresh", {})

    assert response.json() == {"code": "invalid", "detail": "refreshToken: This field is required."}


def test_nested_validation_error_names_the_path():
    assert format_error_detail({"payload": {"title": ["Too long."]}}) == "payload.title: Too long."


def test_body_over_10_mb_returns_413(anonymous_client):
    response = anonymous_client.post("/auth/refresh", {"refreshToken": "x" * 10 * 1024 * 1024})

    assert get_error(response) == (413, "payload_too_large")


def test_unknown_path_returns_json_404(anonymous_client):
    assert get_error(anonymous_client.get("/unknown")) == (404, "not_found")


def test_unexpected_exception_returns_json_500_without_its_message(client):
    client.raise_request_exception = False

    with patch("public_holidays.views.get_holidays", side_effect=RuntimeError("private")):
        response = client.get("/holidays", {"country": "DE", "year": 2025})

    assert response.json() == {"code": "server_error", "detail": "Internal server error."}
