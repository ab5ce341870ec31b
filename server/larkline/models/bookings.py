from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, literal_column
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from larkline.core.invalidation import Topic
from larkline.models.base import WorkspaceRecord


class AppointmentStatus(StrEnum):
    PENDING_PAYMENT = "pending_payment"
    BOOKED = "booked"
    CANCELLED = "cancelled"
    COMPLETED = "completed"
    NO_SHOW = "no_show"


class Appointment(WorkspaceRecord):
    __tablename__ = "appointments"
    __table_args__ = (
        ExcludeConstraint(
            ("workspace_id", "="),
            (literal_column("tstzrange(start_at, end_at)"), "&&"),
            where="status <> 'cancelled'",
            name="ex_appointments_overlap",
        ),
        Index(None, "workspace_id", "start_at", "id"),
    )
    invalidation_topic = Topic.BOOKINGS

    booking_type_id: Mapped[UUID] = mapped_column(
        ForeignKey("booking_types.id", ondelete="CASCADE"), index=True
    )
    contact_id: Mapped[UUID] = mapped_column(
        ForeignKey("contacts.id", ondelete="CASCADE"), index=True
    )
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    status: Mapped[AppointmentStatus]
    hold_expires_at: Mapped[datetime | None]
    # Set on first entering `booked`, so it is null for a released hold.
    booked_at: Mapped[datetime | None]
    payment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("payments.id", ondelete="SET NULL"), index=True
    )
    form_entry_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("form_entries.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime]

    # Copied from the booking type, so that editing the type does not change the appointment.
    name: Mapped[str]
    buffer_min: Mapped[int] = mapped_column(default=0)
    price_minor: Mapped[int] = mapped_column(BigInteger, default=0)
