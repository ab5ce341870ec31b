"""The page on which a client picks a slot. Its script posts to bookings.public_router."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response
from fastapi.responses import RedirectResponse

from larkline.booking_pages.slot_picker import build_slot_picker
from larkline.booking_pages.texts import TEXT_BY_ERROR_CODE, describe_change_policy
from larkline.bookings.visitor_details import find_intake_form
from larkline.branding.brand import build_brand
from larkline.branding.pages import render_page
from larkline.forms.fields import parse_fields
from larkline.models.availability import BookingType
from larkline.models.workspaces import Workspace
from larkline.packages.links import build_purchase_url, get_purchase_by_token
from larkline.payments.checkouts import can_take_payments
from larkline.runtime.dependencies import CurrentRuntime, DatabaseSession, Now
from larkline.workspaces.scoping import get_public_record

router = APIRouter()


@router.get("/book/{booking_type_id}")
def show_booking_page(
    booking_type_id: UUID,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    now: Now,
    package_token: Annotated[str, Query(alias="package")] = "",
    referrer: Annotated[str, Query(alias="ref")] = "",
) -> Response:
    booking_type = get_public_record(session, BookingType, booking_type_id)
    workspace = session.get_one(Workspace, booking_type.workspace_id)
    brand = build_brand(runtime.settings, workspace)

    def render_unavailable(reason: str, status_code: int = 200) -> Response:
        return render_page(
            "booking_pages/unavailable.html",
            brand,
            status_code=status_code,
            booking_type=booking_type,
            reason=reason,
        )

    if booking_type.archived_at is not None:
        return render_unavailable("archived", 404)
    purchase = get_purchase_by_token(session, package_token) if package_token else None
    if purchase and (purchase.booking_type_id != booking_type.id or not purchase.remaining_count):
        return RedirectResponse(build_purchase_url(runtime.settings, purchase.id), 303)
    is_paid = booking_type.price_minor > 0 and purchase is None
    if is_paid and not can_take_payments(runtime.providers.payment_gateway, workspace):
        return render_unavailable("payments_not_connected")
    picker = build_slot_picker(session, workspace, booking_type, now)
    if picker is None:
        return render_unavailable("fully_booked")

    form = find_intake_form(session, booking_type)
    return render_page(
        "booking_pages/book.html",
        brand,
        workspace=workspace,
        booking_type=booking_type,
        picker=picker,
        fields=parse_fields(form) if form else [],
        is_paid=is_paid,
        purchase=purchase,
        package_token=package_token,
        referrer_page_id=_parse_referrer(referrer),
        policy_text=describe_change_policy(booking_type, is_paid=is_paid),
        error_texts=TEXT_BY_ERROR_CODE,
    )


def _parse_referrer(text: str) -> UUID | None:
    """A damaged tracking parameter must not stop a booking."""
    try:
        return UUID(text)
    except ValueError:
        return None
