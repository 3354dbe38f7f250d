"""The advisory locks that allow one job per source across all processes."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Connection, Engine, func, select


class SourceLockedError(Exception):
    def __init__(self) -> None:
        super().__init__("another process is loading this source")


@contextmanager
def lock_source(engine: Engine, source_id: str) -> Iterator[Connection]:
    """Yield the connection that holds the lock, or raise SourceLockedError."""
    key = func.hashtextextended(f"placard.ingestion.{source_id}", 0)
    with engine.connect() as connection:
        with connection.begin():
            if not connection.scalar(select(func.pg_try_advisory_lock(key))):
                raise SourceLockedError
        try:
            yield connection
        finally:
            if not connection.invalidated:
                connection.rollback()
                connection.execute(select(func.pg_advisory_unlock(key)))


def lock_partition(connection: Connection, partition_id: str) -> None:
    """Keep loads of a partition serial, even if the connection with the source's lock is lost."""
    key = func.hashtextextended(f"placard.partition.{partition_id}", 0)
    connection.execute(select(func.pg_advisory_xact_lock(key)))
