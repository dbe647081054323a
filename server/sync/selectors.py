from dataclasses import dataclass

from django.db.models import Count, Max, QuerySet, Sum

from core.errors import ApiError
from core.expressions import OctetLength
from core.limits import MAX_PULL_BYTES, MAX_RECORD_BYTES
from keys.models import SyncKey
from sync.checkpoints import Checkpoint, verify_checkpoints
from sync.models import Record, build_record_path


@dataclass(frozen=True)
class PullPage:
    documents: list[str]
    cursor: Checkpoint
    remaining_count: int


def get_record_document(*, key: SyncKey, collection: str, record_id: str) -> bytes:
    path = build_record_path(key_id=key.pk, collection=collection, record_id=record_id)
    try:
        return Record.objects.get(path=path).document.encode()
    except Record.DoesNotExist:
        raise ApiError("not_found", f"{collection} has no record {record_id}") from None


def filter_by_sequence(*, key: SyncKey, after: int, through: int) -> QuerySet[Record]:
    records = Record.objects.filter(key_id=key.pk, sequence__range=(after + 1, through))
    return records.order_by("sequence")


def find_page_end(*, key: SyncKey, after: int, limit: int) -> int:
    """Returns the last sequence of the page that is within limit and MAX_PULL_BYTES."""
    if key.sequence - after <= min(limit, MAX_PULL_BYTES // MAX_RECORD_BYTES):
        return key.sequence
    # range_length starts small because, without statistics, PostgreSQL sorts the whole range.
    range_length = limit
    while True:
        through = min(after + range_length, key.sequence)
        records = filter_by_sequence(key=key, after=after, through=through)
        # A slice costs a subquery, and a range of at most limit sequences needs none.
        if through - after > limit:
            records = records[:limit]
        page = records.aggregate(
            count=Count("*"),
            end=Max("sequence"),
            size_bytes=Sum(OctetLength("document"), default=0),
        )
        if page["size_bytes"] > MAX_PULL_BYTES:
            limit = page["count"] // 2
        elif page["count"] == limit:
            return int(page["end"])
        elif through == key.sequence:
            return through
        else:
            range_length *= 4


def get_pull_page(
    *, key: SyncKey, since: Checkpoint, acknowledgement: Checkpoint, limit: int
) -> PullPage:
    """Reads up to the head that key had when it was loaded, so it needs no lock.

    A record that changes during the read moves past that head, and the next pull returns it.
    """
    verify_checkpoints(key=key, checkpoints={since, acknowledgement})
    end = find_page_end(key=key, after=since.sequence, limit=limit)
    records = filter_by_sequence(key=key, after=since.sequence, through=end)
    return PullPage(
        documents=list(records.values_list("document", flat=True)),
        cursor=Checkpoint(end, key.token),
        # An upper bound, because a count on every page would make a full pull quadratic.
        remaining_count=key.sequence - end,
    )
