"""Imports are about a third of the time that a small feed takes to load."""

import os
import subprocess
import sys


def list_imported_modules(*arguments, **environment):
    result = subprocess.run(
        [sys.executable, "-X", "importtime", "-m", "placard", *arguments],
        env=os.environ | environment,
        capture_output=True,
        text=True,
        check=True,
    )
    return {line.rpartition("|")[2].strip() for line in result.stderr.splitlines()}


def test_help_imports_no_database_library():
    assert list_imported_modules("--help") & {"click", "psycopg", "sqlalchemy"} == {"click"}


def test_loading_files_imports_only_the_libraries_it_uses(settings, engine, feed_directory):
    unused_libraries = {"fastapi", "geoalchemy2", "httpx", "pydantic", "rich"}

    modules = list_imported_modules(
        "ingest", "austin", "--input-directory", feed_directory, DATABASE_URL=settings.database_url
    )

    assert "sqlalchemy" in modules
    assert modules.isdisjoint(unused_libraries)
