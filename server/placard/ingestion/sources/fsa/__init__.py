"""UK Food Standards Agency: one open data file, and one partition, per local authority."""

from functools import partial
from pathlib import Path

from placard.ingestion.clients.http import download_file, fetch_json
from placard.ingestion.readers.json_document import validate_structure
from placard.ingestion.records import ParseReport, PlaceRecord
from placard.ingestion.source import FeedClient, FeedError, Partition, Source
from placard.ingestion.sources.fsa.authorities import AUTHORITIES_BY_AREA_ID, Authority
from placard.ingestion.sources.fsa.parser import parse_authority_file

FILE_URL = "https://ratings.food.gov.uk/api/open-data-files"
AUTHORITY_URL = "https://api.ratings.food.gov.uk/Authorities"
API_HEADERS = {"x-api-version": "2", "Accept": "application/json"}
MAX_FILE_BYTES = 64 * 2**20


def _parse_directory(
    file_name: str, authority_name: str, directory: Path, report: ParseReport
) -> list[PlaceRecord]:
    return parse_authority_file(directory / file_name, authority_name, report)


def _create_partition(area_id: str, authority: Authority) -> Partition:
    file_name = f"FHRS{authority.code}en-GB.json"

    def fetch_version(client: FeedClient) -> str | None:
        url = f"{AUTHORITY_URL}/{authority.api_id}"
        try:
            details = fetch_json(client, url, headers=API_HEADERS)
            with validate_structure(url):
                published_at: str | None = details["LastPublishedDate"]
        except FeedError:
            # The API is throttled separately from the files, which may still be available.
            return None
        return published_at

    def download(client: FeedClient, directory: Path) -> None:
        url = f"{FILE_URL}/{file_name}"
        download_file(client, url, directory / file_name, max_bytes=MAX_FILE_BYTES)

    parse = partial(_parse_directory, file_name, authority.name)
    return Partition(f"fsa-{authority.code}", area_id, (file_name,), fetch_version, download, parse)


SOURCE = Source(
    id="fsa",
    # Files appear by 01:00, and the FSA asks bulk users to finish before 06:00.
    cron_expression="0 3 * * *",
    time_zone="Europe/London",
    partitions=tuple(
        _create_partition(area_id, authority)
        for area_id, authorities in AUTHORITIES_BY_AREA_ID.items()
        for authority in authorities
    ),
)
