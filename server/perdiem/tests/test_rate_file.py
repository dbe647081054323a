import json

import pytest
from django.conf import settings

from perdiem.rate_file import YearRates, decode_rate_file, encode_rate_file


@pytest.fixture(scope="module")
def bundled_rates() -> dict[int, YearRates]:
    return decode_rate_file(json.loads(settings.PER_DIEM_FILE.read_bytes()))


@pytest.mark.parametrize("fiscal_year", [2025, 2026, 2027])
def test_bundled_year_gives_every_zip_a_known_area(
    bundled_rates: dict[int, YearRates], fiscal_year: int
) -> None:
    rates = bundled_rates[fiscal_year]

    assert len(rates.area_ids_by_zip) == 40_426
    assert set().union(*rates.area_ids_by_zip.values()) <= rates.areas.keys()


@pytest.mark.parametrize(
    ("fiscal_year", "zip_code", "expected_lodging", "expected_mie"),
    [
        (2025, "90210", 191, 86),
        (2027, "90210", 199, 86),
        (2027, "10001", 296, 92),
        (2027, "30301", 207, 86),
        (2027, "59001", 113, 68),
    ],
)
def test_bundled_rates_for_march(
    bundled_rates: dict[int, YearRates],
    fiscal_year: int,
    zip_code: str,
    expected_lodging: int,
    expected_mie: int,
) -> None:
    rates = bundled_rates[fiscal_year]
    (area_id,) = rates.area_ids_by_zip[zip_code]
    area = rates.areas[area_id]

    assert (area["lodging"][2], area["mie"]) == (expected_lodging, expected_mie)


def test_bundled_rates_omit_alaska_and_hawaii(bundled_rates: dict[int, YearRates]) -> None:
    assert bundled_rates[2027].area_ids_by_zip.keys().isdisjoint({"96813", "99501"})


def test_round_trip_keeps_zips_that_differ_between_years() -> None:
    rates_by_year = {
        2027: YearRates({}, {"00501": ("7",), "00599": ("7", "standard")}),
        2028: YearRates({}, {"00501": ("standard",), "90200": ("22",)}),
    }

    assert decode_rate_file(encode_rate_file(rates_by_year)) == rates_by_year


def test_refuses_a_prefix_with_more_zones_than_digits() -> None:
    rates = YearRates({}, {f"902{suffix:02}": (str(suffix),) for suffix in range(37)})

    with pytest.raises(ValueError, match="at most 36 zones; received 37"):
        encode_rate_file({2027: rates})
