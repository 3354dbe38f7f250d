"""The incremental maintenance of the search index."""

from collections.abc import Sequence

from sqlalchemy import Connection, text

from placard.ingestion.bulk import VALUES, bind_values, open_copy
from placard.ingestion.changes import PlaceChanges
from placard.search.entries import PLACE_COLUMNS, Entry, generate_entries
from placard.search.models import SearchEntry
from placard.search.words import HEAD_LENGTH, MIN_VOCABULARY_WORD_LENGTH

# Bounds the memory held for places, whatever their number.
BATCH_PLACE_COUNT = 20_000

SELECT_PLACES = text(f"""
    SELECT {PLACE_COLUMNS}
    FROM places LEFT JOIN neighborhoods ON neighborhoods.id = places.neighborhood_id
    WHERE places.id = ANY({VALUES})
""")
COPY_ENTRIES = f"COPY {SearchEntry.__tablename__} ({', '.join(Entry._fields)}) FROM STDIN"
DELETE_ENTRIES = text(f"DELETE FROM search_entries WHERE place_id = ANY({VALUES}) RETURNING name")
DELETE_NAMES = text(f"""
    DELETE FROM search_names
    WHERE (key, name) IN (SELECT replace(name, ' ', ''), name FROM unnest({VALUES}) AS name)
""")
COUNT_ENTRIES = f"""
    INSERT INTO search_names AS stored
        (key, key_length, name, reversed_key, key_head, place_count, priority, area_ids)
    SELECT key, length(key), name, reverse(key), left(key, {HEAD_LENGTH}),
           place_count, priority, area_ids
    FROM (
        SELECT replace(name, ' ', '') AS key, name, count(*) AS place_count,
               min(priority) AS priority, array_agg(DISTINCT area_id) AS area_ids
        FROM search_entries WHERE {{column}} = ANY({VALUES}) GROUP BY name
    ) AS totals
    ON CONFLICT (key, key_length, name) DO UPDATE SET
        place_count = stored.place_count + excluded.place_count,
        priority = least(stored.priority, excluded.priority),
        area_ids = ARRAY(SELECT DISTINCT unnest(stored.area_ids || excluded.area_ids))
"""
COUNT_ENTRIES_OF_PLACES = text(COUNT_ENTRIES.format(column="place_id"))
COUNT_ENTRIES_OF_NAMES = text(COUNT_ENTRIES.format(column="name"))
INSERT_WORDS = text(f"""
    INSERT INTO search_words (word, reversed_word)
    SELECT word, reverse(word) FROM unnest({VALUES}) AS word ON CONFLICT DO NOTHING
""")
# Every search would otherwise scan the entries that the GIN index has not merged yet.
MERGE_PENDING_TERMS = text("SELECT gin_clean_pending_list('ix_search_entries_terms')")
LOCK_SHARED_TABLES = text("SELECT pg_advisory_xact_lock(hashtext('placard.search'))")


def refresh_search_index(connection: Connection, changes: PlaceChanges) -> None:
    """Apply `changes` to the index. Neighborhoods must be assigned first."""
    _update_index(
        connection,
        obsolete_ids=[*changes.changed_ids, *changes.removed_ids],
        current_ids=[*changes.changed_ids, *changes.added_ids],
    )


def reindex_places(connection: Connection, place_ids: Sequence[str]) -> None:
    """Replace the entries of `place_ids`, as after a change of their neighborhood."""
    _update_index(connection, obsolete_ids=list(place_ids), current_ids=list(place_ids))


def _update_index(connection: Connection, obsolete_ids: list[str], current_ids: list[str]) -> None:
    obsolete_names = list(set(connection.scalars(DELETE_ENTRIES, bind_values(obsolete_ids))))
    words: set[str] = set()
    for start in range(0, len(current_ids), BATCH_PLACE_COUNT):
        words |= _insert_entries(connection, current_ids[start : start + BATCH_PLACE_COUNT])
    connection.execute(MERGE_PENDING_TERMS)

    # Names and words are shared by all partitions, whose loads may run concurrently.
    connection.execute(LOCK_SHARED_TABLES)
    connection.execute(INSERT_WORDS, bind_values(sorted(words)))
    connection.execute(COUNT_ENTRIES_OF_PLACES, bind_values(current_ids))
    if obsolete_names:
        # A minimum and a set of areas cannot be decremented, so these names are counted anew.
        connection.execute(DELETE_NAMES, bind_values(obsolete_names))
        connection.execute(COUNT_ENTRIES_OF_NAMES, bind_values(obsolete_names))


def _insert_entries(connection: Connection, place_ids: list[str]) -> set[str]:
    """Write the entries of `place_ids`, and return their words that belong in the vocabulary."""
    places = connection.execute(SELECT_PLACES, bind_values(place_ids)).all()
    words: set[str] = set()
    with open_copy(connection, COPY_ENTRIES) as copy:
        for place in places:
            for entry in generate_entries(place):
                copy.write_row(entry)
                words.update(entry.words.split())
    return {word for word in words if len(word) >= MIN_VOCABULARY_WORD_LENGTH and word.isalpha()}
