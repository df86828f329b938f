import asyncio
import json
import time
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from rest_framework.exceptions import AuthenticationFailed

from accounts.authentication import DeviceSessionAuthentication
from sync.notifications import get_group_name

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401


class SyncConsumer(AsyncJsonWebsocketConsumer):
    """Tells a device when to pull.

    The first message carries the access token, which keeps the token out of URLs and logs.
    The socket closes when that token expires.
    """

    close_task: asyncio.Task[None]

    async def connect(self) -> None:
        self._schedule_close(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.accept()

    async def disconnect(self, code: int) -> None:
        self.close_task.cancel()

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any
    ) -> None:
        if self.groups:
            return
        try:
            group_name, expiry_timestamp = await _authenticate_message(text_data or "")
        except AuthenticationFailed:
            await self.close(UNAUTHORIZED_CLOSE_CODE)
            return
        self.close_task.cancel()
        self._schedule_close(expiry_timestamp - time.time())
        # Channels removes the socket from `groups` when it disconnects.
        self.groups = [group_name]
        await self.channel_layer.group_add(group_name, self.channel_name)
        # Covers the changes that were committed before `group_add`.
        await self.send_json({})

    async def send_notification(self, event: dict[str, Any]) -> None:
        await self.send_json(event["content"])

    def _schedule_close(self, delay_seconds: float) -> None:
        self.close_task = asyncio.create_task(self._close_after_delay(delay_seconds))

    async def _close_after_delay(self, delay_seconds: float) -> None:
        await asyncio.sleep(delay_seconds)
        await self.close(UNAUTHORIZED_CLOSE_CODE)


@database_sync_to_async
def _authenticate_message(message: str) -> tuple[str, int]:
    """Returns the group name of the token's user and the token's expiry as a Unix timestamp."""
    try:
        raw_token = str(json.loads(message)["accessToken"]).encode()
    except (ValueError, KeyError, TypeError, RecursionError) as error:
        raise AuthenticationFailed from error
    authentication = DeviceSessionAuthentication()
    token = authentication.get_validated_token(raw_token)
    return get_group_name(authentication.get_user(token).pk), token["exp"]
