"""Outcomes are read from the messages, because a bounce can change one days after the send."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_, select
from sqlalchemy.orm import Session

from larkline.campaigns.queueing import IS_UNPROCESSED
from larkline.campaigns.schemas import CampaignCounts, RecipientOutcome
from larkline.messaging.leases import requeue_failed_messages
from larkline.models.campaigns import Campaign, CampaignRecipient, CampaignStatus
from larkline.models.messaging import Message, MessageStatus
from larkline.providers.errors import DELIVERY_UNKNOWN_CODE, INVALID_ADDRESS_CODE

IS_FAILED = Message.status == MessageStatus.FAILED
IS_UNCONFIRMED = and_(IS_FAILED, Message.error_code == DELIVERY_UNKNOWN_CODE)
IS_RETRYABLE = and_(
    IS_FAILED, Message.error_code.not_in([DELIVERY_UNKNOWN_CODE, INVALID_ADDRESS_CODE])
)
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
    conditions = OUTCOME_CONDITIONS | {"retryable": IS_RETRYABLE, "unconfirmed": IS_UNCONFIRMED}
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


def resend_messages(
    session: Session, campaign: Campaign, condition: ColumnElement[bool], now: datetime
) -> None:
    """Queue the failed messages of campaign that match condition, and resume it."""
    message_ids = select(CampaignRecipient.message_id).filter_by(campaign_id=campaign.id)
    requeue_failed_messages(
        session, campaign.workspace_id, and_(Message.id.in_(message_ids), condition), now
    )
    campaign.status = CampaignStatus.SENDING
    campaign.finished_at = None
