import datetime
from collections.abc import Callable
from pathlib import Path

from dev.sample_feeds.areas import SAMPLE_AREAS
from dev.sample_feeds.businesses import create_businesses
from dev.sample_feeds.records import Business, SampleArea
from dev.sample_feeds.writers import (
    austin,
    boston,
    boundaries,
    chicago,
    fsa,
    king_county,
    las_vegas,
    los_angeles,
    nyc,
)

WRITERS: dict[str, Callable[[Path, SampleArea, list[Business]], None]] = {
    "nyc": nyc.write_feed,
    "chicago": chicago.write_feed,
    "los-angeles": los_angeles.write_feed,
    "las-vegas": las_vegas.write_feed,
    "king-county": king_county.write_feed,
    "austin": austin.write_feed,
    "boston": boston.write_feed,
    "fsa": fsa.write_feed,
}


def write_sample_feeds(output_directory: Path, today: datetime.date) -> None:
    """Write one subdirectory per source ID, and `boundaries`. Only dates depend on `today`."""
    boundary_directory = output_directory / "boundaries"
    boundary_directory.mkdir(parents=True, exist_ok=True)
    for area in SAMPLE_AREAS:
        source_directory = output_directory / area.source_id
        source_directory.mkdir(exist_ok=True)
        WRITERS[area.source_id](source_directory, area, create_businesses(area, today))
        boundaries.write_boundaries(boundary_directory, area)
