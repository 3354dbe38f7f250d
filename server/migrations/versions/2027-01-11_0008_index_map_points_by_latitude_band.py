"""Index map_points by latitude band and longitude"""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.drop_index("ix_map_points_verdict_level_lat_lng", "map_points")
    op.add_column(
        "map_points",
        sa.Column(
            "band",
            sa.SmallInteger(),
            sa.Computed("floor(lat * 64)", persisted=True),
            nullable=False,
        ),
    )
    op.create_index(
        op.f("ix_map_points_verdict_level_band_lng_lat"),
        "map_points",
        ["verdict", "level", "band", "lng", "lat"],
        postgresql_include=["priority", "place_count"],
    )


def downgrade() -> None:
    op.drop_column("map_points", "band")
    op.create_index(
        op.f("ix_map_points_verdict_level_lat_lng"),
        "map_points",
        ["verdict", "level", "lat", "lng"],
        postgresql_include=["priority", "place_count"],
    )
