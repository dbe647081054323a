import os
from collections.abc import Iterator
from pathlib import Path

import httpx
import pytest
from django.core.cache import cache
from pytest_django import Settings

from dev.databases import create_temporary_database
from testing.device import Device
from testing.processes import Server, build_environment, run_management_command
from testing.transport import DjangoTransport


@pytest.fixture(autouse=True)
def isolate_state(settings: Settings, tmp_path: Path) -> None:
    settings.MEDIA_ROOT = tmp_path / "media"
    cache.clear()


@pytest.fixture
def http(db: None) -> httpx.Client:
    return httpx.Client(transport=DjangoTransport(), base_url="http://testserver")


@pytest.fixture
def device(http: httpx.Client) -> Device:
    return Device.register(http)


@pytest.fixture
def other_key_device(http: httpx.Client) -> Device:
    return Device.register(http)


@pytest.fixture(scope="session")
def live_environment(tmp_path_factory: pytest.TempPathFactory) -> Iterator[dict[str, str]]:
    """The environment of server processes, with a migrated database of their own."""
    with create_temporary_database(os.environ["DATABASE_URL"]) as database_url:
        environment = build_environment(
            database_url=database_url, directory=tmp_path_factory.mktemp("live")
        )
        run_management_command("migrate", environment=environment).check_returncode()
        yield environment


@pytest.fixture(scope="session")
def server(
    live_environment: dict[str, str], tmp_path_factory: pytest.TempPathFactory
) -> Iterator[Server]:
    """One uvicorn process without Redis."""
    with Server(live_environment, directory=tmp_path_factory.mktemp("server")) as process:
        yield process


@pytest.fixture
def phone(server: Server) -> Device:
    """A device with a new key on the live server."""
    return Device.register(server.http)
