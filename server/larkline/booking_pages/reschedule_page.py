from datetime import datetime
from typing import Annotated

from fastapi import APIRouter, Form, Response
from sqlalchemy.orm import Session

from larkline.availability.schemas import SlotList
from larkline.availability.slot_router import SlotRange
from larkline.booking_pages.client_pages import (
    LinkedAppointment,
    redirect_to_appointment,
    render_client_page,
)
from larkline.booking_pages.slot_picker import build_slot_picker
from larkline.booking_pages.texts import TEXT_BY_ERROR_CODE
from larkline.bookings.checks import SlotUnavailableError
from larkline.bookings.locking import lock_appointment
from larkline.bookings.rescheduling import list_alternative_slots
from larkline.bookings.self_service import can_client_change, reschedule_as_client
from larkline.core.schemas import BoundedInstant
from larkline.core.time_zones import TimeZoneName
from larkline.models.bookings import Appointment
from larkline.runtime.context import get_settings
from larkline.runtime.dependencies import DatabaseSession, Now

router = APIRouter(prefix="/booking/{token}")


@router.get("/slots")
def list_reschedule_slots(
    appointment: LinkedAppointment, slot_range: SlotRange, session: DatabaseSession, now: Now
) -> SlotList:
    return SlotList(items=list_alternative_slots(session, appointment, slot_range, now))


@router.get("/reschedule")
def show_reschedule_page(
    appointment: LinkedAppointment, session: DatabaseSession, now: Now
) -> Response:
    if not can_client_change(appointment, now):
        return redirect_to_appointment(get_settings(session), appointment)
    return _render_picker(session, appointment, now)


@router.post("/reschedule")
def submit_reschedule_page(
    appointment: LinkedAppointment,
    start_at: Annotated[BoundedInstant, Form(alias="startAt")],
    time_zone: Annotated[TimeZoneName, Form(alias="timeZone")],
    session: DatabaseSession,
    now: Now,
) -> Response:
    lock_appointment(session, appointment, now)
    if can_client_change(appointment, now):
        try:
            # The mail about the move uses the new zone. A refused move keeps the old one.
            with session.begin_nested():
                appointment.client_time_zone = time_zone
                reschedule_as_client(session, appointment, start_at, now)
        except SlotUnavailableError as error:
            return _render_picker(session, appointment, now, error)
    return redirect_to_appointment(get_settings(session), appointment)


def _render_picker(
    session: Session,
    appointment: Appointment,
    now: datetime,
    error: SlotUnavailableError | None = None,
) -> Response:
    workspace, booking_type = appointment.workspace, appointment.booking_type
    return render_client_page(
        "booking_pages/reschedule.html",
        get_settings(session),
        appointment,
        error.status_code if error else 200,
        picker=build_slot_picker(session, workspace, booking_type, now, appointment),
        error_text=TEXT_BY_ERROR_CODE[error.code] if error else "",
    )
