from typing import Any

import httpx
from django.conf import settings
from django.core.management import BaseCommand, CommandError, CommandParser

from perdiem.gsa import fetch_year_rates
from perdiem.services import add_fiscal_year


class Command(BaseCommand):
    help = "Adds or replaces one fiscal year of PER_DIEM_FILE with the rates of GSA's API."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("fiscal_year", type=int, help="2028 starts on 2027-10-01")

    def handle(self, *args: Any, fiscal_year: int, **options: Any) -> None:
        if not settings.GSA_API_KEY:
            raise CommandError("GSA_API_KEY must be set; see https://open.gsa.gov/api/perdiem/")
        try:
            rates = fetch_year_rates(
                api_url=settings.GSA_API_URL, api_key=settings.GSA_API_KEY, fiscal_year=fiscal_year
            )
            add_fiscal_year(path=settings.PER_DIEM_FILE, fiscal_year=fiscal_year, rates=rates)
        except (httpx.HTTPError, OSError, ValueError) as error:
            raise CommandError(f"{settings.PER_DIEM_FILE} is unchanged: {error}") from error
        self.stdout.write(
            f"Fiscal year {fiscal_year}: {len(rates.areas)} areas, "
            f"{len(rates.area_ids_by_zip)} ZIPs"
        )
