"""Opening, retrying and closing the hosted checkout of a payment."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from urllib.parse import urljoin
from uuid import UUID

import structlog
from sqlalchemy.orm import Session

from larkline.core.errors import ConflictError, ServiceUnavailableError
from larkline.models.payments import Payment, PaymentAttempt, PaymentPurpose, PaymentStatus
from larkline.models.workspaces import Workspace
from larkline.payments.records import generate_provider_ref, lock_payment
from larkline.providers.payments import CheckoutRequest, GatewayError, PaymentGateway

logger = structlog.get_logger()

SYNC_INTERVAL = timedelta(minutes=1)

# What a buyer reads on a public page for each error code.
CHECKOUT_ERROR_TEXTS = {
    "payments_not_connected": "Online payment isn’t available yet. Please get in touch to pay.",
    "checkout_unavailable": "We couldn’t open the payment page. You weren’t charged. Try again.",
}


@dataclass(frozen=True)
class Checkout:
    request: CheckoutRequest
    url: str
    return_url: str
    expires_at: datetime


def can_take_payments(gateway: PaymentGateway | None, workspace: Workspace) -> bool:
    return gateway is not None and workspace.payment_account_id is not None


def create_checkout(
    gateway: PaymentGateway | None,
    workspace: Workspace,
    now: datetime,
    *,
    amount_minor: int,
    description: str,
    return_url: str,
    expires_at: datetime,
) -> Checkout:
    """Ask gateway for a checkout. Nothing is written, so call this before taking any lock.

    return_url must be an absolute URL on this server.
    """
    if gateway is None or workspace.payment_account_id is None:
        raise ConflictError(
            "payments_not_connected", f"workspace_id={workspace.id} has no payment account"
        )
    payment_ref = generate_provider_ref()
    request = CheckoutRequest(
        payment_ref=payment_ref,
        account_id=workspace.payment_account_id,
        amount_minor=amount_minor,
        currency=workspace.currency,
        description=description,
        seller_name=workspace.name,
        brand_color=workspace.brand_color,
        # That route settles the payment, so return_url never waits for the webhook.
        return_url=urljoin(return_url, f"/checkout/return/{payment_ref}"),
        lifetime=expires_at - now,
    )
    try:
        return Checkout(request, gateway.create_checkout(request), return_url, expires_at)
    except GatewayError as error:
        logger.warning("checkout_not_created", workspace_id=str(workspace.id), error=str(error))
        raise ServiceUnavailableError(
            "checkout_unavailable", "The payment gateway did not create a checkout"
        ) from error


def record_pending_payment(
    session: Session,
    workspace: Workspace,
    checkout: Checkout,
    now: datetime,
    *,
    contact_id: UUID,
    purpose: PaymentPurpose,
) -> Payment:
    payment = Payment(
        workspace_id=workspace.id,
        contact_id=contact_id,
        purpose=purpose,
        description=checkout.request.description,
        amount_minor=checkout.request.amount_minor,
        currency=checkout.request.currency,
        status=PaymentStatus.PENDING,
        return_url=checkout.return_url,
        expires_at=checkout.expires_at,
        created_at=now,
    )
    session.add(payment)
    session.flush()
    _add_attempt(session, payment, checkout, now)
    return payment


def resume_checkout(
    session: Session, gateway: PaymentGateway | None, payment: Payment, now: datetime
) -> str | None:
    """Return the URL at which payment can be paid, or None if it is paid or has expired.

    After a declined card this asks gateway for another checkout with the same expiry, so the
    caller must hold no lock.
    """
    if _can_retry(payment, now):
        assert payment.return_url is not None and payment.expires_at is not None
        checkout = create_checkout(
            gateway,
            session.get_one(Workspace, payment.workspace_id),
            now,
            amount_minor=payment.amount_minor,
            description=payment.description,
            return_url=payment.return_url,
            expires_at=payment.expires_at,
        )
        lock_payment(session, payment)
        # A concurrent retry or webhook may have changed payment during the gateway call.
        if _can_retry(payment, now):
            _add_attempt(session, payment, checkout, now)
    return payment.checkout_url if payment.is_payable(now) else None


def close_checkout(session: Session, payment: Payment, now: datetime) -> None:
    """Expire an unpaid checkout now. That releases its coupon use, and the worker cancels it."""
    lock_payment(session, payment)
    if payment.is_payable(now):
        payment.expires_at = payment.next_sync_at = now


def _can_retry(payment: Payment, now: datetime) -> bool:
    return payment.status == PaymentStatus.FAILED and payment.is_payable(now)


def _add_attempt(session: Session, payment: Payment, checkout: Checkout, now: datetime) -> None:
    payment.status = PaymentStatus.PENDING
    payment.provider_ref = checkout.request.payment_ref
    payment.checkout_url = checkout.url
    payment.next_sync_at = now + SYNC_INTERVAL
    session.add(PaymentAttempt(provider_ref=payment.provider_ref, payment_id=payment.id))
