from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import aliased

from larkline.models.payments import Payment, PaymentStatus, Refund, RefundStatus
from larkline.payments.schemas import PaymentFilter

_payment, _other_refund = aliased(Payment), aliased(Refund)
_covered_minor = (
    select(func.coalesce(func.sum(_other_refund.amount_minor), 0))
    .where(_other_refund.payment_id == _payment.id, _other_refund.status != RefundStatus.FAILED)
    .scalar_subquery()
)
# A failed refund needs no attention once other refunds have returned the money. The subquery is
# uncorrelated, so that PostgreSQL starts from the few failed refunds and not from every payment.
HAS_RETRYABLE_REFUND = Payment.id.in_(
    select(Refund.payment_id)
    .join(_payment)
    .where(
        Refund.status == RefundStatus.FAILED,
        Refund.amount_minor <= _payment.amount_minor - _covered_minor,
    )
)

FILTER_CONDITIONS: dict[PaymentFilter, ColumnElement[bool]] = {
    PaymentFilter.PAID: Payment.status == PaymentStatus.SUCCEEDED,
    PaymentFilter.UNPAID: Payment.succeeded_at.is_(None),
    PaymentFilter.REFUNDED: Payment.refunded_minor > 0,
    PaymentFilter.REFUND_FAILED: HAS_RETRYABLE_REFUND,
}
