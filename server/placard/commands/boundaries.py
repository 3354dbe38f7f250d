"""The `placard ingest-boundaries` command."""

from pathlib import Path

import click
from sqlalchemy.exc import ArgumentError

from placard.areas.catalog import AREAS_BY_ID
from placard.commands.errors import print_error
from placard.commands.settings import read_settings
from placard.config import InvalidSettingError, Settings
from placard.ingestion.boundaries.layers import BoundarySettings, Layer, define_layers
from placard.ingestion.boundaries.pipeline import find_layer_file, ingest_area_boundaries
from placard.ingestion.failures import describe_failure
from placard.ingestion.origin import open_origin
from placard.job_engine import create_job_engine


def run_ingest_boundaries(input_directory: Path | None, *, allow_shrink: bool) -> None:
    try:
        all_layers = define_layers(read_settings(BoundarySettings))
        engine = create_job_engine(Settings())
    except (ArgumentError, InvalidSettingError) as error:
        raise click.BadParameter(describe_failure(error)) from error
    layers_by_area = _select_layers(all_layers, input_directory)
    has_failure = False
    with open_origin(input_directory) as origin:
        for area_id, layers in layers_by_area.items():
            area = AREAS_BY_ID[area_id]
            try:
                load = ingest_area_boundaries(
                    engine, area, layers, origin, allow_shrink=allow_shrink
                )
            except Exception as error:
                has_failure = True
                print_error(f"{area_id}: {describe_failure(error)}")
            else:
                click.echo(
                    f"{area_id}: {load.neighborhood_count:,} neighborhoods, "
                    f"{load.reassigned_place_count:,} places reassigned"
                )
    engine.dispose()
    if has_failure:
        raise SystemExit(1)


def _select_layers(
    layers_by_area: dict[str, list[Layer]], input_directory: Path | None
) -> dict[str, list[Layer]]:
    if input_directory is None:
        return layers_by_area
    selected = {
        area_id: layers
        for area_id, layers in layers_by_area.items()
        if any(find_layer_file(input_directory, layer) for layer in layers)
    }
    if not selected:
        raise click.BadParameter(
            f"{input_directory} has no boundary file, such as chicago-community-areas.geojson",
            param_hint="--input-directory",
        )
    return selected
