"""The streets, postcodes and towns that a set of places reveals."""

import math
import re
from collections import defaultdict
from collections.abc import Iterator, Sequence
from statistics import mode
from typing import NamedTuple

from placard.areas.catalog import AreaDefinition
from placard.enums import Country
from placard.geocode.addresses import (
    UK_POSTCODE,
    US_POSTCODE,
    HouseNumber,
    format_street_name,
    parse_street_address,
    shorten_street_key,
)
from placard.geocode.extents import (
    cluster_points,
    get_bounding_box,
    get_central_point,
    remove_outliers,
)
from placard.geocode.schemas import GeocodeKind
from placard.geometry import BoundingBox, Coordinates
from placard.text import normalize_address

# British streets are short, and one borough often has several with the same name.
STREET_CELL_DEGREES = {Country.US: 0.02, Country.GB: 0.008}
# Fewer places suggest a misspelled town.
MIN_TOWN_PLACE_COUNT = 10
# Comparable to a busy street, so that neither kind hides the other from a short prefix.
NEIGHBORHOOD_WEIGHT = 150
AREA_WEIGHT = 10_000
NAME_SEPARATOR = re.compile(r"[-/()&]")


class LocatedAddress(NamedTuple):
    street_address: str
    locality: str | None
    postcode: str | None
    point: Coordinates


class StreetMember(NamedTuple):
    street_name: str
    house_number: HouseNumber | None
    address: LocatedAddress


class Entry(NamedTuple):
    kind: GeocodeKind
    key: str
    short_key: str
    name: str
    locality: str | None
    weight: int
    bbox: BoundingBox
    points: dict[str, Coordinates] | None = None


def create_street_entries(addresses: Sequence[LocatedAddress], country: Country) -> Iterator[Entry]:
    # A British partition is one borough, within which the town on an address is arbitrary.
    is_british = country is Country.GB
    streets: dict[tuple[str, str | None], list[StreetMember]] = defaultdict(list)
    for address in addresses:
        if parsed := parse_street_address(address.street_address):
            street, house_number = parsed
            member = StreetMember(street.name, house_number, address)
            streets[street.key, None if is_british else address.locality].append(member)
    for (key, _), street_members in streets.items():
        sections = _split_street(street_members, STREET_CELL_DEGREES[country])
        for points, members in sections:
            yield Entry(
                GeocodeKind.STREET,
                key,
                shorten_street_key(key),
                format_street_name(_get_most_common([member.street_name for member in members])),
                _describe_locality(members, has_district=is_british or len(sections) > 1),
                len(members),
                get_bounding_box(points),
                _locate_house_numbers(members),
            )


def _split_street(
    members: list[StreetMember], cell_degrees: float
) -> list[tuple[set[Coordinates], list[StreetMember]]]:
    """Return the points and members of each separate stretch that has this street's name."""
    clusters = cluster_points({member.address.point for member in members}, cell_degrees)
    if len(clusters) == 1:
        return [(clusters[0], members)]
    # An isolated point is probably mislocated, unless the street has nothing else.
    clusters = [cluster for cluster in clusters if len(cluster) > 1] or clusters
    sections: list[list[StreetMember]] = [[] for _ in clusters]
    section_indexes = {point: index for index, cluster in enumerate(clusters) for point in cluster}
    for member in members:
        point = member.address.point
        if point not in section_indexes:
            point = min(section_indexes, key=lambda other: math.dist(member.address.point, other))
        sections[section_indexes[point]].append(member)
    return list(zip(clusters, sections, strict=True))


def _get_most_common(names: list[str]) -> str:
    if len(names) > 2:
        return mode(names)
    return names[0] if names else ""


def _describe_locality(members: list[StreetMember], *, has_district: bool) -> str | None:
    """The postal district distinguishes same-named streets in one town."""
    addresses = [member.address for member in members]
    locality = _get_most_common([address.locality for address in addresses if address.locality])
    if has_district:
        postcodes = (address.postcode for address in addresses if address.postcode)
        locality += " " + _get_most_common([code.partition(" ")[0][:5] for code in postcodes])
    return locality.strip() or None


def _locate_house_numbers(members: list[StreetMember]) -> dict[str, Coordinates]:
    points: dict[int, list[Coordinates]] = defaultdict(list)
    for _, house_number, address in members:
        if house_number:
            points[house_number.get_value(address.locality)].append(address.point)
    return {str(number): get_central_point(candidates) for number, candidates in points.items()}


def create_postcode_entries(addresses: Sequence[LocatedAddress]) -> Iterator[Entry]:
    """Yield ZIP codes, UK districts (E8), and UK sectors (E8 1) with their units (AB) as points."""
    members: dict[str, list[LocatedAddress]] = defaultdict(list)
    units: dict[str, dict[str, list[Coordinates]]] = defaultdict(lambda: defaultdict(list))
    for address in addresses:
        postcode = (address.postcode or "").upper()
        if match := US_POSTCODE.fullmatch(postcode):
            members[match[1]].append(address)
        elif match := UK_POSTCODE.fullmatch(postcode):
            district, sector = match[1], f"{match[1]} {match[2]}"
            members[district].append(address)
            members[sector].append(address)
            units[sector][match[3]].append(address.point)
    for name, postcode_members in members.items():
        yield Entry(
            GeocodeKind.POSTCODE,
            name.lower(),
            name.lower().replace(" ", ""),
            name,
            mode(address.locality for address in postcode_members),
            len(postcode_members),
            _get_compact_box(postcode_members),
            {unit: get_central_point(points) for unit, points in units[name].items()},
        )


def create_town_entries(addresses: Sequence[LocatedAddress]) -> Iterator[Entry]:
    towns: dict[str, list[LocatedAddress]] = defaultdict(list)
    for address in addresses:
        if address.locality and "," not in address.locality:
            towns[address.locality].append(address)
    for name, members in towns.items():
        if len(members) >= MIN_TOWN_PLACE_COUNT:
            key, bbox = normalize_address(name), _get_compact_box(members)
            yield Entry(GeocodeKind.NEIGHBORHOOD, key, key, name, None, len(members), bbox)


def _get_compact_box(addresses: list[LocatedAddress]) -> BoundingBox:
    # Distinct points, because a food hall would otherwise make every neighbor an outlier.
    points = list(dict.fromkeys(address.point for address in addresses))
    return get_bounding_box(remove_outliers(points))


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
