from datetime import datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID, uuid4

from pydantic import Field

from larkline.availability.busy_time import BusyTime
from larkline.contacts.summary import ContactSummary
from larkline.core.addresses import EmailAddress
from larkline.core.schemas import ApiModel, BoundedInstant, LongText, Name, ShortText
from larkline.core.time_zones import TimeZoneName
from larkline.forms.answers import LabeledAnswer
from larkline.forms.schemas import MAX_FIELD_COUNT
from larkline.models.availability import BookingColor, LocationType
from larkline.models.bookings import AppointmentStatus, CancellationCause
from larkline.payments.schemas import PaymentResponse

ReminderChannel = Literal["email", "sms"]


class PublicBookingRequest(ApiModel):
    start_at: BoundedInstant
    first_name: Name
    last_name: ShortText | None = None
    email: EmailAddress
    phone: ShortText | None = None
    time_zone: TimeZoneName | None = None
    sms_consent: bool = False
    answers: dict[str, str | bool | None] | None = Field(default=None, max_length=MAX_FIELD_COUNT)
    coupon_code: ShortText | None = None
    package_token: ShortText | None = None
    referrer_page_id: UUID | None = None


class AppointmentFields(ApiModel):
    id: UUID
    booking_type_id: UUID
    contact_id: UUID
    payment_id: UUID | None
    name: str
    start_at: datetime
    end_at: datetime
    status: AppointmentStatus
    hold_expires_at: datetime | None
    price_minor: int


class PublicAppointment(AppointmentFields):
    manage_url: str
    checkout_url: str | None


class AppointmentPaymentState(StrEnum):
    FREE = "free"
    UNPAID = "unpaid"
    PAID = "paid"
    REFUNDED = "refunded"
    PACKAGE = "package"


class AppointmentSummary(AppointmentFields):
    contact: ContactSummary
    color: BookingColor
    location_type: LocationType
    video_url: str | None
    payment_state: AppointmentPaymentState


class ReminderStatus(StrEnum):
    SCHEDULED = "scheduled"
    SENDING = "sending"
    SENT = "sent"
    FAILED = "failed"
    SKIPPED = "skipped"


class AppointmentReminder(ApiModel):
    channel: ReminderChannel
    offset_min: int
    due_at: datetime
    status: ReminderStatus


class AppointmentDetail(AppointmentSummary):
    location: str
    client_name: str
    client_phone: str | None
    client_time_zone: str
    # 1 for the first appointment of the contact. Cancelled and missed ones do not count.
    session_number: int
    payment: PaymentResponse | None
    answers: list[LabeledAnswer]
    reminders: list[AppointmentReminder]
    note: str
    manage_url: str
    cancelled_at: datetime | None
    cancellation_cause: CancellationCause | None


class AgendaResponse(ApiModel):
    appointments: list[AppointmentSummary]
    busy_times: list[BusyTime]


class AppointmentListQuery(ApiModel):
    contact_id: UUID | None = None
    period: Literal["upcoming", "past"] | None = None
    cursor: str | None = None


class BookingPaymentMethod(StrEnum):
    FREE = "free"
    PAID_ELSEWHERE = "paid_elsewhere"
    PAYMENT_LINK = "payment_link"
    PACKAGE = "package"


class AppointmentCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    booking_type_id: UUID
    contact_id: UUID
    start_at: BoundedInstant
    payment_method: BookingPaymentMethod = BookingPaymentMethod.FREE
    sms_consent: bool = False


class AppointmentReschedule(ApiModel):
    start_at: BoundedInstant


class AppointmentCancellation(ApiModel):
    # Refunds the payment in full, or returns the package credit.
    refund: bool = False
    notify_client: bool = True


class AppointmentNoShowUpdate(ApiModel):
    is_no_show: bool


class AppointmentNoteUpdate(ApiModel):
    note: LongText
