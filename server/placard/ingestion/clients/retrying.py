"""The client of feed requests: timeouts, redirects, retries and size limits."""

import time
from collections.abc import Mapping
from datetime import UTC, datetime
from email.utils import parsedate_to_datetime
from typing import BinaryIO

import httpx

from placard.ingestion.source import FeedError, FeedRequest
from placard.text import collapse_whitespace

# A portal can take a minute to assemble a large page before it sends the first byte.
TIMEOUT = httpx.Timeout(120, connect=15)
MAX_ATTEMPT_COUNT = 5
INITIAL_BACKOFF_SECONDS = 2
MAX_RETRY_AFTER_SECONDS = 300
# Socrata answers 202 while it is still preparing a result.
RETRYABLE_STATUS_CODES = frozenset({202, 408, 429, 500, 502, 503, 504})
ERROR_EXCERPT_LENGTH = 200


class _RetryableError(Exception):
    def __init__(self, cause: str, retry_after_seconds: float = 0) -> None:
        super().__init__(cause)
        self.retry_after_seconds = retry_after_seconds


class RetryingClient(httpx.Client):
    """Implements `FeedClient`."""

    def copy_response(self, request: FeedRequest, output: BinaryIO) -> Mapping[str, str]:
        http_request = self.build_request(
            request.method, request.url, params=request.params, headers=request.headers
        )
        url = http_request.url.copy_with(query=None)
        attempt_count = 0
        while True:
            attempt_count += 1
            try:
                return _send_request(self, http_request, output, request.max_bytes)
            except _RetryableError as error:
                if attempt_count == MAX_ATTEMPT_COUNT:
                    raise FeedError(f"{url}: {error} after {attempt_count} attempts") from error
                backoff_seconds = INITIAL_BACKOFF_SECONDS * 2 ** (attempt_count - 1)
                time.sleep(max(backoff_seconds, error.retry_after_seconds))
            except (FeedError, httpx.TooManyRedirects) as error:
                raise FeedError(f"{url}: {error}") from error


def create_http_client(transport: httpx.BaseTransport | None = None) -> RetryingClient:
    return RetryingClient(
        transport=transport,
        timeout=TIMEOUT,
        follow_redirects=True,
        headers={"User-Agent": "Placard/1.0 (food hygiene data ingestion)"},
    )


def _send_request(
    client: httpx.Client, request: httpx.Request, output: BinaryIO, max_bytes: int
) -> httpx.Headers:
    output.seek(0)
    output.truncate()
    try:
        response = client.send(request, stream=True)
        try:
            _check_status(response)
            _write_body(response, output, max_bytes)
        finally:
            response.close()
    except (httpx.TransportError, httpx.DecodingError) as error:
        raise _RetryableError(f"connection failed ({type(error).__name__}: {error})") from error
    return response.headers


def _check_status(response: httpx.Response) -> None:
    if response.status_code == httpx.codes.OK:
        return
    cause = f"HTTP {response.status_code} {response.reason_phrase}"
    if response.status_code not in RETRYABLE_STATUS_CODES:
        if "json" in response.headers.get("Content-Type", ""):
            excerpt = next(response.iter_text(ERROR_EXCERPT_LENGTH), "")
            cause += f": {collapse_whitespace(excerpt)}"
        raise FeedError(cause)
    retry_after_seconds = _parse_retry_after(response.headers.get("Retry-After", "0"))
    if retry_after_seconds > MAX_RETRY_AFTER_SECONDS:
        raise FeedError(f"{cause} with a Retry-After of {retry_after_seconds:.0f} seconds")
    raise _RetryableError(cause, retry_after_seconds)


def _parse_retry_after(header_value: str) -> float:
    if header_value.isdecimal():
        return int(header_value)
    try:
        return (parsedate_to_datetime(header_value) - datetime.now(UTC)).total_seconds()
    except (TypeError, ValueError):
        return 0


def _write_body(response: httpx.Response, output: BinaryIO, max_bytes: int) -> None:
    size_error = FeedError(f"response exceeds the limit of {max_bytes} bytes")
    if int(response.headers.get("Content-Length", 0)) > max_bytes:
        raise size_error
    for chunk in response.iter_bytes():
        # No feed is markup, and portals serve outage pages with status 200 and any Content-Type.
        if output.tell() == 0 and chunk.lstrip().startswith(b"<"):
            raise _RetryableError("received an HTML page instead of data")
        if output.tell() + len(chunk) > max_bytes:
            raise size_error
        output.write(chunk)
