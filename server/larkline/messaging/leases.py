"""State changes of an outbox row: reserved, leased, then sent, retried, skipped or failed.

A reserved message has not reached its provider, so it is due again when the reservation expires.
A leased message may have, so an expired lease fails it.
"""

from collections.abc import Mapping, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    Boolean,
    ColumnElement,
    Select,
    Text,
    and_,
    case,
    func,
    literal,
    or_,
    select,
    update,
)
from sqlalchemy.orm import Session

from larkline.contacts.opt_outs import add_opt_out
from larkline.core.id_arrays import build_id_array, match_ids
from larkline.core.invalidation import Topic, invalidate_topics
from larkline.messaging.consent import SkippedRecipientError
from larkline.models.contacts import OptOutCause
from larkline.models.messaging import Channel, Message, MessagePriority, MessageStatus
from larkline.providers.errors import DELIVERY_UNKNOWN_CODE, INVALID_ADDRESS_CODE, DeliveryError
from larkline.providers.receipts import Receipt

RESERVATION_DURATION = timedelta(minutes=5)
LEASE_DURATION = timedelta(minutes=5)
RETRY_DELAYS = [timedelta(minutes=1), timedelta(minutes=5), timedelta(minutes=30)]
BATCH_SIZES = {MessagePriority.TRANSACTIONAL: 10, MessagePriority.MARKETING: 200}
IS_UNSENT = and_(Message.status == MessageStatus.QUEUED, Message.lease_expires_at.is_(None))


def reserve_messages(session: Session, priority: MessagePriority, now: datetime) -> list[Message]:
    """Hide the next batch of due messages from other workers, and return it oldest first."""
    due_ids = session.scalars(
        select(Message.id)
        .where(IS_UNSENT, Message.priority == priority.value, Message.next_attempt_at <= now)
        .order_by(Message.next_attempt_at)
        .limit(BATCH_SIZES[priority])
        .with_for_update(skip_locked=True)
    ).all()
    if not due_ids:
        return []
    messages = session.scalars(
        update(Message)
        .where(Message.id.in_(due_ids))
        .values(next_attempt_at=now + RESERVATION_DURATION)
        .returning(Message)
    )
    message_by_id = {message.id: message for message in messages}
    return [message_by_id[message_id] for message_id in due_ids]


def match_reservations(reserved: Sequence[Message]) -> ColumnElement[bool]:
    """next_attempt_at is a batch's fencing token, which a later reservation or retry changes."""
    is_reserved = match_ids(Message.id, (message.id for message in reserved))
    return and_(is_reserved, Message.next_attempt_at == reserved[0].next_attempt_at)


def lease_messages(session: Session, reserved: Sequence[Message], now: datetime) -> list[Message]:
    """Lease and return those of reserved that nobody has cancelled or reserved again."""
    leased_ids = set(
        session.scalars(
            update(Message)
            .where(Message.id.in_(_lock_unsent_ids(match_reservations(reserved))))
            .values(lease_expires_at=now + LEASE_DURATION, attempt_count=Message.attempt_count + 1)
            .returning(Message.id)
        )
    )
    return [message for message in reserved if message.id in leased_ids]


def skip_unsent_messages(session: Session, condition: ColumnElement[bool], error_code: str) -> None:
    """Skip the queued messages that match condition, except those that are being sent."""
    session.execute(
        update(Message)
        .where(Message.id.in_(_lock_unsent_ids(condition)))
        .values(status=MessageStatus.SKIPPED, error_code=error_code)
    )


def record_acceptances(
    session: Session, leased: Sequence[Message], receipt_by_id: Mapping[UUID, Receipt]
) -> None:
    """Record the receipts of leased, which belong to one workspace, in one statement."""
    receipts = receipt_by_id.values()
    rows = (
        func.unnest(
            build_id_array(receipt_by_id),
            literal([receipt.provider_id for receipt in receipts], ARRAY(Text)),
            literal([receipt.is_delivered for receipt in receipts], ARRAY(Boolean)),
        )
        .table_valued("id", "provider_id", "is_delivered")
        .render_derived()
    )
    # A delivery report can arrive before the provider's response, and a slow call can outlast
    # its lease.
    is_undecided = or_(
        Message.status == MessageStatus.QUEUED, Message.error_code == DELIVERY_UNKNOWN_CODE
    )
    status = case(
        (rows.c.is_delivered, MessageStatus.DELIVERED.value), else_=MessageStatus.SENT.value
    )
    session.execute(
        update(Message)
        .where(
            Message.id == rows.c.id,
            match_reservations(leased),
        )
        .values(
            lease_expires_at=None,
            provider_id=rows.c.provider_id,
            status=case((is_undecided, status), else_=Message.status),
            error_code=case((is_undecided, None), else_=Message.error_code),
        )
        .execution_options(synchronize_session=False)
    )
    invalidate_topics(session, leased[0].workspace_id, Topic.INBOX)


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
    if error_code == INVALID_ADDRESS_CODE and message.channel == Channel.EMAIL:
        add_opt_out(
            session, message.workspace_id, "email", message.address, OptOutCause.BOUNCED, now
        )


def requeue_failed_messages(
    session: Session, workspace_id: UUID, condition: ColumnElement[bool], now: datetime
) -> None:
    """Give the failed messages that match condition a new set of attempts."""
    session.execute(
        update(Message)
        .where(Message.status == MessageStatus.FAILED, condition)
        .values(
            status=MessageStatus.QUEUED,
            error_code=None,
            provider_id=None,
            attempt_count=0,
            sent_at=now,
            next_attempt_at=now,
        )
    )
    invalidate_topics(session, workspace_id, Topic.INBOX)


def fail_expired_leases(session: Session, now: datetime) -> None:
    """Fail the messages whose worker stopped mid-send. Resending could deliver them twice."""
    messages = session.scalars(
        select(Message)
        .where(Message.status == MessageStatus.QUEUED, Message.lease_expires_at <= now)
        .with_for_update(skip_locked=True)
    )
    for message in messages:
        fail_message(session, message, DELIVERY_UNKNOWN_CODE, now)


def _lock_unsent_ids(condition: ColumnElement[bool]) -> Select[UUID]:
    """The order keeps a lease and a cancellation from deadlocking."""
    return select(Message.id).where(IS_UNSENT, condition).order_by(Message.id).with_for_update()
