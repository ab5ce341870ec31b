"""A client's add-to-calendar links and the owner's private feed."""

from datetime import UTC, timedelta
from urllib.parse import urlencode

from fastapi import APIRouter, Response
from sqlalchemy import select
from sqlalchemy.orm import selectinload

from larkline.availability.feed_router import FEED_TOKEN_PURPOSE
from larkline.booking_pages.client_pages import LinkedAppointment
from larkline.bookings.calendar_files import build_client_calendar, build_owner_calendar
from larkline.bookings.formatting import describe_location_with_link
from larkline.core.errors import NotFoundError
from larkline.core.signed_ids import verify_signed_id
from larkline.models.availability import AppointmentFeed
from larkline.models.bookings import Appointment, AppointmentStatus
from larkline.models.workspaces import Workspace
from larkline.runtime.dependencies import CurrentRuntime, DatabaseSession, Now
from larkline.workspaces.scoping import get_public_record

FEED_PAST_RANGE = timedelta(days=90)

router = APIRouter(prefix="/booking")


def build_google_calendar_url(appointment: Appointment) -> str:
    instants = (appointment.start_at, appointment.end_at)
    parameters = {
        "action": "TEMPLATE",
        "text": f"{appointment.name} with {appointment.workspace.name}",
        "dates": "/".join(f"{instant.astimezone(UTC):%Y%m%dT%H%M%SZ}" for instant in instants),
        "location": describe_location_with_link(appointment),
    }
    return f"https://calendar.google.com/calendar/render?{urlencode(parameters)}"


@router.get("/feeds/{token}.ics")
def download_appointment_feed(
    token: str, session: DatabaseSession, runtime: CurrentRuntime, now: Now
) -> Response:
    feed_id = verify_signed_id(runtime.settings, FEED_TOKEN_PURPOSE, token)
    feed = get_public_record(session, AppointmentFeed, feed_id)
    appointments = session.scalars(
        select(Appointment)
        .options(selectinload(Appointment.booking_type))
        .where(
            Appointment.workspace_id == feed.workspace_id,
            Appointment.start_at > now - FEED_PAST_RANGE,
            Appointment.booked_at.is_not(None),
            Appointment.status != AppointmentStatus.CANCELLED,
        )
        .order_by(Appointment.start_at)
    ).all()
    workspace = session.get_one(Workspace, feed.workspace_id)
    return _build_calendar_response(build_owner_calendar(workspace, appointments))


@router.get("/{token}/appointment.ics")
def download_appointment(appointment: LinkedAppointment, runtime: CurrentRuntime) -> Response:
    # The file contains the video link, which an unpaid hold must not reveal.
    if appointment.status != AppointmentStatus.BOOKED:
        raise NotFoundError(f"appointment_id={appointment.id} has status={appointment.status}")
    return _build_calendar_response(build_client_calendar(runtime.settings, appointment))


def _build_calendar_response(content: str) -> Response:
    return Response(content, media_type="text/calendar", headers={"Cache-Control": "no-store"})
