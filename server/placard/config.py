"""Settings, read from environment variables."""

from functools import cache

from pydantic_settings import BaseSettings
from sqlalchemy import URL, make_url


class Settings(BaseSettings):
    database_url: str = "postgresql:///placard"

    def get_sqlalchemy_url(self) -> URL:
        """Return `database_url` with the psycopg driver selected."""
        return make_url(self.database_url).set(drivername="postgresql+psycopg")


@cache
def get_settings() -> Settings:
    return Settings()
