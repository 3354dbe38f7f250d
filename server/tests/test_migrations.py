from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from geoalchemy2 import alembic_helpers
from sqlalchemy import inspect

from placard.models import Base


def test_migrations_have_one_head(alembic_config):
    assert len(ScriptDirectory.from_config(alembic_config).get_heads()) == 1


def test_migrated_schema_matches_models(engine):
    options = {"include_object": alembic_helpers.include_object}
    with engine.connect() as connection:
        context = MigrationContext.configure(connection, opts=options)
        assert compare_metadata(context, Base.metadata) == []


def test_downgrade_removes_every_table(engine, alembic_config):
    command.downgrade(alembic_config, "base")
    table_names = set(inspect(engine).get_table_names())
    command.upgrade(alembic_config, "head")

    assert table_names.isdisjoint(Base.metadata.tables)
