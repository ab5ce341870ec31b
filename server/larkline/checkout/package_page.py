"""The public page that sells a package."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Response
from fastapi.responses import HTMLResponse, RedirectResponse
from pydantic import BaseModel, ValidationError
from sqlalchemy.orm import Session

from larkline.branding.brand import build_brand
from larkline.branding.pages import render_page
from larkline.checkout.orders import ORDER_ERROR_TEXTS, Buyer, Offer, place_order
from larkline.core.errors import AppError, NotFoundError
from larkline.coupons.quotes import COUPON_ERROR_TEXTS
from larkline.models.packages import Package
from larkline.models.workspaces import Workspace
from larkline.packages.links import build_package_url
from larkline.payments.checkouts import can_take_payments
from larkline.runtime.context import Runtime
from larkline.runtime.dependencies import CurrentRuntime, DatabaseSession, Now
from larkline.runtime.rate_limits import ClientAddress, enforce_rate_limit

FIELD_ERROR_TEXTS = {
    "name": "Enter your name.",
    "email": "Enter an email address, such as name@example.com.",
    "coupon_code": COUPON_ERROR_TEXTS["coupon_not_found"],
}

router = APIRouter(prefix="/packages/{package_id}/buy")


class BuyerForm(BaseModel):
    """What the buyer typed. It is shown again if it is not a valid Buyer."""

    name: str = ""
    email: str = ""
    coupon_code: str = ""


@router.get("")
def show_package_page(
    package_id: UUID, session: DatabaseSession, runtime: CurrentRuntime
) -> HTMLResponse:
    workspace, package = _get_package(session, package_id)
    return _render_package(runtime, workspace, package, BuyerForm(), errors={})


@router.post("")
def buy_package(
    package_id: UUID,
    form: Annotated[BuyerForm, Form()],
    session: DatabaseSession,
    runtime: CurrentRuntime,
    client_address: ClientAddress,
    now: Now,
) -> Response:
    workspace, package = _get_package(session, package_id)
    enforce_rate_limit(runtime, "20 per hour", "order", str(workspace.id), client_address)
    offer = Offer(
        name=package.name,
        price_minor=package.price_minor,
        offer_url=build_package_url(runtime.settings, package.id),
        package=package,
    )
    try:
        buyer = Buyer.model_validate(form)
        url = place_order(session, runtime.providers.payment_gateway, workspace, offer, buyer, now)
    except ValidationError as error:
        field_names = [str(detail["loc"][0]) for detail in error.errors()]
        errors = {field_name: FIELD_ERROR_TEXTS[field_name] for field_name in field_names}
    except AppError as error:
        field_name = "coupon_code" if error.code in COUPON_ERROR_TEXTS else "form"
        errors = {field_name: ORDER_ERROR_TEXTS[error.code]}
    else:
        return RedirectResponse(url, status_code=303)
    return _render_package(runtime, workspace, package, form, errors)


def _get_package(session: Session, package_id: UUID) -> tuple[Workspace, Package]:
    package = session.get(Package, package_id)
    if package is None:
        raise NotFoundError(f"Package id={package_id} does not exist")
    return session.get_one(Workspace, package.workspace_id), package


def _render_package(
    runtime: Runtime,
    workspace: Workspace,
    package: Package,
    form: BuyerForm,
    errors: dict[str, str],
) -> HTMLResponse:
    unavailable_text = None
    if not package.is_on_sale:
        unavailable_text = ORDER_ERROR_TEXTS["package_not_on_sale"]
    elif not can_take_payments(runtime.providers.payment_gateway, workspace):
        unavailable_text = ORDER_ERROR_TEXTS["payments_not_connected"]
    return render_page(
        "checkout/package.html",
        build_brand(runtime.settings, workspace),
        status_code=422 if errors else 200,
        package=package,
        currency=workspace.currency,
        unavailable_text=unavailable_text,
        form=form,
        errors=errors,
    )
