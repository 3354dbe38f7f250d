from placard.enums import GeocodeKind
from placard.schemas import ApiModel, BoundingBoxValues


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
