"""Bulk writes of places with their inspections."""

import json
from collections.abc import Iterable, Iterator, Mapping, Sequence
from functools import lru_cache
from typing import Any

from psycopg.types.json import Jsonb
from sqlalchemy import Connection, TextClause, text

from placard.grading.rules import VERDICT_VERSION
from placard.ingestion.bulk import open_copy
from placard.ingestion.changes import PlaceChanges
from placard.ingestion.content import PlaceContent
from placard.ingestion.records import ComponentScoreRecord
from placard.neighborhoods.assignment import FIND_NEIGHBORHOOD

Row = tuple[Any, ...]
ContentsById = Mapping[str, PlaceContent]

PLACE_COLUMN_TYPES = {
    "id": "text",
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
    "source_grade": "text",
    "source_score": "int4",
    "verdict": "text",
    "status": "text",
    "inspection_date": "date",
    "component_scores": "jsonb",
    "has_history": "bool",
    "has_violations": "bool",
    "content_digest": "bytea",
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

PLACE_COLUMNS = ", ".join(PLACE_COLUMN_TYPES)
CREATE_STAGING_TABLE = text(
    f"""
    CREATE TEMPORARY TABLE staged ON COMMIT DROP AS SELECT {PLACE_COLUMNS} FROM places WITH NO DATA
"""
)
WRITTEN_COLUMNS = f"{PLACE_COLUMNS}, area_id, partition_id, verdict_version, updated_at"
STAGED_PLACES = f"""(
    SELECT *, CAST(:area_id AS text) AS area_id, :partition_id, {VERDICT_VERSION}, now() FROM staged
)"""
INSERT_STAGED_PLACES = text(f"""
    INSERT INTO places ({WRITTEN_COLUMNS}, neighborhood_id)
    SELECT *, {FIND_NEIGHBORHOOD} FROM {STAGED_PLACES} AS place
""")
UPDATE_STAGED_PLACES = text(f"""
    UPDATE places SET ({WRITTEN_COLUMNS}, neighborhood_id) = ROW(place.*, {FIND_NEIGHBORHOOD})
    FROM {STAGED_PLACES} AS place WHERE places.id = place.id
""")


@lru_cache(maxsize=1024)
def _serialize_component_scores(scores: tuple[ComponentScoreRecord, ...]) -> Jsonb:
    return Jsonb(json.dumps([score._asdict() for score in scores]), dumps=str)


def _generate_place_rows(contents: ContentsById) -> Iterator[Row]:
    for place_id, (record, verdict, status, digest) in contents.items():
        lat, lng = record.coordinates or (None, None)
        scores = record.component_scores
        yield (
            place_id,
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
            record.source_grade,
            record.source_score,
            verdict,
            status,
            record.inspection_date,
            _serialize_component_scores(scores) if scores else None,
            bool(record.inspections),
            any(inspection.violations for inspection in record.inspections),
            digest,
        )


def _generate_inspection_rows(contents: ContentsById) -> Iterator[Row]:
    for place_id, content in contents.items():
        for position, inspection in enumerate(content.record.inspections):
            yield place_id, position, *inspection


class PlaceWriter:
    """Writes one partition's places in the caller's transaction and records their IDs."""

    def __init__(self, connection: Connection, partition_id: str, area_id: str) -> None:
        self.changes = PlaceChanges(partition_id, area_id)
        self._connection = connection

    def create_staging_table(self) -> None:
        """Call this before the first write."""
        self._connection.execute(CREATE_STAGING_TABLE)

    def insert_places(self, contents: ContentsById) -> None:
        if not contents:
            return
        # Inspections take the least Python, so they go first, while the next batch is being parsed.
        self._insert_inspections(contents)
        self._write_places(INSERT_STAGED_PLACES, contents)
        self.changes.added_ids.extend(contents)

    def update_places(self, contents: ContentsById) -> None:
        if not contents:
            return
        self._write_places(UPDATE_STAGED_PLACES, contents)
        self._delete_inspections(list(contents))
        self._insert_inspections(contents)
        self.changes.changed_ids.extend(contents)

    def delete_places(self, place_ids: Sequence[str]) -> None:
        if not place_ids:
            return
        self._delete_inspections(place_ids)
        self._connection.execute(
            text("DELETE FROM places WHERE id = ANY(:ids)"), {"ids": place_ids}
        )
        self.changes.removed_ids.extend(place_ids)

    def _write_places(self, statement: TextClause, contents: ContentsById) -> None:
        self._copy_rows("staged", PLACE_COLUMN_TYPES, _generate_place_rows(contents))
        self._connection.execute(
            statement, {"area_id": self.changes.area_id, "partition_id": self.changes.partition_id}
        )
        self._connection.execute(text("TRUNCATE staged"))

    def _insert_inspections(self, contents: ContentsById) -> None:
        self._copy_rows("inspections", INSPECTION_COLUMN_TYPES, _generate_inspection_rows(contents))

    def _delete_inspections(self, place_ids: Sequence[str]) -> None:
        self._connection.execute(
            text("DELETE FROM inspections WHERE place_id = ANY(:ids)"), {"ids": place_ids}
        )

    def _copy_rows(
        self, table_name: str, column_types: Mapping[str, str], rows: Iterable[Row]
    ) -> None:
        statement = f"COPY {table_name} ({', '.join(column_types)}) FROM STDIN (FORMAT BINARY)"
        with open_copy(self._connection, statement) as copy:
            copy.set_types(list(column_types.values()))
            for row in rows:
                copy.write_row(row)
