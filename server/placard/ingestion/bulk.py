"""Ways of sending many values to PostgreSQL in one statement."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from typing import Any, cast

import msgspec
import psycopg
from psycopg.types.json import Json, set_json_dumps
from sqlalchemy import Connection
from sqlalchemy.exc import DBAPIError

# A list is sent faster as JSON than as an array. The planner also takes it to be short, and so
# uses an index even on a table that a first load has filled since its last ANALYZE.
VALUES = "ARRAY(SELECT json_array_elements_text(:values))"


def bind_values(values: Sequence[str]) -> dict[str, Json]:
    """Return the parameters of a statement that contains `VALUES`."""
    return {"values": Json(values, dumps=msgspec.json.encode)}


@contextmanager
def open_copy(connection: Connection, statement: str) -> Iterator[psycopg.Copy]:
    driver = cast(psycopg.Connection[Any], connection.connection.driver_connection)
    with driver.cursor() as cursor:
        set_json_dumps(msgspec.json.encode, cursor)
        try:
            with cursor.copy(statement) as copy:
                yield copy
        except psycopg.Error as error:
            # Callers get the same exception classes as from any other statement.
            raise DBAPIError.instance(statement, None, error, psycopg.Error) from error
