from dataclasses import dataclass
from typing import Any

from core.errors import ApiError
from core.json_codec import decode_json
from core.limits import MAX_TIMER_BYTES
from core.server_time import get_server_time
from keys.models import NO_TIMER_DOCUMENT, SyncKey
from keys.services import lock_key, reserve_record_bytes
from sync.checkpoints import Checkpoint, verify_checkpoints
from sync.merge import Envelope, merge_envelopes
from sync.signals import send_change_signal
from sync.validation import RejectionError, encode_envelope
from timers.models import EndedTimer, TimerStatus
from timers.validation import parse_timer


@dataclass(frozen=True)
class TimerResult:
    running_document: str
    submitted_status: str | None


def get_running_timer(key: SyncKey) -> Envelope | None:
    timer: Envelope | None = decode_json(key.running_timer)
    return timer


def end_timers(*, key: SyncKey, timer_ids: set[str], status: TimerStatus) -> None:
    """Also stores ids that the server never saw, since a stop can arrive before its start."""
    new_row_count = len(timer_ids) - key.ended_timers.filter(timer_id__in=timer_ids).count()
    reserve_record_bytes(key=key, document_bytes=0, new_row_count=new_row_count)
    EndedTimer.objects.bulk_create(
        [EndedTimer(key=key, timer_id=timer_id, status=status) for timer_id in timer_ids],
        update_conflicts=True,
        unique_fields=["key", "timer_id"],
        update_fields=["status"],
    )
    running_timer = get_running_timer(key)
    if running_timer and running_timer["id"] in timer_ids:
        key.running_timer = NO_TIMER_DOCUMENT


def get_precedence(timer: Envelope) -> tuple[int, str]:
    return timer["fields"]["start"], timer["id"]


def submit_timer(*, key: SyncKey, timer: Envelope) -> str:
    """Starts, edits or supersedes timer, and returns its status."""
    if ended_timer := key.ended_timers.filter(timer_id=timer["id"]).first():
        return ended_timer.status

    running_timer = get_running_timer(key)
    if running_timer and running_timer["id"] == timer["id"]:
        timer = merge_envelopes(running_timer, timer)
    elif running_timer:
        later_timer = max(running_timer, timer, key=get_precedence)
        end_timers(key=key, timer_ids={later_timer["id"]}, status=TimerStatus.SUPERSEDED)
        if later_timer is timer:
            return TimerStatus.SUPERSEDED
    key.running_timer = encode_envelope(timer, max_bytes=MAX_TIMER_BYTES)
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
            previous_document = key.running_timer
            end_timers(key=key, timer_ids=stopped_timer_ids, status=TimerStatus.STOPPED)
            status = submit_timer(key=key, timer=timer) if timer else None
            if key.running_timer != previous_document:
                send_change_signal(key_id=key_id, device_id=device_id)
    except RejectionError as error:
        code = "invalid_request" if error.code == "invalid" else error.code
        raise ApiError(code, f"timer: {error}") from error
    return TimerResult(running_document=key.running_timer, submitted_status=status)
