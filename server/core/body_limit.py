"""ASGI middleware, because Django spools a whole request body before any of its own code runs."""

from asgiref.typing import (
    ASGI3Application,
    ASGIReceiveCallable,
    ASGIReceiveEvent,
    ASGISendCallable,
    HTTPScope,
)

from core.errors import ApiError
from core.json_codec import encode_json
from core.limits import MAX_JSON_BODY_BYTES, MAX_MEDIA_BYTES


async def send_refusal(send: ASGISendCallable, *, max_bytes: int) -> None:
    error = ApiError("too_large", f"body must have at most {max_bytes} bytes")
    await send(
        {
            "type": "http.response.start",
            "status": error.status_code,
            "headers": [(b"content-type", b"application/json")],
            "trailers": False,
        }
    )
    await send(
        {"type": "http.response.body", "body": encode_json(error.build_body()), "more_body": False}
    )


class BodyLimitMiddleware:
    def __init__(self, application: ASGI3Application) -> None:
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
