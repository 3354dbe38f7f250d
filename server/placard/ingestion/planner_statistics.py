"""Planner statistics, which autovacuum would refresh only a minute or more after a load."""

from sqlalchemy import Connection, inspect, text

# Autovacuum's default thresholds.
MIN_CHANGE_COUNT = 50
MIN_CHANGED_SHARE = 0.1
# A sample of 3,000 rows a table, a tenth of the default, is enough for the API's plans.
STATISTICS_TARGET = 10
# A load of places does not write these.
UNCHANGED_TABLES = frozenset(
    {"alembic_version", "events", "neighborhoods", "neighborhood_parts", "spatial_ref_sys"}
)


def analyze_tables(connection: Connection, change_count: int) -> None:
    """Refresh the statistics if `change_count` places are a large share of the stored ones."""
    analyzed_count = connection.execute(
        text("SELECT reltuples FROM pg_class WHERE oid = 'places'::regclass")
    ).scalar_one()
    if change_count > MIN_CHANGE_COUNT + MIN_CHANGED_SHARE * analyzed_count:
        connection.execute(text(f"SET LOCAL default_statistics_target = {STATISTICS_TARGET}"))
        # Not `Base.metadata`, which lists only the models that this process has imported.
        table_names = sorted(set(inspect(connection).get_table_names()) - UNCHANGED_TABLES)
        quoted_names = map(connection.dialect.identifier_preparer.quote, table_names)
        connection.execute(text(f"ANALYZE (SKIP_LOCKED) {', '.join(quoted_names)}"))
