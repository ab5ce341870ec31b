from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from larkline.availability.slots import build_blocking_filter, build_overlap_filter
from larkline.availability.time_off_schemas import (
    OverlappingAppointment,
    TimeOffCreate,
    TimeOffFields,
    TimeOffResponse,
)
from larkline.core.invalidation import Topic
from larkline.core.pagination import Page, fetch_page
from larkline.core.schemas import BoundedInstant
from larkline.models.availability import TimeOff
from larkline.models.bookings import Appointment
from larkline.runtime.dependencies import DatabaseSession, Now
from larkline.workspaces.dependencies import CurrentWorkspace
from larkline.workspaces.scoping import find_repeated_create, get_workspace_record

router = APIRouter(prefix="/time-off", tags=[Topic.BOOKINGS])


@router.get("")
def list_time_off(
    workspace: CurrentWorkspace, session: DatabaseSession, now: Now, cursor: str | None = None
) -> Page[TimeOffResponse]:
    """List the time off that has not ended."""
    statement = select(TimeOff).where(TimeOff.workspace_id == workspace.id, TimeOff.end_at > now)
    items, next_cursor = fetch_page(session, statement, [TimeOff.start_at, TimeOff.id], cursor)
    return Page[TimeOffResponse](items=items, next_cursor=next_cursor)


@router.get("/overlapping-appointments")
def list_overlapping_appointments(
    range_start: Annotated[BoundedInstant, Query(alias="from")],
    range_end: Annotated[BoundedInstant, Query(alias="to")],
    workspace: CurrentWorkspace,
    session: DatabaseSession,
    now: Now,
    cursor: str | None = None,
) -> Page[OverlappingAppointment]:
    """List the upcoming appointments that time off over [from, to) overlaps."""
    statement = (
        select(Appointment)
        .options(joinedload(Appointment.contact))
        .where(
            build_blocking_filter(workspace.id, now),
            build_overlap_filter(max(range_start, now), range_end),
        )
    )
    items, next_cursor = fetch_page(
        session, statement, [Appointment.start_at, Appointment.id], cursor
    )
    return Page[OverlappingAppointment](items=items, next_cursor=next_cursor)


@router.post("", status_code=201)
def create_time_off(
    body: TimeOffCreate, workspace: CurrentWorkspace, session: DatabaseSession
) -> TimeOffResponse:
    time_off = find_repeated_create(session, TimeOff, workspace.id, body.id)
    if time_off is None:
        time_off = TimeOff(workspace_id=workspace.id, **body.model_dump())
        session.add(time_off)
    return TimeOffResponse.model_validate(time_off)


@router.get("/{time_off_id}")
def get_time_off(
    time_off_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession
) -> TimeOffResponse:
    time_off = get_workspace_record(session, TimeOff, workspace.id, time_off_id)
    return TimeOffResponse.model_validate(time_off)


@router.put("/{time_off_id}")
def update_time_off(
    time_off_id: UUID, body: TimeOffFields, workspace: CurrentWorkspace, session: DatabaseSession
) -> TimeOffResponse:
    time_off = get_workspace_record(session, TimeOff, workspace.id, time_off_id)
    time_off.label = body.label
    time_off.start_at = body.start_at
    time_off.end_at = body.end_at
    return TimeOffResponse.model_validate(time_off)


@router.delete("/{time_off_id}", status_code=204)
def delete_time_off(
    time_off_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession
) -> None:
    session.delete(get_workspace_record(session, TimeOff, workspace.id, time_off_id))
