"""Place IDs that survive an authority's reissue of its keys."""

from collections import defaultdict
from collections.abc import Iterable
from typing import Protocol, TypeVar

from sqlalchemy import Connection, select, text

from placard.enums import Country
from placard.ingestion.bulk import VALUES, bind_values
from placard.models import Place
from placard.text import normalize_text

Identity = tuple[str, ...]

SELECT_TAKEN_IDS = text(f"SELECT id FROM places WHERE id = ANY({VALUES})")


class Business(Protocol):
    @property
    def source_record_id(self) -> str: ...
    @property
    def name(self) -> str: ...
    @property
    def street_address(self) -> str: ...
    @property
    def locality(self) -> str | None: ...
    @property
    def postcode(self) -> str | None: ...


BusinessT = TypeVar("BusinessT", bound=Business)


def _normalize_postcode(business: Business) -> str:
    return normalize_text(business.postcode or "").replace(" ", "")


def _normalize_address(business: Business) -> tuple[str, str]:
    return normalize_text(business.street_address), normalize_text(business.locality or "")


def has_same_address(first: Business, second: Business) -> bool:
    """Compare normalized addresses. A postcode that one side lacks is not a difference."""
    postcodes = {_normalize_postcode(first), _normalize_postcode(second)} - {""}
    return len(postcodes) <= 1 and _normalize_address(first) == _normalize_address(second)


def get_identity(business: Business, country: Country) -> Identity | None:
    """Return the normalized name and address, or None if they cannot identify one business."""
    name = normalize_text(business.name)
    if not name:
        return None
    if country is Country.GB and (postcode := _normalize_postcode(business)):
        return name, postcode
    street_address, locality = _normalize_address(business)
    return (name, street_address, locality) if street_address else None


def _index_unique_identities(
    businesses: Iterable[BusinessT], country: Country
) -> dict[Identity, BusinessT]:
    groups: defaultdict[Identity, list[BusinessT]] = defaultdict(list)
    for business in businesses:
        if identity := get_identity(business, country):
            groups[identity].append(business)
    return {identity: group[0] for identity, group in groups.items() if len(group) == 1}


def match_reissued_keys(
    disappeared: Iterable[BusinessT], appeared: Iterable[Business], country: Country
) -> dict[str, BusinessT]:
    """Map a new key to the business it continues, where both sides have only one candidate."""
    predecessors = _index_unique_identities(disappeared, country)
    return {
        business.source_record_id: predecessors[identity]
        for identity, business in _index_unique_identities(appeared, country).items()
        if identity in predecessors
    }


def allocate_place_ids(connection: Connection, source_id: str, keys: list[str]) -> list[str]:
    """Return `<source_id>-<key>` for each key, with a numeric suffix where that ID is taken.

    An ID is taken when its place kept it through a reissue and the old key is in use again.
    """
    place_ids = [f"{source_id}-{key}" for key in keys]
    taken_ids = set(connection.scalars(SELECT_TAKEN_IDS, bind_values(place_ids)))
    return [
        _find_free_id(connection, place_id) if place_id in taken_ids else place_id
        for place_id in place_ids
    ]


def _find_free_id(connection: Connection, taken_id: str) -> str:
    # No source has an underscore in its keys, so a suffixed ID cannot equal a later plain one.
    suffix = 2
    while connection.scalar(select(Place.id).where(Place.id == f"{taken_id}_{suffix}")):
        suffix += 1
    return f"{taken_id}_{suffix}"
