from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator
from pydantic_core import PydanticCustomError

from larkline.core.schemas import ApiModel, Name
from larkline.models.forms import Form, FormEntry

MAX_OPTION_COUNT = 50

FieldKey = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,64}$")]
FieldLabel = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=500)]


class FormFieldType(StrEnum):
    TEXT = "text"
    LONG_TEXT = "long_text"
    EMAIL = "email"
    PHONE = "phone"
    CHOICE = "choice"
    CHECKBOX = "checkbox"


class MappedContactField(StrEnum):
    """A Contact attribute that an answer can fill."""

    FIRST_NAME = "first_name"
    LAST_NAME = "last_name"
    EMAIL = "email"
    PHONE = "phone"


FIELD_TYPE_BY_CONTACT_FIELD = {
    MappedContactField.FIRST_NAME: FormFieldType.TEXT,
    MappedContactField.LAST_NAME: FormFieldType.TEXT,
    MappedContactField.EMAIL: FormFieldType.EMAIL,
    MappedContactField.PHONE: FormFieldType.PHONE,
}


class FormField(ApiModel):
    key: FieldKey
    label: FieldLabel
    type: FormFieldType
    required: bool = False
    options: list[Name] | None = Field(default=None, max_length=MAX_OPTION_COUNT)
    contact_field: MappedContactField | None = None
    custom_field_id: UUID | None = None

    @model_validator(mode="after")
    def check_options(self) -> Self:
        if self.type != FormFieldType.CHOICE:
            self.options = None
        elif not self.options:
            raise PydanticCustomError("options_required", "type=choice requires options")
        elif len(set(self.options)) < len(self.options):
            raise PydanticCustomError("duplicate_option", "options must be distinct")
        return self

    @model_validator(mode="after")
    def check_contact_field(self) -> Self:
        if self.contact_field and FIELD_TYPE_BY_CONTACT_FIELD[self.contact_field] != self.type:
            raise PydanticCustomError("invalid_mapping", "type does not match contactField")
        return self


def parse_fields(record: Form | FormEntry) -> list[FormField]:
    return [FormField.model_validate(field) for field in record.fields]
