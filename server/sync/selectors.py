from dataclasses import dataclass
from itertools import accumulate

from django.db.models.functions import Length

from core.errors import ApiError
from core.limits import MAX_PULL_BYTES
from keys.models import SyncKey
from sync.checkpoints import Checkpoint, find_checkpoint, get_head, verify_checkpoints
from sync.models import Record, build_record_path


@dataclass(frozen=True)
class PullPage:
    documents: list[bytes]
    cursor: Checkpoint
    remaining_count: int


def get_record_document(*, key: SyncKey, collection: str, record_id: str) -> bytes:
    path = build_record_path(key_id=key.pk, collection=collection, record_id=record_id)
    try:
        return Record.objects.get(path=path).document
    except Record.DoesNotExist:
        raise ApiError("not_found", f"{collection} has no record {record_id}") from None


def get_pull_page(
    *, key: SyncKey, since: Checkpoint, acknowledgement: Checkpoint, limit: int
) -> PullPage:
    """Reads up to the head that key had when it was loaded, so it needs no lock.

    A record that changes during the read moves past that head, and the next pull returns it.
    """
    verify_checkpoints(key=key, checkpoints={since, acknowledgement})
    pending = key.records.filter(sequence__gt=since.sequence, sequence__lte=key.sequence)
    pending = pending.order_by("sequence")

    sizes = list(pending.values_list("sequence", Length("document"))[: limit + 1])
    total_sizes = accumulate(size_bytes for _, size_bytes in sizes[:limit])
    page_length = sum(total_bytes <= MAX_PULL_BYTES for total_bytes in total_sizes)
    if page_length == len(sizes):
        return PullPage(list(pending.values_list("document", flat=True)), get_head(key), 0)

    last_sequence, _ = sizes[page_length - 1]
    return PullPage(
        list(pending.filter(sequence__lte=last_sequence).values_list("document", flat=True)),
        find_checkpoint(key=key, sequence=last_sequence) or since,
        pending.filter(sequence__gt=last_sequence).count(),
    )
