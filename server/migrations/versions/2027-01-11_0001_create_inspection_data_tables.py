"""Create inspection data tables"""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geometry
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None

TEXT = sa.Text(collation="C")
# No query filters on these columns, and their statistics would be most of the time of ANALYZE.
COLUMNS_WITHOUT_STATISTICS = {
    "places": "source_record_id name alternative_names street_address locality postcode "
    "location component_scores content_digest updated_at",
    "inspections": "date type grade score result",
    "violations": "code description",
}


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS postgis")
    op.create_table(
        "areas",
        sa.Column("id", TEXT, nullable=False),
        sa.Column("last_refreshed_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_areas")),
    )
    op.create_table(
        "partition_loads",
        sa.Column("partition_id", TEXT, nullable=False),
        sa.Column("feed_version", TEXT, nullable=True),
        sa.Column("verdict_version", sa.SmallInteger(), nullable=False),
        sa.Column("place_count", sa.Integer(), nullable=False),
        sa.Column("rated_count", sa.Integer(), nullable=False),
        sa.Column("inspection_count", sa.Integer(), nullable=False),
        sa.Column("violation_count", sa.Integer(), nullable=False),
        sa.Column("added_count", sa.Integer(), nullable=False),
        sa.Column("changed_count", sa.Integer(), nullable=False),
        sa.Column("removed_count", sa.Integer(), nullable=False),
        sa.Column("rejected_count", sa.Integer(), nullable=False),
        sa.Column("unknown_value_counts", postgresql.JSONB(), nullable=False),
        sa.Column("newest_inspection_date", sa.Date(), nullable=True),
        sa.PrimaryKeyConstraint("partition_id", name=op.f("pk_partition_loads")),
    )
    op.create_table(
        "source_runs",
        sa.Column("source_id", TEXT, nullable=False),
        sa.Column("last_finished_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_success_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("duration_seconds", sa.Double(), nullable=False),
        sa.Column("failed_partition_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("source_id", name=op.f("pk_source_runs")),
    )
    op.create_table(
        "neighborhoods",
        sa.Column("id", TEXT, nullable=False),
        sa.Column("area_id", TEXT, nullable=False),
        sa.Column("name", TEXT, nullable=False),
        sa.Column(
            "boundary",
            Geometry(geometry_type="MULTIPOLYGON", srid=4326, spatial_index=False),
            nullable=False,
        ),
        sa.Column("west", sa.Double(), nullable=False),
        sa.Column("south", sa.Double(), nullable=False),
        sa.Column("east", sa.Double(), nullable=False),
        sa.Column("north", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(["area_id"], ["areas.id"], name=op.f("fk_neighborhoods_area_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_neighborhoods")),
    )
    op.create_index(
        "idx_neighborhoods_boundary",
        "neighborhoods",
        ["boundary"],
        unique=False,
        postgresql_using="gist",
    )
    op.create_index(op.f("ix_neighborhoods_area_id"), "neighborhoods", ["area_id"], unique=False)
    op.create_table(
        "places",
        sa.Column("id", TEXT, nullable=False),
        sa.Column("area_id", TEXT, nullable=False),
        sa.Column("partition_id", TEXT, nullable=False),
        sa.Column("source_record_id", TEXT, nullable=False),
        sa.Column("name", TEXT, nullable=False),
        sa.Column("alternative_names", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "restaurant",
                "cafe",
                "takeaway",
                "other",
                name="category",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_food_shop", sa.Boolean(), nullable=False),
        sa.Column("street_address", TEXT, nullable=False),
        sa.Column("locality", TEXT, nullable=True),
        sa.Column("postcode", TEXT, nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column(
            "location",
            Geometry(geometry_type="POINT", srid=4326, spatial_index=False),
            sa.Computed(
                "ST_SetSRID(ST_MakePoint(lng, lat), 4326)",
                persisted=True,
            ),
            nullable=True,
        ),
        sa.Column("neighborhood_id", TEXT, nullable=True),
        sa.Column("source_grade", TEXT, nullable=True),
        sa.Column("source_score", sa.Integer(), nullable=True),
        sa.Column(
            "verdict",
            sa.Enum(
                "clean", "mid", "cooked", "unrated", name="verdict", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("verdict_version", sa.SmallInteger(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "closed_by_authority",
                "grade_pending",
                "new_rating_pending",
                name="placestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("inspection_date", sa.Date(), nullable=True),
        sa.Column(
            "component_scores",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("has_history", sa.Boolean(), nullable=False),
        sa.Column("has_violations", sa.Boolean(), nullable=False),
        sa.Column("content_digest", sa.LargeBinary(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_places")),
    )
    op.create_index(op.f("ix_places_partition_id"), "places", ["partition_id"], unique=False)
    op.create_table(
        "inspections",
        sa.Column("place_id", TEXT, nullable=False),
        sa.Column("position", sa.SmallInteger(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("type", TEXT, nullable=True),
        sa.Column("grade", TEXT, nullable=True),
        sa.Column("score", sa.Integer(), nullable=True),
        sa.Column("result", TEXT, nullable=True),
        sa.Column("are_violations_published", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("place_id", "position", name=op.f("pk_inspections")),
    )
    op.create_table(
        "violations",
        sa.Column("place_id", TEXT, nullable=False),
        sa.Column("inspection_position", sa.SmallInteger(), nullable=False),
        sa.Column("position", sa.SmallInteger(), nullable=False),
        sa.Column("code", TEXT, nullable=True),
        sa.Column("description", TEXT, nullable=False),
        sa.Column("critical", sa.Boolean(), nullable=True),
        sa.PrimaryKeyConstraint(
            "place_id", "inspection_position", "position", name=op.f("pk_violations")
        ),
    )
    for table_name, column_names in COLUMNS_WITHOUT_STATISTICS.items():
        for column_name in column_names.split():
            op.execute(f"ALTER TABLE {table_name} ALTER {column_name} SET STATISTICS 0")


def downgrade() -> None:
    op.drop_table("violations")
    op.drop_table("inspections")
    op.drop_table("places")
    op.drop_table("neighborhoods")
    op.drop_table("source_runs")
    op.drop_table("partition_loads")
    op.drop_table("areas")
