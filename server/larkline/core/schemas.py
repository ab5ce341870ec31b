from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

Name = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=200)]
ShortText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=200)]
LongText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=20_000)]

# Bounded, so that date arithmetic and time zone conversion cannot overflow.
BoundedDate = Annotated[date, Field(ge=date(1970, 1, 1), lt=date(2200, 1, 1))]
BoundedInstant = Annotated[
    AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC))
]


class ApiModel(BaseModel):
    """A request or response body: snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


class ErrorResponse(ApiModel):
    code: str
    message: str
    fields: dict[str, str] | None = None


class CountResponse(ApiModel):
    count: int
