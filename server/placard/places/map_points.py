"""The order in which points enter a map view that cannot show them all.

Level n divides the world into 2^n by 2^n cells. In each cell, the first point in geohash order
represents the cell, and a point's level is the coarsest one at which it does. The points up to
any level therefore cover every occupied cell of that level, whatever the view.
"""

from sqlalchemy import Connection, text

from placard.ingestion.changes import PlaceChanges

MIN_LEVEL = 8
"""Cells about 80 km high. Every coarser level is merged into this one."""
MAX_LEVEL = 22
"""Cells about 5 m high. Every finer level is merged into this one."""

# A point enters a new cell at the level of the highest bit in which its grid coordinates differ
# from those of its predecessor in geohash order.
SYNCHRONIZE_MAP_POINTS = text(f"""
    WITH counted AS (
        SELECT lat, lng, verdict, count(*) AS place_count,
               ST_GeoHash(ST_Point(lng, lat), 9) COLLATE "C" AS geohash,
               floor((lng + 180) / 360 * 2 ^ {MAX_LEVEL})::integer AS x,
               floor((lat + 90) / 180 * 2 ^ {MAX_LEVEL})::integer AS y
        FROM places
        WHERE partition_id = :partition_id AND lat IS NOT NULL AND NOT is_food_shop
        GROUP BY lat, lng, verdict
    ), compared AS (
        SELECT *, (x # lag(x, 1, -1) OVER curve) | (y # lag(y, 1, -1) OVER curve) AS changed_bits
        FROM counted WINDOW curve AS (ORDER BY geohash, lat, lng)
    ), computed AS (
        SELECT lat, lng, verdict, place_count,
               min(greatest({MIN_LEVEL}, position(B'1' IN (changed_bits | 1)::bit({MAX_LEVEL}))))
                   OVER (PARTITION BY lat, lng) AS level,
               ('x' || md5(geohash))::bit(32)::integer AS priority
        FROM compared
    ), stored AS (
        SELECT * FROM map_points WHERE partition_id = :partition_id
    ), difference AS (
        SELECT lat, lng, verdict, computed.level, computed.priority, computed.place_count
        FROM computed FULL JOIN stored USING (lat, lng, verdict)
        WHERE (computed.level, computed.place_count)
            IS DISTINCT FROM (stored.level, stored.place_count)
    ), deleted AS (
        DELETE FROM map_points WHERE (partition_id, lat, lng, verdict) IN (
            SELECT :partition_id, lat, lng, verdict FROM difference WHERE level IS NULL
        )
    )
    INSERT INTO map_points (partition_id, lat, lng, verdict, level, priority, place_count)
    SELECT :partition_id, * FROM difference WHERE level IS NOT NULL
    ON CONFLICT (partition_id, lat, lng, verdict)
        DO UPDATE SET level = excluded.level, place_count = excluded.place_count
""")


def refresh_map_points(connection: Connection, changes: PlaceChanges) -> None:
    """Recompute the partition's points, and write only those that differ."""
    connection.execute(SYNCHRONIZE_MAP_POINTS, {"partition_id": changes.partition_id})
