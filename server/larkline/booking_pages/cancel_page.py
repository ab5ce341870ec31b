"""Mail scanners follow links, so GET only asks and POST cancels."""

from fastapi import APIRouter, Response
from fastapi.responses import RedirectResponse

from larkline.booking_pages.client_pages import (
    LinkedAppointment,
    redirect_to_appointment,
    render_client_page,
)
from larkline.bookings.locking import lock_appointment
from larkline.bookings.self_service import (
    can_client_change,
    cancel_as_client,
    compute_client_refund,
)
from larkline.models.bookings import AppointmentStatus
from larkline.runtime.dependencies import CurrentRuntime, DatabaseSession, Now

router = APIRouter(prefix="/booking/{token}")


@router.get("/cancel")
def show_cancel_page(appointment: LinkedAppointment, runtime: CurrentRuntime, now: Now) -> Response:
    if not can_client_change(appointment, now):
        return redirect_to_appointment(runtime.settings, appointment)
    return render_client_page(
        "booking_pages/cancel.html",
        runtime.settings,
        appointment,
        refund_minor=compute_client_refund(appointment),
    )


@router.post("/cancel")
def submit_cancel_page(
    appointment: LinkedAppointment, session: DatabaseSession, runtime: CurrentRuntime, now: Now
) -> Response:
    lock_appointment(session, appointment, now)
    if can_client_change(appointment, now):
        cancel_as_client(session, appointment, now)
    return redirect_to_appointment(runtime.settings, appointment)


@router.post("/release")
def release_own_hold(
    appointment: LinkedAppointment, session: DatabaseSession, runtime: CurrentRuntime, now: Now
) -> Response:
    """Give up a hold. A hold that was paid in another tab stays booked."""
    lock_appointment(session, appointment, now)
    if appointment.status != AppointmentStatus.PENDING_PAYMENT:
        return redirect_to_appointment(runtime.settings, appointment)
    cancel_as_client(session, appointment, now)
    return RedirectResponse(f"/book/{appointment.booking_type_id}", 303)
