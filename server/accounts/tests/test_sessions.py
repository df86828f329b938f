from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import DeviceSession
from accounts.sessions import start_session
from accounts.tasks import purge_expired_sessions
from accounts.tests.factories import UserFactory
from api.tests.client import SchemaValidatingClient


@pytest.fixture
def tokens(user):
    return start_session(user=user)


def post_refresh(refresh_token):
    return SchemaValidatingClient().post("/auth/refresh", {"refreshToken": refresh_token})


def post_sign_out(refresh_token):
    return SchemaValidatingClient().post("/auth/sign-out", {"refreshToken": refresh_token})


def rotate_token(refresh_token):
    return post_refresh(refresh_token).json()["refreshToken"]


def get_authenticated_status(access_token):
    client = SchemaValidatingClient()
    client.set_access_token(access_token)
    return client.get("/entitlement").status_code


def test_refresh_returns_valid_access_token(tokens):
    access_token = post_refresh(tokens.refresh_token).json()["accessToken"]

    assert get_authenticated_status(access_token) == 200


def test_access_token_expires_after_15_minutes(tokens, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=16))

    assert get_authenticated_status(tokens.access_token) == 401


def test_refresh_with_lost_response_can_be_retried_after_40_days(tokens, time_machine):
    post_refresh(tokens.refresh_token)
    time_machine.move_to(timezone.now() + timedelta(days=40))

    assert post_refresh(tokens.refresh_token).status_code == 200


def test_retry_does_not_invalidate_first_response(tokens):
    first_token = rotate_token(tokens.refresh_token)
    post_refresh(tokens.refresh_token)

    assert post_refresh(first_token).status_code == 200


def test_refresh_token_is_rejected_once_its_successor_is_used(tokens):
    rotate_token(rotate_token(tokens.refresh_token))

    assert post_refresh(tokens.refresh_token).status_code == 401


def test_reuse_of_superseded_token_ends_session(tokens):
    newest_token = rotate_token(rotate_token(tokens.refresh_token))

    post_refresh(tokens.refresh_token)

    assert post_refresh(newest_token).status_code == 401


def test_refresh_token_expires_after_180_days(tokens, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=181))

    assert post_refresh(tokens.refresh_token).status_code == 401


def test_token_types_are_not_interchangeable(tokens):
    assert post_refresh(tokens.access_token).status_code == 401
    assert get_authenticated_status(tokens.refresh_token) == 401


def test_sign_out_revokes_both_tokens(tokens):
    post_sign_out(tokens.refresh_token)

    assert post_refresh(tokens.refresh_token).status_code == 401
    assert get_authenticated_status(tokens.access_token) == 401


def test_sign_out_is_idempotent(tokens):
    post_sign_out(tokens.refresh_token)

    assert post_sign_out(tokens.refresh_token).status_code == 204


def test_sign_out_keeps_other_devices_signed_in(user, tokens):
    post_sign_out(start_session(user=user).refresh_token)

    assert post_refresh(tokens.refresh_token).status_code == 200


@pytest.fixture
def forged_token(tokens):
    """The claims of `tokens` with the signature of another user's token."""
    other_token = start_session(user=UserFactory()).refresh_token
    return f"{tokens.refresh_token.rpartition('.')[0]}.{other_token.rpartition('.')[2]}"


def test_another_user_cannot_refresh_session(forged_token):
    assert post_refresh(forged_token).status_code == 401


def test_another_user_cannot_end_session(tokens, forged_token):
    post_sign_out(forged_token)

    assert get_authenticated_status(tokens.access_token) == 200


def test_account_deletion_revokes_tokens_of_every_device(api_client, tokens):
    api_client.delete("/account")

    assert post_refresh(tokens.refresh_token).status_code == 401
    assert get_authenticated_status(tokens.access_token) == 401


def test_purge_deletes_only_expired_sessions(user):
    now = timezone.now()
    DeviceSession.objects.create(user=user, refreshed_at=now - timedelta(days=181))
    valid_session = DeviceSession.objects.create(user=user, refreshed_at=now - timedelta(days=179))

    purge_expired_sessions()

    assert DeviceSession.objects.get() == valid_session
