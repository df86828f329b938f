import asyncio
import json
import logging
import time
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from redis import RedisError
from rest_framework.exceptions import AuthenticationFailed

from accounts.authentication import DeviceSessionAuthentication
from api.errors import OUTAGE_ERRORS
from sync.notifications import get_group_name

logger = logging.getLogger(__name__)

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401
UNAVAILABLE_CLOSE_CODE = 4503

_authenticated_consumers: set["SyncConsumer"] = set()


class SyncConsumer(AsyncJsonWebsocketConsumer):
    """Tells a device when to pull.

    The first message carries the access token, which keeps the token out of URLs and logs.
    The socket closes when that token expires.
    """

    close_task: asyncio.Task[None] | None = None

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        try:
            await super().__call__(scope, receive, send)
        except OUTAGE_ERRORS as error:
            # Returning closes the socket. The device reconnects, and then pulls.
            logger.warning("Closing a WebSocket after %s", type(error).__name__)
            if isinstance(error, RedisError):
                _close_authenticated_sockets()
        finally:
            _authenticated_consumers.discard(self)
            self._cancel_scheduled_close()

    async def connect(self) -> None:
        self.schedule_close(UNAUTHORIZED_CLOSE_CODE, delay_seconds=AUTHENTICATION_TIMEOUT_SECONDS)
        await self.accept()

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
        self.schedule_close(UNAUTHORIZED_CLOSE_CODE, delay_seconds=expiry_timestamp - time.time())
        _authenticated_consumers.add(self)
        # Channels removes the socket from `groups` when it disconnects.
        self.groups = [group_name]
        await self.channel_layer.group_add(group_name, self.channel_name)
        # Covers the changes that were committed before `group_add`.
        await self.send_json({})

    async def send_notification(self, event: dict[str, Any]) -> None:
        await self.send_json(event["content"])

    def schedule_close(self, code: int, *, delay_seconds: float) -> None:
        """Replaces any close that is already scheduled."""
        self._cancel_scheduled_close()
        self.close_task = asyncio.create_task(self._close_after_delay(code, delay_seconds))

    def _cancel_scheduled_close(self) -> None:
        if self.close_task:
            self.close_task.cancel()

    async def _close_after_delay(self, code: int, delay_seconds: float) -> None:
        await asyncio.sleep(delay_seconds)
        await self.close(code)


def _close_authenticated_sockets() -> None:
    """A restarted Redis may have lost every group, but one socket per process gets the error."""
    while _authenticated_consumers:
        _authenticated_consumers.pop().schedule_close(UNAVAILABLE_CLOSE_CODE, delay_seconds=0)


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
