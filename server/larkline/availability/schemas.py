from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import (
    AfterValidator,
    ConfigDict,
    Field,
    HttpUrl,
    StringConstraints,
    ValidationError,
    ValidationInfo,
    field_validator,
)
from pydantic_core import PydanticCustomError

from larkline.availability.weekly_hours import WeeklyHours
from larkline.core.money import MinorAmount
from larkline.core.schemas import ApiModel, Name
from larkline.models.availability import BookingColor, LocationType

MINUTES_PER_DAY = 24 * 60
MAX_DURATION_MIN = MINUTES_PER_DAY
MAX_BUFFER_MIN = 12 * 60
MAX_HORIZON_DAYS = 730

DurationMinutes = Annotated[int, Field(ge=5, le=MAX_DURATION_MIN)]
MinutesBeforeStart = Annotated[int, Field(ge=0, le=90 * MINUTES_PER_DAY)]
ReminderOffsets = Annotated[
    list[MinutesBeforeStart],
    Field(max_length=10),
    AfterValidator(lambda offsets: sorted(set(offsets), reverse=True)),
]


class BookingSchedule(ApiModel):
    """The fields of a booking type that determine its slots."""

    duration_min: DurationMinutes
    buffer_min: int = Field(default=0, ge=0, le=MAX_BUFFER_MIN)
    start_interval_min: DurationMinutes | None = None
    weekly_hours: WeeklyHours
    min_notice_min: MinutesBeforeStart = 0
    horizon_days: int = Field(default=60, ge=1, le=MAX_HORIZON_DAYS)
    daily_limit: int | None = Field(default=None, ge=1, le=100)


class BookingTypeFields(BookingSchedule):
    name: Name
    description: Annotated[str, StringConstraints(strip_whitespace=True, max_length=2000)] = ""
    color: BookingColor = BookingColor.VIOLET
    location_type: LocationType = LocationType.VIDEO
    location: Annotated[str, StringConstraints(strip_whitespace=True, max_length=1000)] = ""
    price_minor: MinorAmount = 0
    form_id: UUID | None = None
    reminder_offsets_min: ReminderOffsets = Field(default_factory=list)
    cancellation_cutoff_min: MinutesBeforeStart = 0
    refund_percent: int = Field(default=100, ge=0, le=100)

    @field_validator("location")
    @classmethod
    def normalize_video_link(cls, location: str, info: ValidationInfo) -> str:
        """Require an http(s) URL for a video call, because pages and email link to it."""
        if not location or info.data.get("location_type") != LocationType.VIDEO:
            return location
        try:
            return str(HttpUrl(location))
        except ValidationError as error:
            raise PydanticCustomError(
                "invalid_video_link", "value is not an http(s) URL"
            ) from error


class BookingTypeCreate(BookingTypeFields):
    id: UUID = Field(default_factory=uuid4)


class BookingTypeResponse(BookingTypeFields):
    model_config = ConfigDict(json_schema_serialization_defaults_required=True)

    id: UUID
    workspace_id: UUID
    archived_at: datetime | None
    booking_url: str


class BookingPageResponse(ApiModel):
    url: str


class SlotPreviewRequest(BookingSchedule):
    # The saved type, whose appointments count towards daily_limit.
    booking_type_id: UUID | None = None


class Slot(ApiModel):
    start_at: datetime
    end_at: datetime


class SlotList(ApiModel):
    items: list[Slot]
