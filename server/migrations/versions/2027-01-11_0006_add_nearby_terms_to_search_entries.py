"""Add the key prefixes and the grid cells of listed places to search_entries.terms"""

from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.execute("""
        UPDATE search_entries SET terms = terms || array_to_tsvector(ARRAY(
            SELECT CASE WHEN length(head) < 4 THEN '^' || head
                        WHEN length(head) < 6 THEN left(head, 4)
                        ELSE head END
            FROM unnest(ARRAY[search_entries.name, substring(search_entries.name, '^the (.*)')])
                     AS variant,
                 unnest(ARRAY[2, 3, 4, 6]) AS head_length,
                 left(replace(variant, ' ', ''), head_length) AS head
            WHERE head <> ''
            UNION ALL
            SELECT format('#%s/%s/%s', level, floor(lat * density)::int, floor(lng * density)::int)
            FROM (VALUES (0, 256), (1, 64), (2, 16), (3, 4)) AS grids (level, density)
        ))
        FROM places
        WHERE places.id = place_id AND lat IS NOT NULL AND NOT is_food_shop
    """)
    op.execute("SELECT gin_clean_pending_list('ix_search_entries_terms')")


def downgrade() -> None:
    """Keep the added terms: a lookup in `terms` may find a superset of the matches."""
