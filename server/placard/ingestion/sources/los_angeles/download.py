"""Downloading Los Angeles County's three ArcGIS Online items."""

from collections.abc import Mapping
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

from placard.ingestion.clients import arcgis
from placard.ingestion.readers.csv_table import CsvLayout, read_csv_file
from placard.ingestion.readers.json_document import validate_structure, write_features_file
from placard.ingestion.readers.rejections import RejectedRows
from placard.ingestion.records import ParseReport
from placard.ingestion.source import FeedClient, FeedError
from placard.ingestion.sources.common import INSPECTIONS_FILE_NAME
from placard.text import collapse_whitespace

VIOLATIONS_FILE_NAME = "violations.csv"
INVENTORY_FILE_NAME = "inventory.json"
CSV_ENCODING = "cp1252"
CSV_ITEM_IDS = {
    INSPECTIONS_FILE_NAME: "19b6607ac82c4512b10811870975dbdc",
    VIOLATIONS_FILE_NAME: "5eaea9f89b7549ee841da7617d3a9cba",
}
# The county replaces the inventory item, and has changed its type, so it is found by title.
INVENTORY_TITLE = "Environmental Health Restaurant and Market Inventory"
INVENTORY_QUERY = f'title:"{INVENTORY_TITLE}" AND orgid:RmCCgQtiZLDCtblq'
INVENTORY_ITEM_TYPES = ("Feature Service", "CSV")
INVENTORY_FIELDS = ("FACILITY_ID", "LATITUDE", "LONGITUDE")
INVENTORY_CSV_LAYOUT = CsvLayout(
    ("FACILITY ID", "FACILITY LATITUDE", "FACILITY LONGITUDE"), encoding=CSV_ENCODING
)


def fetch_version(client: FeedClient) -> str:
    items = [arcgis.fetch_item(client, item_id) for item_id in CSV_ITEM_IDS.values()]
    items.append(_find_inventory_item(client))
    with validate_structure(arcgis.PORTAL_URL):
        return " ".join(str(item["modified"]) for item in items)


def download_files(client: FeedClient, directory: Path) -> None:
    version = fetch_version(client)
    for file_name, item_id in CSV_ITEM_IDS.items():
        arcgis.download_item_data(client, item_id, directory / file_name)
    write_features_file(directory / INVENTORY_FILE_NAME, _fetch_inventory_features(client))
    if fetch_version(client) != version:
        raise FeedError("an ArcGIS item changed during the download")


def _find_inventory_item(client: FeedClient) -> Mapping[str, Any]:
    items = arcgis.search_items(client, INVENTORY_QUERY)
    with validate_structure(arcgis.PORTAL_URL):
        for item in items:
            has_title = INVENTORY_TITLE.casefold() in collapse_whitespace(item["title"]).casefold()
            if has_title and item["type"] in INVENTORY_ITEM_TYPES:
                return arcgis.fetch_item(client, item["id"])
    raise FeedError(f"no ArcGIS item has the title {INVENTORY_TITLE!r}")


def _fetch_inventory_features(client: FeedClient) -> list[dict[str, Any]]:
    item = _find_inventory_item(client)
    with validate_structure(arcgis.PORTAL_URL):
        item_id, service_url = item["id"], None if item["type"] == "CSV" else item["url"]
    if service_url:
        return arcgis.fetch_features(
            client, f"{service_url}/0", fields=INVENTORY_FIELDS, order_by="ObjectId"
        )
    # The CSV form also holds owners' names and addresses, so it is not kept.
    with TemporaryDirectory() as temporary_directory:
        path = Path(temporary_directory, "inventory.csv")
        arcgis.download_item_data(client, item_id, path)
        rows = read_csv_file(path, INVENTORY_CSV_LAYOUT, RejectedRows(path.name, ParseReport()))
        return [{"attributes": dict(zip(INVENTORY_FIELDS, row, strict=True))} for row in rows]
