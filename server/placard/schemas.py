"""Base types of the API's JSON. Response fields have no defaults, so none becomes optional."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

BoundingBoxValues = Annotated[
    tuple[float, float, float, float], Field(description="West, south, east, north.")
]


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, use_attribute_docstrings=True
    )


class ErrorResponse(ApiModel):
    error: str
    """A stable code, such as `place_not_found` or `invalid_parameter`."""
    detail: str
