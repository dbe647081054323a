import sys
import time
from collections.abc import Iterator
from pathlib import Path

import pytest
from channels_redis.core import RedisChannelLayer

from config.environment import SERVER_DIRECTORY
from testing.device import Device
from testing.factories import PDF_CONTENT, build_record
from testing.processes import Process, Server, start_redis, wait_until
from testing.signal_client import receive_signal, subscribe_to_signals
from testing.transport import get_error


@pytest.fixture(scope="module")
def directory(tmp_path_factory: pytest.TempPathFactory) -> Path:
    return tmp_path_factory.mktemp("redis")


@pytest.fixture(scope="module")
def redis(directory: Path) -> Iterator[tuple[str, Process]]:
    with start_redis(directory=directory) as url_and_process:
        yield url_and_process


@pytest.fixture(scope="module")
def environment(
    live_environment: dict[str, str], redis: tuple[str, Process], directory: Path
) -> dict[str, str]:
    return live_environment | {"REDIS_URL": redis[0], "MEDIA_ROOT": str(directory / "media")}


@pytest.fixture(scope="module")
def servers(environment: dict[str, str], directory: Path) -> Iterator[tuple[Server, Server]]:
    with (
        Server(environment, directory=directory) as first,
        Server(environment, directory=directory) as second,
    ):
        yield first, second


def test_two_processes_deliver_each_others_signals(servers: tuple[Server, Server]) -> None:
    first, second = servers
    phone = Device.register(first.http)
    tablet = phone.pair_device("tablet", http=second.http)

    with (
        subscribe_to_signals(first, phone) as phone_connection,
        subscribe_to_signals(second, tablet) as tablet_connection,
    ):
        phone.push_records([build_record("a")])
        assert receive_signal(tablet_connection) == "changed"

        tablet.push_records([build_record("b")])
        assert receive_signal(phone_connection) == "changed"


def test_a_socket_stays_open_after_a_blocking_read_on_redis(servers: tuple[Server, Server]) -> None:
    phone = Device.register(servers[0].http)

    with subscribe_to_signals(servers[0], phone.pair_device("tablet")) as connection:
        time.sleep(RedisChannelLayer.brpop_timeout + 0.5)
        phone.push_records([build_record()])

        assert receive_signal(connection) == "changed"


def test_a_celery_worker_removes_the_media_of_a_deleted_key(
    servers: tuple[Server, Server], environment: dict[str, str], directory: Path
) -> None:
    phone = Device.register(servers[0].http)
    phone.put_media("m.pdf", PDF_CONTENT)
    phone.delete_key()
    (path,) = directory.rglob("m.pdf")
    command = [sys.executable, "-m", "celery", "--app=config", "worker", "--concurrency=1"]

    with Process(command, log_path=directory / "celery.log", cwd=SERVER_DIRECTORY, env=environment):
        wait_until(lambda: not path.exists())

    assert list(directory.rglob("*.pdf")) == []


def test_answers_503_while_redis_is_down_and_recovers(
    servers: tuple[Server, Server], redis: tuple[str, Process]
) -> None:
    _, redis_process = redis
    phone = Device.register(servers[0].http)

    redis_process.kill()
    response = phone.push_records([build_record()])
    redis_process.start()

    assert get_error(response) == (503, "unavailable")
    assert phone.push_records([build_record()]).status_code == 200
    assert phone.pair_device("tablet").pull_records() == [build_record()]
