from django.conf import settings
from django.http import HttpResponse
from django.utils.decorators import method_decorator
from django.views.decorators.gzip import gzip_page
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.views import APIView

from core.errors import ApiError
from core.serializers import ErrorSerializer
from core.throttling import AddressThrottle


@method_decorator(gzip_page, name="dispatch")
class RateFileView(APIView):
    authentication_classes = ()
    throttle_classes = (AddressThrottle,)

    @extend_schema(
        operation_id="getPerDiemRates",
        responses={200: OpenApiTypes.OBJECT, "default": ErrorSerializer},
    )
    def get(self, request: Request) -> HttpResponse:
        """Returns the rate file that docs/per-diem-data.md describes."""
        try:
            content = settings.PER_DIEM_FILE.read_bytes()
        except FileNotFoundError:
            raise ApiError("not_found", "the server's PER_DIEM_FILE does not exist") from None
        return HttpResponse(content, content_type="application/json")
