"""Request parameter types shared by the routers. Their limits appear in the OpenAPI document."""

from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from placard.areas.catalog import AREAS_BY_ID

MIN_QUERY_LENGTH = 2
MAX_QUERY_LENGTH = 200


def replace_nul_characters(text: str) -> str:
    """Replace U+0000, which PostgreSQL text cannot hold, with a space."""
    return text.replace("\0", " ")


def _check_area_id(area_id: str) -> str:
    if area_id not in AREAS_BY_ID:
        raise ValueError(f"expected one of {', '.join(AREAS_BY_ID)}")
    return area_id


QueryText = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=MIN_QUERY_LENGTH, max_length=MAX_QUERY_LENGTH
    ),
    AfterValidator(replace_nul_characters),
]
AreaId = Annotated[str, AfterValidator(_check_area_id), Field(examples=["us-nyc"])]
