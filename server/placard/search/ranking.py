"""The SQL that orders matches. A match has a cost, and the lowest cost ranks first."""

from enum import IntEnum

from placard.search.conditions import (
    HAS_ALL_WORDS,
    HAS_ALL_WORDS_IN_NAME,
    IS_EQUIVALENT_NAME,
    IS_NAME_PREFIX,
    IS_SIMILAR_NAME,
    format_prefix_test,
)


class Cost(IntEnum):
    # The query is compared with a whole name.
    SAME_NAME = 0
    DIFFERENT_ARTICLE_OR_ORDER = 1
    NAME_PREFIX = 20
    MISSPELLED_NAME = 40
    # Each word of the query is in the name or the address.
    REORDERED_NAME = 50
    NAME_THEN_ADDRESS_PART = 51
    NAME_THEN_ADDRESS_WORDS = 52
    PART_OF_NAME = 53
    NAME_AND_ADDRESS_WORDS = 54
    PART_OF_NAME_AND_ADDRESS_WORDS = 55
    # Weak evidence, which follows the matches of whole words.
    MISSPELLED_SHORT_NAME = 60
    MISSPELLED_NAME_PREFIX = 61


INEXACT_WORD_COST = 20
DIFFERENT_SPACING_COST = 3
# One edit turns a key of this length into many unrelated names.
MAX_SHORT_KEY_LENGTH = 3
MIN_MISSPELLED_PREFIX_LENGTH = 6

# The less is missing and the more branches a name has, the likelier it is the intended one.
PREFIX_MATCH_COST = f"""
    CASE WHEN key = :key THEN {Cost.SAME_NAME}
         ELSE {Cost.NAME_PREFIX} + 3 * ln(key_length - :length) - ln(place_count)
              + CASE WHEN strpos(name, :name) = 0 THEN {DIFFERENT_SPACING_COST} ELSE 0 END END
"""
SIMILAR_NAME_COST = f"""
    CASE WHEN {IS_EQUIVALENT_NAME} THEN {Cost.DIFFERENT_ARTICLE_OR_ORDER}
         WHEN :length > {MAX_SHORT_KEY_LENGTH} THEN {Cost.MISSPELLED_NAME}
         ELSE {Cost.MISSPELLED_SHORT_NAME} END
"""
IS_WHOLE_NAME_TYPED = "length(ts_delete(name_words, :spelled_words ::text[])) = 0"
TEXT_AFTER_NAME = "(:trailing_parts ::text[])[array_position(:leading_names ::text[], name)]"
EXACT_WORD_COUNT = "length(words) - length(ts_delete(words, :typed_words ::text[]))"
WORD_MATCH_COST = f"""
    CASE WHEN {HAS_ALL_WORDS_IN_NAME} AND {IS_WHOLE_NAME_TYPED} THEN {Cost.REORDERED_NAME}
         WHEN strpos(address_parts, {TEXT_AFTER_NAME}) > 0 THEN {Cost.NAME_THEN_ADDRESS_PART}
         WHEN name = ANY(:leading_names) THEN {Cost.NAME_THEN_ADDRESS_WORDS}
         WHEN {HAS_ALL_WORDS_IN_NAME} THEN {Cost.PART_OF_NAME}
         WHEN {IS_WHOLE_NAME_TYPED} THEN {Cost.NAME_AND_ADDRESS_WORDS}
         ELSE {Cost.PART_OF_NAME_AND_ADDRESS_WORDS} END
    + {INEXACT_WORD_COST} * (cardinality(:typed_words ::text[]) - ({EXACT_WORD_COUNT}))
    + abs(length(name) - length(:name)) / 1000::float
"""

# Both hold when the `area` parameter is NULL.
IS_NAME_IN_AREA = "(:area_id = ANY(area_ids)) IS NOT FALSE"
IS_ENTRY_IN_AREA = "(:area_id = area_id) IS NOT FALSE"
MIN_ENTRY_COUNT = "CASE WHEN :area_id IS NULL THEN place_count ELSE 1 END"
NAME_ORDER = "cost, priority, name <> :name, place_count DESC, name"
# Names of equal cost alternate, so the branches of a chain cannot hide a similar name.
ENTRY_ORDER = "cost, priority, branch, name_rank, place_id"

# Every LIMIT follows an ORDER BY that agrees with the final order, so no cap drops a better match
# and pages are consistent. `entry_limit` entries contain at least `place_limit` distinct places.
# The words are not looked up when cheaper matches fill the page, as they do for common words.
RANKED_PLACES = f"""
    WITH prefix_names AS (
        SELECT {PREFIX_MATCH_COST} AS cost,
               CASE WHEN key = :key THEN 0 ELSE priority END AS priority, place_count, name
        FROM search_names WHERE {IS_NAME_PREFIX} AND {IS_NAME_IN_AREA}
        ORDER BY {NAME_ORDER} LIMIT :entry_limit
    ),
    similar_names AS (
        SELECT {SIMILAR_NAME_COST} AS cost, priority, place_count, name, key AS stem, area_ids
        FROM search_names WHERE {IS_SIMILAR_NAME}
    ),
    ranked_names AS (
        SELECT cost, priority, name, row_number() OVER (ORDER BY {NAME_ORDER}) AS name_rank,
               sum({MIN_ENTRY_COUNT}) OVER (
                   ORDER BY cost GROUPS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING
               ) AS cheaper_count
        FROM (
            SELECT min(cost) AS cost, min(priority) AS priority, place_count, name
            FROM (
                TABLE prefix_names
                UNION ALL
                SELECT cost, priority, place_count, name FROM similar_names WHERE {IS_NAME_IN_AREA}
                UNION ALL
                SELECT longer.* FROM similar_names AS shorter, LATERAL (
                    SELECT {Cost.MISSPELLED_NAME_PREFIX}, priority, place_count, name
                    FROM search_names
                    WHERE {format_prefix_test("key", "stem")} AND name ^@ (shorter.name || ' ')
                        AND {IS_NAME_IN_AREA}
                ) AS longer
                WHERE :length >= {MIN_MISSPELLED_PREFIX_LENGTH} AND cost = {Cost.MISSPELLED_NAME}
            ) AS names
            GROUP BY name, place_count
        ) AS names
        ORDER BY {NAME_ORDER} LIMIT :entry_limit
    ),
    name_matches AS (
        SELECT {ENTRY_ORDER} FROM ranked_names, LATERAL (
            SELECT place_id, row_number() OVER (ORDER BY priority, place_id) AS branch
            FROM search_entries WHERE name = ranked_names.name AND {IS_ENTRY_IN_AREA}
            ORDER BY priority, place_id LIMIT :place_limit
        ) AS branches
        WHERE coalesce(cheaper_count, 0) < :entry_limit
        ORDER BY {ENTRY_ORDER} LIMIT :entry_limit
    ),
    word_matches AS (
        SELECT {WORD_MATCH_COST} AS cost, priority, 1 AS branch, 1 AS name_rank, place_id
        FROM search_entries
        WHERE {HAS_ALL_WORDS} AND {IS_ENTRY_IN_AREA} AND :place_limit > (
            SELECT count(DISTINCT place_id) FROM name_matches WHERE cost < {Cost.REORDERED_NAME}
        )
        ORDER BY {ENTRY_ORDER} LIMIT :entry_limit
    )
    SELECT * FROM (
        SELECT DISTINCT ON (place_id) *
        FROM (TABLE name_matches UNION ALL TABLE word_matches) AS matches
        ORDER BY place_id, {ENTRY_ORDER}
    ) AS matches
    ORDER BY {ENTRY_ORDER} LIMIT :place_limit - :offset OFFSET :offset
"""
