"""Create neighborhood and geocode tables"""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geometry
from sqlalchemy.dialects import postgresql

revision = "0005"
down_revision = "0004"

# No index lookup uses these columns, and their statistics would be most of the time of ANALYZE.
COLUMNS_WITHOUT_STATISTICS = {
    "geocode_entries": "name locality west south east north points",
    "neighborhood_parts": "polygon",
}


def upgrade() -> None:
    op.create_table(
        "geocode_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("partition_id", sa.Text(collation="C"), nullable=True),
        sa.Column("neighborhood_id", sa.Text(collation="C"), nullable=True),
        sa.Column("area_id", sa.Text(collation="C"), nullable=False),
        sa.Column("kind", sa.String(length=32), nullable=False),
        sa.Column("key", sa.Text(collation="C"), nullable=False),
        sa.Column("short_key", sa.Text(collation="C"), nullable=False),
        sa.Column("name", sa.Text(collation="C"), nullable=False),
        sa.Column("locality", sa.Text(collation="C"), nullable=True),
        sa.Column("weight", sa.Integer(), nullable=False),
        sa.Column("west", sa.Double(), nullable=False),
        sa.Column("south", sa.Double(), nullable=False),
        sa.Column("east", sa.Double(), nullable=False),
        sa.Column("north", sa.Double(), nullable=False),
        sa.Column("points", postgresql.JSONB(), nullable=True),
        sa.ForeignKeyConstraint(
            ["neighborhood_id"],
            ["neighborhoods.id"],
            name=op.f("fk_geocode_entries_neighborhood_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_geocode_entries")),
    )
    op.create_index(op.f("ix_geocode_entries_key"), "geocode_entries", ["key"])
    op.create_index(
        op.f("ix_geocode_entries_neighborhood_id"), "geocode_entries", ["neighborhood_id"]
    )
    op.create_index(op.f("ix_geocode_entries_partition_id"), "geocode_entries", ["partition_id"])
    op.create_index(op.f("ix_geocode_entries_short_key"), "geocode_entries", ["short_key"])
    op.create_table(
        "neighborhood_counts",
        sa.Column("neighborhood_id", sa.Text(collation="C"), nullable=False),
        sa.Column("partition_id", sa.Text(collation="C"), nullable=False),
        sa.Column("clean", sa.Integer(), nullable=False),
        sa.Column("mid", sa.Integer(), nullable=False),
        sa.Column("cooked", sa.Integer(), nullable=False),
        sa.Column("unrated", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["neighborhood_id"],
            ["neighborhoods.id"],
            name=op.f("fk_neighborhood_counts_neighborhood_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "neighborhood_id", "partition_id", name=op.f("pk_neighborhood_counts")
        ),
    )
    op.create_table(
        "neighborhood_parts",
        sa.Column("cell_x", sa.Integer(), nullable=False),
        sa.Column("cell_y", sa.Integer(), nullable=False),
        sa.Column("neighborhood_id", sa.Text(collation="C"), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("area_id", sa.Text(collation="C"), nullable=False),
        sa.Column("polygon", Geometry(srid=4326, spatial_index=False), nullable=False),
        sa.PrimaryKeyConstraint(
            "cell_x", "cell_y", "neighborhood_id", "position", name=op.f("pk_neighborhood_parts")
        ),
    )
    op.add_column(
        "neighborhoods",
        sa.Column("min_place_count", sa.SmallInteger(), nullable=False, server_default="0"),
    )
    for table_name, column_names in COLUMNS_WITHOUT_STATISTICS.items():
        for column_name in column_names.split():
            op.execute(f"ALTER TABLE {table_name} ALTER {column_name} SET STATISTICS 0")


def downgrade() -> None:
    op.drop_column("neighborhoods", "min_place_count")
    op.drop_table("neighborhood_parts")
    op.drop_table("neighborhood_counts")
    op.drop_table("geocode_entries")
