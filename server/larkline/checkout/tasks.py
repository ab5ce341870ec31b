"""Polling of the gateway, so that a lost webhook delays a result and never loses it."""

from collections.abc import Iterator
from datetime import timedelta
from typing import TypeVar

import structlog
from sqlalchemy import select, update

from larkline.checkout.settlement import settle_payment, settle_refund
from larkline.models.payments import Payment, Refund
from larkline.payments.checkouts import SYNC_INTERVAL
from larkline.providers.payments import GatewayError, GatewayStatus, RefundRequest
from larkline.runtime.context import Runtime
from larkline.runtime.jobs import PeriodicJob

logger = structlog.get_logger()

MAX_SYNC_INTERVAL = timedelta(hours=1)

RecordT = TypeVar("RecordT", Payment, Refund)


def reconcile_pending_payments(runtime: Runtime) -> None:
    """Fetch the status of open checkouts, and cancel the expired ones."""
    gateway, clock = runtime.providers.payment_gateway, runtime.providers.clock
    if gateway is None:
        return
    for payment in _claim_due_records(runtime, Payment):
        assert payment.provider_ref is not None
        try:
            if payment.is_payable(clock.get_time()):
                status = gateway.fetch_payment_status(payment.provider_ref)
            else:
                status = gateway.cancel_checkout(payment.provider_ref)
        except GatewayError as error:
            logger.warning("payment_not_reconciled", payment_id=str(payment.id), error=str(error))
            continue
        with runtime.session_factory.begin() as session:
            settle_payment(session, payment.provider_ref, status, clock.get_time())


def submit_pending_refunds(runtime: Runtime) -> None:
    for refund in _claim_due_records(runtime, Refund):
        status = _submit_refund(runtime, refund)
        with runtime.session_factory.begin() as session:
            settle_refund(session, refund, status, runtime.providers.clock.get_time())


def _submit_refund(runtime: Runtime, refund: Refund) -> GatewayStatus:
    with runtime.session_factory() as session:
        payment = session.get_one(Payment, refund.payment_id)
    if refund.provider_ref is None or payment.provider_ref is None:
        # The payment was made elsewhere, so the refund is only recorded.
        return GatewayStatus.SUCCEEDED
    gateway = runtime.providers.payment_gateway
    if gateway is None:
        return GatewayStatus.PENDING
    request = RefundRequest(
        refund_ref=refund.provider_ref,
        payment_ref=payment.provider_ref,
        amount_minor=refund.amount_minor,
        currency=payment.currency,
    )
    try:
        return gateway.submit_refund(request)
    except GatewayError as error:
        logger.warning("refund_not_submitted", refund_id=str(refund.id), error=str(error))
        return GatewayStatus.PENDING if error.is_transient else GatewayStatus.FAILED


def _claim_due_records(runtime: Runtime, model: type[RecordT]) -> Iterator[RecordT]:
    """Yield each due pending row after committing its next due time, so no lock is held."""
    while True:
        now = runtime.providers.clock.get_time()
        with runtime.session_factory.begin() as session:
            record = session.scalar(
                select(model)
                .where(model.status == "pending", model.next_sync_at <= now)
                .order_by(model.next_sync_at)
                .limit(1)
                .with_for_update(skip_locked=True)
            )
            if record is None:
                return
            delay = min(max((now - record.created_at) / 10, SYNC_INTERVAL), MAX_SYNC_INTERVAL)
            # A bulk statement, because an ORM write would make open apps refetch.
            session.execute(
                update(model).where(model.id == record.id).values(next_sync_at=now + delay)
            )
        yield record


PERIODIC_JOBS = [
    PeriodicJob(reconcile_pending_payments, interval_seconds=15),
    PeriodicJob(submit_pending_refunds, interval_seconds=2),
]
