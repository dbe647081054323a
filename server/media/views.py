from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.patterns import MEDIA_ID_PATTERN
from core.serializers import ErrorSerializer, validate_data
from keys.authentication import get_request_key
from media.selectors import find_missing_media_ids, read_media
from media.serializers import MediaIdListSerializer, MediaOwnerSerializer, MediaPathSerializer
from media.services import store_media
from media.validation import CONTENT_TYPE_BY_EXTENSION, get_content_type

CONTENT_TYPES = list(CONTENT_TYPE_BY_EXTENSION.values())


@extend_schema(
    parameters=[OpenApiParameter("id", location="path", pattern=f"^{MEDIA_ID_PATTERN}$")]
)
class MediaView(APIView):
    @extend_schema(
        operation_id="putMedia",
        parameters=[MediaOwnerSerializer],
        request=dict.fromkeys(CONTENT_TYPES, OpenApiTypes.BINARY),
        responses={200: None, 201: None, "default": ErrorSerializer},
    )
    def put(self, request: Request, **path: str) -> Response:
        """Stores the raw body. The id's extension names its type. A repeat answers 200."""
        owner = validate_data(MediaOwnerSerializer, request.query_params)
        is_new = store_media(
            key_id=get_request_key(request).pk,
            media_id=validate_data(MediaPathSerializer, path)["id"],
            collection=owner["collection"],
            record_id=owner["recordId"],
            content=request.read(),
        )
        return Response(status=201 if is_new else 200)

    @extend_schema(
        operation_id="getMedia",
        responses={
            **{(200, content_type): OpenApiTypes.BINARY for content_type in CONTENT_TYPES},
            "default": ErrorSerializer,
        },
    )
    def get(self, request: Request, **path: str) -> HttpResponse:
        """Returns the uploaded bytes unchanged."""
        media_id = validate_data(MediaPathSerializer, path)["id"]
        return HttpResponse(
            read_media(key=get_request_key(request), media_id=media_id),
            content_type=get_content_type(media_id),
            headers={"Content-Disposition": f'attachment; filename="{media_id}"'},
        )


class MissingMediaView(APIView):
    @extend_schema(
        operation_id="findMissingMedia",
        request=MediaIdListSerializer,
        responses={200: MediaIdListSerializer, "default": ErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        """Returns those of the given ids that the server does not hold."""
        media_ids = validate_data(MediaIdListSerializer, request.data)["mediaIds"]
        missing_ids = find_missing_media_ids(key=get_request_key(request), media_ids=media_ids)
        return Response({"mediaIds": missing_ids})
