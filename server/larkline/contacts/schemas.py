from datetime import date, datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import BeforeValidator, Field

from larkline.core.addresses import EmailAddress
from larkline.core.schemas import ApiModel, BoundedDate, BoundedInstant, ShortText
from larkline.custom_fields.values import CustomValue
from larkline.models.contacts import Stage
from larkline.tags.schemas import TagNames


def _convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


OptionalText = Annotated[ShortText | None, BeforeValidator(_convert_blank_to_none)]
OptionalEmail = Annotated[EmailAddress | None, BeforeValidator(_convert_blank_to_none)]


class ContactInput(ApiModel):
    first_name: ShortText = ""
    last_name: OptionalText = None
    email: OptionalEmail = None
    phone: OptionalText = None
    ig_handle: OptionalText = None
    fb_id: OptionalText = None
    stage: Stage = Stage.NEW
    source: ShortText = ""
    follow_up_on: BoundedDate | None = None
    custom_values: dict[UUID, CustomValue | None] = Field(default_factory=dict, max_length=500)


class ContactCreate(ContactInput):
    id: UUID = Field(default_factory=uuid4)
    tags: TagNames = Field(default_factory=list)
    email_opt_out: bool = False
    sms_opt_out: bool = False
    updated_at: BoundedInstant | None = None


class ContactUpdate(ContactInput):
    """An omitted field keeps its value. customValues is merged by key, and null clears a key."""

    updated_at: BoundedInstant


class ContactTagsUpdate(ApiModel):
    add: TagNames = Field(default_factory=list)
    remove: TagNames = Field(default_factory=list)


class ContactOptOutUpdate(ApiModel):
    is_opted_out: bool


class ContactResponse(ApiModel):
    id: UUID
    workspace_id: UUID
    display_name: str
    first_name: str
    last_name: str | None
    email: str | None
    phone: str | None
    ig_handle: str | None
    fb_id: str | None
    stage: Stage
    source: str
    email_opt_out: bool
    sms_opt_out: bool
    follow_up_on: date | None
    custom_values: dict[str, CustomValue]
    created_at: datetime
    updated_at: datetime
    stage_changed_at: datetime
    last_activity_at: datetime
    deleted_at: datetime | None
    tags: list[str]


class ContactUpdateResponse(ApiModel):
    record: ContactResponse
    conflict: bool
