from asgiref.sync import sync_to_async
from django.core.handlers.asgi import ASGIHandler
from django.http import HttpRequest, HttpResponseBase


class SynchronousChainHandler(ASGIHandler):
    """Runs the middleware and the view in one call to a thread.

    They are all synchronous, and ASGIHandler would switch threads for each middleware hook.
    """

    def __init__(self) -> None:
        self.load_middleware(is_async=False)

    async def run_get_response(self, request: HttpRequest) -> HttpResponseBase:
        return await sync_to_async(self.get_response)(request)
