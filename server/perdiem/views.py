from django.conf import settings
from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.views import APIView

from core.compression import build_json_response
from core.errors import ApiError
from core.serializers import ErrorSerializer
from core.throttling import AddressThrottle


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
        return build_json_response(request, content)
