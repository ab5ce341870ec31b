"""The routes that the payment gateway calls, or sends the buyer to."""

from typing import Annotated

import structlog
from fastapi import APIRouter, Depends, Header, Request
from fastapi.responses import RedirectResponse
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from larkline.checkout.settlement import settle_payment, settle_refund
from larkline.core.errors import NotFoundError, UnauthorizedError
from larkline.models.payments import Payment, PaymentAttempt, PaymentWebhookEvent, Refund
from larkline.payments.dependencies import ConfiguredGateway
from larkline.providers.payments import GatewayError, InvalidWebhookError
from larkline.runtime.dependencies import DatabaseSession, Now

logger = structlog.get_logger()

router = APIRouter()


async def read_raw_body(request: Request) -> bytes:
    return await request.body()


@router.post("/webhooks/payments")
def receive_payment_webhook(
    body: Annotated[bytes, Depends(read_raw_body)],
    gateway: ConfiguredGateway,
    session: DatabaseSession,
    now: Now,
    signature: Annotated[str, Header(alias="X-Webhook-Signature-512")] = "",
) -> None:
    try:
        event = gateway.parse_webhook(body, signature)
    except InvalidWebhookError as error:
        raise UnauthorizedError("invalid_webhook", str(error)) from error
    if event is None:
        return
    inserted_id = session.scalar(
        insert(PaymentWebhookEvent)
        .values(event_id=event.event_id, received_at=now)
        .on_conflict_do_nothing()
        .returning(PaymentWebhookEvent.event_id)
    )
    if inserted_id is None:
        return
    if event.subject == "payment":
        settle_payment(session, event.provider_ref, event.status, now)
    elif refund := session.scalar(select(Refund).where(Refund.provider_ref == event.provider_ref)):
        settle_refund(session, refund, event.status, now)


@router.get("/checkout/return/{payment_ref}")
def return_from_checkout(
    payment_ref: str, gateway: ConfiguredGateway, session: DatabaseSession, now: Now
) -> RedirectResponse:
    """Ask the gateway for the result. The query string that it appends is not trusted."""
    payment = session.scalar(
        select(Payment).join(PaymentAttempt).where(PaymentAttempt.provider_ref == payment_ref)
    )
    if payment is None or payment.return_url is None:
        raise NotFoundError("payment_ref does not name a checkout")
    if payment.succeeded_at is None:
        try:
            settle_payment(session, payment_ref, gateway.fetch_payment_status(payment_ref), now)
        except GatewayError as error:
            # The webhook or the reconcile job settles it.
            logger.warning("payment_not_synced", payment_id=str(payment.id), error=str(error))
    return RedirectResponse(payment.return_url, status_code=303)
