"""Leases, commits, sends and records, so that no row is locked during a provider call."""

from collections.abc import Callable, Mapping, Sequence
from datetime import datetime
from uuid import UUID

import structlog
from sqlalchemy import select
from sqlalchemy.orm import Session

from larkline.messaging.consent import find_consent_errors
from larkline.messaging.leases import (
    lease_messages,
    match_reservations,
    record_acceptances,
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
    group: list[Message] = []
    for start_index in range(0, len(reserved) + group_size, group_size):
        results = send_group(group) if group else []
        result_by_id = dict(zip((message.id for message in group), results, strict=True))
        candidates = reserved[start_index : start_index + group_size]
        # One commit records a group and leases the next.
        with runtime.session_factory.begin() as session:
            now = clock.get_time()
            _record_results(session, group, result_by_id, now)
            group = _lease_allowed_messages(session, candidates, now) if candidates else []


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
    receipts = {key: result for key, result in results.items() if isinstance(result, Receipt)}
    errors = {key: result for key, result in results.items() if not isinstance(result, Receipt)}
    if receipts:
        record_acceptances(session, leased, receipts)
    if not errors:
        return
    refused_messages = session.scalars(
        select(Message)
        .where(Message.id.in_(errors), match_reservations(leased))
        .order_by(Message.id)
        .with_for_update()
    ).all()
    for message in refused_messages:
        error = errors[message.id]
        logger.warning("message_not_sent", message_id=str(message.id), error_code=error.code)
        record_refusal(session, message, error, now)
