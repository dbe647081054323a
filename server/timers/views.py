import orjson
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.serializers import ErrorSerializer, validate_data
from core.server_time import get_server_time
from keys.authentication import get_request_key
from sync.checkpoints import parse_checkpoint
from timers.serializers import TimerRequestSerializer, TimerResponseSerializer
from timers.services import update_timer


class TimerView(APIView):
    @extend_schema(
        operation_id="putTimer",
        request=TimerRequestSerializer,
        responses={200: TimerResponseSerializer, "default": ErrorSerializer},
    )
    def put(self, request: Request) -> Response:
        """Stops timers, then starts or edits one. Of two timers, the earlier start wins."""
        body = validate_data(TimerRequestSerializer, request.data)
        result = update_timer(
            key_id=get_request_key(request).pk,
            device_id=body["deviceId"],
            checkpoints={
                parse_checkpoint(body["cursor"]),
                parse_checkpoint(body["acknowledgement"]),
            },
            stopped_timer_ids=set(body["stoppedTimerIds"]),
            value=body["timer"],
        )
        return Response(
            {
                "timer": orjson.Fragment(result.running_document),
                "submittedStatus": result.submitted_status,
                "serverTime": get_server_time(),
            }
        )
