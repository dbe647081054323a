import orjson
from django.http import HttpResponse
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.compression import build_json_response
from core.json_codec import encode_json
from core.patterns import COLLECTION_PATTERN, RECORD_ID_PATTERN
from core.serializers import ErrorSerializer, validate_data
from core.server_time import get_server_time
from keys.authentication import get_request_key
from sync.checkpoints import parse_checkpoint
from sync.selectors import get_pull_page, get_record_document
from sync.serializers import (
    PullQuerySerializer,
    PullResponseSerializer,
    PushRequestSerializer,
    PushResponseSerializer,
    RecordPathSerializer,
    SyncRecordSerializer,
)
from sync.services import push_records


class PushView(APIView):
    @extend_schema(
        operation_id="pushRecords",
        request=PushRequestSerializer,
        responses={200: PushResponseSerializer, "default": ErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        """Merges whole records into the stored ones, field by field."""
        body = validate_data(PushRequestSerializer, request.data)
        result = push_records(
            key_id=get_request_key(request).pk,
            device_id=body["deviceId"],
            cursor=parse_checkpoint(body["cursor"]),
            acknowledgement=parse_checkpoint(body["acknowledgement"]),
            values=body["records"],
        )
        return Response(
            {
                "cursor": str(result.cursor),
                "acknowledgement": str(result.acknowledgement),
                "rejections": result.rejections,
                "serverTime": get_server_time(),
            }
        )


class PullView(APIView):
    @extend_schema(
        operation_id="pullRecords",
        parameters=[PullQuerySerializer],
        responses={200: PullResponseSerializer, "default": ErrorSerializer},
    )
    def get(self, request: Request) -> HttpResponse:
        """Returns the next page of records changed after `since`, and the running timer."""
        query = validate_data(PullQuerySerializer, request.query_params)
        key = get_request_key(request)
        page = get_pull_page(
            key=key,
            since=parse_checkpoint(query["since"]),
            acknowledgement=parse_checkpoint(query["acknowledgement"]),
            limit=query["limit"],
        )
        body = {
            "records": [orjson.Fragment(document) for document in page.documents],
            "cursor": str(page.cursor),
            "remainingCount": page.remaining_count,
            "timer": orjson.Fragment(key.running_timer),
            "serverTime": get_server_time(),
        }
        return build_json_response(request, encode_json(body))


class RecordView(APIView):
    @extend_schema(
        operation_id="getRecord",
        parameters=[
            OpenApiParameter("collection", location="path", pattern=f"^{COLLECTION_PATTERN}$"),
            OpenApiParameter("id", location="path", pattern=f"^{RECORD_ID_PATTERN}$"),
        ],
        responses={200: SyncRecordSerializer, "default": ErrorSerializer},
    )
    def get(self, request: Request, **path: str) -> HttpResponse:
        """Returns one record or tombstone, without affecting any checkpoint."""
        name = validate_data(RecordPathSerializer, path)
        document = get_record_document(
            key=get_request_key(request), collection=name["collection"], record_id=name["id"]
        )
        return build_json_response(request, document)
