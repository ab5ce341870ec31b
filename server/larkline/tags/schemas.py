from typing import Annotated
from uuid import UUID

from pydantic import Field

from larkline.core.schemas import ApiModel, Name

TagNames = Annotated[list[Name], Field(max_length=200)]


class TagInput(ApiModel):
    name: Name


class TagResponse(ApiModel):
    id: UUID
    name: str
    contact_count: int
