from pathlib import Path

import pytest
from django.test import Client

from testing.processes import Server, run_management_command


def test_production_defaults_pass_the_deployment_checks(live_environment: dict[str, str]) -> None:
    environment = live_environment.copy()
    del environment["REQUIRE_HTTPS"]

    result = run_management_command("check", "--deploy", environment=environment)

    assert result.stdout == "System check identified no issues (0 silenced).\n"


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "short"),
        ("ALLOWED_HOSTS", ""),
        ("ALLOWED_HOSTS", "https://sync.example.com"),
        ("DATABASE_URL", ""),
        ("DATABASE_URL", "sqlite:///file.db"),
        ("REDIS_URL", "127.0.0.1"),
        ("REQUIRE_HTTPS", "ture"),
        ("MAX_KEY_COUNT", "0"),
    ],
)
def test_refuses_a_bad_value_at_start_up(
    live_environment: dict[str, str], name: str, value: str
) -> None:
    result = run_management_command("check", environment=live_environment | {name: value})

    assert result.returncode == 1
    assert f"ImproperlyConfigured: {name} must" in result.stderr


def test_redirects_plain_http_except_for_health(
    live_environment: dict[str, str], tmp_path: Path
) -> None:
    with Server(live_environment | {"REQUIRE_HTTPS": "true"}, directory=tmp_path) as server:
        statuses = [
            server.http.get("/per-diem").status_code,
            server.http.get("/per-diem", headers={"X-Forwarded-Proto": "https"}).status_code,
            server.http.get("/health").status_code,
        ]

    assert statuses == [301, 200, 200]


def test_production_allows_no_cross_origin_request(server: Server) -> None:
    response = server.http.get("/per-diem", headers={"Origin": "http://localhost:8082"})

    assert "Access-Control-Allow-Origin" not in response.headers


@pytest.mark.parametrize(
    ("origin", "is_allowed"), [("http://localhost:8082", True), ("http://example.com", False)]
)
def test_development_allows_only_a_local_origin(
    client: Client, origin: str, is_allowed: bool
) -> None:
    response = client.get("/per-diem", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) == is_allowed
