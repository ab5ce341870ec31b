from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from larkline.contacts.summary import ContactSummary
from larkline.core.schemas import ApiModel, BoundedInstant, Name


class TimeOffFields(ApiModel):
    label: Name
    start_at: BoundedInstant
    end_at: BoundedInstant

    @field_validator("end_at")
    @classmethod
    def require_end_after_start(cls, end_at: datetime, info: ValidationInfo) -> datetime:
        if "start_at" in info.data and end_at <= info.data["start_at"]:
            raise PydanticCustomError("end_not_after_start", "endAt must be later than startAt")
        return end_at


class TimeOffCreate(TimeOffFields):
    id: UUID = Field(default_factory=uuid4)


class TimeOffResponse(TimeOffFields):
    id: UUID


class OverlappingAppointment(ApiModel):
    id: UUID
    name: str
    start_at: datetime
    contact: ContactSummary
