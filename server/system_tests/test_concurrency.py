from concurrent.futures import ThreadPoolExecutor

from testing.device import Device
from testing.factories import build_record, build_timer
from testing.processes import Server

DEVICE_COUNT = 6
PUSH_COUNT = 15


def pair_devices(device: Device) -> list[Device]:
    return [device.pair_device(f"device-{index}") for index in range(DEVICE_COUNT)]


def test_a_pull_during_concurrent_pushes_skips_no_record(server: Server) -> None:
    reader = Device.register(server.http)

    def push_batches(device: Device) -> list[str]:
        pushed_ids: list[str] = []
        for push_index in range(PUSH_COUNT):
            # Uneven batches would commit out of order without the key's lock.
            batch_size = 1 + push_index % 3 * 20
            ids = [f"{device.device_id}:{push_index}:{index}" for index in range(batch_size)]
            device.push_records([build_record(record_id) for record_id in ids]).raise_for_status()
            pushed_ids += ids
        return pushed_ids

    pulled = []
    with ThreadPoolExecutor(DEVICE_COUNT) as executor:
        futures = [executor.submit(push_batches, device) for device in pair_devices(reader)]
        while not all(future.done() for future in futures):
            pulled += reader.pull_records(limit=100)
    pulled += reader.pull_records()

    pushed_ids = [record_id for future in futures for record_id in future.result()]
    assert sorted(record["id"] for record in pulled) == sorted(pushed_ids)


def test_concurrent_edits_of_one_record_keep_every_field(server: Server) -> None:
    reader = Device.register(server.http)
    devices = pair_devices(reader)

    def push_until_accepted(device: Device) -> None:
        record = build_record(fields={device.device_id: True})
        while device.push_records([record]).json()["rejections"]:
            device.pull_records()

    with ThreadPoolExecutor(DEVICE_COUNT) as executor:
        list(executor.map(push_until_accepted, devices))

    assert reader.pull_records()[0]["fields"] == {device.device_id: True for device in devices}


def test_the_earliest_of_concurrent_timers_wins(server: Server) -> None:
    device = Device.register(server.http)
    timers = [build_timer(f"t{start}", start=start) for start in range(1, 21)]

    with ThreadPoolExecutor(len(timers)) as executor:
        list(executor.map(device.put_timer, timers))

    assert device.request_page().json()["timer"] == build_timer("t1", start=1)
