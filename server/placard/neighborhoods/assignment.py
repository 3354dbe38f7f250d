"""The assignment of places to neighborhoods, and the verdict counts that follow from it."""

from collections.abc import Collection, Sequence

from sqlalchemy import Connection, delete, func, insert, select, text

from placard.areas.catalog import AREAS_BY_ID
from placard.array_literals import format_array
from placard.enums import Verdict
from placard.geometry import Coordinates
from placard.ingestion.changes import PlaceChanges
from placard.models import Neighborhood, Place
from placard.neighborhoods.models import NeighborhoodCount, NeighborhoodPart

CELLS_PER_DEGREE = 100


def _format_cell_index(degrees: str) -> str:
    return f"floor({degrees} * {CELLS_PER_DEGREE})::integer"


# No place lies outside its area's bounding box, which therefore limits the number of cells.
INSERT_PARTS = text(f"""
    INSERT INTO neighborhood_parts (cell_x, cell_y, neighborhood_id, position, area_id, polygon)
    SELECT cell_x, cell_y, id, position, area_id, polygon
    FROM neighborhoods,
        ST_Subdivide(boundary, 64) WITH ORDINALITY AS part (polygon, position),
        generate_series(
            {_format_cell_index("greatest(ST_XMin(polygon), :west)")},
            {_format_cell_index("least(ST_XMax(polygon), :east)")}
        ) AS cell_x,
        generate_series(
            {_format_cell_index("greatest(ST_YMin(polygon), :south)")},
            {_format_cell_index("least(ST_YMax(polygon), :north)")}
        ) AS cell_y
    WHERE id = ANY(:neighborhood_ids)
""")
# An expression on a row named `place`.
# min() makes the choice repeatable for a point on a shared edge or in an overlap.
FIND_NEIGHBORHOOD = f"""(
    SELECT min(part.neighborhood_id)
    FROM neighborhood_parts part
    WHERE part.cell_x = {_format_cell_index("place.lng")}
        AND part.cell_y = {_format_cell_index("place.lat")}
        AND part.area_id = place.area_id
        AND ST_Intersects(part.polygon, ST_Point(place.lng, place.lat, 4326))
)"""
SELECT_NEIGHBORHOODS_OF_POINTS = text(f"""
    SELECT {FIND_NEIGHBORHOOD}
    FROM (
        SELECT CAST(:area_id AS text) AS area_id, *
        FROM unnest(CAST(:lats AS float8[]), CAST(:lngs AS float8[]))
            WITH ORDINALITY AS point (lat, lng, position)
    ) AS place
    ORDER BY place.position
""")
ASSIGN_PLACES = text(f"""
    WITH located AS MATERIALIZED (
        SELECT id, {FIND_NEIGHBORHOOD} AS neighborhood_id
        FROM places AS place
        WHERE id = ANY(:place_ids)
    )
    UPDATE places SET neighborhood_id = located.neighborhood_id
    FROM located
    WHERE places.id = located.id AND places.neighborhood_id IS DISTINCT FROM located.neighborhood_id
    RETURNING places.id
""")


def refresh_neighborhoods(connection: Connection, changes: PlaceChanges) -> None:
    """Recount the partition in `changes`."""
    boundaries = select(Neighborhood.id).where(Neighborhood.area_id == changes.area_id)
    if connection.scalar(select(boundaries.exists())):
        count_verdicts(connection, [changes.partition_id])


def replace_parts(connection: Connection, area_id: str, neighborhood_ids: list[str]) -> None:
    """Make `neighborhood_ids` the neighborhoods to which the area's places can be assigned."""
    connection.execute(delete(NeighborhoodPart).where(NeighborhoodPart.area_id == area_id))
    bbox = AREAS_BY_ID[area_id].bbox
    connection.execute(INSERT_PARTS, {"neighborhood_ids": neighborhood_ids, **bbox._asdict()})


def find_neighborhoods(
    connection: Connection, area_id: str, points: Collection[Coordinates]
) -> dict[Coordinates, str | None]:
    """Return the ID of the neighborhood that contains each of `points`."""
    parameters = {
        "area_id": area_id,
        "lats": format_array([str(point.lat) for point in points]),
        "lngs": format_array([str(point.lng) for point in points]),
    }
    neighborhood_ids = connection.scalars(SELECT_NEIGHBORHOODS_OF_POINTS, parameters).all()
    return dict(zip(points, neighborhood_ids, strict=True))


def fetch_neighborhood_names(connection: Connection, area_id: str) -> dict[str, str]:
    query = select(Neighborhood.id, Neighborhood.name).where(Neighborhood.area_id == area_id)
    return {row.id: row.name for row in connection.execute(query)}


def assign_places(connection: Connection, place_ids: Sequence[str]) -> Sequence[str]:
    """Return the IDs of the places whose neighborhood changed."""
    return connection.scalars(ASSIGN_PLACES, {"place_ids": list(place_ids)}).all()


def count_verdicts(connection: Connection, partition_ids: Sequence[str]) -> None:
    connection.execute(
        delete(NeighborhoodCount).where(NeighborhoodCount.partition_id.in_(partition_ids))
    )
    verdict_counts = (
        func.count().filter(Place.verdict == verdict).label(verdict.value) for verdict in Verdict
    )
    counts = (
        select(Place.neighborhood_id, Place.partition_id, *verdict_counts)
        .where(
            Place.partition_id.in_(partition_ids),
            Place.neighborhood_id.is_not(None),
            ~Place.is_food_shop,
        )
        .group_by(Place.neighborhood_id, Place.partition_id)
    )
    connection.execute(
        insert(NeighborhoodCount).from_select(counts.selected_columns.keys(), counts)
    )
