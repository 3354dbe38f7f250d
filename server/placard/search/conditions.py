"""The SQL that decides what matches. `placard.search.query` builds its parameters."""

LAST_CODE_POINT = "\U0010ffff"


def format_prefix_test(column: str, prefix: str) -> str:
    """Return a prefix test that a B-tree serves in a generic plan, which LIKE does not allow."""
    return f"{column} >= {prefix} AND {column} < {prefix} || '{LAST_CODE_POINT}'"


# Conditions on `search_names`. Each is an index lookup and then a cheap test of the rows found.
IS_NAME_PREFIX = f"""
    ({format_prefix_test("key", ":key")} OR {format_prefix_test("key", "'the' || :key")})
    AND (key ^@ :key OR name ^@ 'the ')
"""
IS_EQUIVALENT_NAME = "key = ANY(:equivalent_keys)"
HAS_SIMILAR_LENGTH = "key_length IN (:length - 1, :length, :length + 1)"
# One edit is in the second half, later in the first half, or in the head, and leaves the rest of
# the key intact. A second half alone, often "restaurant", would select too many names.
IS_SIMILAR_NAME = f"""
    (
        key = ANY(:similar_keys)
        OR {format_prefix_test("key", ":first_half")}
           AND key_length BETWEEN :length - 1 AND :length + 1
        OR {format_prefix_test("reversed_key", ":reversed_second_half")}
           AND key_head = :head AND {HAS_SIMILAR_LENGTH}
        OR {format_prefix_test("reversed_key", ":reversed_tail")} AND {HAS_SIMILAR_LENGTH}
    )
    AND (levenshtein_less_equal(key, :key, 1) = 1 OR key = ANY(:similar_keys))
"""

# Conditions on `search_entries`. The lookup in `terms` finds a superset, which the rest reduces.
# GIN intersects separate conditions about twice as fast as the operands of one tsquery.
HAS_ALL_WORDS = """
    terms @@ :first_terms AND terms @@ :second_terms AND terms @@ :last_terms
    AND terms @@ :name_terms AND words @@ :all_words AND name_words @@ :any_word
"""
HAS_ALL_WORDS_IN_NAME = "name_words @@ :all_words"
