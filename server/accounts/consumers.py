"""The /ws WebSocket, which forwards the events of core.events to a signed-in phone."""

import asyncio
import json
import re
import time
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from rest_framework_simplejwt.tokens import AccessToken, Token

from accounts.tokens import TOKENS_REVOKED_EVENT, decode_token, get_device_session
from core.errors import ApiError
from core.events import Event, get_thread_group, get_user_group

AUTHENTICATION_TIMEOUT_SEC = 10
CLOSE_CODE_BAD_MESSAGE = 4400
CLOSE_CODE_UNAUTHENTICATED = 4401
SESSION_ID_PATTERN = re.compile(r"[A-Za-z0-9_-]{1,64}")


class LiveEventConsumer(AsyncJsonWebsocketConsumer):
    """The first message carries the access token, which keeps it out of URLs and their logs."""

    access_token: Token | None = None
    thread_group: str | None = None
    close_task: asyncio.Task[None] | None = None
    is_closed = False

    async def connect(self) -> None:
        await self.accept()
        self.schedule_close(AUTHENTICATION_TIMEOUT_SEC)

    async def disconnect(self, code: int) -> None:
        if self.close_task:
            self.close_task.cancel()
        await self.leave_thread()
        if self.access_token:
            await self.leave_group(get_user_group(self.access_token["user_id"]))

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any
    ) -> None:
        if self.is_closed:
            return
        try:
            message = json.loads(text_data or "")
        except (ValueError, RecursionError):
            message = None

        match message, self.access_token:
            case {"type": "authenticate", "accessToken": str(encoded_token)}, None:
                await self.authenticate(encoded_token)
            case _, None:
                await self.close_once(CLOSE_CODE_UNAUTHENTICATED)
            case {"type": "subscribe", "sessionId": str(session_id)}, _:
                await self.join_thread(session_id)
            case {"type": "unsubscribe"}, _:
                await self.leave_thread()
            case _:
                await self.close_once(CLOSE_CODE_BAD_MESSAGE)

    async def forward_event(self, message: dict[str, Event]) -> None:
        if message["event"] == TOKENS_REVOKED_EVENT:
            await self.close_if_revoked()
        elif not self.is_closed:
            await self.send_json(message["event"])

    async def authenticate(self, encoded_token: str) -> None:
        try:
            self.access_token = decode_token(AccessToken, encoded_token)
        except (ApiError, UnicodeEncodeError):
            await self.close_once(CLOSE_CODE_UNAUTHENTICATED)
            return
        # Joining before the check leaves no interval in which a revocation is missed.
        await self.join_group(get_user_group(self.access_token["user_id"]))
        await self.close_if_revoked()
        if not self.is_closed:
            self.schedule_close(self.access_token["exp"] - time.time())
            await self.send_json({"type": "ready"})

    async def close_if_revoked(self) -> None:
        assert self.access_token is not None
        try:
            await database_sync_to_async(get_device_session)(self.access_token)
        except ApiError:
            await self.close_once(CLOSE_CODE_UNAUTHENTICATED)

    async def join_thread(self, session_id: str) -> None:
        if not SESSION_ID_PATTERN.fullmatch(session_id):
            await self.close_once(CLOSE_CODE_BAD_MESSAGE)
            return
        await self.leave_thread()
        self.thread_group = get_thread_group(session_id)
        await self.join_group(self.thread_group)

    async def leave_thread(self) -> None:
        if self.thread_group:
            await self.leave_group(self.thread_group)
            self.thread_group = None

    async def join_group(self, group: str) -> None:
        await self.channel_layer.group_add(group, self.channel_name)

    async def leave_group(self, group: str) -> None:
        await self.channel_layer.group_discard(group, self.channel_name)

    def schedule_close(self, delay_sec: float) -> None:
        if self.close_task:
            self.close_task.cancel()
        self.close_task = asyncio.create_task(self.close_after_delay(delay_sec))

    async def close_after_delay(self, delay_sec: float) -> None:
        await asyncio.sleep(delay_sec)
        await self.close_once(CLOSE_CODE_UNAUTHENTICATED)

    async def close_once(self, code: int) -> None:
        if not self.is_closed:
            self.is_closed = True
            await self.close(code)
