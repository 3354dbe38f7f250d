"""PostgreSQL array parameters as text."""

from collections.abc import Collection


def format_array(values: Collection[str]) -> str:
    """Return an array literal, in a fraction of the time that psycopg takes.

    No element of `values` may contain a double quote or a backslash.
    """
    return '{"' + '","'.join(values) + '"}' if values else "{}"
