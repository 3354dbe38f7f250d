"""Keeps query strings, coordinates and client addresses out of the API process's logs."""

import logging
import re
import traceback
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

REDACTED = "-"
# IDs and coordinates contain digits, and an escaped query string contains percent signs.
STATIC_PATH_SEGMENT = re.compile(r"[a-z.-]*")


def _redact_target(target: str) -> str:
    segments = target.partition("?")[0].split("/")
    return "/".join(
        segment if STATIC_PATH_SEGMENT.fullmatch(segment) else "*" for segment in segments
    )


def _redact_request_line(record: logging.LogRecord) -> None:
    """Redact the lines in which uvicorn logs an HTTP request or a WebSocket handshake."""
    match record.name, record.args:
        case "uvicorn.access", (_, method, str(target), *rest):
            record.args = (REDACTED, method, _redact_target(target), *rest)
        case "uvicorn.error", (_, str(target), *rest) if '"WebSocket %s"' in record.msg:
            record.args = (REDACTED, _redact_target(target), *rest)


def _format_without_messages(error: BaseException) -> str:
    """Return the traceback and type of `error`, and no message, since that can quote input."""
    frames = "".join(traceback.format_tb(error.__traceback__))
    error_types = [type(cause) for cause in (error, error.__cause__) if cause is not None]
    names = " from ".join(f"{cls.__module__}.{cls.__qualname__}" for cls in error_types)
    return f"Traceback (most recent call last):\n{frames}{names}"


@contextmanager
def redact_logs() -> Iterator[None]:
    """Redact the records of every logger for the duration of the block."""
    create_record = logging.getLogRecordFactory()

    def create_redacted_record(*args: Any, **kwargs: Any) -> logging.LogRecord:
        record = create_record(*args, **kwargs)
        _redact_request_line(record)
        if record.exc_info and record.exc_info[1]:
            record.exc_text = _format_without_messages(record.exc_info[1])
            record.exc_info = None
        return record

    logging.setLogRecordFactory(create_redacted_record)
    try:
        yield
    finally:
        logging.setLogRecordFactory(create_record)
