"""The settings that every process shares, read from environment variables."""

import os
from dataclasses import dataclass, field
from functools import cache

from sqlalchemy import URL, make_url


class InvalidSettingError(Exception):
    """The message names the environment variable."""


def _read_database_url() -> str:
    return os.environ.get("DATABASE_URL", "postgresql:///placard")


# Not a pydantic model: that import would add about 0.1 s to the start of every load.
@dataclass(frozen=True)
class Settings:
    database_url: str = field(default_factory=_read_database_url)

    def get_sqlalchemy_url(self) -> URL:
        """Return `database_url` with the psycopg driver selected."""
        return make_url(self.database_url).set(drivername="postgresql+psycopg")


@cache
def get_settings() -> Settings:
    return Settings()
