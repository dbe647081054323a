import httpx
from django.test import Client


class DjangoTransport(httpx.BaseTransport):
    """Routes httpx through Django's test client, so one Device serves in-process and live tests."""

    def handle_request(self, request: httpx.Request) -> httpx.Response:
        response = Client().generic(
            request.method,
            request.url.raw_path.decode(),
            data=request.read(),
            content_type=request.headers.get("Content-Type", ""),
            headers=dict(request.headers),
        )
        return httpx.Response(
            response.status_code, headers=list(response.items()), content=response.content
        )


def get_error(response: httpx.Response) -> tuple[int, str]:
    """Returns the status and the error code."""
    return response.status_code, response.json()["code"]
