from dataclasses import dataclass
from typing import Any

from core.errors import ApiError
from core.json_codec import decode_json
from core.limits import MAX_TIMER_BYTES
from core.server_time import get_server_time
from keys.models import SyncKey
from keys.services import lock_key, reserve_record_bytes
from sync.checkpoints import Checkpoint, verify_checkpoints
from sync.merge import Envelope, merge_envelopes
from sync.signals import send_change_signal
from sync.validation import RejectionError, encode_envelope
from timers.models import Timer, TimerStatus
from timers.selectors import get_running_timer_document
from timers.validation import parse_timer


@dataclass(frozen=True)
class TimerResult:
    running_document: str
    submitted_status: str | None


def end_timers(*, key: SyncKey, timer_ids: set[str], status: TimerStatus) -> None:
    """Also stores ids that the server never saw, since a stop can overtake its start."""
    new_row_count = len(timer_ids) - key.timers.filter(timer_id__in=timer_ids).count()
    reserve_record_bytes(key=key, document_bytes=0, new_row_count=new_row_count)
    Timer.objects.bulk_create(
        [Timer(key=key, timer_id=timer_id, status=status) for timer_id in timer_ids],
        update_conflicts=True,
        unique_fields=["key", "timer_id"],
        update_fields=["status", "document"],
    )


def get_precedence(timer: Envelope) -> tuple[int, str]:
    return timer["fields"]["start"], timer["id"]


def submit_timer(*, key: SyncKey, timer: Envelope) -> str:
    """Starts, edits or supersedes timer, and returns its status."""
    row = key.timers.filter(timer_id=timer["id"]).first()
    if row is None:
        rival: Envelope | None = decode_json(get_running_timer_document(key=key))
        if rival:
            loser = max(rival, timer, key=get_precedence)
            end_timers(key=key, timer_ids={loser["id"]}, status=TimerStatus.SUPERSEDED)
            if loser is timer:
                return TimerStatus.SUPERSEDED
        reserve_record_bytes(key=key, document_bytes=0, new_row_count=1)
        row = Timer(key=key, timer_id=timer["id"], status=TimerStatus.RUNNING)
    elif row.status == TimerStatus.RUNNING:
        timer = merge_envelopes(decode_json(row.document), timer)
    else:
        return row.status
    row.document = encode_envelope(timer, max_bytes=MAX_TIMER_BYTES).decode()
    row.save()
    return TimerStatus.RUNNING


def update_timer(
    *,
    key_id: int,
    device_id: str,
    checkpoints: set[Checkpoint],
    stopped_timer_ids: set[str],
    value: Any,
) -> TimerResult:
    try:
        timer = None if value is None else parse_timer(value, server_time=get_server_time())
        with lock_key(key_id=key_id) as key:
            # On a restored dump, a timer that was stopped since could otherwise win.
            verify_checkpoints(key=key, checkpoints=checkpoints)
            previous_document = get_running_timer_document(key=key)
            end_timers(key=key, timer_ids=stopped_timer_ids, status=TimerStatus.STOPPED)
            status = submit_timer(key=key, timer=timer) if timer else None
            running_document = get_running_timer_document(key=key)
            if running_document != previous_document:
                send_change_signal(key_id=key_id, device_id=device_id)
    except RejectionError as error:
        code = "invalid_request" if error.code == "invalid" else error.code
        raise ApiError(code, f"timer: {error}") from error
    return TimerResult(running_document=running_document, submitted_status=status)
