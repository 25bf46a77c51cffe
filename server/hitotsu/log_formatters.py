import logging
import traceback
from types import TracebackType

ExceptionInfo = (
    tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]
)


class RedactingFormatter(logging.Formatter):
    """Log an exception's stack and type but not its message, which can quote task text."""

    def format(self, record: logging.LogRecord) -> str:
        # exc_text caches the traceback, unredacted, if another formatter has seen the record.
        record.exc_text = None
        return super().format(record)

    def formatException(self, exception_info: ExceptionInfo) -> str:
        _, error, error_traceback = exception_info
        stack = "".join(traceback.format_tb(error_traceback))
        return f"Traceback (most recent call last):\n{stack}{type(error).__name__}: [redacted]"
