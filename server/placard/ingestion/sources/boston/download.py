"""Downloading Boston's bulk file from its CKAN portal."""

from collections.abc import Mapping
from pathlib import Path
from typing import Any

from placard.ingestion.clients.http import download_file, fetch_json
from placard.ingestion.readers.csv_table import count_csv_rows
from placard.ingestion.readers.json_document import validate_structure
from placard.ingestion.source import FeedClient, FeedError, QueryParameters
from placard.ingestion.sources.common import INSPECTIONS_FILE_NAME

API_URL = "https://data.boston.gov/api/3/action"
RESOURCE_ID = "4582bec6-2b4f-4f9e-bc55-cbaa73117f4c"


def fetch_version(client: FeedClient) -> str:
    resource = _call_action(client, "resource_show", {"id": RESOURCE_ID})
    return f"{resource.get('last_modified')} {resource.get('url')}"


def download_files(client: FeedClient, directory: Path) -> None:
    # The file name changes with each publication, so the URL is never stored.
    resource = _call_action(client, "resource_show", {"id": RESOURCE_ID})
    search = _call_action(client, "datastore_search", {"resource_id": RESOURCE_ID, "limit": 0})
    with validate_structure(API_URL):
        file_url, expected_row_count = str(resource["url"]), int(search["total"])
    if not file_url.startswith("https://"):
        raise FeedError(f"resource {RESOURCE_ID} has no HTTPS download URL: {file_url!r}")
    path = directory / INSPECTIONS_FILE_NAME
    download_file(client, file_url, path)
    row_count = count_csv_rows(path)
    if row_count != expected_row_count:
        raise FeedError(
            f"{path.name} has {row_count} rows, but the portal reports {expected_row_count}"
        )


def _call_action(client: FeedClient, action: str, params: QueryParameters) -> Mapping[str, Any]:
    url = f"{API_URL}/{action}"
    response = fetch_json(client, url, params=params)
    with validate_structure(url):
        if not response["success"]:
            raise FeedError(f"{url}: CKAN error: {response.get('error')}")
        return dict(response["result"])
