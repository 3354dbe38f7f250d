"""The `placard ingest-boundaries` command."""

from pathlib import Path
from typing import Annotated

import typer
from pydantic import ValidationError
from sqlalchemy.exc import ArgumentError

from placard.areas.catalog import AREAS_BY_ID
from placard.config import Settings
from placard.ingestion.boundaries.layers import BoundarySettings, Layer, define_layers
from placard.ingestion.boundaries.pipeline import find_layer_file, ingest_area_boundaries
from placard.ingestion.failures import describe_failure
from placard.ingestion.origin import open_origin
from placard.job_engine import create_job_engine


def ingest_boundaries(
    input_directory: Annotated[
        Path | None,
        typer.Option(
            exists=True,
            file_okay=False,
            help="Load downloaded GeoJSON files. An area with no file is left as stored.",
        ),
    ] = None,
    allow_shrink: Annotated[
        bool,
        typer.Option(
            "--allow-shrink",
            help="Accept an area that has lost more than 20% of its neighborhoods.",
        ),
    ] = False,
) -> None:
    """Download and load neighborhood boundaries, and assign places to them."""
    try:
        all_layers, engine = define_layers(BoundarySettings()), create_job_engine(Settings())
    except (ArgumentError, ValidationError) as error:
        raise typer.BadParameter(describe_failure(error)) from error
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
                typer.secho(f"Error: {area_id}: {describe_failure(error)}", fg="red", err=True)
            else:
                typer.echo(
                    f"{area_id}: {load.neighborhood_count:,} neighborhoods, "
                    f"{load.reassigned_place_count:,} places reassigned"
                )
    engine.dispose()
    if has_failure:
        raise typer.Exit(1)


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
        raise typer.BadParameter(
            f"{input_directory} has no boundary file, such as chicago-community-areas.geojson",
            param_hint="--input-directory",
        )
    return selected
