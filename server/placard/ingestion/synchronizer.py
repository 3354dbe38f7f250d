"""The comparison of a stream of records with the stored places of one partition."""

from collections.abc import Iterable
from concurrent.futures import ThreadPoolExecutor
from functools import cache, cached_property
from typing import NamedTuple

from sqlalchemy import Connection, func, select

from placard.areas.catalog import AREAS_BY_ID
from placard.geometry import Coordinates
from placard.ingestion.content import InvalidRecordError, PlaceContent, build_content
from placard.ingestion.guards import FeedTotals
from placard.ingestion.identity import (
    Identity,
    allocate_place_ids,
    get_identity,
    has_same_address,
    match_reissued_keys,
)
from placard.ingestion.records import ParseReport, PlaceRecord
from placard.ingestion.writer import PlaceWriter
from placard.models import Place

# Bounds the memory held for pending writes, whatever the size of the feed.
BATCH_PLACE_COUNT = 2_000


class StoredPlace(NamedTuple):
    id: str
    source_record_id: str
    name: str
    street_address: str
    locality: str | None
    postcode: str | None
    lat: float | None
    lng: float | None
    content_digest: bytes


class Batch(NamedTuple):
    additions: list[PlaceContent]
    updates: dict[str, PlaceContent]
    """By place ID."""


def _load_postgis(connection: Connection) -> None:
    """Make the server process load the library, which delays its first spatial statement."""
    connection.execute(select(func.postgis_lib_version()))


def _fetch_stored_places(connection: Connection, partition_id: str) -> dict[str, StoredPlace]:
    columns = (getattr(Place, name) for name in StoredPlace._fields)
    rows = connection.execute(select(*columns).where(Place.partition_id == partition_id))
    return {place.source_record_id: place for place in map(StoredPlace._make, rows)}


class PartitionSynchronizer:
    """Makes a partition's places equal to a feed, writing only the differences."""

    def __init__(self, connection: Connection, writer: PlaceWriter, report: ParseReport) -> None:
        self.totals = FeedTotals()
        self._connection = connection
        self._area = AREAS_BY_ID[writer.changes.area_id]
        self._report = report
        self._assess_grade = cache(self._area.publisher.grading.assess_grade)
        self._writer = writer
        self._stored_by_key = _fetch_stored_places(connection, writer.changes.partition_id)
        self._accepted_keys: set[str] = set()
        self._rejected_keys: set[str] = set()
        self._batch = Batch([], {})
        # Whether one of these continues a stored place is known only at the end of the feed.
        self._reissue_candidates: list[PlaceContent] = []

    def apply_records(self, records: Iterable[PlaceRecord]) -> None:
        # A second thread writes one batch while this one parses and hashes the next. Only that
        # thread uses the connection until the executor has shut down.
        with ThreadPoolExecutor(1) as executor:
            write = executor.submit(_load_postgis, self._connection)
            for record in records:
                self._apply_or_reject_record(record)
                if len(self._batch.additions) + len(self._batch.updates) >= BATCH_PLACE_COUNT:
                    write.result()
                    write = executor.submit(self._write_batch, self._batch)
                    self._batch = Batch([], {})
            write.result()
        removed_ids = self._resolve_disappeared_places()
        # Deleting last keeps the ID of a removed place from passing to an added one.
        self._write_batch(self._batch)
        self._writer.delete_places(removed_ids)

    def _apply_or_reject_record(self, record: PlaceRecord) -> None:
        try:
            self._apply_record(record)
        except InvalidRecordError as error:
            self._report.rejected_rows[str(error)] += 1
            self._rejected_keys.add(record.source_record_id)

    def _apply_record(self, record: PlaceRecord) -> None:
        if record.source_record_id in self._accepted_keys:
            raise InvalidRecordError("duplicate key")
        stored = self._stored_by_key.get(record.source_record_id)
        content = self._build_content(record, stored)
        self._accepted_keys.add(record.source_record_id)
        self.totals.add_place(content)
        self._report_unrecognized_grade(record)
        if stored:
            if content.digest != stored.content_digest:
                self._batch.updates[stored.id] = content
        elif self._has_stored_identity(record):
            self._reissue_candidates.append(content)
        else:
            self._batch.additions.append(content)

    def _build_content(self, record: PlaceRecord, stored: StoredPlace | None) -> PlaceContent:
        coordinates = self._resolve_coordinates(record, stored)
        if coordinates is not record.coordinates:
            record = record._replace(coordinates=coordinates)
        return build_content(record, self._assess_grade(record.source_grade, record.source_score))

    def _resolve_coordinates(
        self, record: PlaceRecord, stored: StoredPlace | None
    ) -> Coordinates | None:
        if record.coordinates and self._area.bbox.contains(record.coordinates):
            return record.coordinates
        if stored is None or stored.lat is None or stored.lng is None:
            return None
        return Coordinates(stored.lat, stored.lng) if has_same_address(record, stored) else None

    def _report_unrecognized_grade(self, record: PlaceRecord) -> None:
        if not self._assess_grade(record.source_grade, record.source_score).is_recognized:
            value = record.source_grade or str(record.source_score)
            self._report.unknown_values["grade", value] += 1

    def _has_stored_identity(self, record: PlaceRecord) -> bool:
        return bool(self._stored_by_key) and (
            get_identity(record, self._area.country) in self._stored_identities
        )

    @cached_property
    def _stored_identities(self) -> set[Identity]:
        places = self._stored_by_key.values()
        return {
            identity for place in places if (identity := get_identity(place, self._area.country))
        }

    def _resolve_disappeared_places(self) -> list[str]:
        """Queue the reissue candidates and return the IDs of the places without a successor."""
        # A place whose record was rejected is still in the feed, so it stays as stored.
        listed_keys = self._accepted_keys | self._rejected_keys
        disappeared = [
            place for key, place in self._stored_by_key.items() if key not in listed_keys
        ]
        candidates = (content.record for content in self._reissue_candidates)
        predecessors = match_reissued_keys(disappeared, candidates, self._area.country)
        for content in self._reissue_candidates:
            if predecessor := predecessors.get(content.record.source_record_id):
                self._batch.updates[predecessor.id] = self._build_content(
                    content.record, predecessor
                )
            else:
                self._batch.additions.append(content)
        return [place.id for place in disappeared if place.id not in self._batch.updates]

    def _write_batch(self, batch: Batch) -> None:
        keys = [content.record.source_record_id for content in batch.additions]
        place_ids = allocate_place_ids(self._connection, self._area.publisher.source_id, keys)
        self._writer.write_places(dict(zip(place_ids, batch.additions, strict=True)), batch.updates)
