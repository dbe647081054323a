from pathlib import Path

from core.json_codec import decode_json, encode_json
from perdiem.rate_file import YearRates, decode_rate_file, encode_rate_file

# A year with fewer ZIPs than this share of an existing year is a truncated response.
MIN_ZIP_COUNT_RATIO = 0.95


def add_fiscal_year(*, path: Path, fiscal_year: int, rates: YearRates) -> None:
    """Adds or replaces one year of the rate file at path. A failure leaves the file unchanged."""
    rates_by_year = decode_rate_file(decode_json(path.read_bytes())) if path.exists() else {}
    expected_count = max((len(year.area_ids_by_zip) for year in rates_by_year.values()), default=0)
    if len(rates.area_ids_by_zip) < expected_count * MIN_ZIP_COUNT_RATIO:
        raise ValueError(
            f"fiscal year {fiscal_year} must have about {expected_count} ZIPs; "
            f"received {len(rates.area_ids_by_zip)}"
        )
    rates_by_year[fiscal_year] = rates

    temporary_path = path.with_suffix(".tmp")
    temporary_path.write_bytes(encode_json(encode_rate_file(rates_by_year)) + b"\n")
    temporary_path.replace(path)
