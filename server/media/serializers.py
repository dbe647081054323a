from rest_framework import serializers

from core.limits import MAX_IDS_PER_REQUEST
from core.patterns import COLLECTION_PATTERN, MEDIA_ID_PATTERN, RECORD_ID_PATTERN
from core.serializers import Serializer, build_pattern_field


class MediaPathSerializer(Serializer):
    id = build_pattern_field(MEDIA_ID_PATTERN)


class MediaOwnerSerializer(Serializer):
    collection = build_pattern_field(COLLECTION_PATTERN)
    recordId = build_pattern_field(RECORD_ID_PATTERN)


class MediaIdListSerializer(Serializer):
    mediaIds = serializers.ListField(
        child=build_pattern_field(MEDIA_ID_PATTERN), max_length=MAX_IDS_PER_REQUEST
    )
