from django.conf import settings
from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle

from keys.authentication import get_request_key


class KeyThrottle(SimpleRateThrottle):
    def get_rate(self) -> str:
        return f"{settings.KEY_REQUESTS_PER_MINUTE}/minute"

    def get_cache_key(self, request: Request, view: object) -> str:
        return f"throttle:key:{get_request_key(request).pk}"
