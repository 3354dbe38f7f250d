from enum import StrEnum

from placard.schemas import ApiModel, BoundingBoxValues


class GeocodeKind(StrEnum):
    NEIGHBORHOOD = "neighborhood"
    STREET = "street"
    ADDRESS = "address"
    POSTCODE = "postcode"


class GeocodeResult(ApiModel):
    kind: GeocodeKind
    name: str
    description: str
    """Where it is, such as "Brooklyn, New York City"."""
    area_id: str
    bbox: BoundingBoxValues
    """Has no extent for a single point."""


class GeocodeResultList(ApiModel):
    results: list[GeocodeResult]
