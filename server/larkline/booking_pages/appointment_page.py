"""The page that an appointment's private link and its checkout both lead to."""

from datetime import datetime
from enum import StrEnum

from fastapi import APIRouter, Response
from fastapi.responses import HTMLResponse, RedirectResponse

from larkline.availability.booking_types import build_booking_url
from larkline.booking_pages.calendar_downloads import build_google_calendar_url
from larkline.booking_pages.client_pages import (
    LinkedAppointment,
    redirect_to_appointment,
    render_client_page,
)
from larkline.booking_pages.texts import TEXT_BY_ERROR_CODE
from larkline.bookings.formatting import format_local_instant, get_video_url
from larkline.bookings.holds import is_hold_active
from larkline.bookings.self_service import can_client_change, get_change_deadline
from larkline.core.errors import AppError
from larkline.core.settings import Settings
from larkline.models.bookings import Appointment, AppointmentStatus, CancellationCause
from larkline.models.payments import PaymentStatus
from larkline.packages.links import build_purchase_url
from larkline.payments.checkouts import resume_checkout
from larkline.runtime.dependencies import CurrentRuntime, DatabaseSession, Now
from larkline.runtime.rate_limits import enforce_rate_limit

router = APIRouter(prefix="/booking/{token}")


class PageState(StrEnum):
    HELD = "held"
    DECLINED = "declined"
    EXPIRED = "expired"
    PAID_TOO_LATE = "paid_too_late"
    BOOKED = "booked"
    RESCHEDULED = "rescheduled"
    CANCELLED = "cancelled"
    ENDED = "ended"


STATE_BY_CANCELLATION_CAUSE: dict[CancellationCause | None, PageState] = {
    CancellationCause.HOLD_EXPIRED: PageState.EXPIRED,
    CancellationCause.LATE_PAYMENT: PageState.PAID_TOO_LATE,
}


@router.get("")
def show_appointment_page(
    appointment: LinkedAppointment, runtime: CurrentRuntime, now: Now
) -> HTMLResponse:
    return _render_appointment(runtime.settings, appointment, now)


@router.post("/pay")
def open_appointment_checkout(
    appointment: LinkedAppointment, session: DatabaseSession, runtime: CurrentRuntime, now: Now
) -> Response:
    payment, checkout_url = appointment.payment, None
    if payment and is_hold_active(appointment, now):
        enforce_rate_limit(runtime, "10 per hour", "booking_checkout", str(appointment.id))
        try:
            checkout_url = resume_checkout(session, runtime.providers.payment_gateway, payment, now)
        except AppError as error:
            error_text = TEXT_BY_ERROR_CODE[error.code]
            return _render_appointment(runtime.settings, appointment, now, error_text)
    if checkout_url is None:
        return redirect_to_appointment(runtime.settings, appointment)
    return RedirectResponse(checkout_url, 303)


def _get_page_state(appointment: Appointment, now: datetime) -> PageState:
    if is_hold_active(appointment, now):
        is_declined = appointment.payment and appointment.payment.status == PaymentStatus.FAILED
        return PageState.DECLINED if is_declined else PageState.HELD
    if appointment.status == AppointmentStatus.PENDING_PAYMENT:
        return PageState.EXPIRED
    if appointment.status == AppointmentStatus.CANCELLED:
        return STATE_BY_CANCELLATION_CAUSE.get(appointment.cancellation_cause, PageState.CANCELLED)
    if appointment.end_at <= now or appointment.status != AppointmentStatus.BOOKED:
        return PageState.ENDED
    return PageState.RESCHEDULED if appointment.calendar_sequence > 0 else PageState.BOOKED


def _build_rebooking_url(settings: Settings, appointment: Appointment) -> str:
    """A package session is booked again from its balance, so that the client does not pay twice."""
    if appointment.package_purchase_id is not None:
        return build_purchase_url(settings, appointment.package_purchase_id)
    return build_booking_url(settings, appointment.booking_type_id)


def _render_appointment(
    settings: Settings, appointment: Appointment, now: datetime, error_text: str = ""
) -> HTMLResponse:
    deadline = get_change_deadline(appointment)
    return render_client_page(
        "booking_pages/appointment.html",
        settings,
        appointment,
        state=_get_page_state(appointment, now),
        hold_seconds=((appointment.hold_expires_at or now) - now).total_seconds(),
        can_change=can_client_change(appointment, now),
        deadline_text=format_local_instant(deadline, appointment.client_time_zone),
        video_url=get_video_url(appointment),
        google_calendar_url=build_google_calendar_url(appointment),
        rebooking_url=_build_rebooking_url(settings, appointment),
        error_text=error_text,
    )
