"""Bulk writes of places with their inspections."""

import json
from collections.abc import Iterable, Iterator, Mapping, Sequence
from functools import lru_cache
from typing import Any

from psycopg.types.json import Jsonb
from sqlalchemy import Connection, func, select, text

from placard.grading.rules import VERDICT_VERSION
from placard.ingestion.bulk import VALUES, bind_values, open_copy
from placard.ingestion.changes import PlaceChanges
from placard.ingestion.content import PlaceContent
from placard.ingestion.records import ComponentScoreRecord
from placard.neighborhoods.assignment import fetch_neighborhood_names, find_neighborhoods
from placard.search.entries import SearchablePlace

Row = tuple[Any, ...]
ContentsById = Mapping[str, PlaceContent]

PLACE_COLUMN_TYPES = {
    "id": "text",
    "area_id": "text",
    "partition_id": "text",
    "source_record_id": "text",
    "name": "text",
    "alternative_names": "text[]",
    "category": "text",
    "is_food_shop": "bool",
    "street_address": "text",
    "locality": "text",
    "postcode": "text",
    "lat": "float8",
    "lng": "float8",
    "neighborhood_id": "text",
    "source_grade": "text",
    "source_score": "int4",
    "verdict": "text",
    "verdict_version": "int2",
    "status": "text",
    "inspection_date": "date",
    "component_scores": "jsonb",
    "has_history": "bool",
    "has_violations": "bool",
    "content_digest": "bytea",
    "updated_at": "timestamptz",
}
INSPECTION_COLUMN_TYPES = {
    "place_id": "text",
    "position": "int2",
    "date": "date",
    "type": "text",
    "grade": "text",
    "score": "int4",
    "result": "text",
    "violations": "json",
}

DELETE_INSPECTIONS = text(f"DELETE FROM inspections WHERE place_id = ANY({VALUES})")
DELETE_PLACES = text(f"DELETE FROM places WHERE id = ANY({VALUES})")


@lru_cache(maxsize=1024)
def _serialize_component_scores(scores: tuple[ComponentScoreRecord, ...]) -> Jsonb:
    return Jsonb(json.dumps([score._asdict() for score in scores]), dumps=str)


def _generate_inspection_rows(contents: ContentsById) -> Iterator[Row]:
    for place_id, content in contents.items():
        for position, inspection in enumerate(content.record.inspections):
            yield place_id, position, *inspection


class PlaceWriter:
    """Writes one partition's places in the caller's transaction and records their IDs."""

    def __init__(self, connection: Connection, partition_id: str, area_id: str) -> None:
        self.changes = PlaceChanges(partition_id, area_id)
        # Kept for the search index, which would otherwise read them back.
        self.place_batches: list[list[SearchablePlace]] = []
        self._connection = connection
        self._neighborhood_names = fetch_neighborhood_names(connection, area_id)
        self._updated_at = connection.scalar(select(func.now()))

    def write_places(self, additions: ContentsById, updates: ContentsById) -> None:
        """Insert `additions`, and replace the stored places with the IDs of `updates`."""
        contents = {**additions, **updates}
        if not contents:
            return
        self._delete_rows(list(updates))
        neighborhood_ids = self._find_neighborhood_ids(contents)
        self._copy_rows("inspections", INSPECTION_COLUMN_TYPES, _generate_inspection_rows(contents))
        self._copy_rows(
            "places", PLACE_COLUMN_TYPES, self._generate_place_rows(contents, neighborhood_ids)
        )
        self.place_batches.append(
            list(self._generate_searchable_places(contents, neighborhood_ids))
        )
        self.changes.added_ids.extend(additions)
        self.changes.changed_ids.extend(updates)

    def delete_places(self, place_ids: Sequence[str]) -> None:
        self._delete_rows(place_ids)
        self.changes.removed_ids.extend(place_ids)

    def _find_neighborhood_ids(self, contents: ContentsById) -> dict[str, str | None]:
        """Return the neighborhood ID by place ID, for the places that have coordinates."""
        points = {
            place_id: content.record.coordinates
            for place_id, content in contents.items()
            if content.record.coordinates
        }
        ids_by_point = find_neighborhoods(
            self._connection, self.changes.area_id, set(points.values())
        )
        return {place_id: ids_by_point[point] for place_id, point in points.items()}

    def _delete_rows(self, place_ids: Sequence[str]) -> None:
        if place_ids:
            self._connection.execute(DELETE_INSPECTIONS, bind_values(place_ids))
            self._connection.execute(DELETE_PLACES, bind_values(place_ids))

    def _generate_place_rows(
        self, contents: ContentsById, neighborhood_ids: Mapping[str, str | None]
    ) -> Iterator[Row]:
        for place_id, (record, verdict, status, digest) in contents.items():
            scores = record.component_scores
            lat, lng = record.coordinates or (None, None)
            yield (
                place_id,
                self.changes.area_id,
                self.changes.partition_id,
                record.source_record_id,
                record.name,
                list(record.alternative_names),
                record.category,
                record.is_food_shop,
                record.street_address,
                record.locality,
                record.postcode,
                lat,
                lng,
                neighborhood_ids.get(place_id),
                record.source_grade,
                record.source_score,
                verdict,
                VERDICT_VERSION,
                status,
                record.inspection_date,
                _serialize_component_scores(scores) if scores else None,
                bool(record.inspections),
                any(inspection.violations for inspection in record.inspections),
                digest,
                self._updated_at,
            )

    def _generate_searchable_places(
        self, contents: ContentsById, neighborhood_ids: Mapping[str, str | None]
    ) -> Iterator[SearchablePlace]:
        for place_id, (record, _, _, _) in contents.items():
            lat, lng = record.coordinates or (None, None)
            neighborhood_id = neighborhood_ids.get(place_id)
            yield SearchablePlace(
                place_id,
                self.changes.area_id,
                record.name,
                record.alternative_names,
                record.is_food_shop,
                lat,
                lng,
                record.street_address,
                record.locality,
                record.postcode,
                self._neighborhood_names[neighborhood_id] if neighborhood_id else None,
            )

    def _copy_rows(
        self, table_name: str, column_types: Mapping[str, str], rows: Iterable[Row]
    ) -> None:
        statement = f"COPY {table_name} ({', '.join(column_types)}) FROM STDIN (FORMAT BINARY)"
        with open_copy(self._connection, statement) as copy:
            copy.set_types(list(column_types.values()))
            for row in rows:
                copy.write_row(row)
