import re
from typing import Any

from core.patterns import DEVICE_ID_PATTERN
from sync.merge import Envelope
from sync.validation import RECORD_ID_REGEX, RejectionError, parse_envelope, parse_string

DEVICE_ID_REGEX = re.compile(DEVICE_ID_PATTERN)


def parse_timer(value: Any, *, server_time: int) -> Envelope:
    timer = parse_envelope(value, name="timer", server_time=server_time)
    fields = timer["fields"]
    parse_string(fields.get("projectId"), name="fields.projectId", regex=RECORD_ID_REGEX)
    parse_string(fields.get("deviceId"), name="fields.deviceId", regex=DEVICE_ID_REGEX)
    if type(fields.get("start")) is not int:
        raise RejectionError("invalid", "fields.start must be an integer of epoch milliseconds")
    return timer
