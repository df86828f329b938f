import pytest
import requests

from accounts.models import User
from accounts.tests.provider_mocks import NONCE_HASH, SUBJECT
from api.tests.client import get_error
from api.tests.crypto import generate_ec_key, generate_rsa_key

INVALID_TOKEN_OPTIONS = {
    "wrong audience": {"aud": "another-app"},
    "no audience": {"aud": None},
    "wrong issuer": {"iss": "https://example.com"},
    "wrong nonce": {"nonce": "another-hash"},
    "no nonce": {"nonce": None},
    "no subject": {"sub": None},
    "expired": {"exp": 1_000_000_000},
    "no expiry": {"exp": None},
    "wrong signature": {"key": generate_rsa_key()},
    "unknown key id": {"key_id": "unknown"},
    "unsigned": {"key": None, "algorithm": "none"},
    "symmetric algorithm": {"key": "k" * 32, "algorithm": "HS256"},
    "elliptic curve algorithm": {"key": generate_ec_key(), "algorithm": "ES256"},
}


@pytest.fixture(params=["google", "apple"])
def provider(request):
    return request.getfixturevalue(request.param)


def test_valid_token_creates_user_for_its_subject(anonymous_client, provider):
    provider.sign_in(anonymous_client)

    user = User.objects.get()
    assert (user.auth_provider, user.provider_subject) == (provider.name, SUBJECT)


@pytest.mark.parametrize("case", INVALID_TOKEN_OPTIONS)
def test_invalid_token_returns_401(anonymous_client, provider, case):
    response = provider.sign_in(anonymous_client, **INVALID_TOKEN_OPTIONS[case])

    assert get_error(response) == (401, "invalid_token")
    assert not User.objects.exists()


@pytest.mark.parametrize("id_token", ["test-maya", "a.b.c", "..", "e30.e30.e30", "é.é.é"])
def test_malformed_token_returns_401(anonymous_client, provider, id_token):
    response = provider.sign_in(anonymous_client, body={"idToken": id_token})

    assert response.status_code == 401


def test_nonce_copied_from_token_returns_401(anonymous_client, provider):
    response = provider.sign_in(anonymous_client, body={"nonce": NONCE_HASH})

    assert response.status_code == 401


def test_empty_client_id_list_accepts_no_token(anonymous_client, provider, settings):
    settings.GOOGLE_CLIENT_IDS = settings.APPLE_CLIENT_IDS = []

    assert provider.sign_in(anonymous_client).status_code == 401


@pytest.mark.parametrize(
    "failure",
    [{"status": 500}, {"body": requests.Timeout()}, {"body": "<html>"}],
    ids=["server error", "timeout", "not JSON"],
)
def test_provider_outage_returns_503(anonymous_client, provider, http_mock, failure):
    http_mock.replace("GET", provider.keys_url, **failure)

    response = provider.sign_in(anonymous_client)

    assert get_error(response) == (503, "provider_unavailable")


def test_public_keys_are_cached_between_sign_ins(anonymous_client, provider):
    provider.sign_in(anonymous_client)
    provider.sign_in(anonymous_client)

    assert provider.keys_endpoint.call_count == 1


def test_public_key_request_times_out_after_5_seconds(anonymous_client, provider):
    provider.sign_in(anonymous_client)

    assert provider.keys_endpoint.calls[0].request.req_kwargs["timeout"] == 5


@pytest.mark.parametrize(
    ("email_verified", "expected_email"),
    [(True, "maya@example.com"), ("true", "maya@example.com"), (False, None), ("false", None)],
)
def test_email_is_stored_only_if_verified(
    anonymous_client, provider, email_verified, expected_email
):
    response = provider.sign_in(anonymous_client, email_verified=email_verified)

    assert response.json()["user"]["email"] == expected_email
