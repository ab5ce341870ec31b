"""What a visitor enters about herself: name, addresses, time zone and intake answers."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.orm import Session

from larkline.bookings.schemas import PublicBookingRequest
from larkline.contacts.matching import match_or_create_contact
from larkline.core.addresses import normalize_phone_number
from larkline.core.errors import InvalidInputError
from larkline.forms.answers import Answers, validate_answers
from larkline.forms.fields import parse_fields
from larkline.forms.submissions import submit_form
from larkline.models.availability import BookingType, LocationType
from larkline.models.bookings import Appointment
from larkline.models.contacts import Contact
from larkline.models.forms import Form
from larkline.models.workspaces import Workspace

CONTACT_SOURCE = "Booking page"


@dataclass(frozen=True)
class VisitorDetails:
    request: PublicBookingRequest
    phone: str | None
    time_zone: str
    form: Form | None
    answers: Answers


def find_intake_form(session: Session, booking_type: BookingType) -> Form | None:
    form = session.get(Form, booking_type.form_id) if booking_type.form_id else None
    return form if form and form.deleted_at is None else None


def validate_visitor_details(
    session: Session, workspace: Workspace, booking_type: BookingType, request: PublicBookingRequest
) -> VisitorDetails:
    phone = normalize_phone_number(request.phone or "", workspace.country)
    needs_phone = request.sms_consent or booking_type.location_type == LocationType.PHONE
    if phone is None and (request.phone or needs_phone):
        raise InvalidInputError(
            "invalid_phone", "phone is missing or is not a phone number", {"phone": "invalid_phone"}
        )
    form = find_intake_form(session, booking_type)
    fields = parse_fields(form) if form else []
    return VisitorDetails(
        request=request,
        phone=phone,
        time_zone=request.time_zone or workspace.time_zone,
        form=form,
        answers=validate_answers(fields, request.answers or {}, workspace.country),
    )


def save_visitor_details(
    session: Session,
    appointment: Appointment,
    details: VisitorDetails,
    known_contact: Contact | None,
    now: datetime,
) -> None:
    """Insert appointment with its contact and form entry."""
    request = details.request
    contact = known_contact or match_or_create_contact(
        session,
        appointment.workspace_id,
        now,
        source=CONTACT_SOURCE,
        email=request.email,
        phone=details.phone,
        first_name=request.first_name,
        last_name=request.last_name or None,
    )
    appointment.contact_id = contact.id
    appointment.client_first_name = request.first_name
    appointment.client_name = f"{request.first_name} {request.last_name or ''}".strip()
    appointment.client_phone = details.phone
    appointment.client_time_zone = details.time_zone
    appointment.sms_consent = request.sms_consent
    appointment.referrer_page_id = request.referrer_page_id
    if details.form:
        appointment.form_entry = submit_form(
            session, details.form, contact, details.answers, now, source=appointment.name
        )
    session.add(appointment)
    session.flush()
