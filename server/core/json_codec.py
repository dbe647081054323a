"""JSON through orjson, which is faster, or the standard library, which accepts lone surrogates.

JavaScript strings can hold a lone surrogate (half of an emoji), and JSON.stringify escapes it.
"""

import json
import math
from typing import Any

import orjson


def parse_finite_number(text: str) -> float:
    number = float(text)
    if not math.isfinite(number):
        raise ValueError("numbers must be finite")
    return number


def parse_finite_integer(text: str) -> int:
    # JavaScript parses an integer beyond the range of a double as Infinity.
    parse_finite_number(text)
    return int(text)


def decode_json(document: bytes | str) -> Any:
    """Raises ValueError or RecursionError if document is not JSON."""
    try:
        return orjson.loads(document)
    except orjson.JSONDecodeError:
        return json.loads(
            document if isinstance(document, str) else document.decode(),
            parse_int=parse_finite_integer,
            parse_float=parse_finite_number,
            parse_constant=parse_finite_number,
        )


def encode_json(value: Any) -> bytes:
    """Returns UTF-8 in which NUL and lone surrogates are escaped, so PostgreSQL can store it."""
    try:
        return orjson.dumps(value)
    except orjson.JSONEncodeError:
        return json.dumps(value, separators=(",", ":"), allow_nan=False).encode()
