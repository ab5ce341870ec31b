from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from larkline.availability.schemas import SlotList
from larkline.availability.slot_router import SlotRange
from larkline.bookings import cancellation
from larkline.bookings.attendance import mark_no_show, undo_no_show
from larkline.bookings.locking import lock_appointment
from larkline.bookings.rescheduling import list_alternative_slots, move_appointment
from larkline.bookings.schemas import (
    AppointmentCancellation,
    AppointmentDetail,
    AppointmentNoShowUpdate,
    AppointmentNoteUpdate,
    AppointmentReschedule,
)
from larkline.bookings.serialization import serialize_detail
from larkline.core.invalidation import Topic
from larkline.models.bookings import Appointment
from larkline.runtime.dependencies import DatabaseSession, Now
from larkline.workspaces.dependencies import CurrentWorkspace
from larkline.workspaces.scoping import get_workspace_record

router = APIRouter(prefix="/appointments/{appointment_id}")


def load_appointment(
    appointment_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession
) -> Appointment:
    return get_workspace_record(session, Appointment, workspace.id, appointment_id)


PathAppointment = Annotated[Appointment, Depends(load_appointment)]


@router.get("", tags=[Topic.CONTACTS, Topic.PAYMENTS, Topic.INBOX])
def get_appointment(appointment: PathAppointment, session: DatabaseSession) -> AppointmentDetail:
    return serialize_detail(session, appointment)


@router.get("/slots")
def list_reschedule_slots(
    appointment: PathAppointment, slot_range: SlotRange, session: DatabaseSession, now: Now
) -> SlotList:
    return SlotList(items=list_alternative_slots(session, appointment, slot_range, now))


@router.post("/reschedule")
def reschedule_appointment(
    body: AppointmentReschedule, appointment: PathAppointment, session: DatabaseSession, now: Now
) -> AppointmentDetail:
    move_appointment(session, appointment, body.start_at, now)
    return serialize_detail(session, appointment)


@router.post("/cancel")
def cancel_appointment(
    body: AppointmentCancellation, appointment: PathAppointment, session: DatabaseSession, now: Now
) -> AppointmentDetail:
    payment = appointment.payment
    cancellation.cancel_appointment(
        session,
        appointment,
        now,
        refund_minor=payment.refundable_minor if payment and body.refund else 0,
        returns_credit=body.refund,
        notify_client=body.notify_client,
    )
    return serialize_detail(session, appointment)


@router.put("/no-show")
def set_appointment_no_show(
    body: AppointmentNoShowUpdate, appointment: PathAppointment, session: DatabaseSession, now: Now
) -> AppointmentDetail:
    lock_appointment(session, appointment, now)
    if body.is_no_show:
        mark_no_show(session, appointment, now)
    else:
        undo_no_show(session, appointment, now)
    return serialize_detail(session, appointment)


@router.put("/note")
def set_appointment_note(
    body: AppointmentNoteUpdate, appointment: PathAppointment, session: DatabaseSession
) -> AppointmentDetail:
    appointment.note = body.note
    return serialize_detail(session, appointment)
