from io import BytesIO
from pathlib import PurePosixPath

from PIL import Image

from core.errors import ApiError
from core.limits import MAX_IMAGE_PIXELS

CONTENT_TYPE_BY_EXTENSION = {".jpg": "image/jpeg", ".png": "image/png", ".pdf": "application/pdf"}
PILLOW_FORMAT_BY_CONTENT_TYPE = {"image/jpeg": "JPEG", "image/png": "PNG"}
PDF_TRAILER_SEARCH_BYTES = 1024


def get_content_type(media_id: str) -> str:
    return CONTENT_TYPE_BY_EXTENSION[PurePosixPath(media_id).suffix]


def verify_pdf(content: bytes) -> None:
    if not content.startswith(b"%PDF-") or b"%%EOF" not in content[-PDF_TRAILER_SEARCH_BYTES:]:
        raise ApiError("invalid_media", "body must be a complete PDF file")


def verify_image(content: bytes, *, image_format: str) -> None:
    size_error = ApiError("too_large", f"an image must have at most {MAX_IMAGE_PIXELS} pixels")
    try:
        with Image.open(BytesIO(content), formats=[image_format]) as image:
            if image.width * image.height > MAX_IMAGE_PIXELS:
                raise size_error
            # Only decoding detects a truncated file. The draft makes a JPEG decode at 1/8 scale.
            image.draft(None, (1, 1))
            image.load()
    except Image.DecompressionBombError as error:
        raise size_error from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError("invalid_media", f"body must be a complete {image_format} file") from error


def verify_media(content: bytes, *, media_id: str) -> None:
    """Checks that content has the type that the extension of media_id names."""
    if image_format := PILLOW_FORMAT_BY_CONTENT_TYPE.get(get_content_type(media_id)):
        verify_image(content, image_format=image_format)
    else:
        verify_pdf(content)
