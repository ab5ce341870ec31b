from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Identity, Index, Uuid, text
from sqlalchemy.orm import Mapped, mapped_column

from larkline.models.base import Base


class EventType(StrEnum):
    """Each comment names the row that Event.subject_id refers to, and the keys of Event.data."""

    CONTACT_CREATED = "contact_created"  # source
    CONTACT_MERGED = "contact_merged"  # name, email and phone of the duplicate
    STAGE_CHANGED = "stage_changed"  # stage
    NOTE_ADDED = "note_added"  # Note
    TAG_ADDED = "tag_added"  # Tag; name
    TAG_REMOVED = "tag_removed"  # Tag; name
    OPTED_OUT = "opted_out"  # channel, cause
    OPTED_IN = "opted_in"  # channel
    MESSAGE = "message"  # Message
    FORM_SUBMITTED = "form_submitted"  # FormEntry; form_id, name
    BOOKING_MADE = "booking_made"  # Appointment; booking_type_id, name, start_at
    APPOINTMENT_RESCHEDULED = "appointment_rescheduled"  # As BOOKING_MADE
    APPOINTMENT_CANCELLED = "appointment_cancelled"  # As BOOKING_MADE
    APPOINTMENT_COMPLETED = "appointment_completed"  # As BOOKING_MADE
    APPOINTMENT_NO_SHOW = "appointment_no_show"  # As BOOKING_MADE
    PAYMENT_SUCCEEDED = "payment_succeeded"  # Payment; name, amount_minor, purpose
    PAYMENT_REFUNDED = "payment_refunded"  # As PAYMENT_SUCCEEDED
    COURSE_ENROLLED = "course_enrolled"  # Course; name
    COURSE_REVOKED = "course_revoked"  # Course; name
    LESSON_COMPLETED = "lesson_completed"  # Lesson; name, course_id, course_name


class Event(Base):
    """Something that happened to a contact. Events feed the timeline and automation triggers."""

    __tablename__ = "events"
    __table_args__ = (
        Index(None, "contact_id", "occurred_at", "id"),
        Index("ix_events_unprocessed", "id", postgresql_where=text("processed_at IS NULL")),
    )

    # Sequential, so that events of one transaction keep their order.
    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    # Not a foreign key: the row is deleted with its contact.
    workspace_id: Mapped[UUID]
    contact_id: Mapped[UUID] = mapped_column(ForeignKey("contacts.id", ondelete="CASCADE"))
    type: Mapped[EventType]
    subject_id: Mapped[UUID | None]
    data: Mapped[dict[str, Any]] = mapped_column(server_default="{}")
    # The automations whose steps led to this event.
    automation_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")
    occurred_at: Mapped[datetime]
    # Null until automation triggers have been matched against the event.
    processed_at: Mapped[datetime | None]
