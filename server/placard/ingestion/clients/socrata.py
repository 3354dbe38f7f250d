"""Data sets on Socrata portals, read through the `/resource/<id>` endpoints."""

import os
import shutil
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any, BinaryIO

from placard.ingestion.clients.http import download_file, fetch_json
from placard.ingestion.readers.csv_table import count_csv_rows
from placard.ingestion.readers.json_document import validate_structure
from placard.ingestion.source import FeedClient, FeedError, QueryParameters

REPLICA_VERSION_HEADER = "X-SODA2-Truth-Last-Modified"


@dataclass(frozen=True)
class SocrataDataset:
    host: str
    id: str
    page_size: int = 50_000

    def fetch_version(self, client: FeedClient) -> str:
        url = f"https://{self.host}/api/views/{self.id}.json"
        metadata = fetch_json(client, url, headers=_get_headers())
        with validate_structure(url):
            return str(metadata["rowsUpdatedAt"])

    def download_csv(self, client: FeedClient, output_path: Path) -> None:
        """Write all pages as one CSV file. Raise `FeedError` unless they form one publication."""
        version = self.fetch_version(client)
        expected_row_count = self._fetch_row_count(client)
        with output_path.open("wb") as output:
            row_count = self._download_pages(client, output, expected_row_count)
        if self.fetch_version(client) != version:
            raise self._create_change_error("rowsUpdatedAt differs")
        for actual_row_count in (row_count, self._fetch_row_count(client)):
            if actual_row_count != expected_row_count:
                raise self._create_change_error(
                    f"expected {expected_row_count} rows, found {actual_row_count}"
                )

    def fetch_features(self, client: FeedClient) -> list[dict[str, Any]]:
        """Return every row as a GeoJSON feature."""
        url = self._get_resource_url("geojson")
        features: list[dict[str, Any]] = []
        while True:
            params = self._get_page_parameters(len(features))
            page = fetch_json(client, url, params=params, headers=_get_headers())
            with validate_structure(url):
                features += page["features"]
                if len(page["features"]) < self.page_size:
                    return features

    def _fetch_row_count(self, client: FeedClient) -> int:
        url = self._get_resource_url("json")
        rows = fetch_json(client, url, params={"$select": "count(*)"}, headers=_get_headers())
        with validate_structure(url):
            # The name of the result column differs between portal versions.
            (count_text,) = rows[0].values()
            row_count = int(count_text)
        if row_count == 0:
            raise FeedError(f"data set {self.id} has no records")
        return row_count

    def _download_pages(self, client: FeedClient, output: BinaryIO, row_count: int) -> int:
        received_row_count = 0
        page_signatures = set()
        with TemporaryDirectory() as page_directory:
            page_path = Path(page_directory, "page.csv")
            for offset in range(0, row_count, self.page_size):
                response_headers = download_file(
                    client,
                    self._get_resource_url("csv"),
                    page_path,
                    params=self._get_page_parameters(offset),
                    headers=_get_headers(),
                )
                received_row_count += count_csv_rows(page_path)
                header_line = _append_page(page_path, output)
                page_signatures.add((header_line, response_headers.get(REPLICA_VERSION_HEADER)))
                if len(page_signatures) > 1:
                    raise self._create_change_error(f"the page at offset {offset} differs")
        return received_row_count

    def _get_resource_url(self, extension: str) -> str:
        return f"https://{self.host}/resource/{self.id}.{extension}"

    def _get_page_parameters(self, offset: int) -> QueryParameters:
        # Without $order, pages can overlap or leave gaps.
        return {"$order": ":id", "$limit": self.page_size, "$offset": offset}

    def _create_change_error(self, cause: str) -> FeedError:
        return FeedError(f"data set {self.id} changed during the download: {cause}")


def _get_headers() -> dict[str, str]:
    # Without a token, a portal throttles requests by IP address.
    token = os.environ.get("SOCRATA_APP_TOKEN")
    return {"X-App-Token": token} if token else {}


def _append_page(page_path: Path, output: BinaryIO) -> bytes:
    """Append a page, with its header only if `output` is empty, and return the header line."""
    with page_path.open("rb") as page:
        header_line = page.readline()
        # The line break keeps rows apart if a page ends without one. Readers skip blank lines.
        output.write(b"\n" if output.tell() else header_line)
        shutil.copyfileobj(page, output)
    return header_line
