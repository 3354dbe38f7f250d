"""Feed requests: timeouts, redirects, retries and size limits. Every failure is a `FeedError`."""

import io
import json
import time
from collections.abc import Mapping
from datetime import UTC, datetime
from email.utils import parsedate_to_datetime
from pathlib import Path
from typing import Any, BinaryIO

import httpx

from placard.ingestion.source import FeedError
from placard.text import collapse_whitespace

# A portal can take a minute to assemble a large page before it sends the first byte.
TIMEOUT = httpx.Timeout(120, connect=15)
MAX_ATTEMPT_COUNT = 5
INITIAL_BACKOFF_SECONDS = 2
MAX_RETRY_AFTER_SECONDS = 300
MAX_FILE_BYTES = 2**30
MAX_JSON_BYTES = 64 * 2**20
# Socrata answers 202 while it is still preparing a result.
RETRYABLE_STATUS_CODES = frozenset({202, 408, 429, 500, 502, 503, 504})
ERROR_EXCERPT_LENGTH = 200

QueryParameters = Mapping[str, str | int]


class _RetryableError(Exception):
    def __init__(self, cause: str, retry_after_seconds: float = 0) -> None:
        super().__init__(cause)
        self.retry_after_seconds = retry_after_seconds


def create_http_client(transport: httpx.BaseTransport | None = None) -> httpx.Client:
    return httpx.Client(
        transport=transport,
        timeout=TIMEOUT,
        follow_redirects=True,
        headers={"User-Agent": "Placard/1.0 (food hygiene data ingestion)"},
    )


def download_file(
    client: httpx.Client,
    url: str,
    output_path: Path,
    *,
    params: QueryParameters | None = None,
    headers: Mapping[str, str] | None = None,
    max_bytes: int = MAX_FILE_BYTES,
) -> httpx.Headers:
    """Stream `url` to `output_path` and return the response headers."""
    request = client.build_request("GET", url, params=params, headers=headers)
    with output_path.open("wb") as output:
        return _send_with_retries(client, request, output, max_bytes)


def fetch_json(
    client: httpx.Client,
    url: str,
    *,
    params: QueryParameters | None = None,
    headers: Mapping[str, str] | None = None,
) -> Any:
    body = io.BytesIO()
    request = client.build_request("GET", url, params=params, headers=headers)
    _send_with_retries(client, request, body, MAX_JSON_BYTES)
    try:
        return json.loads(body.getvalue())
    except ValueError as error:
        raise FeedError(f"{url}: response is not valid JSON: {error}") from error


def fetch_headers(client: httpx.Client, url: str) -> httpx.Headers:
    return _send_with_retries(
        client, client.build_request("HEAD", url), io.BytesIO(), MAX_FILE_BYTES
    )


def _send_with_retries(
    client: httpx.Client, request: httpx.Request, output: BinaryIO, max_bytes: int
) -> httpx.Headers:
    url = request.url.copy_with(query=None)
    attempt_count = 0
    while True:
        attempt_count += 1
        try:
            return _send_request(client, request, output, max_bytes)
        except _RetryableError as error:
            if attempt_count == MAX_ATTEMPT_COUNT:
                raise FeedError(f"{url}: {error} after {attempt_count} attempts") from error
            backoff_seconds = INITIAL_BACKOFF_SECONDS * 2 ** (attempt_count - 1)
            time.sleep(max(backoff_seconds, error.retry_after_seconds))
        except (FeedError, httpx.TooManyRedirects) as error:
            raise FeedError(f"{url}: {error}") from error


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
