"""The hosted payment page of FakePaymentGateway."""

from typing import Annotated

from fastapi import APIRouter, Depends, Form
from fastapi.responses import HTMLResponse, RedirectResponse

from dev.fake_payments import (
    FakeCheckout,
    FakePaymentGateway,
    build_payment_webhook,
    sign_payment_webhook,
)
from dev.store import DevStore
from dev.templating import render_dev_page
from larkline.checkout.gateway_router import receive_payment_webhook
from larkline.core.errors import NotFoundError
from larkline.core.schemas import ApiModel
from larkline.providers.payments import GatewayStatus
from larkline.runtime.dependencies import CurrentRuntime, DatabaseSession, Now

router = APIRouter(prefix="/dev")


def create_gateway(runtime: CurrentRuntime) -> FakePaymentGateway:
    return FakePaymentGateway(DevStore(runtime.settings))


Gateway = Annotated[FakePaymentGateway, Depends(create_gateway)]


def get_checkout(payment_ref: str, gateway: Gateway) -> FakeCheckout:
    checkout = gateway.find_checkout(payment_ref)
    if checkout is None:
        raise NotFoundError(f"payment_ref={payment_ref} has no checkout")
    return checkout


CurrentCheckout = Annotated[FakeCheckout, Depends(get_checkout)]


class RefundStatusChange(ApiModel):
    status: GatewayStatus


@router.get("/checkout/{payment_ref}")
def show_fake_checkout(checkout: CurrentCheckout) -> HTMLResponse:
    return render_dev_page("checkout.html", checkout=checkout)


@router.post("/checkout/{payment_ref}")
def finish_fake_checkout(
    status: Annotated[GatewayStatus, Form()],
    checkout: CurrentCheckout,
    gateway: Gateway,
    session: DatabaseSession,
    now: Now,
) -> RedirectResponse:
    payment_ref = checkout.request.payment_ref
    body = build_payment_webhook(payment_ref, gateway.finish_checkout(payment_ref, status))
    receive_payment_webhook(body, gateway, session, now, sign_payment_webhook(body))
    return RedirectResponse(checkout.request.return_url, status_code=303)


@router.put("/refund-status", status_code=204)
def set_refund_status(body: RefundStatusChange, gateway: Gateway) -> None:
    gateway.set_refund_status(body.status)
