from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from larkline.core.schemas import ApiModel, Name
from larkline.models.custom_fields import CustomFieldType


class CustomFieldUpdate(ApiModel):
    name: Name
    options: Annotated[list[Name], Field(max_length=200, default_factory=list)]


class CustomFieldCreate(CustomFieldUpdate):
    id: UUID = Field(default_factory=uuid4)
    type: CustomFieldType


class CustomFieldResponse(ApiModel):
    id: UUID
    name: str
    type: CustomFieldType
    options: list[str]
