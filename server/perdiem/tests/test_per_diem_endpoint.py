import gzip
from pathlib import Path

from django.test import Client
from pytest_django import Settings


def test_serves_the_rate_file_without_a_key(client: Client, settings: Settings) -> None:
    response = client.get("/per-diem", headers={"Accept-Encoding": "gzip"})

    assert response.status_code == 200
    assert gzip.decompress(response.content) == settings.PER_DIEM_FILE.read_bytes()


def test_reports_a_missing_rate_file(client: Client, settings: Settings, tmp_path: Path) -> None:
    settings.PER_DIEM_FILE = tmp_path / "absent.json"

    response = client.get("/per-diem")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")
