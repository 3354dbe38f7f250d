"""A fictional street grid around an area's center. Offsets are meters east and north of it."""

import math
from random import Random

from dev.sample_feeds.names import split_options
from dev.sample_feeds.records import Address, SampleArea
from placard.areas.catalog import AREAS_BY_ID
from placard.enums import Country
from placard.geometry import Coordinates

METERS_PER_DEGREE = 111_320
GRID_RADIUS = 1700
CENTRAL_NEIGHBORHOOD_RADIUS = 330
STREET_OFFSETS = (-1250, -950, -700, -490, -300, -190, -95, 0, 95, 190, 300, 490, 700, 950, 1250)
STREET_HALF_WIDTH = 9
METERS_PER_HOUSE_PAIR = 14
INWARD_CODE_LETTERS = "ABDEFGHJLNPQRSTUWXYZ"

EAST_WEST_STREETS = {
    Country.US: split_options(
        "Ropewalk Street|Tanner Street|Cinder Street|Alder Street|Corliss Street|Wick Street|"
        "Bellamy Street|Linden Street|Garnet Street|Pruitt Street|West 21st Street|"
        "West 22nd Street|West 23rd Street|Sexton Street|Overlook Street"
    ),
    Country.GB: split_options(
        "Tallow Road|Fellmonger Street|Cobbold Lane|Lantern Street|St Osyth's Road|Quill Street|"
        "Pippin Lane|Chandlers Row|Marlpit Street|Teasel Street|Glovers Walk|Old Forge Road|"
        "Harrier Street|Saddlers Way|Upper Heath Road"
    ),
}
NORTH_SOUTH_STREETS = {
    Country.US: split_options(
        "Ferry Boulevard|Kestrel Avenue|Halyard Avenue|Dunmore Avenue|Sycamore Place|"
        "Thatcher Avenue|Orchid Lane|Merriam Avenue|Calloway Place|Foundry Avenue|5th Avenue|"
        "4th Avenue|3rd Avenue|Whitlock Avenue|Meridian Boulevard"
    ),
    Country.GB: split_options(
        "Westgate Parade|Larch Road|Coopers Hill|Fenwick Street|Bellfounder Lane|Mercers Passage|"
        "Dovecote Street|High Street|Wheelwright Street|Amber Court|Kiln Lane|Priory Approach|"
        "Hosier Road|Canal Side|Eastgate Road"
    ),
}


def convert_offset(area: SampleArea, east: float, north: float) -> Coordinates:
    center = AREAS_BY_ID[area.id].center
    meters_per_longitude_degree = METERS_PER_DEGREE * math.cos(math.radians(center.lat))
    return Coordinates(
        round(center.lat + north / METERS_PER_DEGREE, 6),
        round(center.lng + east / meters_per_longitude_degree, 6),
    )


def create_address(area: SampleArea, random: Random, bearing: float, distance: float) -> Address:
    """Return the address nearest to the point at `bearing` degrees and `distance` meters."""
    country = AREAS_BY_ID[area.id].country
    east = distance * math.sin(math.radians(bearing))
    north = distance * math.cos(math.radians(bearing))
    column, row = find_nearest_street(east), find_nearest_street(north)
    side = random.choice((-1, 1))
    if abs(STREET_OFFSETS[row] - north) <= abs(STREET_OFFSETS[column] - east):
        street, frontage = EAST_WEST_STREETS[country][row], east
        north = STREET_OFFSETS[row] + side * STREET_HALF_WIDTH
    else:
        street, frontage = NORTH_SOUTH_STREETS[country][column], north
        east = STREET_OFFSETS[column] + side * STREET_HALF_WIDTH
    house_number = 2 * int((frontage + GRID_RADIUS) / METERS_PER_HOUSE_PAIR) + (side > 0)
    postcode = area.postcodes[2 - row * 3 // len(STREET_OFFSETS)]
    if country is Country.GB:
        postcode += f" {column // 4 + 1}{INWARD_CODE_LETTERS[row]}{INWARD_CODE_LETTERS[column]}"
    return Address(house_number, street, postcode, convert_offset(area, east, north))


def find_nearest_street(offset: float) -> int:
    return min(range(len(STREET_OFFSETS)), key=lambda index: abs(STREET_OFFSETS[index] - offset))
