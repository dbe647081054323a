import json
from collections.abc import Iterator
from http.server import BaseHTTPRequestHandler, HTTPServer
from pathlib import Path
from threading import Thread
from typing import Any

import pytest
from django.core.management import CommandError, call_command
from pytest_django import Settings

from perdiem.gsa import MONTH_COLUMNS
from perdiem.rate_file import YearRates, decode_rate_file

API_KEY = "mock-api-key"
LODGING_PATH = "/rates/conus/lodging/2028"
ZIP_PATH = "/rates/conus/zipcodes/2028"


def build_lodging_row(**overrides: str) -> dict[str, str]:
    row = {"DID": "22", "City": "Los Angeles", "State": "CA", "Meals": "86"}
    return row | dict.fromkeys(MONTH_COLUMNS, "200") | overrides


def read_rates(path: Path) -> dict[int, YearRates]:
    return decode_rate_file(json.loads(path.read_bytes()))


@pytest.fixture
def rate_file(settings: Settings, tmp_path: Path) -> Path:
    path = settings.PER_DIEM_FILE = tmp_path / "rates.json"
    return path


@pytest.fixture(autouse=True)
def gsa_responses(settings: Settings, rate_file: Path) -> Iterator[dict[str, Any]]:
    """Serves a mock of GSA's API on loopback, and yields its response bodies by path."""
    responses = {
        LODGING_PATH: [
            build_lodging_row(Jan="210", Oct="220"),
            build_lodging_row(DID="0", City="Standard Rate", State="", Meals="68"),
        ],
        ZIP_PATH: [
            {"Zip": "90210", "DID": "22", "ST": "CA"},
            {"Zip": "90210", "DID": "0", "ST": "CA"},
            {"Zip": "501", "DID": "0", "ST": "NY"},
        ],
    }

    class Handler(BaseHTTPRequestHandler):
        def do_GET(self) -> None:
            self.send_response(200 if self.headers["X-Api-Key"] == API_KEY else 403)
            self.end_headers()
            self.wfile.write(json.dumps(responses.get(self.path, [])).encode())

    with HTTPServer(("127.0.0.1", 0), Handler) as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        settings.GSA_API_URL = f"http://127.0.0.1:{server.server_port}"
        settings.GSA_API_KEY = API_KEY
        yield responses
        server.shutdown()


def test_stores_the_areas_of_each_zip(rate_file: Path) -> None:
    call_command("update_per_diem", 2028)

    assert read_rates(rate_file)[2028].area_ids_by_zip == {
        "00501": ("standard",),
        "90210": ("22", "standard"),
    }


def test_stores_lodging_from_january_to_december(rate_file: Path) -> None:
    call_command("update_per_diem", 2028)

    assert read_rates(rate_file)[2028].areas["22"] == {
        "name": "Los Angeles",
        "state": "CA",
        "mie": 86,
        "lodging": [210, 200, 200, 200, 200, 200, 200, 200, 200, 220, 200, 200],
    }


def test_keeps_the_other_years(rate_file: Path, gsa_responses: dict[str, Any]) -> None:
    call_command("update_per_diem", 2028)
    previous_rates = read_rates(rate_file)[2028]
    gsa_responses["/rates/conus/lodging/2029"] = [build_lodging_row(Meals="90")]
    gsa_responses["/rates/conus/zipcodes/2029"] = [
        {"Zip": "90210", "DID": "22"},
        {"Zip": "90211", "DID": "22"},
    ]

    call_command("update_per_diem", 2029)

    assert read_rates(rate_file)[2028] == previous_rates
    assert read_rates(rate_file)[2029].areas["22"]["mie"] == 90


@pytest.mark.parametrize(
    ("path", "body", "expected_message"),
    [
        (LODGING_PATH, [], "non-empty array"),
        (LODGING_PATH, {"error": "quota"}, "non-empty array"),
        (LODGING_PATH, [build_lodging_row(Mar="0")], "Mar of DID 22"),
        (LODGING_PATH, [build_lodging_row(Meals="86.5")], "Meals of DID 22"),
        (LODGING_PATH, [build_lodging_row(), build_lodging_row(Meals="92")], "same rates"),
        (ZIP_PATH, [{"Zip": "90210", "DID": "999"}], "DID '999' of ZIP 90210"),
        (ZIP_PATH, [{"Zip": "90210-1234", "DID": "22"}], "at most 5 digits"),
        (ZIP_PATH, [{"Zip": "90210", "DID": "22"}], "about 2 ZIPs; received 1"),
    ],
)
def test_unexpected_data_leaves_the_file_unchanged(
    rate_file: Path, gsa_responses: dict[str, Any], path: str, body: Any, expected_message: str
) -> None:
    call_command("update_per_diem", 2028)
    previous_content = rate_file.read_bytes()
    gsa_responses[path] = body

    with pytest.raises(CommandError, match=expected_message):
        call_command("update_per_diem", 2028)

    assert rate_file.read_bytes() == previous_content


@pytest.mark.parametrize(("api_key", "expected_message"), [("", "GSA_API_KEY"), ("other", "403")])
def test_reports_a_missing_or_refused_api_key(
    settings: Settings, api_key: str, expected_message: str
) -> None:
    settings.GSA_API_KEY = api_key

    with pytest.raises(CommandError, match=expected_message):
        call_command("update_per_diem", 2028)
