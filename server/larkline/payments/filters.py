from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import aliased

from larkline.models.payments import Payment, PaymentStatus, Refund, RefundStatus
from larkline.payments.schemas import PaymentFilter

_other_refund = aliased(Refund)
_covered_minor = (
    select(func.coalesce(func.sum(_other_refund.amount_minor), 0))
    .where(_other_refund.payment_id == Payment.id, _other_refund.status != RefundStatus.FAILED)
    .correlate(Payment)
    .scalar_subquery()
)

# A failed refund needs no attention once other refunds have returned the money.
HAS_RETRYABLE_REFUND = Payment.refunds.any(
    (Refund.status == RefundStatus.FAILED)
    & (Refund.amount_minor <= Payment.amount_minor - _covered_minor)
)

FILTER_CONDITIONS: dict[PaymentFilter, ColumnElement[bool]] = {
    PaymentFilter.PAID: Payment.status == PaymentStatus.SUCCEEDED,
    PaymentFilter.UNPAID: Payment.succeeded_at.is_(None),
    PaymentFilter.REFUNDED: Payment.refunded_minor > 0,
    PaymentFilter.REFUND_FAILED: HAS_RETRYABLE_REFUND,
}
