import subprocess
import sys
from pathlib import Path

from config.environment import SERVER_DIRECTORY
from testing.device import Device
from testing.processes import Server


def test_generated_requests_get_documented_responses_and_no_500(
    server: Server, live_environment: dict[str, str], tmp_path: Path
) -> None:
    command = [
        *(sys.executable, "-m", "schemathesis.cli", "run", str(SERVER_DIRECTORY / "openapi.yaml")),
        f"--url={server.url}",
        f"--header=Authorization: Bearer {Device.register(server.http).key}",
        "--checks=not_a_server_error,content_type_conformance,response_schema_conformance",
        # With the key deleted, every later request would stop at authentication.
        "--exclude-operation-id=deleteKey",
        "--phases=coverage,fuzzing",
        "--max-examples=20",
        "--seed=1",
        "--suppress-health-check=all",
    ]

    result = subprocess.run(
        command, cwd=tmp_path, env=live_environment, capture_output=True, text=True
    )

    assert result.returncode == 0, result.stdout + result.stderr
    assert "Tested: 11" in result.stdout
