from datetime import datetime

from sqlalchemy.orm import Session

from larkline.bookings.checks import require_status
from larkline.bookings.emails import LabeledValues
from larkline.bookings.events import record_appointment_event
from larkline.bookings.holds import mark_cancelled
from larkline.bookings.locking import lock_appointment
from larkline.bookings.notifications import notify_owners_of_cancellation, queue_invitation
from larkline.core.money import format_minor_amount
from larkline.models.bookings import (
    Appointment,
    AppointmentStatus,
    BookingMessageKind,
    CancellationCause,
)
from larkline.models.events import EventType
from larkline.packages.credits import return_credit
from larkline.payments.checkouts import close_checkout
from larkline.payments.refunds import request_refund


def cancel_appointment(
    session: Session,
    appointment: Appointment,
    now: datetime,
    *,
    cause: CancellationCause = CancellationCause.OWNER,
    refund_minor: int = 0,
    returns_credit: bool = True,
    notify_client: bool = True,
) -> None:
    """Cancel a booked appointment or release a hold. A repeated call changes nothing."""
    lock_appointment(session, appointment, now)
    if appointment.status == AppointmentStatus.CANCELLED:
        return
    require_status(appointment, AppointmentStatus.BOOKED, AppointmentStatus.PENDING_PAYMENT)
    is_hold = appointment.status == AppointmentStatus.PENDING_PAYMENT
    mark_cancelled(appointment, cause, now)
    payment = appointment.payment
    if is_hold:
        if payment:
            close_checkout(session, payment, now)
        return

    details: LabeledValues = []
    if payment and refund_minor > 0:
        request_refund(session, payment, refund_minor, now)
        details.append(("Refund", format_minor_amount(refund_minor, payment.currency)))
    if appointment.package_purchase_id and returns_credit:
        return_credit(session, appointment.workspace_id, appointment.package_purchase_id)
        details.append(("Package", "This session went back to the balance"))
    appointment.calendar_sequence += 1
    record_appointment_event(session, appointment, EventType.APPOINTMENT_CANCELLED, now)
    if notify_client:
        queue_invitation(session, appointment, BookingMessageKind.CANCELLATION, now, details)
    if cause == CancellationCause.CLIENT:
        notify_owners_of_cancellation(session, appointment, details, now)
