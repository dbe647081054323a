import json
from typing import Any

import pytest
from pytest_django import Settings

from testing.device import Device
from testing.factories import build_timer
from testing.transport import get_error
from timers.models import EndedTimer


def test_another_key_cannot_stop_or_supersede_a_timer(
    device: Device, other_key_device: Device
) -> None:
    device.put_timer(build_timer("t1", start=2000))

    other_key_device.put_timer(build_timer("t2", start=1000), stopped_ids=["t1"])

    assert device.put_timer(build_timer("t1", start=2000)).json()["submittedStatus"] == "running"


def test_keeps_opaque_fields_unchanged(device: Device) -> None:
    timer = build_timer(breaks=[{"start": 5, "end": None}], notes="\0\ud83d")
    body = device.build_write_body(timer=timer, stoppedTimerIds=[])

    device.send_request("PUT", "/timer", content=json.dumps(body))

    assert device.request_page().json()["timer"] == timer


@pytest.mark.parametrize(
    "timer",
    [
        "t1",
        {},
        build_timer("t 1"),
        build_timer(start="08:00"),
        build_timer(start=True),
        build_timer(start=1.5),
        build_timer(projectId=None),
        build_timer(deviceId="my phone"),
    ],
)
def test_refuses_a_malformed_timer(device: Device, timer: Any) -> None:
    assert get_error(device.put_timer(timer)) == (400, "invalid_request")


def test_a_refused_request_stops_no_timer(device: Device) -> None:
    device.put_timer(build_timer("t1"))

    response = device.put_timer(build_timer("t2", notes="x" * 65_536), stopped_ids=["t1"])

    assert get_error(response) == (413, "too_large")
    assert device.request_page().json()["timer"] == build_timer("t1")
    assert not EndedTimer.objects.exists()


def test_refuses_1001_stopped_ids(device: Device) -> None:
    response = device.put_timer(None, stopped_ids=[str(index) for index in range(1001)])

    assert get_error(response) == (400, "invalid_request")


def test_ended_timers_count_toward_the_storage_limit(device: Device, settings: Settings) -> None:
    settings.MAX_RECORD_BYTES_PER_KEY = 1000

    response = device.put_timer(None, stopped_ids=[str(index) for index in range(6)])

    assert get_error(response) == (403, "storage_limit_reached")
