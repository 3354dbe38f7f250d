"""Execution of a statement directly on psycopg, for the lists that follow each keystroke or pan.

SQLAlchemy's execution layer and psycopg's translation of named parameters together take about
as long as PostgreSQL does to answer a search.
"""

from collections.abc import Mapping
from typing import Any, cast

import psycopg
from sqlalchemy import Select
from sqlalchemy.dialects.postgresql.psycopg import dialect
from sqlalchemy.ext.asyncio import AsyncConnection

DriverRow = tuple[Any, ...]


class DriverStatement:
    def __init__(self, statement: Select[*tuple[Any, ...]]) -> None:
        numbered_dialect = dialect(paramstyle="numeric_dollar")  # type: ignore[no-untyped-call]
        compiled = statement.compile(dialect=numbered_dialect)
        self._sql = str(compiled).encode()
        self._parameter_names = compiled.positiontup or []

    async def fetch_rows(
        self, connection: AsyncConnection, parameters: Mapping[str, Any]
    ) -> list[DriverRow]:
        pooled = await connection.get_raw_connection()
        driver = cast(psycopg.AsyncConnection[DriverRow], pooled.driver_connection)
        values = [parameters[name] for name in self._parameter_names]
        try:
            cursor = psycopg.AsyncRawCursor(driver)
            await cursor.execute(self._sql, values, prepare=True, binary=True)
            return await cursor.fetchall()
        except BaseException:
            # As SQLAlchemy does, keep a broken or interrupted connection out of the pool.
            await connection.invalidate()
            raise
