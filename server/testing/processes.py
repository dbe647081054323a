"""Servers that a test or a benchmark starts for itself, on free loopback ports."""

import os
import secrets
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import Any, Self

import httpx

from config.environment import SERVER_DIRECTORY

WAIT_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.02


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"{condition} was still false after {WAIT_TIMEOUT_SECONDS} s")
        time.sleep(POLL_INTERVAL_SECONDS)


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def is_listening(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


class Process:
    """A process group that writes its output to log_path, and is killed on exit."""

    def __init__(
        self, command: list[str], *, log_path: Path, port: int | None = None, **options: Any
    ) -> None:
        self.command = command
        self.log_path = log_path
        self.port = port
        self.options = options

    def start(self) -> None:
        with self.log_path.open("ab") as log:
            self.process = subprocess.Popen(
                self.command, stdout=log, stderr=log, start_new_session=True, **self.options
            )
        try:
            wait_until(self.is_ready)
        except BaseException:
            self.kill()
            raise

    def is_ready(self) -> bool:
        if self.process.poll() is not None:
            raise RuntimeError(f"{self.command} exited:\n{self.log_path.read_text()}")
        return self.port is None or is_listening(self.port)

    def kill(self) -> None:
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *exception_info: object) -> None:
        self.kill()


def build_environment(*, database_url: str, directory: Path, **variables: str) -> dict[str, str]:
    """Returns the environment of a production server without TLS."""
    return {
        **os.environ,
        # Without cached bytecode, each new process would spend seconds compiling Django.
        "PYTHONDONTWRITEBYTECODE": "",
        "DJANGO_SETTINGS_MODULE": "config.settings",
        "DATABASE_URL": database_url,
        "SECRET_KEY": secrets.token_urlsafe(50),
        "ALLOWED_HOSTS": "127.0.0.1",
        "REQUIRE_HTTPS": "false",
        "MEDIA_ROOT": str(directory / "media"),
        "REDIS_URL": "",
        "S3_BUCKET": "",
        "MAX_KEY_COUNT": "100000",
        "KEY_REQUESTS_PER_MINUTE": "100000",
        "ANONYMOUS_REQUESTS_PER_MINUTE": "100000",
        **variables,
    }


def run_management_command(
    *arguments: str, environment: dict[str, str]
) -> subprocess.CompletedProcess[str]:
    command = [sys.executable, "manage.py", *arguments]
    return subprocess.run(
        command, cwd=SERVER_DIRECTORY, env=environment, capture_output=True, text=True
    )


class Server(Process):
    def __init__(self, environment: dict[str, str], *, directory: Path, workers: int = 1) -> None:
        port = find_free_port()
        command = [sys.executable, "-m", "uvicorn", "config.asgi:application"]
        super().__init__(
            [*command, f"--port={port}", f"--workers={workers}"],
            log_path=directory / f"server-{port}.log",
            port=port,
            cwd=SERVER_DIRECTORY,
            env=environment,
        )
        self.url = f"http://127.0.0.1:{port}"
        self.http = httpx.Client(base_url=self.url, timeout=WAIT_TIMEOUT_SECONDS, trust_env=False)

    def __exit__(self, *exception_info: object) -> None:
        self.http.close()
        self.kill()


@contextmanager
def start_redis(*, directory: Path) -> Iterator[tuple[str, Process]]:
    """Yields the URL and the process of a new Redis server."""
    port = find_free_port()
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    with Process(command, log_path=directory / "redis.log", port=port, cwd=directory) as process:
        yield f"redis://127.0.0.1:{port}/0", process
