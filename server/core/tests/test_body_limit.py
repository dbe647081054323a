import json

import pytest

from core.limits import MEBIBYTE
from testing.device import Device
from testing.transport import get_error


@pytest.mark.parametrize(("extra_bytes", "expected_status"), [(0, 200), (1, 413)])
def test_limits_a_json_body_to_4_mebibytes(
    phone: Device, extra_bytes: int, expected_status: int
) -> None:
    body = json.dumps(phone.build_write_body(records=[])).ljust(4 * MEBIBYTE + extra_bytes)

    assert phone.send_request("POST", "/sync/push", content=body).status_code == expected_status


@pytest.mark.parametrize(("extra_bytes", "expected_status"), [(0, 201), (1, 413)])
def test_limits_an_upload_to_25_mebibytes(
    phone: Device, extra_bytes: int, expected_status: int
) -> None:
    content = b"%PDF-".ljust(25 * MEBIBYTE + extra_bytes - 5) + b"%%EOF"

    assert phone.put_media("m.pdf", content).status_code == expected_status


def test_limits_a_chunked_body(phone: Device) -> None:
    response = phone.send_request("POST", "/sync/push", content=iter([b" " * MEBIBYTE] * 5))

    assert get_error(response) == (413, "too_large")
