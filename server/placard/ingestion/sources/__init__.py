"""One module per feed. Each downloads into a directory and parses that directory into records."""

from importlib import import_module

from placard.ingestion.source import Source

SOURCE_IDS = (
    "nyc",
    "chicago",
    "los-angeles",
    "las-vegas",
    "king-county",
    "austin",
    "boston",
    "fsa",
)


def import_source(source_id: str) -> Source:
    """Return the `SOURCE` of the module named `source_id`, with underscores for hyphens."""
    source: Source = import_module(f"{__name__}.{source_id.replace('-', '_')}").SOURCE
    return source


def import_all_sources() -> list[Source]:
    return [import_source(source_id) for source_id in SOURCE_IDS]
