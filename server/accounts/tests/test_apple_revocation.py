import pytest

from accounts.models import AppleCredential
from accounts.tasks import revoke_apple_credentials

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def apple_client(anonymous_client, apple):
    response = apple.sign_in(anonymous_client, body={"authorizationCode": apple.authorization_code})
    anonymous_client.set_access_token(response.json()["accessToken"])
    return anonymous_client


def test_account_deletion_revokes_and_discards_apple_token(apple_client, apple):
    apple_client.delete("/account")

    assert apple.revoked_tokens == [apple.refresh_token]
    assert not AppleCredential.objects.exists()


def test_failed_revocation_keeps_token_for_next_run(apple_client, apple, http_mock):
    http_mock.replace("POST", apple.revoke_url, status=503)

    apple_client.delete("/account")

    assert AppleCredential.objects.get(user=None).refresh_token == apple.refresh_token


@pytest.mark.usefixtures("apple_client")
def test_token_of_existing_account_is_not_revoked(apple):
    revoke_apple_credentials()

    assert apple.revoked_tokens == []


def test_rejected_authorization_code_does_not_fail_sign_in(anonymous_client, apple):
    response = apple.sign_in(anonymous_client, body={"authorizationCode": "expired-code"})

    assert response.status_code == 200


def test_code_exchange_is_retried_during_outage(anonymous_client, apple, http_mock):
    endpoint = http_mock.replace("POST", apple.token_url, status=503)

    apple.sign_in(anonymous_client, body={"authorizationCode": apple.authorization_code})

    assert endpoint.call_count == 9


def test_authorization_code_of_another_user_is_not_stored(anonymous_client, apple):
    body = {"authorizationCode": apple.authorization_code}

    apple.sign_in(anonymous_client, sub="another-subject", body=body)

    assert not AppleCredential.objects.exists()
