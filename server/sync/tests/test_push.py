import json
from typing import Any

import pytest
from pytest_django import Settings

from core.limits import MEBIBYTE
from core.server_time import get_server_time
from sync.models import Push, Record
from testing.device import Device
from testing.factories import build_clock, build_record
from testing.transport import get_error

MINUTE_MILLISECONDS = 60_000


def push_and_get_codes(device: Device, records: list[Any]) -> list[str]:
    rejections = device.push_records(records).raise_for_status().json()["rejections"]
    return [rejection["code"] for rejection in rejections]


def pull_all_records(device: Device) -> list[dict[str, Any]]:
    return device.pair_device("tablet").pull_records()


def build_nested_value(depth: int) -> Any:
    return json.loads("[" * depth + "]" * depth)


def test_isolates_equal_ids_of_two_keys(device: Device, other_key_device: Device) -> None:
    newer_record = build_record(fields={"notes": "Tolls"}, updatedAt=build_clock(2))
    device.push_records([build_record()])

    other_key_device.push_records([newer_record])

    assert pull_all_records(device) == [build_record()]
    assert pull_all_records(other_key_device) == [newer_record]


def test_a_replay_writes_nothing(device: Device) -> None:
    device.push_records([build_record()])

    device.push_records([build_record()])

    assert (Push.objects.count(), Record.objects.get().sequence) == (1, 1)


def test_merges_two_versions_of_a_record_in_one_push(device: Device) -> None:
    device.push_records([build_record(fields={"notes": "x"}), build_record(fields={"amount": 5})])

    assert pull_all_records(device) == [build_record(fields={"notes": "x", "amount": 5})]


@pytest.mark.parametrize(
    "overrides",
    [
        {"collection": "time entries"},
        {"collection": None},
        {"id": ""},
        {"id": "a" * 129},
        {"id": "a/b"},
        {"id": "a\n"},
        {"id": "a\0"},
        {"id": 7},
        {"fields": []},
        {"fields": {"notes": build_nested_value(33)}},
        {"updatedAt": "1-0-phone"},
        {"updatedAt": "0000000000001-00000-"},
        {"fieldUpdatedAt": None},
        {"fieldUpdatedAt": {"notes": 5}},
        {"fieldUpdatedAt": {"absent": build_clock(2)}},
        {"deletedAt": False},
    ],
    ids=lambda overrides: next(iter(overrides)),
)
def test_an_invalid_record_blocks_no_other(device: Device, overrides: dict[str, Any]) -> None:
    codes = push_and_get_codes(device, [build_record(**overrides), build_record("b")])

    assert codes == ["invalid"]
    assert pull_all_records(device) == [build_record("b")]


@pytest.mark.parametrize(
    "value",
    ["\0", "\ud83d", "\udc00\ud83d", "🎬 é", '"\\', 2**53 - 1, 0.1, None, build_nested_value(32)],
    ids=lambda value: ascii(value)[:20],
)
def test_a_merge_preserves_a_value(device: Device, value: Any) -> None:
    record = build_record(fields={"notes": value, "\0\ud83d": 1})
    body = json.dumps(device.build_write_body(records=[record]))
    device.send_request("POST", "/sync/push", content=body)

    device.push_records([build_record(fields={"amount": 5})])

    assert pull_all_records(device)[0]["fields"] == {"notes": value, "\0\ud83d": 1, "amount": 5}


@pytest.mark.parametrize(("lead_minutes", "expected_codes"), [(4, []), (6, ["clock_ahead"])])
def test_limits_how_far_a_field_clock_is_ahead(
    device: Device, lead_minutes: int, expected_codes: list[str]
) -> None:
    clock = build_clock(get_server_time() + lead_minutes * MINUTE_MILLISECONDS)

    codes = push_and_get_codes(device, [build_record(fieldUpdatedAt={"notes": clock})])

    assert codes == expected_codes


def test_accepts_1000_records(device: Device) -> None:
    device.push_records([build_record(str(index)) for index in range(1000)])

    assert Record.objects.count() == 1000


def test_refuses_1001_records(device: Device) -> None:
    response = device.push_records([build_record(str(index)) for index in range(1001)])

    assert get_error(response) == (413, "too_large")
    assert not Record.objects.exists()


def test_rejects_a_record_that_a_merge_would_make_too_large(device: Device) -> None:
    first_half = build_record(fields={"route": "x" * MEBIBYTE})
    device.push_records([first_half])

    codes = push_and_get_codes(device, [build_record(fields={"notes": "x" * MEBIBYTE})])

    assert codes == ["too_large"]
    assert pull_all_records(device) == [first_half]


def test_refuses_a_whole_push_over_the_storage_limit(device: Device, settings: Settings) -> None:
    settings.MAX_RECORD_BYTES_PER_KEY = 1000

    response = device.push_records([build_record(), build_record("b", fields={"notes": "x" * 999})])

    assert get_error(response) == (403, "storage_limit_reached")
    assert (Record.objects.count(), device.get_status()["recordBytes"]) == (0, 0)


def test_counts_storage_in_bytes_not_characters(device: Device, other_key_device: Device) -> None:
    device.push_records([build_record(fields={"notes": "€"})])
    other_key_device.push_records([build_record(fields={"notes": "xxx"})])

    assert device.get_status()["recordBytes"] == other_key_device.get_status()["recordBytes"]


def test_accepts_a_shrinking_edit_over_the_storage_limit(
    device: Device, settings: Settings
) -> None:
    device.push_records([build_record(fields={"notes": "x" * 5000})])
    settings.MAX_RECORD_BYTES_PER_KEY = 1

    assert push_and_get_codes(device, [build_record(updatedAt=build_clock(2))]) == []


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"[]", b"null", b"\xff", b"[" * 100_000],
    ids=lambda body: repr(body[:20]),
)
def test_refuses_a_malformed_body(device: Device, body: bytes) -> None:
    response = device.send_request("POST", "/sync/push", content=body)

    assert get_error(response) == (400, "invalid_request")


@pytest.mark.parametrize(
    "number", ["NaN", "-Infinity", "1e309", str(10**309)], ids=lambda text: text[:9]
)
def test_refuses_a_number_beyond_the_range_of_a_double(device: Device, number: str) -> None:
    body = json.dumps(device.build_write_body(records=[build_record(fields={"amount": "NUMBER"})]))

    response = device.send_request("POST", "/sync/push", content=body.replace('"NUMBER"', number))

    assert get_error(response) == (400, "invalid_request")


def test_names_the_invalid_member_of_a_body(device: Device) -> None:
    device.device_id = "my phone"

    response = device.push_records([])

    assert response.json()["message"] == "deviceId: must match [A-Za-z0-9-]{1,36}"
