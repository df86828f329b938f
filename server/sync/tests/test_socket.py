from unittest.mock import AsyncMock

import pytest
from channels.db import database_sync_to_async
from channels.layers import InMemoryChannelLayer
from channels.testing import WebsocketCommunicator
from django.db import transaction
from redis import RedisError
from rest_framework_simplejwt.tokens import AccessToken

from accounts.sessions import start_session
from config.asgi import application
from sync.notifications import notify_users

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE = {"type": "websocket.close", "code": 4401}

create_tokens = database_sync_to_async(start_session)


@pytest.fixture
async def socket():
    communicator = WebsocketCommunicator(application, "/sync/socket")
    await communicator.connect(TIMEOUT_SECONDS)
    yield communicator
    await communicator.disconnect(timeout=TIMEOUT_SECONDS)


async def authenticate_socket(socket, user):
    await socket.send_json_to({"accessToken": (await create_tokens(user=user)).access_token})
    return await socket.receive_json_from(TIMEOUT_SECONDS)


async def send_entitlement_topic(user):
    await database_sync_to_async(notify_users)(user_ids=[user.id], topic="entitlement")


async def test_valid_token_is_answered_with_an_empty_message(socket, user):
    assert await authenticate_socket(socket, user) == {}


async def test_push_notifies_the_members_of_the_list(socket, owner, editor, list_id):
    await authenticate_socket(socket, editor.user)

    await database_sync_to_async(owner.create_task)(list_id)

    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {}


async def test_removal_notifies_the_removed_member(socket, owner, editor, list_id):
    await authenticate_socket(socket, editor.user)

    await database_sync_to_async(owner.remove_member)(list_id, editor)

    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {}


async def test_push_to_a_private_list_does_not_notify_other_users(socket, owner, editor):
    await authenticate_socket(socket, editor.user)

    await database_sync_to_async(owner.create_list)()
    await send_entitlement_topic(editor.user)

    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"topic": "entitlement"}


async def test_rolled_back_transaction_notifies_nobody(socket, user):
    @transaction.atomic
    def notify_and_roll_back():
        notify_users(user_ids=[user.id])
        transaction.set_rollback(True)

    await authenticate_socket(socket, user)

    await database_sync_to_async(notify_and_roll_back)()
    await send_entitlement_topic(user)

    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"topic": "entitlement"}


@pytest.mark.parametrize(
    "message", ["text", "[]", "{}", '{"accessToken": "abc"}', '{"accessToken": "\\ud800"}']
)
async def test_invalid_first_message_closes_the_socket(socket, message):
    await socket.send_to(message)

    assert await socket.receive_output(TIMEOUT_SECONDS) == UNAUTHORIZED_CLOSE


async def test_refresh_token_closes_the_socket(socket, user):
    await socket.send_json_to({"accessToken": (await create_tokens(user=user)).refresh_token})

    assert await socket.receive_output(TIMEOUT_SECONDS) == UNAUTHORIZED_CLOSE


async def test_token_of_a_deleted_user_closes_the_socket(socket, user):
    token = AccessToken((await create_tokens(user=user)).access_token)
    await database_sync_to_async(user.delete)()

    await socket.send_json_to({"accessToken": str(token)})

    assert await socket.receive_output(TIMEOUT_SECONDS) == UNAUTHORIZED_CLOSE


async def test_socket_closes_when_its_token_expires(socket, user, time_machine):
    token = AccessToken((await create_tokens(user=user)).access_token)
    time_machine.move_to(token["exp"] - 0.05, tick=False)

    await socket.send_json_to({"accessToken": str(token)})

    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {}
    assert await socket.receive_output(TIMEOUT_SECONDS) == UNAUTHORIZED_CLOSE


@pytest.fixture
def _zero_authentication_timeout(monkeypatch):
    monkeypatch.setattr("sync.consumers.AUTHENTICATION_TIMEOUT_SECONDS", 0)


@pytest.mark.usefixtures("_zero_authentication_timeout")
async def test_socket_without_a_token_closes_after_the_timeout(socket):
    assert await socket.receive_output(TIMEOUT_SECONDS) == UNAUTHORIZED_CLOSE


async def test_redis_outage_ends_the_socket_with_a_warning(socket, user, monkeypatch, caplog):
    monkeypatch.setattr(InMemoryChannelLayer, "group_add", AsyncMock(side_effect=RedisError))

    await socket.send_json_to({"accessToken": (await create_tokens(user=user)).access_token})
    await socket.wait(TIMEOUT_SECONDS)

    assert caplog.messages == ["Closing a WebSocket after RedisError"]


def test_push_succeeds_when_the_channel_layer_fails(owner, monkeypatch):
    monkeypatch.setattr(InMemoryChannelLayer, "group_send", AsyncMock(side_effect=RedisError))

    assert owner.create_list() in owner.pull().lists
