from django.conf import settings
from rest_framework import serializers

from core.patterns import KEY_PATTERN
from core.serializers import Serializer, build_pattern_field
from keys.models import SyncKey
from sync.models import Record


class KeyRegistrationSerializer(Serializer):
    key = build_pattern_field(KEY_PATTERN, help_text="Random, with at least 128 bits of entropy.")


class KeyStatusSerializer(Serializer):
    deviceCount = serializers.SerializerMethodField("count_devices")
    recordCount = serializers.SerializerMethodField("count_records")
    recordBytes = serializers.IntegerField(source="record_bytes")
    maxRecordBytes = serializers.SerializerMethodField("get_max_record_bytes")
    mediaBytes = serializers.IntegerField(source="media_bytes")
    maxMediaBytes = serializers.SerializerMethodField("get_max_media_bytes")

    def count_devices(self, key: SyncKey) -> int:
        """The devices that have sent a push, also an empty one."""
        return len(key.device_ids)

    def count_records(self, key: SyncKey) -> int:
        """With tombstones."""
        return Record.objects.filter(key_id=key.pk).count()

    def get_max_record_bytes(self, key: SyncKey) -> int:
        return settings.MAX_RECORD_BYTES_PER_KEY

    def get_max_media_bytes(self, key: SyncKey) -> int:
        return settings.MAX_MEDIA_BYTES_PER_KEY
