"""Store the violations of an inspection in its row"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"

TEXT = sa.Text(collation="C")


def upgrade() -> None:
    op.add_column("inspections", sa.Column("violations", sa.JSON(), nullable=True))
    op.execute("ALTER TABLE inspections ALTER violations SET STATISTICS 0")
    # Compressing a row that fits a page would slow the loads and save little.
    op.execute("ALTER TABLE inspections SET (toast_tuple_target = 8160)")
    op.execute("""
        UPDATE inspections SET violations = array_to_json(ARRAY(
            SELECT json_build_array(code, description, critical) FROM violations
            WHERE (place_id, inspection_position) = (inspections.place_id, inspections.position)
            ORDER BY position
        ))
        WHERE are_violations_published
    """)
    op.drop_column("inspections", "are_violations_published")
    op.drop_table("violations")


def downgrade() -> None:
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
    op.execute("""
        INSERT INTO violations
        SELECT place_id, position, number - 1, item ->> 0, item ->> 1, (item ->> 2)::boolean
        FROM inspections, json_array_elements(violations) WITH ORDINALITY AS items (item, number)
    """)
    op.add_column("inspections", sa.Column("are_violations_published", sa.Boolean()))
    op.execute("UPDATE inspections SET are_violations_published = violations IS NOT NULL")
    op.alter_column("inspections", "are_violations_published", nullable=False)
    op.drop_column("inspections", "violations")
    op.execute("ALTER TABLE inspections RESET (toast_tuple_target)")
