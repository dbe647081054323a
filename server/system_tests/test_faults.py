from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from itertools import count

import httpx
import pytest

from testing.device import Device, Json
from testing.factories import PDF_CONTENT, build_record, build_timer
from testing.postgres import PostgresCluster
from testing.processes import Server, wait_until
from testing.transport import get_error

BATCH_SIZE = 50
WRITER_COUNT = 3


class Writer:
    """Pushes numbered batches until one fails."""

    def __init__(self, device: Device) -> None:
        self.device = device
        self.acknowledged_ids: list[str] = []
        self.pending_batch: list[Json] = []

    def push_until_failure(self) -> None:
        for batch_index in count():
            prefix = f"{self.device.device_id}:{batch_index}"
            self.pending_batch = [build_record(f"{prefix}:{index}") for index in range(BATCH_SIZE)]
            try:
                self.push_pending_batch()
            except httpx.HTTPError:
                return

    def push_pending_batch(self) -> None:
        response = self.device.push_records(self.pending_batch).raise_for_status()
        assert response.json()["rejections"] == []
        self.acknowledged_ids += [record["id"] for record in self.pending_batch]


def interrupt_writers(device: Device, *, inject_fault: Callable[[], None]) -> list[Writer]:
    writers = [Writer(device.pair_device(f"writer-{index}")) for index in range(WRITER_COUNT)]
    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        futures = [executor.submit(writer.push_until_failure) for writer in writers]
        try:
            wait_until(lambda: all(writer.acknowledged_ids for writer in writers))
        finally:
            inject_fault()
    for future in futures:
        future.result()
    return writers


def get_acknowledged_ids(writers: list[Writer]) -> list[str]:
    return [record_id for writer in writers for record_id in writer.acknowledged_ids]


def assert_no_lost_or_duplicate_record(reader: Device, writers: list[Writer]) -> None:
    pulled_ids = [record["id"] for record in reader.pull_records()]
    assert set(pulled_ids) >= set(get_acknowledged_ids(writers))
    assert len(pulled_ids) % BATCH_SIZE == 0, "a push was committed in part"

    for writer in writers:
        writer.push_pending_batch()
    pulled_ids += [record["id"] for record in reader.pull_records()]
    assert sorted(pulled_ids) == sorted(get_acknowledged_ids(writers))


@pytest.fixture
def phone(isolated_server: Server) -> Device:
    wait_until(lambda: isolated_server.http.get("/health").is_success)
    return Device.register(isolated_server.http)


def test_killing_the_server_during_pushes_loses_nothing(
    isolated_server: Server, phone: Device
) -> None:
    writers = interrupt_writers(phone, inject_fault=isolated_server.kill)

    isolated_server.start()

    assert_no_lost_or_duplicate_record(phone, writers)


def test_crashing_postgres_during_pushes_loses_nothing(
    postgres: PostgresCluster, phone: Device
) -> None:
    writers = interrupt_writers(phone, inject_fault=postgres.crash)

    postgres.start()
    wait_until(lambda: phone.http.get("/health").is_success)

    assert_no_lost_or_duplicate_record(phone, writers)


def test_a_pull_resumes_after_postgres_crashed_between_pages(
    postgres: PostgresCluster, phone: Device
) -> None:
    phone.push_records([build_record("a"), build_record("b")])
    tablet = phone.pair_device("tablet")
    tablet.cursor = tablet.request_page(limit=1).json()["cursor"]

    postgres.crash()
    errors = [get_error(tablet.request_page()), get_error(tablet.http.get("/health"))]
    postgres.start()
    wait_until(lambda: phone.http.get("/health").is_success)

    assert errors == [(503, "unavailable")] * 2
    assert tablet.pull_records() == [build_record("b")]


def test_detects_a_restored_dump_after_another_device_pushed_past_it(
    postgres: PostgresCluster, phone: Device
) -> None:
    postgres.save_dump()
    phone.push_records([build_record("a")])

    postgres.restore_dump()
    tablet = phone.pair_device("tablet")
    tablet.push_records([build_record("b"), build_record("c")]).raise_for_status()

    assert get_error(phone.request_page()) == (409, "checkpoint_unknown")


def test_resynchronizing_repairs_a_restored_dump(postgres: PostgresCluster, phone: Device) -> None:
    phone.push_records([build_record("a")])
    phone.put_timer(build_timer())
    tablet = phone.pair_device("tablet")
    tablet.pull_records()
    postgres.save_dump()
    phone.put_media("m.pdf", PDF_CONTENT)
    phone.push_records([build_record("b")])
    postgres.restore_dump()
    tablet.push_records([build_record("c"), build_record("d")]).raise_for_status()

    phone.cursor = phone.acknowledgement = "0"
    pulled_ids = [record["id"] for record in phone.pull_records()]
    phone.push_records([build_record("a"), build_record("b")])
    phone.put_media("m.pdf", PDF_CONTENT)

    assert pulled_ids == ["a", "c", "d"]
    assert tablet.pull_records() == [build_record("b")]
    assert tablet.request_page().json()["timer"] == build_timer()
    assert tablet.get_media("m.pdf").content == PDF_CONTENT
