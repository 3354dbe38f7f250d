"""One-line causes for the failures that a job can meet."""

import logging
from concurrent.futures import BrokenExecutor

import psycopg
from sqlalchemy.exc import ArgumentError, DBAPIError

from placard.config import InvalidSettingError
from placard.ingestion.locking import SourceLockedError
from placard.ingestion.source import FeedError

logger = logging.getLogger(__name__)


def describe_failure(error: BaseException) -> str:
    """Return the cause of `error`. Only an error that suggests a bug has its traceback logged."""
    match error:
        case DBAPIError(orig=BaseException() as driver_error):
            return describe_failure(driver_error)
        case psycopg.errors.UndefinedTable() | psycopg.errors.UndefinedColumn():
            return f"{error.diag.message_primary}; run `alembic upgrade head`"
        case psycopg.OperationalError():
            first_line = str(error).partition("\n")[0]
            return f"the database at DATABASE_URL failed: {first_line}"
        case ArgumentError():
            return f"DATABASE_URL is invalid: {error}"
        case FeedError() | InvalidSettingError() | SourceLockedError() | OSError():
            return str(error)
        case BrokenExecutor():
            return "a worker process was terminated during a load"
    logger.error("Unexpected error", exc_info=error)
    return f"unexpected {type(error).__name__}: {error}"
