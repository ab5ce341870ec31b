"""Outcomes are read from the messages, because a bounce can change one days after the send."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_, select
from sqlalchemy.orm import Session, load_only

from larkline.campaigns.queueing import BATCH_SIZE, IS_UNPROCESSED
from larkline.campaigns.schemas import CampaignCounts, RecipientOutcome
from larkline.messaging.leases import requeue_message
from larkline.models.campaigns import Campaign, CampaignRecipient, CampaignStatus
from larkline.models.messaging import Message, MessageStatus

IS_FAILED = Message.status == MessageStatus.FAILED
# A message with an unknown outcome may have arrived, and an invalid address is suppressed.
IS_RETRYABLE = and_(IS_FAILED, Message.error_code.not_in(["delivery_unknown", "invalid_address"]))

OUTCOME_CONDITIONS: dict[str, ColumnElement[bool]] = {
    RecipientOutcome.PENDING: or_(IS_UNPROCESSED, Message.status == MessageStatus.QUEUED),
    RecipientOutcome.SENT: Message.status.in_([MessageStatus.SENT, MessageStatus.DELIVERED]),
    RecipientOutcome.FAILED: IS_FAILED,
    RecipientOutcome.SKIPPED: or_(
        CampaignRecipient.skip_reason.is_not(None), Message.status == MessageStatus.SKIPPED
    ),
    RecipientOutcome.CLICKED: CampaignRecipient.clicked_at.is_not(None),
    RecipientOutcome.UNSUBSCRIBED: CampaignRecipient.unsubscribed_at.is_not(None),
}
ZERO_COUNTS = CampaignCounts.model_validate(dict.fromkeys(CampaignCounts.model_fields, 0))


def count_outcomes(session: Session, campaign_ids: Collection[UUID]) -> dict[UUID, CampaignCounts]:
    conditions = OUTCOME_CONDITIONS | {"retryable": IS_RETRYABLE}
    counts = [
        func.count().filter(condition).label(f"{name}_count")
        for name, condition in conditions.items()
    ]
    rows = session.execute(
        select(CampaignRecipient.campaign_id, *counts)
        .outerjoin(CampaignRecipient.message)
        .where(CampaignRecipient.campaign_id.in_(campaign_ids))
        .group_by(CampaignRecipient.campaign_id)
    )
    return dict.fromkeys(campaign_ids, ZERO_COUNTS) | {
        row.campaign_id: CampaignCounts.model_validate(row) for row in rows
    }


def retry_failed_messages(session: Session, campaign: Campaign, now: datetime) -> None:
    messages = session.scalars(
        select(Message)
        .join(CampaignRecipient, CampaignRecipient.message_id == Message.id)
        .where(CampaignRecipient.campaign_id == campaign.id, IS_RETRYABLE)
        .options(load_only(Message.workspace_id))
        .with_for_update(of=Message)
        .execution_options(yield_per=BATCH_SIZE)
    )
    for batch in messages.partitions():
        for message in batch:
            requeue_message(message, now)
        session.flush()
    campaign.status = CampaignStatus.SENDING
    campaign.finished_at = None
