"""Notifies a key's connected devices of changes to pull."""

from asgiref.sync import async_to_sync
from channels.layers import channel_layers
from django.db import transaction


def get_group_name(*, key_id: int) -> str:
    return f"key.{key_id}"


def send_change_signal(*, key_id: int, device_id: str | None) -> None:
    """Signals every device except device_id once the transaction commits."""

    def send_to_group() -> None:
        async_to_sync(channel_layers["default"].group_send)(
            get_group_name(key_id=key_id), {"type": "forward.change", "device_id": device_id}
        )

    # A signal is only a hint, so its failure must not turn a committed write into an error.
    transaction.on_commit(send_to_group, robust=True)
