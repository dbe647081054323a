import resource
import sys
from pathlib import Path

import pytest

from core.limits import MEBIBYTE
from testing.device import Device
from testing.processes import Server

DOWNLOAD_COUNT = 200


def get_resident_bytes(server: Server) -> int:
    _, resident_page_count, *_ = Path(f"/proc/{server.process.pid}/statm").read_text().split()
    return int(resident_page_count) * resource.getpagesize()


@pytest.mark.skipif(sys.platform != "linux", reason="reads /proc")
def test_frees_the_responses_of_downloads(server: Server, phone: Device) -> None:
    """A response is in a reference cycle, so only the garbage collector frees it."""
    phone.put_media("m.pdf", b"%PDF-".ljust(MEBIBYTE) + b"%%EOF")
    initial_bytes = get_resident_bytes(server)

    for _ in range(DOWNLOAD_COUNT):
        phone.get_media("m.pdf").raise_for_status()

    assert get_resident_bytes(server) - initial_bytes < DOWNLOAD_COUNT * MEBIBYTE / 2
