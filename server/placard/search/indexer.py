"""The incremental maintenance of the search index."""

from collections.abc import Iterable, Sequence
from typing import Any, cast

import psycopg
from sqlalchemy import Connection, text

from placard.ingestion.changes import PlaceChanges
from placard.search.entries import Entry, IndexedPlace, generate_entries
from placard.search.models import SearchEntry
from placard.search.words import MIN_VOCABULARY_WORD_LENGTH

# Bounds the memory held for places, whatever their number.
BATCH_PLACE_COUNT = 20_000

# Names and words are shared by all sources, whose loads may run concurrently.
LOCK_INDEX = text("SELECT pg_advisory_xact_lock(hashtext('placard.search'))")
SELECT_PLACES = text("""
    SELECT places.id, places.area_id, places.name, alternative_names, is_food_shop,
           street_address, locality, postcode, neighborhoods.name
    FROM places LEFT JOIN neighborhoods ON neighborhoods.id = places.neighborhood_id
    WHERE places.id = ANY(:place_ids)
""")
COPY_ENTRIES = f"COPY {SearchEntry.__tablename__} ({', '.join(Entry._fields)}) FROM STDIN"
DELETE_ENTRIES = text("DELETE FROM search_entries WHERE place_id = ANY(:place_ids) RETURNING name")
DELETE_NAMES = text("DELETE FROM search_names WHERE key = ANY(:keys) AND name = ANY(:names)")
COUNT_ENTRIES = """
    INSERT INTO search_names AS stored
        (key, key_length, name, reversed_key, place_count, priority, area_ids)
    SELECT key, length(key), name, reverse(key),
           count(*), min(priority), array_agg(DISTINCT area_id)
    FROM search_entries, replace(name, ' ', '') AS key
    WHERE {condition} GROUP BY key, name
    ON CONFLICT (key, key_length, name) DO UPDATE SET
        place_count = stored.place_count + excluded.place_count,
        priority = least(stored.priority, excluded.priority),
        area_ids = ARRAY(SELECT DISTINCT unnest(stored.area_ids || excluded.area_ids))
"""
COUNT_ENTRIES_OF_PLACES = text(COUNT_ENTRIES.format(condition="place_id = ANY(:place_ids)"))
COUNT_ENTRIES_OF_NAMES = text(COUNT_ENTRIES.format(condition="name = ANY(:names)"))
INSERT_WORDS = text("""
    INSERT INTO search_words (word, reversed_word)
    SELECT word, reverse(word) FROM unnest(CAST(:words AS text[])) AS word
    ON CONFLICT DO NOTHING
""")
# Every search would otherwise scan the entries that the GIN index has not merged yet.
MERGE_PENDING_TERMS = text("SELECT gin_clean_pending_list('ix_search_entries_terms')")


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
    connection.execute(LOCK_INDEX)
    if obsolete_ids:
        _remove_places(connection, obsolete_ids)
    for start in range(0, len(current_ids), BATCH_PLACE_COUNT):
        _add_places(connection, current_ids[start : start + BATCH_PLACE_COUNT])
    connection.execute(MERGE_PENDING_TERMS)


def _remove_places(connection: Connection, place_ids: list[str]) -> None:
    names = list(set(connection.scalars(DELETE_ENTRIES, {"place_ids": place_ids})))
    keys = [name.replace(" ", "") for name in names]
    connection.execute(DELETE_NAMES, {"keys": keys, "names": names})
    connection.execute(COUNT_ENTRIES_OF_NAMES, {"names": names})


def _add_places(connection: Connection, place_ids: list[str]) -> None:
    rows = connection.execute(SELECT_PLACES, {"place_ids": place_ids}).all()
    entries = (entry for row in rows for entry in generate_entries(IndexedPlace._make(row)))
    words = _copy_entries(connection, entries)
    vocabulary = [
        word for word in words if len(word) >= MIN_VOCABULARY_WORD_LENGTH and word.isalpha()
    ]
    connection.execute(COUNT_ENTRIES_OF_PLACES, {"place_ids": place_ids})
    connection.execute(INSERT_WORDS, {"words": sorted(vocabulary)})


def _copy_entries(connection: Connection, entries: Iterable[Entry]) -> set[str]:
    """Write `entries` while they are generated, and return their distinct words."""
    words: set[str] = set()
    driver = cast(psycopg.Connection[Any], connection.connection.driver_connection)
    with driver.cursor() as cursor, cursor.copy(COPY_ENTRIES) as copy:
        for entry in entries:
            copy.write_row(entry)
            words.update(entry.words.split())
    return words
