"""Applying what the gateway reports. Every function is idempotent and order-independent.

Locks are taken in the order attempt, calendar, payment, contact.
"""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from larkline.bookings.locking import lock_calendar
from larkline.bookings.settlement import confirm_paid_appointment
from larkline.checkout.course_orders import revoke_refunded_course
from larkline.checkout.order_records import fulfill_order
from larkline.checkout.receipts import queue_receipt, queue_refund_receipt
from larkline.models.events import EventType
from larkline.models.payments import (
    Order,
    Payment,
    PaymentAttempt,
    PaymentPurpose,
    PaymentStatus,
    Refund,
    RefundStatus,
)
from larkline.packages.purchases import revoke_refunded_purchase
from larkline.payments.records import lock_payment, mark_payment_succeeded, record_payment_event
from larkline.payments.refunds import request_refund
from larkline.providers.payments import GatewayStatus


def settle_payment(
    session: Session, payment_ref: str, status: GatewayStatus, now: datetime
) -> None:
    """Apply the status of the attempt payment_ref. An unknown payment_ref is ignored."""
    if status == GatewayStatus.PENDING:
        return
    attempt = session.get(PaymentAttempt, payment_ref, with_for_update=True, populate_existing=True)
    if attempt is None:
        return
    payment = session.get_one(Payment, attempt.payment_id)
    _lock_for_settlement(session, payment, now)
    is_current_attempt = payment.provider_ref == payment_ref
    if status == GatewayStatus.FAILED:
        if is_current_attempt and payment.status == PaymentStatus.PENDING:
            payment.status = PaymentStatus.FAILED
    elif payment.succeeded_at is None:
        payment.provider_ref = payment_ref
        mark_payment_succeeded(session, payment, now)
        queue_receipt(session, payment, now)
        _fulfill_payment(session, payment, now)
    elif not is_current_attempt:
        _refund_second_charge(session, payment, attempt, now)


def settle_refund(session: Session, refund: Refund, status: GatewayStatus, now: datetime) -> None:
    """Apply the status of refund.provider_ref."""
    reported_ref = refund.provider_ref
    payment = session.get_one(Payment, refund.payment_id)
    _lock_for_settlement(session, payment, now)
    refund = session.get_one(Refund, refund.id)
    if status == GatewayStatus.PENDING or refund.status == RefundStatus.SUCCEEDED:
        return
    if status == GatewayStatus.FAILED:
        # A retry has a new reference, to which the failure of the old one does not apply.
        if refund.provider_ref == reported_ref:
            refund.status = RefundStatus.FAILED
        return
    refund.status = RefundStatus.SUCCEEDED
    refund.succeeded_at = now
    payment.refunded_minor += refund.amount_minor
    if payment.refunded_minor == payment.amount_minor:
        payment.status = PaymentStatus.REFUNDED
        revoke_refunded_purchase(session, payment.id, now)
        revoke_refunded_course(session, payment, now)
    record_payment_event(session, payment, EventType.PAYMENT_REFUNDED, refund.amount_minor, now)
    if not payment.is_paid_elsewhere:
        queue_refund_receipt(session, payment, refund, now)


def _lock_for_settlement(session: Session, payment: Payment, now: datetime) -> None:
    # Booking and cancelling lock payments and package credits while they hold the calendar.
    lock_calendar(session, payment.workspace_id, now)
    lock_payment(session, payment)


def _fulfill_payment(session: Session, payment: Payment, now: datetime) -> None:
    if payment.purpose == PaymentPurpose.BOOKING:
        confirm_paid_appointment(session, payment, now)
    # Purging a contact deletes its orders.
    elif order := session.scalar(select(Order).where(Order.payment_id == payment.id)):
        fulfill_order(session, order, now)
        if payment.purpose == PaymentPurpose.COURSE and order.course_id is None:
            # The course was deleted during the checkout.
            request_refund(session, payment, payment.amount_minor, now)


def _refund_second_charge(
    session: Session, payment: Payment, attempt: PaymentAttempt, now: datetime
) -> None:
    """Record a second successful attempt of payment as a payment of its own, and return it."""
    duplicate = Payment(
        workspace_id=payment.workspace_id,
        contact_id=payment.contact_id,
        purpose=payment.purpose,
        description=payment.description,
        amount_minor=payment.amount_minor,
        currency=payment.currency,
        status=PaymentStatus.SUCCEEDED,
        provider_ref=attempt.provider_ref,
        return_url=payment.return_url,
        created_at=now,
        succeeded_at=now,
    )
    session.add(duplicate)
    session.flush()
    attempt.payment_id = duplicate.id
    request_refund(session, duplicate, duplicate.amount_minor, now)
