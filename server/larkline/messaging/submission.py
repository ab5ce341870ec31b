"""Leases, commits, sends and records, so that no row is locked during a provider call."""

from collections.abc import Callable, Mapping, Sequence
from datetime import datetime
from uuid import UUID

import structlog
from sqlalchemy import select
from sqlalchemy.orm import Session, defer

from larkline.messaging.consent import find_consent_errors
from larkline.messaging.leases import (
    lease_messages,
    match_reservations,
    record_acceptance,
    record_refusal,
)
from larkline.models.messaging import Message
from larkline.providers.receipts import DeliveryResult, Receipt
from larkline.runtime.context import Runtime

logger = structlog.get_logger()


def submit_in_groups(
    runtime: Runtime,
    reserved: Sequence[Message],
    group_size: int,
    send_group: Callable[[Sequence[Message]], list[DeliveryResult]],
) -> None:
    """Send the messages of one workspace. A killed worker loses the results of one group."""
    clock = runtime.providers.clock
    for start_index in range(0, len(reserved), group_size):
        candidates = reserved[start_index : start_index + group_size]
        with runtime.session_factory.begin() as session:
            group = _lease_allowed_messages(session, candidates, clock.get_time())
        if group:
            results = dict(zip((message.id for message in group), send_group(group), strict=True))
            with runtime.session_factory.begin() as session:
                _record_results(session, group, results, clock.get_time())


def _lease_allowed_messages(
    session: Session, reserved: Sequence[Message], now: datetime
) -> list[Message]:
    leased = lease_messages(session, reserved, now)
    if errors := find_consent_errors(session, reserved[0].workspace_id, leased):
        _record_results(session, leased, errors, now)
    return [message for message in leased if message.id not in errors]


def _record_results(
    session: Session,
    leased: Sequence[Message],
    results: Mapping[UUID, DeliveryResult],
    now: datetime,
) -> None:
    messages = session.scalars(
        select(Message)
        .where(Message.id.in_(results), match_reservations(leased))
        .options(defer(Message.body), defer(Message.html_body))
        .order_by(Message.id)
        .with_for_update()
    ).all()
    for message in messages:
        result = results[message.id]
        if isinstance(result, Receipt):
            record_acceptance(message, result)
        else:
            logger.warning("message_not_sent", message_id=str(message.id), error_code=result.code)
            record_refusal(session, message, result, now)
