from uuid import UUID

from fastapi import APIRouter

from larkline.availability.booking_types import get_public_booking_type
from larkline.bookings.links import build_manage_url
from larkline.bookings.public_booking import book_as_visitor
from larkline.bookings.schemas import AppointmentFields, PublicAppointment, PublicBookingRequest
from larkline.payments.checkouts import resume_checkout
from larkline.runtime.dependencies import CurrentRuntime, DatabaseSession, Now
from larkline.runtime.rate_limits import ClientAddress

router = APIRouter()


@router.post("/public/booking-types/{booking_type_id}/appointments", status_code=201)
def create_public_appointment(
    booking_type_id: UUID,
    body: PublicBookingRequest,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    client_address: ClientAddress,
    now: Now,
) -> PublicAppointment:
    """Book a slot, or hold it while the visitor pays. Repeating the request resumes the hold."""
    workspace, booking_type = get_public_booking_type(session, booking_type_id)
    appointment = book_as_visitor(
        session, runtime, workspace, booking_type, body, client_address, now
    )
    payment, gateway = appointment.payment, runtime.providers.payment_gateway
    return PublicAppointment(
        **dict(AppointmentFields.model_validate(appointment)),
        manage_url=build_manage_url(runtime.settings, appointment.id),
        checkout_url=resume_checkout(session, gateway, payment, now) if payment else None,
    )
