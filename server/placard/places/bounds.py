"""The places in a map view."""

from collections.abc import Sequence
from itertools import groupby
from operator import itemgetter

from sqlalchemy import Double, Integer, text
from sqlalchemy.ext.asyncio import AsyncConnection

from placard.driver import DriverStatement, format_array
from placard.enums import Verdict
from placard.geometry import BoundingBox
from placard.models import Place
from placard.places.map_points import MAX_LEVEL, MIN_LEVEL
from placard.places.summaries import IS_LISTED, SELECT_SUMMARIES, SummaryPage, get_summary_fields

MAX_PLACE_COUNT = 300
# The surplus shows that the view is truncated, and replaces shared points too large to fit.
CANDIDATE_PLACE_COUNT = MAX_PLACE_COUNT + 30
# A large shared point may not fit, so it must not use up the surplus.
MAX_POINT_WEIGHT = 8

# Reads one level after another until enough places are found, so the work depends on the cap
# and not on the size of the view.
CANDIDATE_POINTS = (
    text(f"""
        WITH RECURSIVE levels (level, total_weight, points) AS (
            SELECT {MIN_LEVEL - 1}, 0::bigint, NULL::record[]
            UNION ALL
            SELECT levels.level + 1, total_weight + added.weight, added.points
            FROM levels, LATERAL (
                SELECT coalesce(sum(weight), 0) AS weight,
                       array_agg((lat, lng, priority, weight)) AS points
                FROM map_points,
                    LATERAL (SELECT least(place_count, {MAX_POINT_WEIGHT}) AS weight) AS weights
                WHERE level = levels.level + 1 AND verdict = ANY(:verdicts)
                    AND lat BETWEEN :south AND :north AND lng BETWEEN :west AND :east
            ) AS added
            WHERE total_weight < {CANDIDATE_PLACE_COUNT} AND levels.level < {MAX_LEVEL}
        ), ranked AS (
            SELECT lat, lng, row_number() OVER sampling AS rank,
                   sum(sum(weight)) OVER sampling - sum(weight) AS preceding_weight
            FROM levels, unnest(points) AS (lat float8, lng float8, priority int, weight int)
            GROUP BY lat, lng, priority
            WINDOW sampling AS (ORDER BY min(level), priority, lat, lng)
        )
        SELECT lat, lng, rank FROM ranked WHERE preceding_weight < {CANDIDATE_PLACE_COUNT}
    """)
    .columns(lat=Double, lng=Double, rank=Integer)
    .subquery("points")
)

SELECT_CANDIDATES = DriverStatement(
    SELECT_SUMMARIES.join(
        CANDIDATE_POINTS,
        (Place.lat == CANDIDATE_POINTS.c.lat) & (Place.lng == CANDIDATE_POINTS.c.lng),
    )
    .where(IS_LISTED)
    .order_by(CANDIDATE_POINTS.c.rank, Place.id)
)


async def list_places_in_bounds(
    connection: AsyncConnection, bbox: BoundingBox, verdicts: Sequence[Verdict]
) -> SummaryPage:
    """Return the matching places, or an evenly spread sample where there are too many.

    The places at one position are returned together or not at all, so that its pin shows the
    right count and the worst verdict.
    """
    parameters = bbox._asdict() | {"verdicts": format_array(verdicts or list(Verdict))}
    rows = await SELECT_CANDIDATES.fetch_rows(connection, parameters)
    places: list[dict[str, object]] = []
    for _, group in groupby(map(get_summary_fields, rows), key=itemgetter("lat", "lng")):
        point_places = list(group)
        if len(places) + len(point_places) <= MAX_PLACE_COUNT:
            places += point_places
    return SummaryPage(places, truncated=len(places) < len(rows))
