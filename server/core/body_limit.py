"""ASGI middleware, because the whole request body is received before Django runs."""

from asgiref.typing import (
    ASGIReceiveCallable,
    ASGIReceiveEvent,
    ASGISendCallable,
    HTTPScope,
)

from core.errors import ApiError
from core.json_codec import encode_json
from core.limits import MAX_JSON_BODY_BYTES, MAX_MEDIA_BYTES
from core.wsgi_adapter import BufferedResponse, WsgiAdapter, send_response


async def send_refusal(send: ASGISendCallable, *, max_bytes: int) -> None:
    error = ApiError("too_large", f"body must have at most {max_bytes} bytes")
    headers = [(b"content-type", b"application/json")]
    await send_response(
        send, BufferedResponse(error.status_code, headers, encode_json(error.build_body()))
    )


class BodyLimitMiddleware:
    def __init__(self, application: WsgiAdapter) -> None:
        self.application = application

    async def __call__(
        self, scope: HTTPScope, receive: ASGIReceiveCallable, send: ASGISendCallable
    ) -> None:
        is_upload = scope["method"] == "PUT" and scope["path"].startswith("/media/")
        max_bytes = MAX_MEDIA_BYTES if is_upload else MAX_JSON_BODY_BYTES
        if int(dict(scope["headers"]).get(b"content-length", 0)) > max_bytes:
            await send_refusal(send, max_bytes=max_bytes)
            return

        received_bytes = 0

        async def receive_within_limit() -> ASGIReceiveEvent:
            # A chunked body declares no length.
            nonlocal received_bytes
            event = await receive()
            if event["type"] == "http.request":
                received_bytes += len(event.get("body", b""))
                if received_bytes > max_bytes:
                    await send_refusal(send, max_bytes=max_bytes)
                    return {"type": "http.disconnect"}
            return event

        await self.application(scope, receive_within_limit, send)
