import json
from typing import Any

import pytest

from core.limits import MEBIBYTE
from keys.selectors import get_key
from sync.checkpoints import parse_checkpoint
from sync.selectors import get_pull_page
from testing.device import Device
from testing.factories import build_clock, build_record
from testing.transport import get_error


def get_ids(records: list[dict[str, Any]]) -> list[str]:
    return [record["id"] for record in records]


def test_a_page_holds_at_most_1000_records(device: Device) -> None:
    device.push_records([build_record(str(index)) for index in range(1000)])
    device.push_records([build_record("last")])

    page = device.pair_device("tablet").request_page().json()

    assert (len(page["records"]), page["remainingCount"]) == (1000, 1)


def test_pages_hold_at_most_4_mebibytes(device: Device) -> None:
    for record_id in "abcde":
        device.push_records([build_record(record_id, fields={"route": "x" * MEBIBYTE})])
    tablet = device.pair_device("tablet")

    response = tablet.request_page()

    assert MEBIBYTE < len(response.content) < 4 * MEBIBYTE
    assert get_ids(tablet.pull_records()) == ["a", "b", "c", "d", "e"]


def test_measures_a_page_in_bytes_not_characters(device: Device) -> None:
    for record_id in "abc":
        device.push_records([build_record(record_id, fields={"notes": "€" * 500_000})])

    assert len(device.pair_device("tablet").request_page().content) < 4 * MEBIBYTE


def test_the_remaining_count_includes_replaced_versions(device: Device) -> None:
    device.push_records([build_record("a"), build_record("b")])
    device.push_records([build_record("b", updatedAt=build_clock(2))])

    assert device.pair_device("tablet").request_page(limit=1).json()["remainingCount"] == 2


def test_fills_a_page_across_gaps_in_the_sequence(device: Device) -> None:
    device.push_records([build_record("a")])
    for milliseconds in range(1, 10):
        device.push_records([build_record("b", updatedAt=build_clock(milliseconds))])
    device.push_records([build_record("c")])

    page = device.pair_device("tablet").request_page(limit=2).json()

    assert (get_ids(page["records"]), page["remainingCount"]) == (["a", "b"], 1)


def test_gzips_a_page_on_request(device: Device) -> None:
    device.push_records([build_record(fields={"notes": "x" * 2000})])

    response = device.pair_device("tablet").request_page()

    assert response.headers["Content-Encoding"] == "gzip"
    assert get_ids(response.json()["records"]) == ["a"]


def test_does_not_gzip_without_accept_encoding(device: Device) -> None:
    device.push_records([build_record(fields={"notes": "x" * 2000})])
    del device.http.headers["Accept-Encoding"]

    assert "Content-Encoding" not in device.pair_device("tablet").request_page().headers


def test_a_page_cursor_stays_valid_after_a_push(device: Device) -> None:
    device.push_records([build_record("a"), build_record("b")])
    tablet = device.pair_device("tablet")
    tablet.cursor = tablet.request_page(limit=1).json()["cursor"]

    device.push_records([build_record("c")])

    assert get_ids(tablet.pull_records()) == ["b", "c"]


def test_the_next_pull_returns_a_record_edited_during_a_pull(device: Device) -> None:
    device.push_records([build_record("a"), build_record("b"), build_record("c")])
    key_before_edit = get_key(secret=device.key)
    device.push_records([build_record("b", updatedAt=build_clock(2))])
    start = parse_checkpoint("0")

    page = get_pull_page(key=key_before_edit, since=start, acknowledgement=start, limit=1000)
    next_page = device.request_page(since=str(page.cursor)).json()

    assert get_ids([json.loads(document) for document in page.documents]) == ["a", "c"]
    assert get_ids(next_page["records"]) == ["b"]


@pytest.mark.parametrize("later_ids", [[], ["b", "c"]], ids=["latest token", "earlier token"])
def test_refuses_a_sequence_after_the_push_of_its_token(
    device: Device, later_ids: list[str]
) -> None:
    device.push_records([build_record("a")])
    _, token = device.cursor.split(".")
    device.push_records([build_record(record_id) for record_id in later_ids])

    assert get_error(device.request_page(since=f"2.{token}")) == (409, "checkpoint_unknown")


def test_refuses_the_cursor_of_another_key(device: Device, other_key_device: Device) -> None:
    device.push_records([build_record()])
    other_key_device.push_records([build_record()])

    assert get_error(other_key_device.request_page(since=device.cursor)) == (
        409,
        "checkpoint_unknown",
    )


@pytest.mark.parametrize(
    "query",
    [{"since": "7"}, {"since": f"{10**19}.{'0' * 16}"}, {"limit": 0}, {"limit": 1001}],
    ids=str,
)
def test_refuses_a_malformed_query(device: Device, query: dict[str, Any]) -> None:
    assert get_error(device.request_page(**query)) == (400, "invalid_request")
