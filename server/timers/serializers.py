from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core.limits import MAX_IDS_PER_REQUEST
from core.patterns import RECORD_ID_PATTERN
from core.serializers import Serializer, build_pattern_field
from sync.serializers import DeviceWriteSerializer, SyncTimerSerializer
from timers.models import TimerStatus


@extend_schema_field(SyncTimerSerializer)
class TimerField(serializers.Field[Any, Any, Any, Any]):
    """Leaves the value to timers.validation, which shares its rules with records."""

    def to_internal_value(self, data: Any) -> Any:
        return data


class TimerRequestSerializer(DeviceWriteSerializer):
    stoppedTimerIds = serializers.ListField(
        child=build_pattern_field(RECORD_ID_PATTERN),
        max_length=MAX_IDS_PER_REQUEST,
        help_text="Applied before timer.",
    )
    timer = TimerField(allow_null=True, help_text="The device's running timer. Null stops nothing.")


class TimerResponseSerializer(Serializer):
    timer = SyncTimerSerializer(allow_null=True, help_text="The running timer after this request.")
    submittedStatus = serializers.ChoiceField(
        TimerStatus.values, allow_null=True, help_text="The status of the request's timer."
    )
    serverTime = serializers.IntegerField(help_text="Epoch milliseconds.")
