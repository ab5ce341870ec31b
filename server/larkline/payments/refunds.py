"""Requests for refunds. The worker submits them, so callers may hold locks."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from larkline.core.errors import ConflictError
from larkline.models.payments import Payment, Refund, RefundStatus
from larkline.payments.records import generate_provider_ref, lock_payment


def request_refund(
    session: Session,
    payment: Payment,
    amount_minor: int,
    now: datetime,
    *,
    refund_id: UUID | None = None,
) -> Refund:
    """Write a pending refund. amount_minor must be in [1, payment.refundable_minor]."""
    lock_payment(session, payment)
    refund = Refund(
        id=refund_id or uuid4(),
        workspace_id=payment.workspace_id,
        amount_minor=amount_minor,
        created_at=now,
    )
    _queue_refund(payment, refund, now)
    payment.refunds.append(refund)
    session.flush()
    return refund


def retry_failed_refund(session: Session, payment: Payment, refund: Refund, now: datetime) -> None:
    """Queue refund again. Nothing changes unless it has failed."""
    lock_payment(session, payment)
    if refund.status == RefundStatus.FAILED:
        _queue_refund(payment, refund, now)


def _queue_refund(payment: Payment, refund: Refund, now: datetime) -> None:
    if not 0 < refund.amount_minor <= payment.refundable_minor:
        raise ConflictError(
            "refund_exceeds_payment",
            f"amount_minor={refund.amount_minor} is not in [1, {payment.refundable_minor}]",
            {"amountMinor": "refund_exceeds_payment"},
        )
    refund.status = RefundStatus.PENDING
    # A retry needs a new reference, because the gateway would repeat the old one's failure.
    refund.provider_ref = None if payment.is_paid_elsewhere else generate_provider_ref()
    refund.next_sync_at = now
