"""The page on which a buyer sees the result of an order."""

from datetime import datetime

from fastapi import APIRouter, Response
from fastapi.responses import HTMLResponse, RedirectResponse
from sqlalchemy.orm import Session

from larkline.branding.brand import build_brand
from larkline.branding.pages import render_page
from larkline.checkout.orders import TOKEN_PURPOSE, build_order_url
from larkline.core.errors import AppError
from larkline.core.signed_ids import verify_signed_id
from larkline.courses.links import build_portal_url
from larkline.models.payments import Order, PaymentStatus
from larkline.models.workspaces import Workspace
from larkline.packages.links import build_purchase_url
from larkline.payments.checkouts import CHECKOUT_ERROR_TEXTS, resume_checkout
from larkline.runtime.context import get_settings
from larkline.runtime.dependencies import CurrentRuntime, DatabaseSession, Now
from larkline.runtime.rate_limits import enforce_rate_limit
from larkline.workspaces.scoping import get_public_record

router = APIRouter(prefix="/checkout/orders")


@router.get("/{token}")
def show_order_status(token: str, session: DatabaseSession, now: Now) -> HTMLResponse:
    return _render_status(session, _get_order(session, token), now)


@router.post("/{token}")
def resume_order_checkout(
    token: str, session: DatabaseSession, runtime: CurrentRuntime, now: Now
) -> Response:
    order = _get_order(session, token)
    enforce_rate_limit(runtime, "10 per hour", "order_retry", str(order.id))
    checkout_url = None
    if order.payment is not None:
        try:
            checkout_url = resume_checkout(
                session, runtime.providers.payment_gateway, order.payment, now
            )
        except AppError as error:
            return _render_status(session, order, now, CHECKOUT_ERROR_TEXTS[error.code])
    return RedirectResponse(checkout_url or build_order_url(runtime.settings, order.id), 303)


def _get_order(session: Session, token: str) -> Order:
    order_id = verify_signed_id(get_settings(session), TOKEN_PURPOSE, token)
    return get_public_record(session, Order, order_id)


def _get_state(order: Order, now: datetime) -> str:
    if order.payment is None or order.payment.succeeded_at is not None:
        is_refunded = order.payment is not None and order.payment.status == PaymentStatus.REFUNDED
        return "refunded" if is_refunded else "paid"
    if not order.payment.is_payable(now):
        return "expired"
    return "declined" if order.payment.status == PaymentStatus.FAILED else "processing"


def _render_status(
    session: Session, order: Order, now: datetime, error_text: str | None = None
) -> HTMLResponse:
    settings = get_settings(session)
    return render_page(
        "checkout/order_status.html",
        build_brand(settings, session.get_one(Workspace, order.workspace_id)),
        order=order,
        state=_get_state(order, now),
        purchase_url=build_purchase_url(settings, order.id) if order.package_id else None,
        portal_url=build_portal_url(settings, order.workspace_id) if order.course_id else None,
        error_text=error_text,
    )
