"""The covered areas."""

from dataclasses import dataclass

from placard.areas import publishers
from placard.areas.publishers import Publisher
from placard.enums import Country
from placard.geometry import BoundingBox, Coordinates


@dataclass(frozen=True)
class AreaDefinition:
    id: str
    name: str
    country: Country
    publisher: Publisher
    bbox: BoundingBox
    center: Coordinates
    """The city center, which the middle of `bbox` often is not."""
    boundary_attribution: str


ONS_ATTRIBUTION = (
    "Wards: Office for National Statistics, licensed under the Open Government Licence v3.0. "
    "Contains OS data © Crown copyright and database right 2026."
)

AREA_DEFINITIONS = (
    AreaDefinition(
        "us-nyc",
        "New York City",
        Country.US,
        publishers.NYC,
        BoundingBox(-74.26, 40.49, -73.69, 40.92),
        Coordinates(40.7335, -74.003),
        "Neighborhoods: NYC Department of City Planning.",
    ),
    AreaDefinition(
        "us-chicago",
        "Chicago",
        Country.US,
        publishers.CHICAGO,
        BoundingBox(-87.95, 41.64, -87.52, 42.03),
        Coordinates(41.8837, -87.6289),
        "Neighborhoods: City of Chicago.",
    ),
    AreaDefinition(
        "us-los-angeles",
        "Los Angeles County",
        Country.US,
        publishers.LOS_ANGELES,
        BoundingBox(-118.95, 32.79, -117.64, 34.83),
        Coordinates(34.0488, -118.2518),
        "Neighborhoods: County of Los Angeles.",
    ),
    AreaDefinition(
        "us-las-vegas",
        "Las Vegas and Clark County",
        Country.US,
        publishers.LAS_VEGAS,
        BoundingBox(-115.90, 35.00, -114.04, 36.86),
        Coordinates(36.1147, -115.1728),
        "Neighborhoods: US Census Bureau.",
    ),
    AreaDefinition(
        "us-king-county",
        "Seattle and King County",
        Country.US,
        publishers.KING_COUNTY,
        BoundingBox(-122.55, 47.08, -121.06, 47.79),
        Coordinates(47.6101, -122.3344),
        "Neighborhoods: City of Seattle and US Census Bureau.",
    ),
    AreaDefinition(
        "us-austin",
        "Austin",
        Country.US,
        publishers.AUSTIN,
        BoundingBox(-98.18, 30.02, -97.36, 30.63),
        Coordinates(30.2672, -97.7431),
        "Neighborhoods: City of Austin.",
    ),
    AreaDefinition(
        "us-boston",
        "Boston",
        Country.US,
        publishers.BOSTON,
        BoundingBox(-71.20, 42.22, -70.92, 42.40),
        Coordinates(42.3555, -71.0605),
        "Neighborhoods: Boston Planning and Development Agency.",
    ),
    AreaDefinition(
        "gb-london",
        "Greater London",
        Country.GB,
        publishers.FSA,
        BoundingBox(-0.52, 51.28, 0.34, 51.70),
        Coordinates(51.5136, -0.1325),
        ONS_ATTRIBUTION,
    ),
    AreaDefinition(
        "gb-manchester",
        "Greater Manchester",
        Country.GB,
        publishers.FSA,
        BoundingBox(-2.74, 53.32, -1.90, 53.69),
        Coordinates(53.4808, -2.2426),
        ONS_ATTRIBUTION,
    ),
    AreaDefinition(
        "gb-west-midlands",
        "West Midlands",
        Country.GB,
        publishers.FSA,
        BoundingBox(-2.21, 52.34, -1.42, 52.67),
        Coordinates(52.4797, -1.9027),
        ONS_ATTRIBUTION,
    ),
)

AREAS_BY_ID = {area.id: area for area in AREA_DEFINITIONS}
