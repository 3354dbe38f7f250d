import pytest
from click.testing import CliRunner

from placard.cli import app
from tests.support.boundaries import (
    create_chicago_features,
    list_neighborhood_names,
    write_boundary_files,
)


@pytest.fixture
def run_command(settings, engine, tmp_path):
    arguments = ["ingest-boundaries", "--input-directory", str(tmp_path)]
    return lambda: CliRunner().invoke(app, arguments, env={"DATABASE_URL": settings.database_url})


def test_only_areas_with_a_file_are_loaded(run_command, tmp_path):
    write_boundary_files(tmp_path, "us-chicago", create_chicago_features("LOOP", "UPTOWN"))

    result = run_command()

    assert (result.exit_code, result.output) == (
        0,
        "us-chicago: 2 neighborhoods, 0 places reassigned\n",
    )


def test_failure_of_one_area_affects_no_other(run_command, tmp_path, client):
    (tmp_path / "nyc-nta-2020.geojson").write_text('{"features": [')
    write_boundary_files(tmp_path, "us-chicago", create_chicago_features("LOOP"))

    result = run_command()

    assert result.exit_code == 1
    assert "us-nyc: nyc-nta-2020.geojson is truncated" in result.stderr
    assert list_neighborhood_names(client, "us-chicago") == ["Loop"]


def test_directory_without_boundary_files_is_refused(run_command):
    result = run_command()

    assert result.exit_code == 2
    assert "--input-directory" in result.stderr


def test_invalid_ward_edition_is_named(run_command, monkeypatch):
    monkeypatch.setenv("ONS_WARDS_EDITION", "May 2026")

    result = run_command()

    assert result.exit_code == 2
    assert "ONS_WARDS_EDITION" in result.stderr
