from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core.errors import ApiError
from core.limits import MAX_RECORDS_PER_PULL, MAX_RECORDS_PER_PUSH
from core.patterns import (
    CHECKPOINT_PATTERN,
    CLOCK_PATTERN,
    COLLECTION_PATTERN,
    DEVICE_ID_PATTERN,
    KEY_PATTERN,
    RECORD_ID_PATTERN,
)
from core.serializers import Serializer, build_pattern_field
from sync.validation import REJECTION_CODES

CURSOR_HELP = "The device's cursor; 0 before its first pull."
ACKNOWLEDGEMENT_HELP = "The acknowledgement of the device's latest push; 0 before its first."


class EnvelopeSerializer(Serializer):
    id = build_pattern_field(RECORD_ID_PATTERN)
    # The metaclass collects declared fields, so this one does not hide Serializer.fields.
    fields = serializers.DictField()  # type: ignore[assignment]
    updatedAt = build_pattern_field(CLOCK_PATTERN, help_text="The oldest field clock.")
    fieldUpdatedAt = serializers.DictField(
        child=build_pattern_field(CLOCK_PATTERN), help_text="The clocks newer than updatedAt."
    )


class SyncRecordSerializer(EnvelopeSerializer):
    collection = build_pattern_field(COLLECTION_PATTERN)
    deletedAt = build_pattern_field(CLOCK_PATTERN, allow_null=True)


class SyncTimerSerializer(EnvelopeSerializer):
    """Its fields include projectId, deviceId and start (epoch milliseconds)."""


@extend_schema_field(SyncRecordSerializer(many=True))
class RecordListField(serializers.Field[Any, Any, Any, Any]):
    """Leaves the items to sync.validation, so that an invalid record blocks no other."""

    def to_internal_value(self, data: Any) -> list[Any]:
        if not isinstance(data, list):
            raise serializers.ValidationError("must be an array")
        if len(data) > MAX_RECORDS_PER_PUSH:
            raise ApiError(
                "too_large",
                f"records must have at most {MAX_RECORDS_PER_PUSH} items; received {len(data)}",
            )
        return data


class DeviceWriteSerializer(Serializer):
    deviceId = build_pattern_field(DEVICE_ID_PATTERN)
    cursor = build_pattern_field(CHECKPOINT_PATTERN, help_text=CURSOR_HELP)
    acknowledgement = build_pattern_field(CHECKPOINT_PATTERN, help_text=ACKNOWLEDGEMENT_HELP)


class PushRequestSerializer(DeviceWriteSerializer):
    records = RecordListField(help_text=f"At most {MAX_RECORDS_PER_PUSH} whole records.")


class RejectionSerializer(Serializer):
    index = serializers.IntegerField(help_text="The index in the request's records.")
    collection = serializers.CharField(allow_null=True)
    id = serializers.CharField(allow_null=True)
    code = serializers.ChoiceField(REJECTION_CODES)
    message = serializers.CharField()


class PushResponseSerializer(Serializer):
    cursor = serializers.CharField(help_text="Equals acknowledgement if there is nothing to pull.")
    acknowledgement = serializers.CharField()
    rejections = RejectionSerializer(many=True, help_text="Every other record was accepted.")
    serverTime = serializers.IntegerField(help_text="Epoch milliseconds.")


class PullQuerySerializer(Serializer):
    since = build_pattern_field(CHECKPOINT_PATTERN, default="0", help_text=CURSOR_HELP)
    acknowledgement = build_pattern_field(
        CHECKPOINT_PATTERN, default="0", help_text=ACKNOWLEDGEMENT_HELP
    )
    limit = serializers.IntegerField(
        min_value=1, max_value=MAX_RECORDS_PER_PULL, default=MAX_RECORDS_PER_PULL
    )


class PullResponseSerializer(Serializer):
    records = SyncRecordSerializer(many=True)
    cursor = serializers.CharField()
    remainingCount = serializers.IntegerField(
        help_text="An upper bound of the records after this page; 0 on the last page."
    )
    timer = SyncTimerSerializer(allow_null=True, help_text="The running timer.")
    serverTime = serializers.IntegerField(help_text="Epoch milliseconds.")


class RecordPathSerializer(Serializer):
    collection = build_pattern_field(COLLECTION_PATTERN)
    id = build_pattern_field(RECORD_ID_PATTERN)


class SignalSubscriptionSerializer(Serializer):
    key = build_pattern_field(KEY_PATTERN)
    deviceId = build_pattern_field(DEVICE_ID_PATTERN)
