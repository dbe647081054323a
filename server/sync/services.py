import secrets
from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any, TypedDict

from django.db.models import F

from core.expressions import EqualsAny
from core.json_codec import decode_json
from core.limits import MAX_RECORD_BYTES
from core.server_time import get_server_time
from keys.models import SyncKey
from keys.services import add_device, lock_key, reserve_record_bytes
from sync.checkpoints import Checkpoint, get_head, verify_checkpoints
from sync.merge import Envelope, have_same_clocks, is_deleted, merge_envelopes
from sync.models import Push, Record, build_record_path
from sync.signals import send_change_signal
from sync.validation import RejectionError, encode_envelope, parse_record

TOKEN_BYTES = 8


class Rejection(TypedDict):
    index: int
    collection: str | None
    id: str | None
    code: str
    message: str


@dataclass(frozen=True)
class PushResult:
    cursor: Checkpoint
    acknowledgement: Checkpoint
    rejections: list[Rejection]


def build_rejection(*, index: int, value: Any, error: RejectionError) -> Rejection:
    source = value if isinstance(value, dict) else {}
    collection, record_id = source.get("collection"), source.get("id")
    return {
        "index": index,
        "collection": collection if isinstance(collection, str) else None,
        "id": record_id if isinstance(record_id, str) else None,
        "code": error.code,
        "message": str(error),
    }


def count_document_bytes(rows: Iterable[Record]) -> int:
    return sum(len(row.document.encode()) for row in rows)


class PushBatch:
    """Merges the records of one push in memory, then writes the changed rows in bulk."""

    def __init__(
        self, *, key: SyncKey, device_id: str, cursor: Checkpoint, paths: list[str]
    ) -> None:
        self.key = key
        self.device_id = device_id
        self.cursor = cursor
        self.stored_rows = {
            row.path: row for row in Record.objects.filter(EqualsAny(F("path"), paths))
        }
        self.changed_rows: dict[str, Record] = {}
        # Whether the device lacks part of a merged record, and so has to pull it.
        self.has_unseen_merge = False

    def add_record(self, *, path: str, record: Envelope) -> None:
        row = self.changed_rows.get(path) or self.stored_rows.get(path)
        if row is None:
            self.stage_row(path, record)
            return

        stored: Envelope = decode_json(row.document)
        if have_same_clocks(stored, record):
            return
        # Also refused when the stored values win, so that the device can list what it lost.
        if row.sequence > self.cursor.sequence and row.device_id != self.device_id:
            raise RejectionError("stale", "another device changed the record after cursor; pull")
        merged = merge_envelopes(stored, record)
        if not have_same_clocks(merged, stored):
            self.stage_row(path, merged)
            self.has_unseen_merge |= not have_same_clocks(merged, record)

    def stage_row(self, path: str, record: Envelope) -> None:
        document = encode_envelope(record, max_bytes=MAX_RECORD_BYTES)
        self.key.sequence += 1
        self.changed_rows[path] = Record(
            path=path,
            key_id=self.key.pk,
            sequence=self.key.sequence,
            device_id=self.device_id,
            document=document,
            deleted_since=get_server_time() if is_deleted(record) else None,
        )

    def save_changes(self) -> None:
        if not self.changed_rows:
            return
        key, rows = self.key, self.changed_rows.values()
        new_rows = [row for row in rows if row.path not in self.stored_rows]
        updated_rows = [row for row in rows if row.path in self.stored_rows]
        replaced_rows = [self.stored_rows[row.path] for row in updated_rows]
        reserve_record_bytes(
            key=key,
            document_bytes=count_document_bytes(rows) - count_document_bytes(replaced_rows),
            # The push has a row too.
            new_row_count=len(new_rows) + 1,
        )
        Record.objects.bulk_create(new_rows)
        # An upsert, because bulk_update builds a CASE branch per row and column.
        Record.objects.bulk_create(
            updated_rows,
            update_conflicts=True,
            unique_fields=["path"],
            update_fields=["sequence", "device_id", "document", "deleted_since"],
        )
        key.token = secrets.token_hex(TOKEN_BYTES)
        Push.objects.create(key=key, last_sequence=key.sequence, token=key.token)


def push_records(
    *,
    key_id: int,
    device_id: str,
    cursor: Checkpoint,
    acknowledgement: Checkpoint,
    values: list[Any],
) -> PushResult:
    server_time = get_server_time()
    records: dict[int, Envelope] = {}
    errors: dict[int, RejectionError] = {}
    for index, value in enumerate(values):
        try:
            records[index] = parse_record(value, server_time=server_time)
        except RejectionError as error:
            errors[index] = error
    paths = [
        build_record_path(key_id=key_id, collection=record["collection"], record_id=record["id"])
        for record in records.values()
    ]

    with lock_key(key_id=key_id) as key:
        verify_checkpoints(key=key, checkpoints={cursor, acknowledgement})
        was_up_to_date = cursor == get_head(key)
        is_new_device = add_device(key=key, device_id=device_id)
        batch = PushBatch(key=key, device_id=device_id, cursor=cursor, paths=paths)
        for path, (index, record) in zip(paths, records.items(), strict=True):
            try:
                batch.add_record(path=path, record=record)
            except RejectionError as error:
                errors[index] = error
        batch.save_changes()
        if batch.changed_rows or is_new_device:
            send_change_signal(key_id=key_id, device_id=device_id)

    return PushResult(
        cursor=get_head(key) if was_up_to_date and not batch.has_unseen_merge else cursor,
        acknowledgement=get_head(key),
        rejections=[
            build_rejection(index=index, value=values[index], error=errors[index])
            for index in sorted(errors)
        ],
    )
