"""The atomic replacement of one area's neighborhoods."""

import json
from collections import defaultdict
from collections.abc import Sequence
from typing import NamedTuple

from sqlalchemy import Connection, delete, func, select, text
from sqlalchemy.dialects.postgresql import insert

from placard.areas.informal_names import get_informal_names
from placard.geocode.entries import Entry, create_neighborhood_entries
from placard.geocode.extents import merge_boxes
from placard.geocode.indexer import replace_neighborhood_entries
from placard.geometry import BoundingBox
from placard.ingestion.boundaries.records import NeighborhoodRecord
from placard.ingestion.guards import MIN_RETAINED_SHARE
from placard.ingestion.source import FeedError
from placard.models import Area, Neighborhood, Place
from placard.neighborhoods.assignment import assign_places, count_verdicts, replace_parts
from placard.search.indexer import reindex_places

# The "structure" method unions overlapping polygons, where the default would cancel the overlap.
UPSERT_NEIGHBORHOOD = text("""
    INSERT INTO neighborhoods
        (id, area_id, name, min_place_count, boundary, west, south, east, north)
    SELECT :id, :area_id, :name, :min_place_count, boundary,
        round(ST_XMin(boundary)::numeric, 6), round(ST_YMin(boundary)::numeric, 6),
        round(ST_XMax(boundary)::numeric, 6), round(ST_YMax(boundary)::numeric, 6)
    FROM ST_Multi(ST_MakeValid(
        ST_Force2D(ST_GeomFromGeoJSON(CAST(:geometry AS text))),
        'method=structure keepcollapsed=false'
    )) AS boundary
    WHERE NOT ST_IsEmpty(boundary)
    ON CONFLICT (id) DO UPDATE SET
        name = excluded.name, min_place_count = excluded.min_place_count,
        boundary = excluded.boundary,
        west = excluded.west, south = excluded.south, east = excluded.east, north = excluded.north
    RETURNING west, south, east, north
""")


class BoundaryLoad(NamedTuple):
    neighborhood_count: int
    reassigned_place_count: int


def load_neighborhoods(
    connection: Connection,
    area_id: str,
    records: Sequence[NeighborhoodRecord],
    *,
    allow_shrink: bool = False,
) -> BoundaryLoad:
    """Store `records` and assign the area's places in one transaction, or raise FeedError."""
    with connection.begin():
        is_in_area = Neighborhood.area_id == area_id
        stored_count = connection.execute(select(func.count()).where(is_in_area)).scalar_one()
        connection.execute(insert(Area).values(id=area_id).on_conflict_do_nothing())
        boxes = _upsert_neighborhoods(connection, area_id, records)
        _check_count(len(boxes), 0 if allow_shrink else stored_count)

        replace_parts(connection, area_id, list(boxes))
        # Without statistics, the assignment's plan may not use the index.
        connection.execute(text("ANALYZE (SKIP_LOCKED) neighborhoods, neighborhood_parts"))
        reassigned_ids = _reassign_places(connection, area_id)
        connection.execute(delete(Neighborhood).where(is_in_area, Neighborhood.id.not_in(boxes)))
        _replace_geocode_entries(connection, area_id, records, boxes)
        reindex_places(connection, reassigned_ids)
    return BoundaryLoad(len(boxes), len(reassigned_ids))


def _upsert_neighborhoods(
    connection: Connection, area_id: str, records: Sequence[NeighborhoodRecord]
) -> dict[str, BoundingBox]:
    """Return the bounding box of each record that still has an area after repair."""
    boxes = {}
    for record in records:
        parameters = {
            "id": record.id,
            "area_id": area_id,
            "name": record.display_name,
            "min_place_count": record.min_place_count,
            "geometry": json.dumps({"type": "MultiPolygon", "coordinates": record.polygons}),
        }
        if row := connection.execute(UPSERT_NEIGHBORHOOD, parameters).one_or_none():
            boxes[record.id] = BoundingBox._make(row)
    return boxes


def _check_count(neighborhood_count: int, stored_count: int) -> None:
    if neighborhood_count == 0:
        raise FeedError("no feature has a polygon with an area")
    if neighborhood_count < MIN_RETAINED_SHARE * stored_count:
        raise FeedError(
            f"the boundaries have {neighborhood_count} neighborhoods, below "
            f"{MIN_RETAINED_SHARE:.0%} of the {stored_count} stored; if they are correct, "
            "run `placard ingest-boundaries` with --allow-shrink"
        )


def _reassign_places(connection: Connection, area_id: str) -> Sequence[str]:
    is_in_area = Place.area_id == area_id
    place_ids = connection.scalars(select(Place.id).where(is_in_area)).all()
    reassigned_ids = assign_places(connection, place_ids)
    partition_ids = connection.scalars(
        select(Place.partition_id).distinct().where(is_in_area)
    ).all()
    count_verdicts(connection, partition_ids)
    return reassigned_ids


def _replace_geocode_entries(
    connection: Connection,
    area_id: str,
    records: Sequence[NeighborhoodRecord],
    boxes: dict[str, BoundingBox],
) -> None:
    entries: list[tuple[str | None, Entry]] = []
    boxes_by_borough: dict[str, list[BoundingBox]] = defaultdict(list)
    for record in records:
        if bbox := boxes.get(record.id):
            name, parent, aliases, is_parent_shown = record.published_name
            aliases = tuple(sorted({*aliases, *get_informal_names(area_id, record.display_name)}))
            entries += [
                (record.id, entry)
                for entry in create_neighborhood_entries(name, aliases, parent, bbox)
            ]
            if parent and is_parent_shown:
                boxes_by_borough[parent].append(bbox)
    # Addresses in many boroughs name only "London", so they yield no town entry.
    for borough, ward_boxes in boxes_by_borough.items():
        entries += [
            (None, entry)
            for entry in create_neighborhood_entries(borough, (), None, merge_boxes(*ward_boxes))
        ]
    replace_neighborhood_entries(connection, area_id, entries)
