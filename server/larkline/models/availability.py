from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Index, Integer
from sqlalchemy.orm import Mapped, mapped_column

from larkline.core.invalidation import Topic
from larkline.models.base import WorkspaceRecord


class BookingColor(StrEnum):
    VIOLET = "violet"
    SKY = "sky"
    GREEN = "green"
    PINK = "pink"
    BLUE = "blue"


class LocationType(StrEnum):
    VIDEO = "video"
    PHONE = "phone"
    ADDRESS = "address"


class BookingType(WorkspaceRecord):
    __tablename__ = "booking_types"
    __table_args__ = (Index(None, "workspace_id", "created_at", "id"),)
    invalidation_topic = Topic.BOOKINGS

    name: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    color: Mapped[BookingColor] = mapped_column(default=BookingColor.VIOLET)
    duration_min: Mapped[int]
    buffer_min: Mapped[int] = mapped_column(default=0)
    # Null spaces the slots by duration_min + buffer_min.
    start_interval_min: Mapped[int | None]
    location_type: Mapped[LocationType] = mapped_column(default=LocationType.VIDEO)
    # The video link or the address. For a phone call, the client's number is used.
    location: Mapped[str] = mapped_column(default="")
    price_minor: Mapped[int] = mapped_column(BigInteger, default=0)
    form_id: Mapped[UUID | None] = mapped_column(ForeignKey("forms.id", ondelete="SET NULL"))
    # Items are {"day": ISO weekday, "start": "HH:mm", "end": "HH:mm"} in the workspace zone.
    weekly_hours: Mapped[list[dict[str, Any]]]
    reminder_offsets_min: Mapped[list[int]] = mapped_column(ARRAY(Integer), default=list)
    min_notice_min: Mapped[int] = mapped_column(default=0)
    horizon_days: Mapped[int] = mapped_column(default=60)
    daily_limit: Mapped[int | None]
    cancellation_cutoff_min: Mapped[int] = mapped_column(default=0)
    # The share of the payment that a client's cancellation before the cutoff refunds.
    refund_percent: Mapped[int] = mapped_column(default=100)
    created_at: Mapped[datetime]
    archived_at: Mapped[datetime | None]
