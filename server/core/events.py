"""Live events for WebSocket clients. They carry no content, and losing one loses no data."""

import asyncio
import logging
import threading
from collections.abc import Mapping
from functools import cache
from uuid import UUID

from channels.layers import get_channel_layer
from django.db import transaction

logger = logging.getLogger(__name__)

SEND_TIMEOUT_SEC = 3

Event = Mapping[str, str | int]


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def get_thread_group(session_id: str) -> str:
    return f"thread.{session_id}"


def publish_user_event(user_id: UUID, event: Event) -> None:
    """Sends `event` to every socket of the user once the current transaction commits."""
    transaction.on_commit(lambda: send_in_background(get_user_group(user_id), event))


def publish_thread_event(session_id: str) -> None:
    """Sends commentsChanged to the thread's subscribers once the current transaction commits."""
    event = {"type": "commentsChanged", "sessionId": session_id}
    transaction.on_commit(lambda: send_in_background(get_thread_group(session_id), event))


def send_in_background(group: str, event: Event) -> None:
    asyncio.run_coroutine_threadsafe(send_to_group(group, event), get_publisher_loop())


async def send_to_group(group: str, event: Event) -> None:
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SEC):
            channel_layer = get_channel_layer()
            assert channel_layer is not None
            await channel_layer.group_send(group, {"type": "forward.event", "event": dict(event)})
    except Exception as error:
        logger.warning("Dropped live event %s: %r", event["type"], error)


@cache
def get_publisher_loop() -> asyncio.AbstractEventLoop:
    """Starts the process's publisher thread, which keeps Redis latency out of requests."""
    loop = asyncio.new_event_loop()
    threading.Thread(target=loop.run_forever, name="event-publisher", daemon=True).start()
    return loop
