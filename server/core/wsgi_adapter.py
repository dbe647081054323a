"""Serves Django's WSGI application inside the ASGI process that holds the WebSockets.

Django's ASGI handler starts a thread per request and switches to it for each signal and middleware
hook, which adds 2 ms to a request. a2wsgi reads the body in the view, so a slow upload would hold a
database connection. asgiref's WsgiToAsgi runs all requests on one thread and closes no response.
"""

import sys
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from dataclasses import dataclass, field
from tempfile import SpooledTemporaryFile
from typing import IO, Any

from asgiref.sync import sync_to_async
from asgiref.typing import ASGIReceiveCallable, ASGISendCallable, HTTPScope

from core.errors import ApiError
from core.json_codec import encode_json
from core.limits import MAX_JSON_BODY_BYTES, MAX_MEDIA_BYTES, MEBIBYTE

# Threads start on demand. The maximum is high so that requests wait for a database connection,
# which has a timeout, and not for a thread.
MAX_THREAD_COUNT = 1000
MAX_IN_MEMORY_BODY_BYTES = MEBIBYTE


@dataclass
class BufferedResponse:
    status: int = 500
    headers: list[tuple[bytes, bytes]] = field(default_factory=list)
    body: bytes = b""

    def start_response(self, status_line: str, headers: list[tuple[str, str]]) -> None:
        self.status = int(status_line.split()[0])
        self.headers = [(name.lower().encode(), value.encode("latin-1")) for name, value in headers]


def check_body_size(scope: HTTPScope, *, size_bytes: int) -> None:
    is_upload = scope["method"] == "PUT" and scope["path"].startswith("/media/")
    max_bytes = MAX_MEDIA_BYTES if is_upload else MAX_JSON_BODY_BYTES
    if size_bytes > max_bytes:
        raise ApiError("too_large", f"body must have at most {max_bytes} bytes")


async def receive_body(
    scope: HTTPScope, receive: ASGIReceiveCallable, body_file: IO[bytes]
) -> bool:
    """Writes the body to body_file, and returns False if the client disconnected first."""
    check_body_size(scope, size_bytes=int(dict(scope["headers"]).get(b"content-length", 0)))
    while (event := await receive())["type"] == "http.request":
        body_file.write(event.get("body", b""))
        # A chunked body has no Content-Length.
        check_body_size(scope, size_bytes=body_file.tell())
        if not event.get("more_body"):
            return True
    return False


async def send_response(send: ASGISendCallable, response: BufferedResponse) -> None:
    await send(
        {
            "type": "http.response.start",
            "status": response.status,
            "headers": response.headers,
            "trailers": False,
        }
    )
    await send({"type": "http.response.body", "body": response.body, "more_body": False})


def build_environ(scope: HTTPScope, body_file: IO[bytes]) -> dict[str, Any]:
    """Maps scope as the ASGI specification's section "WSGI Compatibility" does."""
    environ: dict[str, Any] = {}
    for name, value in scope["headers"]:
        variable = "HTTP_" + name.decode("latin-1").upper().replace("-", "_")
        text = value.decode("latin-1")
        environ[variable] = f"{environ[variable]},{text}" if variable in environ else text

    # A chunked request declares no length, and DRF would take its body to be empty.
    content_length = body_file.tell()
    body_file.seek(0)
    server_host, server_port = scope["server"] or ("localhost", None)
    return environ | {
        "REQUEST_METHOD": scope["method"],
        "SCRIPT_NAME": scope["root_path"].encode().decode("latin-1"),
        "PATH_INFO": scope["path"].removeprefix(scope["root_path"]).encode().decode("latin-1"),
        "QUERY_STRING": scope["query_string"].decode("latin-1"),
        "CONTENT_TYPE": environ.get("HTTP_CONTENT_TYPE", ""),
        "CONTENT_LENGTH": str(content_length),
        "REMOTE_ADDR": scope["client"][0] if scope["client"] else "",
        "SERVER_NAME": server_host,
        "SERVER_PORT": str(server_port or 0),
        "SERVER_PROTOCOL": f"HTTP/{scope['http_version']}",
        "wsgi.version": (1, 0),
        "wsgi.url_scheme": scope["scheme"],
        "wsgi.input": body_file,
        "wsgi.errors": sys.stderr,
        "wsgi.multithread": True,
        "wsgi.multiprocess": True,
        "wsgi.run_once": False,
    }


class WsgiAdapter:
    """Buffers the request and the response, so that a request is one call to a pooled thread."""

    def __init__(self, application: Callable[..., Any]) -> None:
        self.application = application
        # Unlike run_in_executor, this lets a view send signals on the WebSockets' event loop.
        self.run_application_in_thread = sync_to_async(
            self.run_application,
            thread_sensitive=False,
            executor=ThreadPoolExecutor(MAX_THREAD_COUNT, thread_name_prefix="request"),
        )

    async def __call__(
        self, scope: HTTPScope, receive: ASGIReceiveCallable, send: ASGISendCallable
    ) -> None:
        try:
            with SpooledTemporaryFile(MAX_IN_MEMORY_BODY_BYTES) as body_file:
                if not await receive_body(scope, receive, body_file):
                    return
                response = await self.run_application_in_thread(build_environ(scope, body_file))
        except ApiError as error:
            headers = [(b"content-type", b"application/json")]
            response = BufferedResponse(error.status_code, headers, encode_json(error.build_body()))
        await send_response(send, response)

    def run_application(self, environ: dict[str, Any]) -> BufferedResponse:
        response = BufferedResponse()
        # Closing the result returns this thread's database connection to the pool.
        with closing(self.application(environ, response.start_response)) as chunks:
            response.body = b"".join(chunks)
        return response
