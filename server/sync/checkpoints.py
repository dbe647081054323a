"""Positions in a key's history. The token tells a restored history from the one a device saw."""

from typing import NamedTuple

from core.errors import ApiError
from keys.models import SyncKey


class Checkpoint(NamedTuple):
    sequence: int
    token: str

    def __str__(self) -> str:
        return f"{self.sequence}.{self.token}" if self.sequence else "0"


def parse_checkpoint(text: str) -> Checkpoint:
    """Parses a text that matches CHECKPOINT_PATTERN."""
    sequence, _, token = text.partition(".")
    return Checkpoint(int(sequence), token)


def get_head(key: SyncKey) -> Checkpoint:
    return Checkpoint(key.sequence, key.token)


def find_checkpoint(*, key: SyncKey, sequence: int) -> Checkpoint | None:
    if sequence == 0:
        return Checkpoint(0, "")
    if sequence == key.sequence:
        return get_head(key)
    pushes = key.pushes.filter(last_sequence__gte=sequence).order_by("last_sequence")
    token = pushes.values_list("token", flat=True).first()
    return None if token is None else Checkpoint(sequence, token)


def verify_checkpoints(*, key: SyncKey, checkpoints: set[Checkpoint]) -> None:
    for checkpoint in checkpoints:
        if find_checkpoint(key=key, sequence=checkpoint.sequence) != checkpoint:
            raise ApiError(
                "checkpoint_unknown",
                f"checkpoint {checkpoint} is not in this server's history; resynchronize from 0",
            )
