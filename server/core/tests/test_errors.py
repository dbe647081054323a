import httpx
import pytest
from pytest_django import Settings

from testing.transport import get_error


@pytest.mark.parametrize(
    ("method", "path", "expected_error"),
    [
        ("GET", "/absent", (404, "not_found")),
        ("GET", "/keys", (405, "method_not_allowed")),
        ("POST", "/keys", (415, "unsupported_media_type")),
    ],
)
def test_framework_errors_have_the_common_body(
    http: httpx.Client, method: str, path: str, expected_error: tuple[int, str]
) -> None:
    response = http.request(method, path, data={"key": "form-encoded"})

    assert get_error(response) == expected_error
    assert response.json().keys() == {"code", "message", "serverTime"}


def test_refuses_a_host_that_is_not_allowed(http: httpx.Client, settings: Settings) -> None:
    settings.ALLOWED_HOSTS = ["sync.example.com"]

    assert get_error(http.get("/health")) == (400, "invalid_request")
