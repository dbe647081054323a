from concurrent.futures import ThreadPoolExecutor
from os import SEEK_END
from typing import IO, Any

from asgiref.sync import sync_to_async
from django.core.exceptions import RequestAborted
from django.core.handlers.asgi import ASGIHandler, get_script_prefix
from django.core.signals import request_started
from django.http import HttpResponseBase
from django.urls import set_script_prefix

# Threads start on demand. The maximum is high so that requests wait for a database connection,
# which has a timeout, and not for a thread.
MAX_THREAD_COUNT = 1000


class SynchronousChainHandler(ASGIHandler):
    """Runs a request's signals, middleware and view in one call to a pooled thread.

    They are all synchronous. ASGIHandler would start a thread for each request, and switch to it
    for each signal and middleware hook.
    """

    def __init__(self) -> None:
        self.load_middleware(is_async=False)
        executor = ThreadPoolExecutor(MAX_THREAD_COUNT, thread_name_prefix="request")
        self.build_response_in_thread = sync_to_async(
            self.build_response, thread_sensitive=False, executor=executor
        )

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        try:
            body_file = await self.read_body(receive)
        except RequestAborted:
            return
        with body_file:
            response = await self.build_response_in_thread(scope, body_file)
        await self.send_response(response, send)

    def create_request(self, scope: Any, body_file: IO[bytes]) -> Any:
        # A chunked request declares no length, and DRF would take its body to be empty.
        body_length = body_file.seek(0, SEEK_END)
        body_file.seek(0)
        request, error_response = super().create_request(scope, body_file)
        if request:
            request.META["CONTENT_LENGTH"] = str(body_length)
        return request, error_response

    def build_response(self, scope: Any, body_file: IO[bytes]) -> HttpResponseBase:
        """Returns a closed response, so a view must not return a streaming one."""
        set_script_prefix(get_script_prefix(scope))
        request_started.send(sender=type(self), scope=scope)
        request, error_response = self.create_request(scope, body_file)
        response: HttpResponseBase = self.get_response(request) if request else error_response
        # Sends request_finished, which returns this thread's database connection to the pool.
        response.close()
        return response
