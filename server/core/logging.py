import logging
import traceback
from types import TracebackType

ExceptionInfo = (
    tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]
)


class RedactingFormatter(logging.Formatter):
    """Logs an exception's type and stack without its message, which can quote record content."""

    def format(self, record: logging.LogRecord) -> str:
        # Another handler's formatter may have cached the full text.
        record.exc_text = None
        return super().format(record)

    # The base class fixes this name.
    def formatException(self, ei: ExceptionInfo) -> str:  # noqa: N802
        exception_type, _, stack = ei
        if exception_type is None:
            return ""
        frames = "".join(traceback.format_tb(stack))
        return f"{frames}{exception_type.__module__}.{exception_type.__qualname__}"
