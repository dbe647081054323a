from os import SEEK_END
from typing import IO, Any

from asgiref.sync import sync_to_async
from django.core.handlers.asgi import ASGIHandler
from django.http import HttpRequest, HttpResponseBase


class SynchronousChainHandler(ASGIHandler):
    """Runs the middleware and the view in one call to a thread.

    They are all synchronous, and ASGIHandler would switch threads for each middleware hook.
    """

    def __init__(self) -> None:
        self.load_middleware(is_async=False)

    def create_request(self, scope: Any, body_file: IO[bytes]) -> Any:
        # A chunked request declares no length, and DRF would take its body to be empty.
        body_length = body_file.seek(0, SEEK_END)
        body_file.seek(0)
        request, error_response = super().create_request(scope, body_file)
        if request:
            request.META["CONTENT_LENGTH"] = str(body_length)
        return request, error_response

    async def run_get_response(self, request: HttpRequest) -> HttpResponseBase:
        return await sync_to_async(self.get_response)(request)
