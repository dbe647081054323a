import json
from collections.abc import Iterator
from contextlib import contextmanager

from websockets.sync.client import ClientConnection, connect

from testing.device import Device
from testing.processes import WAIT_TIMEOUT_SECONDS, Server


def open_signal_socket(server: Server) -> ClientConnection:
    return connect(f"ws://127.0.0.1:{server.port}/sync/signals", proxy=None)


def receive_signal(connection: ClientConnection) -> str:
    """Returns the type of the next message."""
    return str(json.loads(connection.recv(WAIT_TIMEOUT_SECONDS))["type"])


@contextmanager
def subscribe_to_signals(server: Server, device: Device) -> Iterator[ClientConnection]:
    with open_signal_socket(server) as connection:
        connection.send(json.dumps({"key": device.key, "deviceId": device.device_id}))
        assert receive_signal(connection) == "ready"
        yield connection
