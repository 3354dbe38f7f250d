"""Create search tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"

TEXT = sa.Text(collation="C")


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS fuzzystrmatch")
    op.create_table(
        "search_entries",
        sa.Column("place_id", TEXT, nullable=False),
        sa.Column("name", TEXT, nullable=False),
        sa.Column("priority", sa.SmallInteger(), nullable=False),
        sa.Column("area_id", TEXT, nullable=False),
        sa.Column("name_words", postgresql.TSVECTOR(), nullable=False),
        sa.Column("words", postgresql.TSVECTOR(), nullable=False),
        sa.Column("terms", postgresql.TSVECTOR(), nullable=False),
        sa.Column("address_parts", TEXT, nullable=False),
        sa.PrimaryKeyConstraint("place_id", "name", name=op.f("pk_search_entries")),
    )
    op.create_index(
        op.f("ix_search_entries_name_priority_place_id"),
        "search_entries",
        ["name", "priority", "place_id"],
    )
    op.create_index(
        op.f("ix_search_entries_terms"), "search_entries", ["terms"], postgresql_using="gin"
    )
    # Sampling these is most of the cost of ANALYZE, and generic plans do not use the samples.
    for column_name in ("name_words", "words", "terms", "address_parts"):
        op.execute(f"ALTER TABLE search_entries ALTER COLUMN {column_name} SET STATISTICS 0")
    op.create_table(
        "search_names",
        sa.Column("key", TEXT, nullable=False),
        sa.Column("key_length", sa.Integer(), nullable=False),
        sa.Column("name", TEXT, nullable=False),
        sa.Column("reversed_key", TEXT, nullable=False),
        sa.Column("key_head", TEXT, nullable=False),
        sa.Column("place_count", sa.Integer(), nullable=False),
        sa.Column("priority", sa.SmallInteger(), nullable=False),
        sa.Column("area_ids", postgresql.ARRAY(TEXT), nullable=False),
        sa.PrimaryKeyConstraint("key", "key_length", "name", name=op.f("pk_search_names")),
    )
    op.create_index(
        op.f("ix_search_names_key_length_reversed_key_key_head"),
        "search_names",
        ["key_length", "reversed_key", "key_head"],
    )
    op.create_table(
        "search_words",
        sa.Column("word", TEXT, nullable=False),
        sa.Column("reversed_word", TEXT, nullable=False),
        sa.PrimaryKeyConstraint("word", name=op.f("pk_search_words")),
    )
    op.create_index(op.f("ix_search_words_reversed_word"), "search_words", ["reversed_word"])


def downgrade() -> None:
    op.drop_table("search_words")
    op.drop_table("search_names")
    op.drop_table("search_entries")
