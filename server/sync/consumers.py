import asyncio
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from django.conf import settings
from rest_framework.exceptions import ValidationError

from core.errors import ApiError
from core.json_codec import decode_json
from core.limits import MAX_SIGNAL_MESSAGE_BYTES
from core.serializers import validate_data
from keys.selectors import get_key
from sync.serializers import SignalSubscriptionSerializer
from sync.signals import get_group_name

CLOSE_NORMAL = 1000
CLOSE_INVALID_MESSAGE = 4400
CLOSE_KEY_REFUSED = 4401
CLOSE_SUBSCRIPTION_TIMEOUT = 4408

# Shorter than the channel layer's group expiry, after which signals would stop silently.
CONNECTION_LIFETIME_SECONDS = 60 * 60


def parse_subscription(text: str | None) -> dict[str, Any] | None:
    if text is None or len(text) > MAX_SIGNAL_MESSAGE_BYTES:
        return None
    try:
        return validate_data(SignalSubscriptionSerializer, decode_json(text))
    except (ValueError, RecursionError, ValidationError):
        return None


class SignalConsumer(AsyncJsonWebsocketConsumer):
    """Takes the key from the first message, since a browser's WebSocket cannot set headers."""

    device_id: str | None = None
    close_task: asyncio.Task[None] | None = None

    async def connect(self) -> None:
        await self.accept()
        self.schedule_close(
            delay_seconds=settings.SIGNAL_SUBSCRIPTION_TIMEOUT_SECONDS,
            code=CLOSE_SUBSCRIPTION_TIMEOUT,
        )

    async def disconnect(self, code: int) -> None:
        self.cancel_scheduled_close()

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any
    ) -> None:
        self.cancel_scheduled_close()
        subscription = parse_subscription(text_data)
        if subscription is None or self.device_id is not None:
            await self.close(CLOSE_INVALID_MESSAGE)
            return
        self.device_id = subscription["deviceId"]
        try:
            key = await database_sync_to_async(get_key)(secret=subscription["key"])
        except ApiError as error:
            await self.close(CLOSE_KEY_REFUSED, reason=error.code)
            return

        group_name = get_group_name(key_id=key.pk)
        # The base class leaves these groups on disconnect.
        self.groups = [group_name]
        await self.channel_layer.group_add(group_name, self.channel_name)
        await self.send_json({"type": "ready"})
        self.schedule_close(delay_seconds=CONNECTION_LIFETIME_SECONDS, code=CLOSE_NORMAL)

    async def forward_change(self, event: dict[str, Any]) -> None:
        if event["device_id"] != self.device_id:
            await self.send_json({"type": "changed"})

    def schedule_close(self, *, delay_seconds: float, code: int) -> None:
        async def close_after_delay() -> None:
            await asyncio.sleep(delay_seconds)
            await self.close(code)

        self.close_task = asyncio.create_task(close_after_delay())

    def cancel_scheduled_close(self) -> None:
        if self.close_task:
            self.close_task.cancel()
