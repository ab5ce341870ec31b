from datetime import datetime
from uuid import UUID

import structlog
from sqlalchemy import select
from sqlalchemy.orm import Session, defer

from larkline.messaging.delivery import deliver_messages
from larkline.messaging.leases import (
    claim_messages,
    fail_expired_leases,
    record_acceptance,
    record_refusal,
)
from larkline.messaging.sender_slots import try_acquire_marketing_slot
from larkline.models.messaging import Message, MessagePriority
from larkline.providers.receipts import DeliveryResult, Receipt
from larkline.runtime.context import Runtime
from larkline.runtime.jobs import PeriodicJob

logger = structlog.get_logger()


def send_due_messages(runtime: Runtime) -> None:
    """Empty the outbox. Due transactional messages go before each marketing batch."""
    while send_batch(runtime, MessagePriority.TRANSACTIONAL) or _send_marketing_batch(runtime):
        pass


def send_batch(runtime: Runtime, priority: MessagePriority) -> int:
    """Claim, commit, send and record, so that no row is locked during a provider call.

    Returns the number of claimed messages.
    """
    clock = runtime.providers.clock
    with runtime.session_factory.begin() as session:
        messages = claim_messages(session, priority, clock.get_time())
    if messages:
        results = deliver_messages(runtime, messages)
        with runtime.session_factory.begin() as session:
            _record_results(session, results, clock.get_time())
    return len(messages)


def _send_marketing_batch(runtime: Runtime) -> int:
    with try_acquire_marketing_slot(runtime.engine) as has_slot:
        return send_batch(runtime, MessagePriority.MARKETING) if has_slot else 0


def _record_results(session: Session, results: dict[UUID, DeliveryResult], now: datetime) -> None:
    messages = session.scalars(
        select(Message)
        .where(Message.id.in_(results))
        .options(defer(Message.body), defer(Message.html_body))
        .with_for_update()
    ).all()
    for message in messages:
        result = results[message.id]
        if isinstance(result, Receipt):
            record_acceptance(message, result)
        else:
            logger.warning("message_not_sent", message_id=str(message.id), error_code=result.code)
            record_refusal(session, message, result, now)


def fail_interrupted_messages(runtime: Runtime) -> None:
    with runtime.session_factory.begin() as session:
        fail_expired_leases(session, runtime.providers.clock.get_time())


PERIODIC_JOBS = [
    PeriodicJob(send_due_messages, interval_seconds=1),
    PeriodicJob(fail_interrupted_messages, interval_seconds=60),
]
