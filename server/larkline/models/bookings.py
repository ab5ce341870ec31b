from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, UniqueConstraint, literal_column, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from larkline.core.invalidation import Topic
from larkline.models.availability import BookingType
from larkline.models.base import WorkspaceRecord
from larkline.models.contacts import Contact
from larkline.models.forms import FormEntry
from larkline.models.messaging import Message
from larkline.models.payments import Payment
from larkline.models.workspaces import Workspace


class AppointmentStatus(StrEnum):
    PENDING_PAYMENT = "pending_payment"
    BOOKED = "booked"
    CANCELLED = "cancelled"
    COMPLETED = "completed"
    NO_SHOW = "no_show"


class CancellationCause(StrEnum):
    CLIENT = "client"
    OWNER = "owner"
    HOLD_EXPIRED = "hold_expired"
    # The payment arrived after the hold had expired and the time was no longer free.
    LATE_PAYMENT = "late_payment"


class BookingMessageKind(StrEnum):
    CONFIRMATION = "confirmation"
    REMINDER = "reminder"
    REMINDER_TEXT = "reminder_text"
    RESCHEDULE = "reschedule"
    CANCELLATION = "cancellation"
    PAYMENT_REQUEST = "payment_request"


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
        Index(None, "hold_expires_at", postgresql_where=text("status = 'pending_payment'")),
        Index(None, "end_at", postgresql_where=text("status = 'booked'")),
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
    # Made by a user in the app, so phones do not announce it as a new booking.
    is_owner_booking: Mapped[bool] = mapped_column(server_default="false")
    payment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("payments.id", ondelete="SET NULL"), index=True
    )
    form_entry_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("form_entries.id", ondelete="SET NULL"), index=True
    )
    # The purchase whose credit pays for the appointment.
    package_purchase_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("package_purchases.id", ondelete="SET NULL"), index=True
    )
    # The funnel page that linked to the booking page. A visitor supplies it, so it has no key.
    referrer_page_id: Mapped[UUID | None] = mapped_column(index=True)
    # The keyed hash of the network address that placed the hold. Cleared when the hold ends.
    visitor_hash: Mapped[str | None]
    created_at: Mapped[datetime]
    cancelled_at: Mapped[datetime | None]
    cancellation_cause: Mapped[CancellationCause | None]
    note: Mapped[str] = mapped_column(default="")
    # The iCalendar SEQUENCE of the latest invitation.
    calendar_sequence: Mapped[int] = mapped_column(default=0)
    # A reminder due at or before this instant was either sent or skipped.
    reminders_processed_at: Mapped[datetime | None]

    # As entered when booking. A public form never overwrites the contact's own values.
    client_name: Mapped[str] = mapped_column(default="")
    client_first_name: Mapped[str] = mapped_column(default="")
    client_phone: Mapped[str | None]
    client_time_zone: Mapped[str] = mapped_column(default="UTC")
    sms_consent: Mapped[bool] = mapped_column(default=False)

    # Copied from the booking type, so that editing the type does not change the appointment.
    name: Mapped[str]
    buffer_min: Mapped[int] = mapped_column(default=0)
    price_minor: Mapped[int] = mapped_column(BigInteger, default=0)
    cancellation_cutoff_min: Mapped[int] = mapped_column(default=0)
    refund_percent: Mapped[int] = mapped_column(default=100)

    workspace: Mapped[Workspace] = relationship()
    booking_type: Mapped[BookingType] = relationship()
    contact: Mapped[Contact] = relationship()
    payment: Mapped[Payment | None] = relationship(foreign_keys=payment_id)
    form_entry: Mapped[FormEntry | None] = relationship()

    @property
    def duration(self) -> timedelta:
        return self.end_at - self.start_at

    @property
    def duration_min(self) -> int:
        return self.duration // timedelta(minutes=1)


class SentReminder(WorkspaceRecord):
    """Links an appointment to one queued reminder message, whose status the app shows."""

    __tablename__ = "sent_reminders"
    invalidation_topic = Topic.BOOKINGS

    appointment_id: Mapped[UUID] = mapped_column(
        ForeignKey("appointments.id", ondelete="CASCADE"), index=True
    )
    message_id: Mapped[UUID] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), index=True
    )
    # The start that the reminder announced. It differs from the appointment's after a reschedule.
    start_at: Mapped[datetime]
    offset_min: Mapped[int]

    message: Mapped[Message] = relationship(lazy="joined", innerjoin=True)


class BookingMessageTemplate(WorkspaceRecord):
    """A workspace's replacement for the default wording of one kind of message."""

    __tablename__ = "booking_message_templates"
    __table_args__ = (UniqueConstraint("workspace_id", "kind"),)
    invalidation_topic = Topic.BOOKINGS

    kind: Mapped[BookingMessageKind]
    subject: Mapped[str]
    body: Mapped[str]
