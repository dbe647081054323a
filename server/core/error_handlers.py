"""Turns every exception into the error body of core.errors."""

import logging
from collections.abc import Iterator
from typing import Any

from django.db import InterfaceError, OperationalError
from django.http import HttpRequest, JsonResponse
from redis import RedisError
from rest_framework import exceptions

from core.errors import ApiError

logger = logging.getLogger(__name__)

ERROR_CODE_BY_STATUS = {
    401: "key_required",
    405: "method_not_allowed",
    415: "unsupported_media_type",
    429: "rate_limited",
}


def flatten_messages(detail: Any, *, prefix: str = "") -> Iterator[str]:
    if isinstance(detail, dict):
        for name, child in detail.items():
            yield from flatten_messages(child, prefix=f"{prefix}{name}: ")
    elif isinstance(detail, list):
        for child in detail:
            yield from flatten_messages(child, prefix=prefix)
    else:
        yield f"{prefix}{detail}"


def build_error_response(error: ApiError) -> JsonResponse:
    response = JsonResponse(error.build_body(), status=error.status_code)
    if error.status_code == 401:
        response["WWW-Authenticate"] = "Bearer"
    return response


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> JsonResponse | None:
    if isinstance(exception, ApiError):
        return build_error_response(exception)
    if isinstance(exception, exceptions.APIException):
        code = ERROR_CODE_BY_STATUS.get(exception.status_code, "invalid_request")
        message = " ".join(flatten_messages(exception.detail))
        response = build_error_response(ApiError(code, message))
        if retry_seconds := getattr(exception, "wait", None):
            response["Retry-After"] = str(retry_seconds)
        return response
    if isinstance(exception, OperationalError | InterfaceError | RedisError):
        logger.error("A backing service is unavailable", exc_info=exception)
        return build_error_response(ApiError("unavailable", "a backing service is unavailable"))
    return None


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(
        ApiError("invalid_request", "the request is malformed or its Host is not in ALLOWED_HOSTS")
    )


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(ApiError("not_found", "no endpoint has this path"))


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return build_error_response(ApiError("server_error", "the server failed; see its log"))
