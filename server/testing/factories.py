from io import BytesIO
from typing import Any

from PIL import Image

from testing.device import Json

PDF_CONTENT = b"%PDF-1.7\n%%EOF\n"


def build_clock(milliseconds: int) -> str:
    return f"{milliseconds:013}-00000-phone"


def build_record(record_id: str = "a", **overrides: Any) -> Json:
    return {
        "collection": "expenses",
        "id": record_id,
        "fields": {"notes": "Parking"},
        "updatedAt": build_clock(1),
        "fieldUpdatedAt": {},
        "deletedAt": None,
        **overrides,
    }


def build_timer(timer_id: str = "t1", **fields: Any) -> Json:
    return {
        "id": timer_id,
        "fields": {"projectId": "p1", "deviceId": "phone", "start": 1000, **fields},
        "updatedAt": build_clock(1),
        "fieldUpdatedAt": {},
    }


def build_image(image_format: str, *, size: tuple[int, int] = (256, 256)) -> bytes:
    output = BytesIO()
    Image.linear_gradient("L").resize(size, Image.Resampling.NEAREST).save(output, image_format)
    return output.getvalue()
