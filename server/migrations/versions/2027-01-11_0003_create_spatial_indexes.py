"""Create the spatial indexes of the map and the nearby list"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    is_listed = sa.text("NOT is_food_shop")
    op.create_index(
        "ix_places_geography",
        "places",
        [sa.text("geography(location)")],
        postgresql_using="gist",
        postgresql_where=is_listed,
    )
    # These statistics are a third of the time of ANALYZE, and generic plans do not use them.
    op.execute("ALTER INDEX ix_places_geography ALTER COLUMN 1 SET STATISTICS 0")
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
    op.drop_index("ix_places_geography", "places")
