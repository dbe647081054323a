from collections.abc import Mapping
from typing import IO, Any

from rest_framework.exceptions import ParseError
from rest_framework.parsers import BaseParser

from core.json_codec import decode_json


class JsonParser(BaseParser):
    media_type = "application/json"

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        try:
            return decode_json(stream.read())
        except RecursionError as error:
            raise ParseError("body is nested too deeply") from error
        except ValueError as error:
            raise ParseError(f"body must be JSON in UTF-8: {error}") from error
