"""State changes of an outbox row: claimed, then sent, retried, skipped or failed."""

from datetime import datetime, timedelta

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from larkline.contacts.opt_outs import add_opt_out
from larkline.messaging.consent import SkippedRecipientError
from larkline.models.contacts import OptOutCause
from larkline.models.messaging import Channel, Message, MessagePriority, MessageStatus
from larkline.providers.errors import DeliveryError
from larkline.providers.receipts import Receipt

LEASE_DURATION = timedelta(minutes=5)
RETRY_DELAYS = [timedelta(minutes=1), timedelta(minutes=5), timedelta(minutes=30)]
# A killed worker leaves at most one batch with an unknown outcome.
BATCH_SIZES = {MessagePriority.TRANSACTIONAL: 10, MessagePriority.MARKETING: 200}


def claim_messages(session: Session, priority: MessagePriority, now: datetime) -> list[Message]:
    """Lease the next batch of due messages that have priority, and return it oldest first."""
    due_ids = session.scalars(
        select(Message.id)
        .where(
            Message.status == MessageStatus.QUEUED,
            Message.priority == priority.value,
            Message.next_attempt_at <= now,
            Message.lease_expires_at.is_(None),
        )
        .order_by(Message.next_attempt_at)
        .limit(BATCH_SIZES[priority])
        .with_for_update(skip_locked=True)
    ).all()
    if not due_ids:
        return []
    messages = session.scalars(
        update(Message)
        .where(Message.id.in_(due_ids))
        .values(lease_expires_at=now + LEASE_DURATION, attempt_count=Message.attempt_count + 1)
        .returning(Message)
    )
    message_by_id = {message.id: message for message in messages}
    return [message_by_id[message_id] for message_id in due_ids]


def record_acceptance(message: Message, receipt: Receipt) -> None:
    message.lease_expires_at = None
    message.provider_id = receipt.provider_id
    # A delivery report can arrive before the provider's response, and a slow batch can outlast
    # its lease.
    if message.status == MessageStatus.QUEUED or message.error_code == "delivery_unknown":
        message.status = MessageStatus.DELIVERED if receipt.is_delivered else MessageStatus.SENT
        message.error_code = None


def record_refusal(session: Session, message: Message, error: DeliveryError, now: datetime) -> None:
    message.lease_expires_at = None
    message.error_code = error.code
    if isinstance(error, SkippedRecipientError):
        message.status = MessageStatus.SKIPPED
    elif error.is_transient and message.attempt_count <= len(RETRY_DELAYS):
        message.next_attempt_at = now + RETRY_DELAYS[message.attempt_count - 1]
    else:
        fail_message(session, message, error.code, now)


def fail_message(session: Session, message: Message, error_code: str, now: datetime) -> None:
    """Mark message failed. An email address that does not exist gets no more marketing."""
    message.lease_expires_at = None
    message.status = MessageStatus.FAILED
    message.error_code = error_code
    if error_code == "invalid_address" and message.channel == Channel.EMAIL:
        add_opt_out(
            session, message.workspace_id, "email", message.address, OptOutCause.BOUNCED, now
        )


def requeue_message(message: Message, now: datetime) -> None:
    """Give a failed message a new set of attempts."""
    message.status = MessageStatus.QUEUED
    message.error_code = message.provider_id = None
    message.attempt_count = 0
    message.sent_at = message.next_attempt_at = now


def fail_expired_leases(session: Session, now: datetime) -> None:
    """Fail the messages whose worker stopped mid-send. Resending could deliver them twice."""
    messages = session.scalars(
        select(Message)
        .where(Message.status == MessageStatus.QUEUED, Message.lease_expires_at <= now)
        .with_for_update(skip_locked=True)
    )
    for message in messages:
        fail_message(session, message, "delivery_unknown", now)
