"""A visitor's booking: validate, open the checkout, then lock, check again and write."""

from datetime import datetime
from uuid import uuid4

from sqlalchemy.orm import Session

from larkline.availability.slots import is_slot_available
from larkline.bookings.checks import SlotUnavailableError
from larkline.bookings.creation import (
    build_appointment,
    confirm_appointment,
    create_appointment_checkout,
    start_hold,
)
from larkline.bookings.holds import HOLD_DURATION
from larkline.bookings.locking import lock_calendar
from larkline.bookings.notifications import notify_owners_of_booking
from larkline.bookings.schemas import PublicBookingRequest
from larkline.bookings.visitor_details import save_visitor_details, validate_visitor_details
from larkline.bookings.visitor_limits import (
    enforce_attempt_rate,
    enforce_booking_rate,
    enforce_hold_limits,
    find_resumable_hold,
)
from larkline.core.cryptography import hash_secret
from larkline.coupons.quotes import quote_price
from larkline.coupons.redemptions import redeem_coupon
from larkline.models.availability import BookingType
from larkline.models.bookings import Appointment
from larkline.models.workspaces import Workspace
from larkline.packages.credits import consume_credit
from larkline.packages.links import get_purchase_by_token
from larkline.runtime.context import Runtime


def book_as_visitor(
    session: Session,
    runtime: Runtime,
    workspace: Workspace,
    booking_type: BookingType,
    request: PublicBookingRequest,
    client_address: str,
    now: datetime,
) -> Appointment:
    """Return a booked appointment, or a hold with an open checkout if there is a price to pay."""
    visitor_hash = hash_secret(runtime.settings, client_address)
    enforce_attempt_rate(runtime, workspace.id, visitor_hash)
    if hold := find_resumable_hold(session, booking_type, request, visitor_hash, now):
        return hold
    _require_slot(session, workspace, booking_type, request.start_at, now)
    details = validate_visitor_details(session, workspace, booking_type, request)
    purchase = (
        get_purchase_by_token(session, request.package_token) if request.package_token else None
    )
    price_minor = 0 if purchase else booking_type.price_minor
    quote = quote_price(session, workspace, price_minor, request.coupon_code, now)

    appointment = build_appointment(uuid4(), booking_type, request.start_at, now)
    appointment.price_minor = quote.total_minor
    checkout = None
    if quote.total_minor > 0:
        enforce_hold_limits(session, workspace.id, request.email, visitor_hash, now)
        checkout = create_appointment_checkout(
            runtime, workspace, appointment, now + HOLD_DURATION, now
        )

    # Other requests, including a double submit, may have committed since the checks above.
    lock_calendar(session, workspace.id, now)
    if hold := find_resumable_hold(session, booking_type, request, visitor_hash, now):
        return hold
    _require_slot(session, workspace, booking_type, request.start_at, now)
    if purchase:
        consume_credit(session, workspace.id, purchase.id, booking_type.id)
        appointment.package_purchase_id = purchase.id
    save_visitor_details(session, appointment, details, purchase.contact if purchase else None, now)
    if checkout:
        enforce_hold_limits(session, workspace.id, request.email, visitor_hash, now)
        appointment.visitor_hash = visitor_hash
        start_hold(session, appointment, checkout, now)
    else:
        confirm_appointment(session, appointment, now)
        notify_owners_of_booking(session, appointment, now)
    redeem_coupon(session, quote, appointment.payment, now)
    enforce_booking_rate(runtime, workspace.id, visitor_hash)
    return appointment


def _require_slot(
    session: Session,
    workspace: Workspace,
    booking_type: BookingType,
    start_at: datetime,
    now: datetime,
) -> None:
    if not is_slot_available(session, workspace, booking_type, start_at, now):
        raise SlotUnavailableError(start_at)
