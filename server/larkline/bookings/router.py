from typing import Annotated

from fastapi import APIRouter, Query

from larkline.availability.busy_time import list_busy_times
from larkline.availability.slot_router import SlotRange
from larkline.availability.slots import build_overlap_filter
from larkline.bookings import appointment_router, public_router, template_router
from larkline.bookings.owner_booking import book_for_contact
from larkline.bookings.queries import (
    select_past_appointments,
    select_upcoming_appointments,
    select_visible_appointments,
)
from larkline.bookings.schemas import (
    AgendaResponse,
    AppointmentCreate,
    AppointmentDetail,
    AppointmentListQuery,
    AppointmentSummary,
)
from larkline.bookings.serialization import serialize_detail, serialize_summaries
from larkline.core.invalidation import Topic
from larkline.core.pagination import Page, fetch_page
from larkline.models.bookings import Appointment
from larkline.models.contacts import Contact
from larkline.runtime.dependencies import CurrentRuntime, DatabaseSession, Now
from larkline.workspaces.dependencies import CurrentWorkspace
from larkline.workspaces.scoping import get_workspace_record

SELECT_BY_PERIOD = {
    None: select_visible_appointments,
    "upcoming": select_upcoming_appointments,
    "past": select_past_appointments,
}

router = APIRouter(tags=[Topic.BOOKINGS])
router.include_router(appointment_router.router)
router.include_router(public_router.router)
router.include_router(template_router.router)


@router.get("/agenda", tags=[Topic.CONTACTS, Topic.PAYMENTS])
def get_agenda(
    time_range: SlotRange, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> AgendaResponse:
    """Return the appointments, holds and busy time that overlap the range."""
    appointments = session.scalars(
        select_visible_appointments(workspace.id, now)
        .where(build_overlap_filter(*time_range))
        .order_by(Appointment.start_at)
    ).all()
    return AgendaResponse(
        appointments=serialize_summaries(session, appointments),
        busy_times=list_busy_times(session, workspace.id, *time_range),
    )


@router.get("/appointments", tags=[Topic.CONTACTS, Topic.PAYMENTS])
def list_appointments(
    query: Annotated[AppointmentListQuery, Query()],
    workspace: CurrentWorkspace,
    session: DatabaseSession,
    now: Now,
) -> Page[AppointmentSummary]:
    """List by start time: latest first for period=past, and earliest first otherwise."""
    statement = SELECT_BY_PERIOD[query.period](workspace.id, now)
    if query.contact_id is not None:
        contact = get_workspace_record(session, Contact, workspace.id, query.contact_id)
        statement = statement.where(Appointment.contact_id == contact.id)
    appointments, next_cursor = fetch_page(
        session,
        statement,
        [Appointment.start_at, Appointment.id],
        query.cursor,
        descending=query.period == "past",
    )
    return Page(items=serialize_summaries(session, appointments), next_cursor=next_cursor)


@router.post("/appointments", status_code=201)
def create_appointment(
    body: AppointmentCreate,
    workspace: CurrentWorkspace,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    now: Now,
) -> AppointmentDetail:
    return serialize_detail(session, book_for_contact(session, runtime, workspace, body, now))
