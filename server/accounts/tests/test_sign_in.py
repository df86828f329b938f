from functools import partial
from unittest.mock import ANY

import pytest

from accounts.models import User
from api.tests.client import SchemaValidatingClient
from api.tests.concurrency import run_concurrently


def test_sign_in_returns_profile(anonymous_client, google):
    response = google.sign_in(anonymous_client, name="Maya", body={"locale": "de-AT"})

    assert response.json()["user"] == {
        "id": str(User.objects.get().id),
        "authProvider": "google",
        "displayName": "Maya",
        "email": "maya@example.com",
        "locale": "de-AT",
        "createdAt": ANY,
    }


def test_access_token_from_sign_in_authenticates_requests(anonymous_client, google):
    anonymous_client.set_access_token(google.sign_in(anonymous_client).json()["accessToken"])

    assert anonymous_client.get("/entitlement").status_code == 200


def test_sign_in_ignores_invalid_authorization_header(anonymous_client, google):
    anonymous_client.set_access_token("expired")

    assert google.sign_in(anonymous_client).status_code == 200


def test_changed_email_updates_existing_account(anonymous_client, google):
    google.sign_in(anonymous_client)
    google.sign_in(anonymous_client, email="new@example.com")

    assert User.objects.get().email == "new@example.com"


def test_same_email_with_another_subject_is_another_account(anonymous_client, google):
    google.sign_in(anonymous_client)
    google.sign_in(anonymous_client, sub="another-subject")

    assert User.objects.count() == 2


def test_same_subject_from_another_provider_is_another_account(anonymous_client, google, apple):
    google.sign_in(anonymous_client)
    apple.sign_in(anonymous_client)

    assert User.objects.count() == 2


def test_apple_name_from_first_sign_in_is_kept(anonymous_client, apple):
    apple.sign_in(anonymous_client, body={"displayName": "Maya"})

    assert apple.sign_in(anonymous_client).json()["user"]["displayName"] == "Maya"


def test_long_name_is_truncated_to_100_characters(anonymous_client, google):
    response = google.sign_in(anonymous_client, name="M" * 150)

    assert response.json()["user"]["displayName"] == "M" * 100


@pytest.mark.django_db(transaction=True)
def test_concurrent_first_sign_ins_share_one_account(google):
    responses = run_concurrently(
        *(partial(google.sign_in, SchemaValidatingClient()) for _ in range(4))
    )

    assert {response.json()["user"]["id"] for response in responses} == {str(User.objects.get().id)}
