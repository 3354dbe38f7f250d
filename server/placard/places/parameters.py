"""The query parameters of the place endpoints."""

from typing import Self

from pydantic import Field, model_validator

from placard.enums import Verdict
from placard.errors import InvalidParameterError
from placard.geometry import BoundingBox
from placard.parameters import AreaId, QueryText
from placard.schemas import ApiModel

MAX_SEARCH_LIMIT = 100
MAX_NEARBY_LIMIT = 1000
MAX_OFFSET = 1000
MAX_RADIUS_METERS = 50_000


def parse_bounding_box(text: str) -> BoundingBox:
    try:
        west, south, east, north = map(float, text.split(","))
    except ValueError:
        raise InvalidParameterError(
            "query.bbox: expected four numbers: west,south,east,north"
        ) from None
    # NaN fails every comparison, so it is refused here too.
    if not -180 <= west <= east <= 180:
        raise InvalidParameterError("query.bbox: expected -180 <= west <= east <= 180")
    if not -90 <= south <= north <= 90:
        raise InvalidParameterError("query.bbox: expected -90 <= south <= north <= 90")
    return BoundingBox(west, south, east, north)


class PlaceListParameters(ApiModel):
    q: QueryText | None = None
    """A name, optionally with a street, neighborhood or postcode. Trimmed before validation."""
    area_id: AreaId | None = None
    """Limits a `q` search to one area."""
    limit: int = Field(20, ge=1, le=MAX_SEARCH_LIMIT)
    """The page size of a `q` search."""
    offset: int = Field(0, ge=0, le=MAX_OFFSET)
    """The number of `q` results to skip."""
    bbox: str | None = Field(None, max_length=200, examples=["-74.02,40.70,-73.97,40.75"])
    """`west,south,east,north` in degrees. Returns at most 300 places, without food shops."""
    verdict: list[Verdict] = Field([])
    """Limits a `bbox` list to these verdicts, before the cap applies."""

    @model_validator(mode="after")
    def check_combination(self) -> Self:
        if (self.q is None) == (self.bbox is None):
            raise ValueError("expected exactly one of q and bbox")
        if self.q is not None and self.verdict:
            raise ValueError("verdict applies to bbox, not to q")
        if self.bbox is not None and (self.area_id is not None or self.offset):
            raise ValueError("areaId and offset apply to q, not to bbox")
        return self


class NearbyParameters(ApiModel):
    lat: float = Field(ge=-90, le=90)
    lng: float = Field(ge=-180, le=180)
    radius: float = Field(1000, gt=0, le=MAX_RADIUS_METERS)
    """In meters."""
    q: QueryText | None = None
    """Limits the list to places that match this name."""
    verdict: list[Verdict] = Field([])
    """Limits the list to these verdicts."""
    limit: int = Field(20, ge=1, le=MAX_NEARBY_LIMIT)
    offset: int = Field(0, ge=0, le=MAX_OFFSET)
