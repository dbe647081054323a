"""Encodes and decodes the rate file that docs/per-diem-data.md describes."""

import string
from collections import defaultdict
from dataclasses import dataclass
from typing import Any, TypedDict

FORMAT_VERSION = 1
STANDARD_AREA_ID = "standard"
PREFIX_LENGTH = 3
SUFFIX_COUNT = 100
BASE_36_DIGITS = string.digits + string.ascii_lowercase
ABSENT_ZIP_CHARACTER = "."


class Area(TypedDict):
    name: str
    state: str
    mie: int
    lodging: list[int]


@dataclass(frozen=True)
class YearRates:
    areas: dict[str, Area]
    area_ids_by_zip: dict[str, tuple[str, ...]]


def encode_prefix(zone_by_suffix: dict[int, int]) -> tuple[str, list[int]]:
    zones = sorted(set(zone_by_suffix.values()))
    if len(zones) > len(BASE_36_DIGITS):
        raise ValueError(
            f"a ZIP prefix must have at most {len(BASE_36_DIGITS)} zones; received {len(zones)}"
        )
    characters = [ABSENT_ZIP_CHARACTER] * SUFFIX_COUNT
    for suffix, zone in zone_by_suffix.items():
        characters[suffix] = BASE_36_DIGITS[zones.index(zone)]
    return "".join(characters).rstrip(ABSENT_ZIP_CHARACTER), zones


def encode_rate_file(rates_by_year: dict[int, YearRates]) -> dict[str, Any]:
    years = sorted(rates_by_year.items())
    # A zone is the set of ZIPs that have the same areas in every year.
    zone_by_area_ids: dict[tuple[tuple[str, ...], ...], int] = {}
    zones_by_prefix: dict[str, dict[int, int]] = defaultdict(dict)
    for zip_code in sorted({code for _, rates in years for code in rates.area_ids_by_zip}):
        area_ids = tuple(rates.area_ids_by_zip.get(zip_code, ()) for _, rates in years)
        zone = zone_by_area_ids.setdefault(area_ids, len(zone_by_area_ids))
        zones_by_prefix[zip_code[:PREFIX_LENGTH]][int(zip_code[PREFIX_LENGTH:])] = zone

    return {
        "formatVersion": FORMAT_VERSION,
        "zipPrefixes": {prefix: encode_prefix(zones) for prefix, zones in zones_by_prefix.items()},
        "fiscalYears": {
            str(year): {
                "zones": [" ".join(area_ids[year_index]) for area_ids in zone_by_area_ids],
                "areas": dict(sorted(rates.areas.items())),
            }
            for year_index, (year, rates) in enumerate(years)
        },
    }


def decode_rate_file(rate_file: dict[str, Any]) -> dict[int, YearRates]:
    if rate_file["formatVersion"] != FORMAT_VERSION:
        raise ValueError(
            f"formatVersion must be {FORMAT_VERSION}; received {rate_file['formatVersion']}"
        )
    zone_by_zip = {
        f"{prefix}{suffix:02}": zones[BASE_36_DIGITS.index(character)]
        for prefix, (characters, zones) in rate_file["zipPrefixes"].items()
        for suffix, character in enumerate(characters)
        if character != ABSENT_ZIP_CHARACTER
    }
    return {
        int(year): YearRates(
            areas=rates["areas"],
            area_ids_by_zip={
                zip_code: tuple(rates["zones"][zone].split())
                for zip_code, zone in zone_by_zip.items()
                if rates["zones"][zone]
            },
        )
        for year, rates in rate_file["fiscalYears"].items()
    }
