"""State changes of an outbox row: claimed, then sent, retried or failed."""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from larkline.models.messaging import Message, MessageStatus
from larkline.providers.errors import DeliveryError

LEASE_DURATION = timedelta(minutes=5)
RETRY_DELAYS = [timedelta(minutes=1), timedelta(minutes=5), timedelta(minutes=30)]


def claim_next_message(session: Session, now: datetime) -> Message | None:
    message = session.scalar(
        select(Message)
        .where(
            Message.status == MessageStatus.QUEUED,
            Message.next_attempt_at <= now,
            Message.lease_expires_at.is_(None),
        )
        .order_by(Message.priority, Message.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if message is not None:
        message.lease_expires_at = now + LEASE_DURATION
        message.attempt_count += 1
    return message


def record_acceptance(message: Message, provider_id: str | None) -> None:
    message.lease_expires_at = None
    message.provider_id = provider_id
    # A delivery report can arrive before the provider's response.
    if message.status == MessageStatus.QUEUED:
        message.status = MessageStatus.SENT
        message.error_code = None


def record_refusal(message: Message, error: DeliveryError, now: datetime) -> None:
    message.lease_expires_at = None
    message.error_code = error.code
    if error.is_transient and message.attempt_count <= len(RETRY_DELAYS):
        message.next_attempt_at = now + RETRY_DELAYS[message.attempt_count - 1]
    else:
        message.status = MessageStatus.FAILED


def fail_expired_leases(session: Session, now: datetime) -> None:
    """Fail the messages whose worker stopped mid-send. Resending could deliver them twice."""
    messages = session.scalars(
        select(Message)
        .where(Message.status == MessageStatus.QUEUED, Message.lease_expires_at <= now)
        .with_for_update(skip_locked=True)
    )
    for message in messages:
        message.lease_expires_at = None
        message.status = MessageStatus.FAILED
        message.error_code = "delivery_unknown"
