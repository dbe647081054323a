from typing import Any

from django.db import models


class Utf8BytesField(models.Field):
    """UTF-8 in a bytea column, which bulk_create sends as one binary array.

    A TextField array is escaped value by value in Python, and BinaryField rules out the array.
    """

    def get_internal_type(self) -> str:
        return "BinaryField"

    def to_python(self, value: Any) -> Any:
        return value.encode() if isinstance(value, str) else value

    def value_to_string(self, obj: models.Model) -> str:
        value: bytes = getattr(obj, self.attname)
        return value.decode()
