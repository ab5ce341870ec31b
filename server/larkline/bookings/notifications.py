"""Who is told about each change to an appointment, and with which details."""

from datetime import datetime

from sqlalchemy.orm import Session

from larkline.bookings.emails import LabeledValues, queue_client_email, queue_owner_emails
from larkline.bookings.formatting import format_local_instant
from larkline.bookings.message_templates import MessageText, get_template
from larkline.core.addresses import format_phone_number
from larkline.core.money import format_minor_amount
from larkline.forms.answers import list_labeled_answers
from larkline.models.bookings import Appointment, BookingMessageKind

LATE_PAYMENT_TEMPLATE = MessageText(
    "We couldn’t book {session}, and you’re being refunded",
    "Hi {first_name|there},\n\nYour payment arrived after your hold had ended, and this time is "
    "no longer available. You’re being refunded in full. Please pick another time.",
)


def queue_invitation(
    session: Session,
    appointment: Appointment,
    kind: BookingMessageKind,
    now: datetime,
    extra_details: LabeledValues | None = None,
) -> None:
    """Email the client the wording of kind, with the calendar invitation attached."""
    template = get_template(session, appointment.workspace_id, kind)
    queue_client_email(
        session, appointment, template, now, extra_details=extra_details, has_invitation=True
    )


def queue_payment_request(
    session: Session, appointment: Appointment, expires_at: datetime, now: datetime
) -> None:
    template = get_template(session, appointment.workspace_id, BookingMessageKind.PAYMENT_REQUEST)
    details = [
        ("Price", format_minor_amount(appointment.price_minor, appointment.workspace.currency)),
        ("Pay by", format_local_instant(expires_at, appointment.client_time_zone)),
    ]
    queue_client_email(session, appointment, template, now, extra_details=details)


def notify_owners_of_booking(session: Session, appointment: Appointment, now: datetime) -> None:
    details = [("Email", appointment.contact.email)]
    if appointment.client_phone:
        details.append(("Phone", format_phone_number(appointment.client_phone)))
    if payment := appointment.payment:
        details.append(("Paid", format_minor_amount(payment.amount_minor, payment.currency)))
    if entry := appointment.form_entry:
        details += [(answer.label, answer.value) for answer in list_labeled_answers(entry)]
    name = appointment.client_name
    text = MessageText(f"New booking: {appointment.name} with {name}", f"{name} booked with you.")
    queue_owner_emails(
        session, appointment, text, now, [(label, value) for label, value in details if value]
    )


def notify_owners_of_reschedule(
    session: Session, appointment: Appointment, previous_start_at: datetime, now: datetime
) -> None:
    name = appointment.client_name
    text = MessageText(f"Rescheduled: {appointment.name} with {name}", f"{name} chose a new time.")
    previous_time = format_local_instant(previous_start_at, appointment.workspace.time_zone)
    queue_owner_emails(session, appointment, text, now, [("Was", previous_time)])


def notify_owners_of_cancellation(
    session: Session, appointment: Appointment, details: LabeledValues, now: datetime
) -> None:
    name = appointment.client_name
    text = MessageText(
        f"Cancelled: {appointment.name} with {name}", f"{name} cancelled. The time is open again."
    )
    payment = appointment.payment
    if payment and payment.is_paid_elsewhere and payment.refundable_minor > 0:
        amount = format_minor_amount(payment.refundable_minor, payment.currency)
        details = [*details, ("Paid elsewhere", f"{amount}. Any refund is up to you.")]
    queue_owner_emails(session, appointment, text, now, details)


def notify_of_late_payment(
    session: Session, appointment: Appointment, refund_minor: int, now: datetime
) -> None:
    details = [("Refund", format_minor_amount(refund_minor, appointment.workspace.currency))]
    queue_client_email(session, appointment, LATE_PAYMENT_TEMPLATE, now, extra_details=details)
    name = appointment.client_name
    text = MessageText(
        f"Late payment refunded: {appointment.name} with {name}",
        f"{name} paid after the hold had ended, and the time was no longer available. "
        "Nothing was booked, and the payment is being refunded.",
    )
    queue_owner_emails(session, appointment, text, now, details)
