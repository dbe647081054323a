import json
import socket
from contextlib import ExitStack
from pathlib import Path

from django.conf import settings

from testing.device import Device
from testing.factories import PDF_CONTENT
from testing.processes import WAIT_TIMEOUT_SECONDS, Server
from testing.transport import get_error

UPLOAD_PATH = "/media/m.pdf?collection=invoices&recordId=a"


def start_incomplete_upload(server: Server, device: Device) -> socket.socket:
    """Sends a valid PDF file with a Content-Length that is one byte larger."""
    head = (
        f"PUT {UPLOAD_PATH} HTTP/1.1\r\nHost: 127.0.0.1\r\n"
        f"Authorization: Bearer {device.key}\r\nContent-Length: {len(PDF_CONTENT) + 1}\r\n\r\n"
    )
    connection = socket.create_connection(("127.0.0.1", server.port), WAIT_TIMEOUT_SECONDS)
    connection.sendall(head.encode() + PDF_CONTENT)
    return connection


def test_accepts_a_chunked_push(phone: Device) -> None:
    body = json.dumps(phone.build_write_body(records=[])).encode()

    assert phone.send_request("POST", "/sync/push", content=iter([body])).status_code == 200


def test_joins_the_chunks_of_an_upload(phone: Device) -> None:
    phone.send_request("PUT", UPLOAD_PATH, content=iter([PDF_CONTENT[:5], PDF_CONTENT[5:]]))

    assert phone.get_media("m.pdf").content == PDF_CONTENT


def test_discards_an_interrupted_upload(server: Server, phone: Device) -> None:
    with start_incomplete_upload(server, phone) as connection:
        connection.shutdown(socket.SHUT_WR)
        assert connection.recv(1) == b""

    assert get_error(phone.get_media("m.pdf")) == (404, "not_found")


def test_incomplete_uploads_hold_no_database_connection(server: Server, phone: Device) -> None:
    with ExitStack() as connections:
        for _ in range(settings.DATABASES["default"]["OPTIONS"]["pool"]["max_size"]):
            connections.enter_context(start_incomplete_upload(server, phone))

        assert phone.request_page().status_code == 200


def test_accepts_a_path_outside_latin_1(server: Server) -> None:
    assert get_error(server.http.get("/€")) == (404, "not_found")


def test_limits_the_rate_per_forwarded_client_address(
    live_environment: dict[str, str], tmp_path: Path
) -> None:
    environment = live_environment | {"ANONYMOUS_REQUESTS_PER_MINUTE": "1"}
    with Server(environment, directory=tmp_path) as server:
        statuses = [
            server.http.get("/per-diem", headers={"X-Forwarded-For": address}).status_code
            for address in ("192.0.2.1", "192.0.2.2", "192.0.2.1")
        ]

    assert statuses == [200, 200, 429]
