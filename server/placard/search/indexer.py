"""The incremental maintenance of the search index."""

from collections.abc import Iterable, Iterator, Sequence

from sqlalchemy import Connection, text

from placard.ingestion.bulk import VALUES, bind_values, open_copy
from placard.search.entries import Entry, EntryBatch, SearchablePlace, create_entry_batch
from placard.search.models import SearchEntry
from placard.search.words import HEAD_LENGTH

BATCH_PLACE_COUNT = 2_000

SELECT_PLACES = text(f"""
    SELECT places.id, places.area_id, places.name, alternative_names, is_food_shop, lat, lng,
           street_address, locality, postcode, neighborhoods.name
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


def fetch_place_batches(
    connection: Connection, place_ids: Sequence[str]
) -> Iterator[list[SearchablePlace]]:
    for start in range(0, len(place_ids), BATCH_PLACE_COUNT):
        batch_ids = place_ids[start : start + BATCH_PLACE_COUNT]
        rows = connection.execute(SELECT_PLACES, bind_values(batch_ids))
        yield [SearchablePlace._make(row) for row in rows]


def reindex_places(connection: Connection, place_ids: Sequence[str]) -> None:
    """Replace the entries of `place_ids`, as after a change of their neighborhood."""
    entry_batches = map(create_entry_batch, fetch_place_batches(connection, place_ids))
    update_index(connection, place_ids, place_ids, entry_batches)


def update_index(
    connection: Connection,
    obsolete_ids: Sequence[str],
    current_ids: Sequence[str],
    entry_batches: Iterable[EntryBatch],
) -> None:
    """Delete the entries of `obsolete_ids`, then add `entry_batches`, those of `current_ids`."""
    obsolete_names = list(set(connection.scalars(DELETE_ENTRIES, bind_values(obsolete_ids))))
    words: set[str] = set()
    for batch in entry_batches:
        with open_copy(connection, COPY_ENTRIES) as copy:
            for entry in batch.entries:
                copy.write_row(entry)
        words |= batch.vocabulary
    connection.execute(MERGE_PENDING_TERMS)

    # Names and words are shared by all partitions, whose loads may run concurrently.
    connection.execute(LOCK_SHARED_TABLES)
    connection.execute(INSERT_WORDS, bind_values(sorted(words)))
    connection.execute(COUNT_ENTRIES_OF_PLACES, bind_values(current_ids))
    if obsolete_names:
        # A minimum and a set of areas cannot be decremented, so these names are counted anew.
        connection.execute(DELETE_NAMES, bind_values(obsolete_names))
        connection.execute(COUNT_ENTRIES_OF_NAMES, bind_values(obsolete_names))
