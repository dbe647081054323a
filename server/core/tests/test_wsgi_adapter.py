import json
import socket
from pathlib import Path

from testing.device import Device
from testing.factories import PDF_CONTENT
from testing.processes import WAIT_TIMEOUT_SECONDS, Server
from testing.transport import get_error

UPLOAD_PATH = "/media/m.pdf?collection=invoices&recordId=a"


def test_accepts_a_chunked_push(phone: Device) -> None:
    body = json.dumps(phone.build_write_body(records=[])).encode()

    assert phone.send_request("POST", "/sync/push", content=iter([body])).status_code == 200


def test_joins_the_chunks_of_an_upload(phone: Device) -> None:
    phone.send_request("PUT", UPLOAD_PATH, content=iter([PDF_CONTENT[:5], PDF_CONTENT[5:]]))

    assert phone.get_media("m.pdf").content == PDF_CONTENT


def test_discards_an_interrupted_upload(server: Server, phone: Device) -> None:
    head = (
        f"PUT {UPLOAD_PATH} HTTP/1.1\r\nHost: 127.0.0.1\r\n"
        f"Authorization: Bearer {phone.key}\r\nContent-Length: {len(PDF_CONTENT) + 1}\r\n\r\n"
    )
    with socket.create_connection(("127.0.0.1", server.port), WAIT_TIMEOUT_SECONDS) as connection:
        connection.sendall(head.encode() + PDF_CONTENT)
        connection.shutdown(socket.SHUT_WR)
        assert connection.recv(1) == b""

    assert get_error(phone.get_media("m.pdf")) == (404, "not_found")


def test_passes_on_a_path_outside_latin_1(server: Server) -> None:
    assert get_error(server.http.get("/€")) == (404, "not_found")


def test_passes_on_the_forwarded_client_address(
    live_environment: dict[str, str], tmp_path: Path
) -> None:
    environment = live_environment | {"ANONYMOUS_REQUESTS_PER_MINUTE": "1"}
    with Server(environment, directory=tmp_path) as server:
        statuses = [
            server.http.get("/per-diem", headers={"X-Forwarded-For": address}).status_code
            for address in ("192.0.2.1", "192.0.2.2", "192.0.2.1")
        ]

    assert statuses == [200, 200, 429]
