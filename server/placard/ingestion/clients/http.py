"""Requests for a file, a JSON document or headers. Every failure is a `FeedError`."""

import io
import json
from collections.abc import Mapping
from pathlib import Path
from typing import Any

from placard.ingestion.source import FeedClient, FeedError, FeedRequest, QueryParameters

MAX_FILE_BYTES = 2**30
MAX_JSON_BYTES = 64 * 2**20


def download_file(
    client: FeedClient,
    url: str,
    output_path: Path,
    *,
    params: QueryParameters | None = None,
    headers: Mapping[str, str] | None = None,
    max_bytes: int = MAX_FILE_BYTES,
) -> Mapping[str, str]:
    """Stream `url` to `output_path` and return the response headers."""
    with output_path.open("wb") as output:
        return client.copy_response(FeedRequest("GET", url, max_bytes, params, headers), output)


def fetch_json(
    client: FeedClient,
    url: str,
    *,
    params: QueryParameters | None = None,
    headers: Mapping[str, str] | None = None,
) -> Any:
    body = io.BytesIO()
    client.copy_response(FeedRequest("GET", url, MAX_JSON_BYTES, params, headers), body)
    try:
        return json.loads(body.getvalue())
    except ValueError as error:
        raise FeedError(f"{url}: response is not valid JSON: {error}") from error


def fetch_headers(client: FeedClient, url: str) -> Mapping[str, str]:
    return client.copy_response(FeedRequest("HEAD", url, MAX_FILE_BYTES), io.BytesIO())
