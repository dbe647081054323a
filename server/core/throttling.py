from django.conf import settings
from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle


class AddressThrottle(SimpleRateThrottle):
    """Limits the endpoints that need no key, per client address."""

    def get_rate(self) -> str:
        return f"{settings.ANONYMOUS_REQUESTS_PER_MINUTE}/minute"

    def get_cache_key(self, request: Request, view: object) -> str:
        return f"throttle:address:{self.get_ident(request)}"
