from collections.abc import Sequence

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from larkline.bookings.formatting import get_video_url
from larkline.bookings.links import build_manage_url
from larkline.bookings.queries import SUMMARY_LOAD_OPTIONS
from larkline.bookings.reminder_status import list_reminders
from larkline.bookings.schemas import (
    AppointmentDetail,
    AppointmentFields,
    AppointmentPaymentState,
    AppointmentSummary,
)
from larkline.contacts.summary import ContactSummary
from larkline.forms.answers import list_labeled_answers
from larkline.models.bookings import Appointment, AppointmentStatus
from larkline.models.payments import PaymentStatus
from larkline.payments.schemas import PaymentResponse
from larkline.runtime.context import get_settings

PAYMENT_STATE_BY_STATUS = {
    PaymentStatus.PENDING: AppointmentPaymentState.UNPAID,
    PaymentStatus.FAILED: AppointmentPaymentState.UNPAID,
    PaymentStatus.SUCCEEDED: AppointmentPaymentState.PAID,
    PaymentStatus.REFUNDED: AppointmentPaymentState.REFUNDED,
}


def serialize_summaries(
    session: Session, appointments: Sequence[Appointment]
) -> list[AppointmentSummary]:
    """Serialize appointments with a number of queries that does not depend on their count."""
    ids = [appointment.id for appointment in appointments]
    # Fills the relationships of the instances, which are in the session's identity map.
    session.scalars(
        select(Appointment).where(Appointment.id.in_(ids)).options(*SUMMARY_LOAD_OPTIONS)
    ).all()
    return [_serialize_summary(appointment) for appointment in appointments]


def serialize_detail(session: Session, appointment: Appointment) -> AppointmentDetail:
    session.flush()
    payment, entry = appointment.payment, appointment.form_entry
    return AppointmentDetail(
        **dict(_serialize_summary(appointment)),
        location=appointment.booking_type.location,
        client_name=appointment.client_name,
        client_phone=appointment.client_phone,
        client_time_zone=appointment.client_time_zone,
        session_number=_count_earlier_sessions(session, appointment) + 1,
        payment=PaymentResponse.model_validate(payment) if payment else None,
        answers=list_labeled_answers(entry) if entry else [],
        reminders=list_reminders(session, appointment),
        note=appointment.note,
        manage_url=build_manage_url(get_settings(session), appointment.id),
        cancelled_at=appointment.cancelled_at,
        cancellation_cause=appointment.cancellation_cause,
    )


def _serialize_summary(appointment: Appointment) -> AppointmentSummary:
    return AppointmentSummary(
        **dict(AppointmentFields.model_validate(appointment)),
        contact=ContactSummary.model_validate(appointment.contact),
        color=appointment.booking_type.color,
        location_type=appointment.booking_type.location_type,
        video_url=get_video_url(appointment),
        payment_state=_get_payment_state(appointment),
    )


def _get_payment_state(appointment: Appointment) -> AppointmentPaymentState:
    if appointment.package_purchase_id is not None:
        return AppointmentPaymentState.PACKAGE
    if appointment.payment is None:
        return AppointmentPaymentState.FREE
    return PAYMENT_STATE_BY_STATUS[appointment.payment.status]


def _count_earlier_sessions(session: Session, appointment: Appointment) -> int:
    return session.scalars(
        select(func.count()).where(
            Appointment.contact_id == appointment.contact_id,
            Appointment.start_at < appointment.start_at,
            Appointment.status.in_([AppointmentStatus.BOOKED, AppointmentStatus.COMPLETED]),
        )
    ).one()
