from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.orm import Session

from larkline.availability.booking_types import build_booking_index_url, build_booking_url
from larkline.availability.schemas import (
    BookingPageResponse,
    BookingTypeCreate,
    BookingTypeFields,
    BookingTypeResponse,
)
from larkline.core.invalidation import Topic
from larkline.core.pagination import Page, fetch_page
from larkline.forms.records import get_live_form
from larkline.models.availability import BookingType
from larkline.runtime.context import get_settings
from larkline.runtime.dependencies import CurrentRuntime, DatabaseSession, Now
from larkline.workspaces.archiving import ArchiveUpdate, build_archive_filter
from larkline.workspaces.dependencies import CurrentWorkspace
from larkline.workspaces.scoping import find_repeated_create, get_workspace_record

router = APIRouter(tags=[Topic.BOOKINGS])


@router.get("/booking-page")
def get_booking_page(workspace: CurrentWorkspace, runtime: CurrentRuntime) -> BookingPageResponse:
    return BookingPageResponse(url=build_booking_index_url(runtime.settings, workspace.id))


@router.get("/booking-types")
def list_booking_types(
    workspace: CurrentWorkspace,
    session: DatabaseSession,
    archived: bool = False,
    cursor: str | None = None,
) -> Page[BookingTypeResponse]:
    statement = select(BookingType).where(
        BookingType.workspace_id == workspace.id,
        build_archive_filter(BookingType.archived_at, archived),
    )
    booking_types, next_cursor = fetch_page(
        session, statement, [BookingType.created_at, BookingType.id], cursor
    )
    items = [_serialize_booking_type(session, item) for item in booking_types]
    return Page(items=items, next_cursor=next_cursor)


@router.post("/booking-types", status_code=201)
def create_booking_type(
    body: BookingTypeCreate, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> BookingTypeResponse:
    booking_type = find_repeated_create(session, BookingType, workspace.id, body.id)
    if booking_type is None:
        booking_type = BookingType(workspace_id=workspace.id, created_at=now)
        _assign_fields(session, booking_type, body)
        session.add(booking_type)
    return _serialize_booking_type(session, booking_type)


@router.get("/booking-types/{booking_type_id}")
def get_booking_type(
    booking_type_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession
) -> BookingTypeResponse:
    booking_type = get_workspace_record(session, BookingType, workspace.id, booking_type_id)
    return _serialize_booking_type(session, booking_type)


@router.put("/booking-types/{booking_type_id}")
def update_booking_type(
    booking_type_id: UUID,
    body: BookingTypeFields,
    workspace: CurrentWorkspace,
    session: DatabaseSession,
    now: Now,
) -> BookingTypeResponse:
    booking_type = get_workspace_record(session, BookingType, workspace.id, booking_type_id)
    if body.reminder_offsets_min != booking_type.reminder_offsets_min:
        booking_type.reminder_offsets_changed_at = now
    _assign_fields(session, booking_type, body)
    return _serialize_booking_type(session, booking_type)


@router.put("/booking-types/{booking_type_id}/archived")
def set_booking_type_archived(
    booking_type_id: UUID,
    body: ArchiveUpdate,
    workspace: CurrentWorkspace,
    session: DatabaseSession,
    now: Now,
) -> BookingTypeResponse:
    """Close or reopen the public page. Existing appointments are not changed."""
    booking_type = get_workspace_record(session, BookingType, workspace.id, booking_type_id)
    booking_type.archived_at = body.get_archived_at(now)
    return _serialize_booking_type(session, booking_type)


def _assign_fields(session: Session, booking_type: BookingType, fields: BookingTypeFields) -> None:
    if fields.form_id is not None:
        get_live_form(session, booking_type.workspace_id, fields.form_id)
    for name, value in fields.model_dump().items():
        setattr(booking_type, name, value)


def _serialize_booking_type(session: Session, booking_type: BookingType) -> BookingTypeResponse:
    return BookingTypeResponse(
        **dict(BookingTypeFields.model_validate(booking_type)),
        id=booking_type.id,
        workspace_id=booking_type.workspace_id,
        archived_at=booking_type.archived_at,
        booking_url=build_booking_url(get_settings(session), booking_type.id),
    )
