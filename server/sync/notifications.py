import asyncio
import logging
from collections.abc import Iterable
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction

logger = logging.getLogger(__name__)

SEND_TIMEOUT_SECONDS = 2


def get_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def notify_users(*, user_ids: Iterable[UUID], topic: str | None = None) -> None:
    """Sends a message to the WebSockets of `user_ids` after the current transaction commits.

    Without `topic` the message tells the devices to pull. A failure is logged and not raised,
    because the data is already committed and devices also pull when they reconnect.
    """
    group_names = [get_group_name(user_id) for user_id in user_ids]
    transaction.on_commit(lambda: async_to_sync(_send_to_groups)(group_names, topic))


async def _send_to_groups(group_names: list[str], topic: str | None) -> None:
    event = {"type": "send.notification", "content": {"topic": topic} if topic else {}}
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            for group_name in group_names:
                await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(group_name, event)
    except Exception:
        logger.exception("group_send failed for group_count=%d", len(group_names))
