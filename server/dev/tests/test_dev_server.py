import os
import subprocess
import sys
from pathlib import Path

import httpx

from config.environment import SERVER_DIRECTORY
from testing.device import Device
from testing.processes import WAIT_TIMEOUT_SECONDS, Process, find_free_port

COMMAND = [sys.executable, "-m", "dev"]


def test_serves_from_a_new_migrated_database(tmp_path: Path) -> None:
    port = find_free_port()
    command = [*COMMAND, f"--port={port}", "--temporary"]
    log_path = tmp_path / "dev.log"

    with (
        Process(command, log_path=log_path, port=port, cwd=SERVER_DIRECTORY) as server,
        httpx.Client(base_url=f"http://127.0.0.1:{port}", timeout=WAIT_TIMEOUT_SECONDS) as http,
    ):
        record_count = Device.register(http).get_status()["recordCount"]
        server.process.terminate()
        exit_code = server.process.wait(WAIT_TIMEOUT_SECONDS)

    assert (record_count, exit_code) == (0, 0)
    assert log_path.read_text() == f"Server: http://127.0.0.1:{port}\n"


def test_explains_an_unreachable_database() -> None:
    database_url = f"postgres://postgres@127.0.0.1:{find_free_port()}/straight_time"

    result = subprocess.run(
        COMMAND,
        cwd=SERVER_DIRECTORY,
        env=os.environ | {"DATABASE_URL": database_url},
        capture_output=True,
        text=True,
    )

    assert result.returncode == 1
    assert result.stderr.startswith("Cannot use PostgreSQL: ")
    assert "Traceback" not in result.stderr
