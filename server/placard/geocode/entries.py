"""The streets, postcodes and towns that a set of places reveals."""

import math
import re
from collections import defaultdict
from collections.abc import Iterator, Sequence
from functools import partial
from typing import NamedTuple

from placard.areas.catalog import AreaDefinition
from placard.enums import Country, GeocodeKind
from placard.geocode.addresses import (
    UK_POSTCODE,
    US_POSTCODE,
    format_street_name,
    get_house_number_value,
    parse_street_address,
    shorten_street_key,
)
from placard.geocode.extents import (
    Point,
    cluster_points,
    get_bounding_box,
    get_central_point,
    remove_outliers,
)
from placard.geometry import BoundingBox
from placard.text import normalize_address

# British streets are short, and one borough often has several with the same name.
STREET_CELL_DEGREES = {Country.US: 0.02, Country.GB: 0.008}
# Fewer places suggest a misspelled town.
MIN_TOWN_PLACE_COUNT = 10
# Comparable to a busy street, so that neither kind hides the other from a short prefix.
NEIGHBORHOOD_WEIGHT = 150
AREA_WEIGHT = 10_000
NAME_SEPARATOR = re.compile(r"[-/()&]")


# Plain tuples, because a load creates one of each per place.
LocatedAddress = tuple[str, str | None, str | None, Point]
"""Street address, locality, postcode and point."""
StreetMember = tuple[str, str | None, str | None, str | None, Point]
"""Street name, house number, locality, postcode and point."""


class Entry(NamedTuple):
    kind: GeocodeKind
    key: str
    short_key: str
    name: str
    locality: str | None
    weight: int
    bbox: BoundingBox
    points: dict[str, Point] | None = None


def create_address_entries(addresses: Sequence[LocatedAddress], country: Country) -> list[Entry]:
    return [
        *create_street_entries(addresses, country),
        *create_postcode_entries(addresses),
        *create_town_entries(addresses),
    ]


def create_street_entries(addresses: Sequence[LocatedAddress], country: Country) -> Iterator[Entry]:
    # A British partition is one borough, within which the town on an address is arbitrary.
    is_british = country is Country.GB
    streets: dict[tuple[str, str | None], list[StreetMember]] = defaultdict(list)
    for street_address, locality, postcode, point in addresses:
        if parsed := parse_street_address(street_address):
            (name, key, _), house_number = parsed
            member = (name, house_number, locality, postcode, point)
            streets[key, None if is_british else locality].append(member)
    for (key, _), members in streets.items():
        sections = _split_street(members, STREET_CELL_DEGREES[country])
        has_district = is_british or len(sections) > 1
        for bbox, section_members in sections:
            yield _create_street_entry(key, bbox, section_members, has_district=has_district)


def _split_street(
    members: list[StreetMember], cell_degrees: float
) -> list[tuple[BoundingBox, list[StreetMember]]]:
    """Return the box and members of each separate stretch that has this street's name."""
    points = {member[-1] for member in members}
    bbox = get_bounding_box(points)
    if max(bbox.east - bbox.west, bbox.north - bbox.south) < cell_degrees:
        return [(bbox, members)]
    clusters = cluster_points(points, cell_degrees)
    # An isolated point is probably mislocated, unless the street has nothing else.
    clusters = [cluster for cluster in clusters if len(cluster) > 1] or clusters
    sections: list[list[StreetMember]] = [[] for _ in clusters]
    section_indexes = {point: index for index, cluster in enumerate(clusters) for point in cluster}
    for member in members:
        point = member[-1]
        if point not in section_indexes:
            point = min(section_indexes, key=partial(math.dist, point))
        sections[section_indexes[point]].append(member)
    return list(zip(map(get_bounding_box, clusters), sections, strict=True))


def _create_street_entry(
    key: str, bbox: BoundingBox, members: list[StreetMember], *, has_district: bool
) -> Entry:
    names, house_numbers, localities, postcodes, points = zip(*members, strict=True)
    locality = _get_most_common(localities)
    points_by_number: dict[str, list[Point]] = defaultdict(list)
    for house_number, point in zip(house_numbers, points, strict=True):
        if house_number:
            points_by_number[str(get_house_number_value(house_number, locality))].append(point)
    if has_district:
        # The postal district distinguishes same-named streets in one town.
        districts = [postcode.partition(" ")[0][:5] for postcode in postcodes if postcode]
        locality = f"{locality} {_get_most_common(districts)}".strip()
    return Entry(
        GeocodeKind.STREET,
        key,
        shorten_street_key(key),
        format_street_name(_get_most_common(names)),
        locality or None,
        len(members),
        bbox,
        {number: get_central_point(points) for number, points in points_by_number.items()},
    )


def _get_most_common(texts: Sequence[str | None]) -> str:
    """Return the most frequent of the non-empty `texts`, or an empty string."""
    distinct_texts = dict.fromkeys(filter(None, texts))
    return max(distinct_texts, key=texts.count, default="")


def create_postcode_entries(addresses: Sequence[LocatedAddress]) -> Iterator[Entry]:
    """Yield ZIP codes, UK districts (E8), and UK sectors (E8 1) with their units (AB) as points."""
    addresses_by_postcode: dict[str, list[LocatedAddress]] = defaultdict(list)
    for address in addresses:
        addresses_by_postcode[address[2] or ""].append(address)
    members: dict[str, list[LocatedAddress]] = defaultdict(list)
    units: dict[str, dict[str, Point]] = defaultdict(dict)
    for postcode, group in addresses_by_postcode.items():
        if match := UK_POSTCODE.fullmatch(postcode.upper()):
            district, sector = match[1], f"{match[1]} {match[2]}"
            members[district] += group
            members[sector] += group
            units[sector][match[3]] = get_central_point([address[-1] for address in group])
        elif match := US_POSTCODE.fullmatch(postcode):
            members[match[1]] += group
    for name, group in members.items():
        _, localities, _, points = zip(*group, strict=True)
        yield Entry(
            GeocodeKind.POSTCODE,
            name.lower(),
            name.lower().replace(" ", ""),
            name,
            _get_most_common(localities) or None,
            len(group),
            _get_compact_box(points),
            units[name],
        )


def create_town_entries(addresses: Sequence[LocatedAddress]) -> Iterator[Entry]:
    towns: dict[str | None, list[Point]] = defaultdict(list)
    for _, locality, _, point in addresses:
        towns[locality].append(point)
    for name, points in towns.items():
        if name and "," not in name and len(points) >= MIN_TOWN_PLACE_COUNT:
            key, bbox = normalize_address(name), _get_compact_box(points)
            yield Entry(GeocodeKind.NEIGHBORHOOD, key, key, name, None, len(points), bbox)


def _get_compact_box(points: Sequence[Point]) -> BoundingBox:
    # Distinct points, because a food hall would otherwise make every neighbor an outlier.
    return get_bounding_box(remove_outliers(list(dict.fromkeys(points))))


def create_area_entry(area: AreaDefinition) -> Entry:
    key = normalize_address(area.name)
    return Entry(GeocodeKind.NEIGHBORHOOD, key, key, area.name, None, AREA_WEIGHT, area.bbox)


def create_neighborhood_entries(
    name: str, aliases: Sequence[str], locality: str | None, bbox: BoundingBox
) -> Iterator[Entry]:
    """Yield an entry for each way into `name` and `aliases`: any word, or no spaces at all."""
    for spelling in (name, *aliases):
        label = name if spelling == name else f"{name} ({spelling})"
        key_pairs = set()
        # A compound such as "SoHo-Little Italy" is a list of names.
        for part in (spelling, *NAME_SEPARATOR.split(spelling)):
            key = normalize_address(part)
            words = key.split()
            key_pairs |= {(key, " ".join(words[index:])) for index in range(len(words))}
            if len(words) == 2:
                joined_key = normalize_address(part.replace(" ", ""))
                key_pairs.add((joined_key, joined_key))
        for key, short_key in sorted(key_pairs):
            yield Entry(
                GeocodeKind.NEIGHBORHOOD, key, short_key, label, locality, NEIGHBORHOOD_WEIGHT, bbox
            )
