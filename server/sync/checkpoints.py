"""Positions in a key's history. A token that the history lacks reveals a restored dump."""

from typing import NamedTuple

from core.errors import ApiError
from keys.models import SyncKey
from sync.models import Push


class Checkpoint(NamedTuple):
    """A sequence, and the token of a push that ended at or after it."""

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


def is_in_history(*, key: SyncKey, checkpoint: Checkpoint) -> bool:
    if checkpoint.sequence == 0:
        return True
    if checkpoint.token == key.token:
        return checkpoint.sequence <= key.sequence
    pushes = Push.objects.filter(
        key_id=key.pk, token=checkpoint.token, last_sequence__gte=checkpoint.sequence
    )
    return pushes.exists()


def verify_checkpoints(*, key: SyncKey, checkpoints: set[Checkpoint]) -> None:
    for checkpoint in checkpoints:
        if not is_in_history(key=key, checkpoint=checkpoint):
            raise ApiError(
                "checkpoint_unknown",
                f"checkpoint {checkpoint} is not in this server's history; resynchronize from 0",
            )
