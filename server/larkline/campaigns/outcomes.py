"""Outcomes are read from the messages, because a bounce can change one days after the send."""

from collections import Counter
from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select, union_all
from sqlalchemy.orm import Session

from larkline.campaigns.queueing import IS_UNPROCESSED
from larkline.campaigns.schemas import CampaignCounts, RecipientOutcome
from larkline.messaging.leases import requeue_failed_messages
from larkline.models.campaigns import Campaign, CampaignRecipient, CampaignStatus
from larkline.models.messaging import Message, MessageStatus
from larkline.providers.errors import DELIVERY_UNKNOWN_CODE, INVALID_ADDRESS_CODE
from larkline.row_counts.queries import select_row_counts

IS_FAILED = Message.status == MessageStatus.FAILED
IS_UNCONFIRMED = and_(IS_FAILED, Message.error_code == DELIVERY_UNKNOWN_CODE)
UNRETRYABLE_CODES = [DELIVERY_UNKNOWN_CODE, INVALID_ADDRESS_CODE]
IS_RETRYABLE = and_(IS_FAILED, Message.error_code.not_in(UNRETRYABLE_CODES))
IS_SENT = Message.status.in_([MessageStatus.SENT, MessageStatus.DELIVERED])
# The conditions of one outcome exclude one another, and each has a partial index. Together they
# avoid a read of the sent messages, which are nearly all.
CONDITIONS_BY_OUTCOME: dict[str, list[ColumnElement[bool]]] = {
    RecipientOutcome.PENDING: [IS_UNPROCESSED, Message.status == MessageStatus.QUEUED],
    RecipientOutcome.FAILED: [IS_FAILED],
    RecipientOutcome.SKIPPED: [
        CampaignRecipient.skip_reason.is_not(None),
        Message.status == MessageStatus.SKIPPED,
    ],
    RecipientOutcome.CLICKED: [CampaignRecipient.clicked_at.is_not(None)],
    RecipientOutcome.UNSUBSCRIBED: [CampaignRecipient.unsubscribed_at.is_not(None)],
}
COUNT_NAME_BY_STATUS = {
    MessageStatus.QUEUED: "pending_count",
    MessageStatus.SENT: "sent_count",
    MessageStatus.DELIVERED: "sent_count",
    MessageStatus.FAILED: "failed_count",
    MessageStatus.SKIPPED: "skipped_count",
}


def match_outcome(campaign_id: UUID, outcome: RecipientOutcome) -> ColumnElement[bool]:
    """Match rows of CampaignRecipient that are joined to their message."""
    is_recipient = CampaignRecipient.campaign_id == campaign_id
    if outcome == RecipientOutcome.SENT:
        return and_(is_recipient, IS_SENT)
    contact_ids = union_all(
        *(
            select(CampaignRecipient.contact_id)
            .outerjoin(CampaignRecipient.message)
            .where(is_recipient, condition)
            for condition in CONDITIONS_BY_OUTCOME[outcome]
        )
    ).subquery()
    return and_(is_recipient, CampaignRecipient.contact_id.in_(select(contact_ids)))


def count_outcomes(session: Session, campaign_ids: Collection[UUID]) -> dict[UUID, CampaignCounts]:
    counts_by_id = {campaign_id: Counter[str]() for campaign_id in campaign_ids}
    label_names = ["is_unprocessed", "is_skipped", "has_clicked", "has_unsubscribed"]
    for row in session.execute(select_row_counts(CampaignRecipient, campaign_ids, *label_names)):
        counts_by_id[row.owner_id].update(
            pending_count=row.row_count if row.is_unprocessed else 0,
            skipped_count=row.row_count if row.is_skipped else 0,
            clicked_count=row.row_count if row.has_clicked else 0,
            unsubscribed_count=row.row_count if row.has_unsubscribed else 0,
        )
    for row in session.execute(select_row_counts(Message, campaign_ids, "status", "error_code")):
        counts = counts_by_id[row.owner_id]
        counts[COUNT_NAME_BY_STATUS[row.status]] += row.row_count
        if row.status == MessageStatus.FAILED and row.error_code == DELIVERY_UNKNOWN_CODE:
            counts["unconfirmed_count"] += row.row_count
        if row.status == MessageStatus.FAILED and row.error_code not in UNRETRYABLE_CODES:
            counts["retryable_count"] += row.row_count
    return {
        campaign_id: CampaignCounts(**{name: counts[name] for name in CampaignCounts.model_fields})
        for campaign_id, counts in counts_by_id.items()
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
