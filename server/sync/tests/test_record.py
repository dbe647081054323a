import httpx

from testing.device import Device
from testing.factories import build_record
from testing.transport import get_error


def request_record(device: Device, path: str) -> httpx.Response:
    return device.send_request("GET", f"/sync/records/{path}")


def test_returns_a_record(device: Device) -> None:
    record = build_record(fields={"notes": "Café 🎬"})
    device.push_records([record])

    assert request_record(device, "expenses/a").json() == record


def test_does_not_return_the_record_of_another_key(
    device: Device, other_key_device: Device
) -> None:
    other_key_device.push_records([build_record()])

    assert get_error(request_record(device, "expenses/a")) == (404, "not_found")


def test_refuses_a_malformed_id(device: Device) -> None:
    assert get_error(request_record(device, "expenses/a%00")) == (400, "invalid_request")
