from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Index,
    Integer,
)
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
    # A reminder that was due before this instant is skipped.
    reminder_offsets_changed_at: Mapped[datetime | None]
    min_notice_min: Mapped[int] = mapped_column(default=0)
    horizon_days: Mapped[int] = mapped_column(default=60)
    daily_limit: Mapped[int | None]
    cancellation_cutoff_min: Mapped[int] = mapped_column(default=0)
    # The share of the payment that a client's cancellation before the cutoff refunds.
    refund_percent: Mapped[int] = mapped_column(default=100)
    created_at: Mapped[datetime]
    archived_at: Mapped[datetime | None]


class TimeOff(WorkspaceRecord):
    __tablename__ = "time_off"
    __table_args__ = (
        CheckConstraint("start_at < end_at", name="start_before_end"),
        Index(None, "workspace_id", "end_at"),
    )
    invalidation_topic = Topic.BOOKINGS

    label: Mapped[str]
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]


class ExternalCalendar(WorkspaceRecord):
    """A private ICS feed whose events block slots."""

    __tablename__ = "external_calendars"
    __table_args__ = (Index(None, "workspace_id", "created_at", "id"),)
    invalidation_topic = Topic.BOOKINGS

    name: Mapped[str]
    # The URL grants read access to the whole calendar, so only its hostname is ever returned.
    encrypted_url: Mapped[str]
    hostname: Mapped[str]
    # The time of the last successful sync, and the error of the last attempt.
    synced_at: Mapped[datetime]
    error_code: Mapped[str | None]
    next_sync_at: Mapped[datetime] = mapped_column(index=True)
    created_at: Mapped[datetime]


class ExternalEvent(WorkspaceRecord):
    """One busy occurrence in an ExternalCalendar. Its title and guests are not stored."""

    __tablename__ = "external_events"
    __table_args__ = (Index(None, "workspace_id", "start_at"),)

    calendar_id: Mapped[UUID] = mapped_column(
        ForeignKey("external_calendars.id", ondelete="CASCADE"), index=True
    )
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]


class AppointmentFeed(WorkspaceRecord):
    """A user's ICS feed. Its URL holds the signed id, so deleting the row revokes it."""

    __tablename__ = "appointment_feeds"
    __table_args__ = (Index(None, "workspace_id"),)
    invalidation_topic = Topic.BOOKINGS

    # Null for a feed that the whole team shares, which only version 1.0.0 created.
    membership_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("memberships.id", ondelete="CASCADE"), unique=True
    )
