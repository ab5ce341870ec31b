from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from larkline.availability.booking_types import get_public_booking_type
from larkline.availability.intervals import Interval
from larkline.availability.schemas import SlotList, SlotPreviewRequest
from larkline.availability.slots import list_available_slots
from larkline.core.errors import InvalidInputError
from larkline.core.invalidation import Topic
from larkline.core.schemas import BoundedInstant
from larkline.core.time_zones import get_day_start, get_local_date
from larkline.models.availability import BookingType
from larkline.runtime.dependencies import DatabaseSession, Now
from larkline.workspaces.dependencies import CurrentWorkspace
from larkline.workspaces.scoping import get_workspace_record

MAX_SLOT_RANGE = timedelta(days=100)
PREVIEW_RANGE = timedelta(days=14)

router = APIRouter(tags=[Topic.BOOKINGS])


async def parse_slot_range(
    range_start: Annotated[BoundedInstant, Query(alias="from")],
    range_end: Annotated[BoundedInstant, Query(alias="to")],
) -> Interval:
    if not timedelta(0) < range_end - range_start <= MAX_SLOT_RANGE:
        raise InvalidInputError(
            "validation_failed",
            f"to={range_end} must follow from={range_start} by at most {MAX_SLOT_RANGE.days} days",
        )
    return Interval(range_start, range_end)


SlotRange = Annotated[Interval, Depends(parse_slot_range)]


@router.get("/public/booking-types/{booking_type_id}/slots")
def list_public_slots(
    booking_type_id: UUID, slot_range: SlotRange, session: DatabaseSession, now: Now
) -> SlotList:
    workspace, booking_type = get_public_booking_type(session, booking_type_id)
    return SlotList(items=list_available_slots(session, workspace, booking_type, *slot_range, now))


@router.post("/booking-types/slot-preview")
def preview_slots(
    body: SlotPreviewRequest, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> SlotList:
    """Return the first two weeks of slots that a type with these unsaved fields would offer."""
    if body.booking_type_id is not None:
        get_workspace_record(session, BookingType, workspace.id, body.booking_type_id)
    draft = BookingType(id=body.booking_type_id, **body.model_dump(exclude={"booking_type_id"}))
    first_day = get_local_date(now + timedelta(minutes=body.min_notice_min), workspace.time_zone)
    range_end = get_day_start(first_day + PREVIEW_RANGE, workspace.time_zone)
    return SlotList(items=list_available_slots(session, workspace, draft, now, range_end, now))
