import re
from typing import Any

from rest_framework import serializers

from core.errors import STATUS_BY_ERROR_CODE

Serializer = serializers.Serializer[Any]


def build_pattern_field(pattern: str, **options: Any) -> serializers.RegexField:
    """Returns a field for a string that matches all of pattern."""
    return serializers.RegexField(
        re.compile(rf"^(?:{pattern})\Z"),
        trim_whitespace=False,
        error_messages={"invalid": f"must match {pattern}".replace("{", "{{").replace("}", "}}")},
        **options,
    )


def validate_data(serializer_class: type[Serializer], data: Any) -> dict[str, Any]:
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    validated_data: dict[str, Any] = serializer.validated_data
    return validated_data


class ErrorSerializer(Serializer):
    code = serializers.ChoiceField(list(STATUS_BY_ERROR_CODE))
    message = serializers.CharField(help_text="For developers. The app shows its own text.")
    serverTime = serializers.IntegerField(help_text="Epoch milliseconds.")
