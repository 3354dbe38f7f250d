"""One module per feed. Each downloads into a directory and parses that directory into records."""

from placard.ingestion.source import Source
from placard.ingestion.sources import (
    austin,
    boston,
    chicago,
    fsa,
    king_county,
    las_vegas,
    los_angeles,
    nyc,
)

SOURCES: dict[str, Source] = {
    module.SOURCE.id: module.SOURCE
    for module in (nyc, chicago, los_angeles, las_vegas, king_county, austin, boston, fsa)
}
