"""The one error body of the API, and the HTTP status of each error code."""

from typing import Any

from rest_framework.exceptions import APIException

from core.server_time import get_server_time

STATUS_BY_ERROR_CODE = {
    "invalid_request": 400,
    "clock_ahead": 400,
    "invalid_media": 400,
    "key_required": 401,
    "key_unknown": 401,
    "key_deleted": 401,
    "key_limit_reached": 403,
    "storage_limit_reached": 403,
    "not_found": 404,
    "method_not_allowed": 405,
    "checkpoint_unknown": 409,
    "media_conflict": 409,
    "too_large": 413,
    "unsupported_media_type": 415,
    "rate_limited": 429,
    "server_error": 500,
    "unavailable": 503,
}


class ApiError(APIException):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(message, code)
        self.code = code
        self.message = message
        self.status_code = STATUS_BY_ERROR_CODE[code]

    def build_body(self) -> dict[str, Any]:
        return {"code": self.code, "message": self.message, "serverTime": get_server_time()}
