"""Create the spatial indexes of the map and the nearby list"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def _create_geography_index(name: str, predicate: sa.TextClause) -> None:
    op.create_index(
        name,
        "places",
        [sa.text("geography(location)")],
        postgresql_using="gist",
        postgresql_where=predicate,
    )
    # These statistics are a third of the time of ANALYZE, and generic plans do not use them.
    op.execute(f"ALTER INDEX {name} ALTER COLUMN 1 SET STATISTICS 0")


def upgrade() -> None:
    is_listed = sa.text("NOT is_food_shop")
    _create_geography_index("ix_places_geography", is_listed)
    _create_geography_index(
        "ix_places_geography_mid_or_cooked",
        sa.text("NOT is_food_shop AND verdict IN ('mid', 'cooked')"),
    )
    op.create_index("ix_places_lat_lng", "places", ["lat", "lng"], postgresql_where=is_listed)
    op.create_table(
        "map_points",
        sa.Column("partition_id", sa.Text(collation="C"), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("verdict", sa.String(length=32), nullable=False),
        sa.Column("level", sa.SmallInteger(), nullable=False),
        sa.Column("priority", sa.Integer(), nullable=False),
        sa.Column("place_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint(
            "partition_id", "lat", "lng", "verdict", name=op.f("pk_map_points")
        ),
    )
    op.create_index(
        op.f("ix_map_points_verdict_level_lat_lng"),
        "map_points",
        ["verdict", "level", "lat", "lng"],
        postgresql_include=["priority", "place_count"],
    )


def downgrade() -> None:
    op.drop_table("map_points")
    op.drop_index("ix_places_lat_lng", "places")
    op.drop_index("ix_places_geography_mid_or_cooked", "places")
    op.drop_index("ix_places_geography", "places")
