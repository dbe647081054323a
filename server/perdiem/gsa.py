"""Reads one fiscal year from GSA's Per Diem API v2. Unexpected data raises ValueError."""

from collections import defaultdict
from typing import Any

import httpx

from perdiem.rate_file import STANDARD_AREA_ID, Area, YearRates

REQUEST_TIMEOUT_SECONDS = 120
MONTH_COLUMNS = ("Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec")
STANDARD_RATE_CITY = "standard rate"
ZIP_LENGTH = 5

Row = dict[str, Any]


def fetch_rows(client: httpx.Client, path: str) -> list[Row]:
    rows = client.get(path).raise_for_status().json()
    if not isinstance(rows, list) or not rows or not all(isinstance(row, dict) for row in rows):
        raise ValueError(f"{path} must return a non-empty array of objects")
    return rows


def get_text(row: Row, column: str) -> str:
    return str(row.get(column) or "").strip()


def parse_dollars(row: Row, column: str) -> int:
    text = get_text(row, column)
    if not text.isdecimal() or int(text) == 0:
        raise ValueError(
            f"{column} of DID {get_text(row, 'DID')} must be whole dollars above 0; "
            f"received {text!r}"
        )
    return int(text)


def parse_area(row: Row) -> tuple[str, Area]:
    is_standard = get_text(row, "City").lower() == STANDARD_RATE_CITY
    area: Area = {
        "name": "Standard rate" if is_standard else get_text(row, "City"),
        "state": "" if is_standard else get_text(row, "State"),
        "mie": parse_dollars(row, "Meals"),
        "lodging": [parse_dollars(row, column) for column in MONTH_COLUMNS],
    }
    return STANDARD_AREA_ID if is_standard else get_text(row, "DID"), area


def parse_year_rates(*, lodging_rows: list[Row], zip_rows: list[Row]) -> YearRates:
    areas: dict[str, Area] = {}
    area_id_by_destination_id: dict[str, str] = {}
    for row in lodging_rows:
        area_id, area = parse_area(row)
        # An area that spans states, and the standard rate, can have one row per state.
        first_area = areas.setdefault(area_id, area)
        if (first_area["mie"], first_area["lodging"]) != (area["mie"], area["lodging"]):
            raise ValueError(f"the rows of area {area_id} must have the same rates")
        area_id_by_destination_id[get_text(row, "DID")] = area_id

    area_ids_by_zip: dict[str, set[str]] = defaultdict(set)
    for row in zip_rows:
        zip_code, destination_id = get_text(row, "Zip"), get_text(row, "DID")
        if not zip_code.isdecimal() or len(zip_code) > ZIP_LENGTH:
            raise ValueError(f"Zip must have at most {ZIP_LENGTH} digits; received {zip_code!r}")
        if destination_id not in area_id_by_destination_id:
            raise ValueError(f"DID {destination_id!r} of ZIP {zip_code} has no lodging row")
        area_ids_by_zip[zip_code.zfill(ZIP_LENGTH)].add(area_id_by_destination_id[destination_id])

    return YearRates(areas, {code: tuple(sorted(ids)) for code, ids in area_ids_by_zip.items()})


def fetch_year_rates(*, api_url: str, api_key: str, fiscal_year: int) -> YearRates:
    with httpx.Client(
        base_url=api_url, headers={"X-Api-Key": api_key}, timeout=REQUEST_TIMEOUT_SECONDS
    ) as client:
        return parse_year_rates(
            lodging_rows=fetch_rows(client, f"rates/conus/lodging/{fiscal_year}"),
            zip_rows=fetch_rows(client, f"rates/conus/zipcodes/{fiscal_year}"),
        )
