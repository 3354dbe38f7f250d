"""ArcGIS feature layers and ArcGIS Online items."""

from collections.abc import Iterable, Mapping
from pathlib import Path
from typing import Any

from placard.ingestion.clients.http import download_file, fetch_json
from placard.ingestion.readers.json_document import validate_structure
from placard.ingestion.source import FeedClient, FeedError, QueryParameters

PORTAL_URL = "https://www.arcgis.com/sharing/rest"
MAX_ERROR_BODY_BYTES = 4096


def fetch_features(
    client: FeedClient,
    layer_url: str,
    *,
    where: str = "1=1",
    fields: Iterable[str] = ("*",),
    order_by: str = "OBJECTID",
    output_format: str = "json",
    page_size: int = 1000,
) -> list[dict[str, Any]]:
    """Return every matching feature in WGS84. `output_format` is "json" or "geojson"."""
    url = f"{layer_url}/query"
    expected_count = _fetch_feature_count(client, url, where)
    params: dict[str, str | int] = {
        "where": where,
        "outFields": ",".join(fields),
        "outSR": 4326,
        "orderByFields": order_by,
        "resultRecordCount": page_size,
        "f": output_format,
    }
    features: list[dict[str, Any]] = []
    while len(features) < expected_count:
        # A server may cap a page below page_size, so the offset follows what was received.
        page = _fetch_document(client, url, params | {"resultOffset": len(features)})
        with validate_structure(url):
            if not page["features"]:
                break
            features += page["features"]
    for actual_count in (len(features), _fetch_feature_count(client, url, where)):
        if actual_count != expected_count:
            raise FeedError(
                f"{layer_url} changed during the download: "
                f"expected {expected_count} features, found {actual_count}"
            )
    return features


def fetch_item(client: FeedClient, item_id: str) -> Mapping[str, Any]:
    return _fetch_document(client, f"{PORTAL_URL}/content/items/{item_id}", {"f": "json"})


def search_items(client: FeedClient, query: str) -> list[Mapping[str, Any]]:
    """Return the items that match `query`, most recently modified first."""
    url = f"{PORTAL_URL}/search"
    params = {"f": "json", "q": query, "sortField": "modified", "sortOrder": "desc"}
    document = _fetch_document(client, url, params)
    with validate_structure(url):
        return list(document["results"])


def download_item_data(client: FeedClient, item_id: str, output_path: Path) -> None:
    url = f"{PORTAL_URL}/content/items/{item_id}/data"
    download_file(client, url, output_path)
    with output_path.open(encoding="utf-8", errors="replace") as file:
        beginning = file.read(MAX_ERROR_BODY_BYTES)
    if "".join(beginning.split()).startswith('{"error"'):
        raise FeedError(f"{url}: ArcGIS error: {beginning}")


def _fetch_feature_count(client: FeedClient, url: str, where: str) -> int:
    document = _fetch_document(
        client, url, {"where": where, "returnCountOnly": "true", "f": "json"}
    )
    with validate_structure(url):
        feature_count = int(document["count"])
    if feature_count == 0:
        raise FeedError(f"{url}: layer has no records where {where}")
    return feature_count


def _fetch_document(client: FeedClient, url: str, params: QueryParameters) -> Mapping[str, Any]:
    document: Mapping[str, Any] = fetch_json(client, url, params=params)
    with validate_structure(url):
        # ArcGIS reports failures with status 200.
        if error := document.get("error"):
            raise FeedError(f"{url}: ArcGIS error {error.get('code')}: {error.get('message')}")
    return document
