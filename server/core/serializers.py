from typing import Any

from django.core.validators import RegexValidator
from rest_framework import serializers

from core.errors import STATUS_BY_ERROR_CODE

Serializer = serializers.Serializer[Any]


def build_pattern_field(pattern: str, **options: Any) -> serializers.CharField:
    """Returns a field for a string that matches all of pattern."""
    validator = RegexValidator(rf"^(?:{pattern})\Z", message=f"must match {pattern}")
    return serializers.CharField(validators=[validator], trim_whitespace=False, **options)


def validate_data(serializer_class: type[Serializer], data: Any) -> dict[str, Any]:
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    validated_data: dict[str, Any] = serializer.validated_data
    return validated_data


class ErrorSerializer(Serializer):
    code = serializers.ChoiceField(list(STATUS_BY_ERROR_CODE))
    message = serializers.CharField(help_text="For developers. The app shows its own text.")
    serverTime = serializers.IntegerField(help_text="Epoch milliseconds.")
