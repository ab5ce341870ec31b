"""The public page that sells a package."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Response
from fastapi.responses import HTMLResponse, RedirectResponse
from sqlalchemy.orm import Session

from larkline.branding.brand import build_brand
from larkline.branding.pages import render_page
from larkline.checkout.buyer_form import BuyerForm, submit_buyer_form
from larkline.checkout.orders import ORDER_ERROR_TEXTS, Offer
from larkline.models.packages import Package
from larkline.models.workspaces import Workspace
from larkline.packages.links import build_package_url
from larkline.payments.checkouts import can_take_payments
from larkline.runtime.context import Runtime
from larkline.runtime.dependencies import CurrentRuntime, DatabaseSession, Now
from larkline.runtime.rate_limits import ClientAddress
from larkline.workspaces.scoping import get_public_record

router = APIRouter(prefix="/packages/{package_id}/buy")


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
    offer = Offer(
        name=package.name,
        price_minor=package.price_minor,
        offer_url=build_package_url(runtime.settings, package.id),
        package=package,
    )
    result = submit_buyer_form(session, runtime, workspace, offer, form, client_address, now)
    if result.redirect_url is not None:
        return RedirectResponse(result.redirect_url, status_code=303)
    return _render_package(runtime, workspace, package, form, result.errors)


def _get_package(session: Session, package_id: UUID) -> tuple[Workspace, Package]:
    package = get_public_record(session, Package, package_id)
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
        workspace=workspace,
        price_minor=package.price_minor,
        unavailable_text=unavailable_text,
        form=form,
        errors=errors,
    )
