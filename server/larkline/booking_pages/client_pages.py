"""What the pages behind an appointment's private link share."""

from typing import Annotated
from urllib.parse import urlsplit

from fastapi import Depends
from fastapi.responses import HTMLResponse, RedirectResponse

from larkline.bookings.formatting import describe_location, format_local_date, format_local_time
from larkline.bookings.links import build_manage_url, get_appointment_by_token
from larkline.branding.brand import build_brand
from larkline.branding.pages import render_page
from larkline.core.settings import Settings
from larkline.models.bookings import Appointment
from larkline.runtime.dependencies import DatabaseSession


def load_linked_appointment(token: str, session: DatabaseSession) -> Appointment:
    return get_appointment_by_token(session, token)


LinkedAppointment = Annotated[Appointment, Depends(load_linked_appointment)]


def render_client_page(
    template_name: str,
    settings: Settings,
    appointment: Appointment,
    status_code: int = 200,
    /,
    **context: object,
) -> HTMLResponse:
    time_zone = appointment.client_time_zone
    return render_page(
        template_name,
        build_brand(settings, appointment.workspace),
        status_code=status_code,
        appointment=appointment,
        manage_path=_build_manage_path(settings, appointment),
        date_text=format_local_date(appointment.start_at, time_zone),
        time_text=format_local_time(appointment.start_at, time_zone),
        location_text=describe_location(appointment),
        **context,
    )


def redirect_to_appointment(settings: Settings, appointment: Appointment) -> RedirectResponse:
    return RedirectResponse(_build_manage_path(settings, appointment), 303)


def _build_manage_path(settings: Settings, appointment: Appointment) -> str:
    return urlsplit(build_manage_url(settings, appointment.id)).path
