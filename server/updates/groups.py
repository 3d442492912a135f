"""Sends messages to members' sockets. Each member has one channel group."""

import asyncio
import json
import logging
from collections.abc import Iterable, Mapping
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from redis import RedisError

logger = logging.getLogger(__name__)

FORWARD_MESSAGE_TYPE = "forward"
# Senders share one Redis connection, so their socket timeouts would add up without this limit.
SEND_TIMEOUT_SECONDS = 2


def get_group_name(member_id: UUID) -> str:
    return f"member.{member_id}"


@async_to_sync
async def send_to_members(messages: Iterable[tuple[UUID, Mapping[str, Any]]]) -> None:
    """Send each `(member_id, message)`, at most once. Clients recover losses through `changes`."""
    channel_layer = channel_layers[DEFAULT_CHANNEL_LAYER]
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            for member_id, message in messages:
                event = {"type": FORWARD_MESSAGE_TYPE, "text": json.dumps(message)}
                await channel_layer.group_send(get_group_name(member_id), event)
    except (RedisError, TimeoutError) as error:
        logger.warning("Socket messages were not published: %r", error)
