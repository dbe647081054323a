"""Checks envelopes directly: a DRF serializer per record would dominate the time of a push.

Messages name no field value, because values are the user's content.
"""

import re
from collections.abc import Iterable
from typing import Any

from core.json_codec import encode_json
from core.limits import MAX_CLOCK_LEAD_MILLISECONDS, MAX_NESTING_DEPTH
from core.patterns import CLOCK_PATTERN, COLLECTION_PATTERN, RECORD_ID_PATTERN
from sync.merge import Clock, Envelope, get_field_clocks, set_field_clocks

CLOCK_REGEX = re.compile(CLOCK_PATTERN)
COLLECTION_REGEX = re.compile(COLLECTION_PATTERN)
RECORD_ID_REGEX = re.compile(RECORD_ID_PATTERN)
CLOCK_TIME_DIGITS = 13

REJECTION_CODES = ("stale", "clock_ahead", "too_large", "invalid")


class RejectionError(Exception):
    """One envelope is refused, with one of REJECTION_CODES."""

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code


def parse_string(value: Any, *, name: str, regex: re.Pattern[str]) -> str:
    if not isinstance(value, str) or not regex.fullmatch(value):
        raise RejectionError("invalid", f"{name} must be a string that matches {regex.pattern}")
    return value


def parse_object(value: Any, *, name: str) -> dict[str, Any]:
    if not isinstance(value, dict):
        raise RejectionError("invalid", f"{name} must be an object")
    return value


def parse_clock(value: Any, *, name: str, server_time: int) -> Clock:
    clock = parse_string(value, name=name, regex=CLOCK_REGEX)
    lead_milliseconds = int(clock[:CLOCK_TIME_DIGITS]) - server_time
    if lead_milliseconds > MAX_CLOCK_LEAD_MILLISECONDS:
        raise RejectionError(
            "clock_ahead",
            f"{name} must be at most {MAX_CLOCK_LEAD_MILLISECONDS} ms ahead of serverTime; "
            f"received {lead_milliseconds} ms",
        )
    return clock


def check_nesting_depth(values: Iterable[Any], *, depth: int = 1) -> None:
    for value in values:
        if isinstance(value, (dict, list)):
            if depth > MAX_NESTING_DEPTH:
                raise RejectionError(
                    "invalid", f"a field value must be nested at most {MAX_NESTING_DEPTH} deep"
                )
            children = value.values() if isinstance(value, dict) else value
            check_nesting_depth(children, depth=depth + 1)


def parse_envelope(value: Any, *, name: str, server_time: int) -> Envelope:
    """Returns the parts that records and timers share, in canonical form."""
    source = parse_object(value, name=name)
    envelope: Envelope = {
        "id": parse_string(source.get("id"), name="id", regex=RECORD_ID_REGEX),
        "fields": parse_object(source.get("fields"), name="fields"),
        "updatedAt": parse_clock(
            source.get("updatedAt"), name="updatedAt", server_time=server_time
        ),
        "fieldUpdatedAt": parse_object(source.get("fieldUpdatedAt"), name="fieldUpdatedAt"),
    }
    check_nesting_depth(envelope["fields"].values())
    if envelope["fieldUpdatedAt"]:
        if not envelope["fieldUpdatedAt"].keys() <= envelope["fields"].keys():
            raise RejectionError("invalid", "fieldUpdatedAt must name only members of fields")
        for clock in envelope["fieldUpdatedAt"].values():
            parse_clock(clock, name="a clock in fieldUpdatedAt", server_time=server_time)
        set_field_clocks(envelope, get_field_clocks(envelope))
    return envelope


def parse_record(value: Any, *, server_time: int) -> Envelope:
    record = parse_envelope(value, name="a record", server_time=server_time)
    record["collection"] = parse_string(
        value.get("collection"), name="collection", regex=COLLECTION_REGEX
    )
    deleted_at = value.get("deletedAt")
    if deleted_at is not None:
        parse_clock(deleted_at, name="deletedAt", server_time=server_time)
    record["deletedAt"] = deleted_at
    return record


def encode_envelope(envelope: Envelope, *, max_bytes: int) -> str:
    document = encode_json(envelope)
    if len(document) > max_bytes:
        raise RejectionError(
            "too_large", f"the envelope must have at most {max_bytes} bytes; it has {len(document)}"
        )
    return document.decode()
