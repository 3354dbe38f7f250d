"""Creates development and test databases on the server at DATABASE_URL."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from alembic.config import Config
from psycopg import sql
from sqlalchemy import NullPool, create_engine, text

from placard.config import Settings

ALEMBIC_INI_PATH = Path(__file__).parents[1] / "alembic.ini"


class DatabaseServer:
    """Administers the database that `settings` names, through the `postgres` database."""

    def __init__(self, settings: Settings) -> None:
        url = settings.get_sqlalchemy_url()
        self._database_name = str(url.database)
        self._engine = create_engine(
            url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
        )

    def has_postgis(self) -> bool:
        with self._engine.connect() as connection:
            query = text("SELECT true FROM pg_available_extensions WHERE name = 'postgis'")
            return bool(connection.scalar(query))

    def has_database(self) -> bool:
        with self._engine.connect() as connection:
            query = text("SELECT true FROM pg_database WHERE datname = :name")
            return bool(connection.scalar(query, {"name": self._database_name}))

    def create_database(self) -> None:
        self._execute_on_database(sql.SQL("CREATE DATABASE {}"))

    def drop_database(self) -> None:
        self._execute_on_database(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)"))

    def replace_with_copy(self, source_name: str) -> None:
        """Copy the database `source_name`, which must have no other connections."""
        self.drop_database()
        self._execute_on_database(sql.SQL("CREATE DATABASE {} TEMPLATE {}"), source_name)

    def _execute_on_database(self, template: sql.SQL, *other_names: str) -> None:
        with self._engine.connect() as connection:
            statement = template.format(*map(sql.Identifier, (self._database_name, *other_names)))
            connection.exec_driver_sql(statement.as_string())


def select_database(settings: Settings, database_name: str) -> Settings:
    """Return settings for another database on the same server."""
    url = settings.get_sqlalchemy_url().set(database=database_name)
    return Settings(database_url=url.render_as_string(hide_password=False))


@contextmanager
def manage_database(suffix: str) -> Iterator[tuple[DatabaseServer, Settings]]:
    """Yield the server and settings of `<name>_<suffix>`, which is dropped before and after."""
    base_name = Settings().get_sqlalchemy_url().database
    settings = select_database(Settings(), f"{base_name}_{suffix}")
    server = DatabaseServer(settings)
    server.drop_database()
    try:
        yield server, settings
    finally:
        server.drop_database()


def create_alembic_config(settings: Settings) -> Config:
    return Config(ALEMBIC_INI_PATH, attributes={"settings": settings})
