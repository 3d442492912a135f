import asyncio
import json
import logging
from contextlib import suppress
from enum import IntEnum
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from django.db import OperationalError
from redis import RedisError

from members.models import Member
from updates.groups import FORWARD_MESSAGE_TYPE, get_group_name

logger = logging.getLogger(__name__)

TOKEN_TIMEOUT_SECONDS = 10


class CloseCode(IntEnum):
    INVALID_MESSAGE = 4400
    UNKNOWN_TOKEN = 4401
    TOKEN_TIMEOUT = 4408
    SERVICE_UNAVAILABLE = 4503


def parse_token(text: str) -> str | None:
    """Return the token of a `{token}` message, or None if `text` is anything else."""
    try:
        token = json.loads(text)["token"]
    except (KeyError, RecursionError, TypeError, ValueError):
        return None
    return token if isinstance(token, str) and token.isascii() else None


class UpdatesConsumer(AsyncWebsocketConsumer):
    """Reads a token from the first message, then forwards the messages of that member's group."""

    # Set from the handshake until the first message.
    timeout_task: asyncio.Task[None] | None = None
    group_name: str | None = None

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        try:
            await super().__call__(scope, receive, send)
        except (OperationalError, RedisError) as error:
            logger.warning("Socket closed because PostgreSQL or Redis is unavailable: %r", error)
            await send({"type": "websocket.close", "code": CloseCode.SERVICE_UNAVAILABLE})

    async def dispatch(self, message: dict[str, Any]) -> None:
        # Forwarding needs no database, so it skips the base class's connection cleanup thread.
        if message["type"] == FORWARD_MESSAGE_TYPE:
            await self.send(message["text"])
        else:
            await super().dispatch(message)

    async def connect(self) -> None:
        await self.accept()
        self.timeout_task = asyncio.create_task(self.close_after_timeout())

    async def disconnect(self, code: int) -> None:
        if self.timeout_task:
            self.timeout_task.cancel()
        if self.group_name:
            # Without Redis there is no subscription left to cancel.
            with suppress(RedisError):
                await self.channel_layer.group_discard(self.group_name, self.channel_name)

    async def close_after_timeout(self) -> None:
        await asyncio.sleep(TOKEN_TIMEOUT_SECONDS)
        await self.close(CloseCode.TOKEN_TIMEOUT)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.timeout_task is None or self.timeout_task.done():
            return
        self.timeout_task.cancel()
        self.timeout_task = None

        token = parse_token(text_data or "")
        if token is None:
            await self.close(CloseCode.INVALID_MESSAGE)
        elif member := await database_sync_to_async(Member.objects.find_by_token)(token):
            await self.subscribe_member(member)
        else:
            await self.close(CloseCode.UNKNOWN_TOKEN)

    async def subscribe_member(self, member: Member) -> None:
        self.group_name = get_group_name(member.id)
        await self.channel_layer.group_add(self.group_name, self.channel_name)
        await self.send(json.dumps({"type": "ready"}))


class UnknownPathConsumer(AsyncWebsocketConsumer):
    async def connect(self) -> None:
        await self.close()
