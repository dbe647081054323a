import pytest
from django.test import Client

pytestmark = pytest.mark.django_db


def test_reports_ok_without_a_key(client: Client) -> None:
    response = client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})
