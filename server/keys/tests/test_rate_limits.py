import httpx
from pytest_django import Settings

from testing.device import Device
from testing.transport import get_error


def test_refuses_requests_over_the_rate_of_a_key(device: Device, settings: Settings) -> None:
    settings.KEY_REQUESTS_PER_MINUTE = 1
    device.request_page().raise_for_status()

    response = device.request_page()

    assert get_error(response) == (429, "rate_limited")
    assert int(response.headers["Retry-After"]) in range(1, 61)


def test_one_key_does_not_use_the_rate_of_another(
    device: Device, other_key_device: Device, settings: Settings
) -> None:
    settings.KEY_REQUESTS_PER_MINUTE = 1
    other_key_device.request_page()

    assert device.request_page().status_code == 200


def test_a_forwarded_header_does_not_reset_the_rate_of_an_address(
    http: httpx.Client, settings: Settings
) -> None:
    settings.ANONYMOUS_REQUESTS_PER_MINUTE = 1
    Device.register(http)

    response = http.post("/keys", json={"key": "k" * 32}, headers={"X-Forwarded-For": "192.0.2.1"})

    assert get_error(response) == (429, "rate_limited")
