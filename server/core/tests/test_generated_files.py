from io import StringIO

import pytest
from django.core.management import call_command

from config.environment import SERVER_DIRECTORY


def test_openapi_file_matches_the_views() -> None:
    output = StringIO()

    call_command("spectacular", "--validate", "--fail-on-warn", stdout=output)

    assert (SERVER_DIRECTORY / "openapi.yaml").read_text() == output.getvalue()


@pytest.mark.django_db
def test_migrations_match_the_models() -> None:
    output = StringIO()

    call_command("makemigrations", "--dry-run", stdout=output)

    assert output.getvalue() == "No changes detected\n"
