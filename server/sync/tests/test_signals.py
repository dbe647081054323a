import json
from pathlib import Path

import pytest
from websockets.exceptions import ConnectionClosed
from websockets.frames import Close
from websockets.sync.client import ClientConnection

from testing.device import Device
from testing.factories import build_record, build_timer
from testing.processes import Server
from testing.signal_client import open_signal_socket, receive_signal, subscribe_to_signals


def receive_close_frame(connection: ClientConnection) -> Close | None:
    """Fails if a message arrives first."""
    with pytest.raises(ConnectionClosed) as closure:
        receive_signal(connection)
    return closure.value.rcvd


def assert_no_pending_signal(connection: ClientConnection) -> None:
    # A second message closes the socket, after any signal that was sent to it.
    connection.send("{}")
    assert receive_close_frame(connection) == Close(4400, "")


def test_signals_a_push_to_the_other_device(server: Server, phone: Device) -> None:
    phone.push_records([])
    with subscribe_to_signals(server, phone.pair_device("tablet")) as connection:
        phone.push_records([build_record()])

        assert receive_signal(connection) == "changed"


def test_signals_a_timer_to_the_other_device(server: Server, phone: Device) -> None:
    with subscribe_to_signals(server, phone.pair_device("tablet")) as connection:
        phone.put_timer(build_timer())

        assert receive_signal(connection) == "changed"


def test_signals_the_first_push_of_a_device_even_if_empty(server: Server, phone: Device) -> None:
    with subscribe_to_signals(server, phone) as connection:
        phone.pair_device("tablet").push_records([])

        assert receive_signal(connection) == "changed"


def test_does_not_signal_a_later_empty_push(server: Server, phone: Device) -> None:
    phone.push_records([])
    with subscribe_to_signals(server, phone.pair_device("tablet")) as connection:
        phone.push_records([])

        assert_no_pending_signal(connection)


def test_signals_the_deletion_of_the_key(server: Server, phone: Device) -> None:
    with subscribe_to_signals(server, phone.pair_device("tablet")) as connection:
        phone.delete_key()

        assert receive_signal(connection) == "changed"


def test_does_not_signal_the_sender_or_another_key(server: Server, phone: Device) -> None:
    other_key_device = Device.register(server.http).pair_device("laptop")
    with (
        subscribe_to_signals(server, phone) as phone_connection,
        subscribe_to_signals(server, other_key_device) as other_key_connection,
        subscribe_to_signals(server, phone.pair_device("tablet")) as tablet_connection,
    ):
        phone.push_records([build_record()])
        assert receive_signal(tablet_connection) == "changed"

        assert_no_pending_signal(phone_connection)
        assert_no_pending_signal(other_key_connection)


def test_closes_on_an_unknown_key(server: Server) -> None:
    with open_signal_socket(server) as connection:
        connection.send(json.dumps({"key": "u" * 32, "deviceId": "phone"}))

        assert receive_close_frame(connection) == Close(4401, "key_unknown")


@pytest.mark.parametrize(
    "message", ["", "[]", "{", b"\0", "x" * 5000], ids=lambda message: repr(message[:4])
)
def test_closes_on_a_malformed_message(server: Server, message: str | bytes) -> None:
    with open_signal_socket(server) as connection:
        connection.send(message)

        assert receive_close_frame(connection) == Close(4400, "")


def test_closes_a_socket_that_sends_no_key(
    live_environment: dict[str, str], tmp_path: Path
) -> None:
    environment = live_environment | {"SIGNAL_SUBSCRIPTION_TIMEOUT_SECONDS": "1"}
    with (
        Server(environment, directory=tmp_path) as server,
        open_signal_socket(server) as connection,
    ):
        assert receive_close_frame(connection) == Close(4408, "")
