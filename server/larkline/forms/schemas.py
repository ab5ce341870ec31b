from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field, field_validator
from pydantic_core import PydanticCustomError

from larkline.contacts.summary import ContactSummary
from larkline.core.schemas import ApiModel, Name
from larkline.forms.answers import Answers, LabeledAnswer
from larkline.forms.fields import FormField

MAX_FIELD_COUNT = 100


class FormUpdate(ApiModel):
    name: Name
    fields: list[FormField] = Field(min_length=1, max_length=MAX_FIELD_COUNT)

    @field_validator("fields")
    @classmethod
    def check_distinct_keys(cls, fields: list[FormField]) -> list[FormField]:
        if len({field.key for field in fields}) < len(fields):
            raise PydanticCustomError("duplicate_key", "each field must have a distinct key")
        return fields


class FormCreate(FormUpdate):
    id: UUID = Field(default_factory=uuid4)


class FormResponse(ApiModel):
    id: UUID
    workspace_id: UUID
    name: str
    fields: list[FormField]
    entry_count: int
    last_entry_at: datetime | None
    booking_type_names: list[str]
    created_at: datetime


class FormEntryResponse(ApiModel):
    id: UUID
    form_id: UUID
    contact_id: UUID
    contact: ContactSummary
    answers: list[LabeledAnswer]
    answers_by_key: Answers
    source: str
    utm: dict[str, str]
    created_at: datetime
