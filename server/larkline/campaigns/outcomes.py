"""Outcomes are read from the messages, because a bounce can change one days after the send."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, literal, select, union_all
from sqlalchemy.orm import Session

from larkline.campaigns.queueing import IS_UNPROCESSED
from larkline.campaigns.schemas import CampaignCounts, RecipientOutcome
from larkline.messaging.leases import requeue_failed_messages
from larkline.models.campaigns import Campaign, CampaignRecipient, CampaignStatus
from larkline.models.messaging import Message, MessageStatus
from larkline.providers.errors import DELIVERY_UNKNOWN_CODE, INVALID_ADDRESS_CODE
from larkline.row_counts.queries import load_row_counts

IS_FAILED = Message.status == MessageStatus.FAILED
IS_UNCONFIRMED = and_(IS_FAILED, Message.error_code == DELIVERY_UNKNOWN_CODE)
IS_RETRYABLE = and_(
    IS_FAILED, Message.error_code.not_in([DELIVERY_UNKNOWN_CODE, INVALID_ADDRESS_CODE])
)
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
CONDITIONS_BY_COUNT_NAME: dict[str, list[ColumnElement[bool]]] = {
    **{f"{outcome}_count": conditions for outcome, conditions in CONDITIONS_BY_OUTCOME.items()},
    "retryable_count": [IS_RETRYABLE],
    "unconfirmed_count": [IS_UNCONFIRMED],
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
    statement = union_all(
        *(
            select(CampaignRecipient.campaign_id, literal(count_name), func.count())
            .outerjoin(CampaignRecipient.message)
            .where(CampaignRecipient.campaign_id.in_(campaign_ids), condition)
            .group_by(CampaignRecipient.campaign_id)
            for count_name, conditions in CONDITIONS_BY_COUNT_NAME.items()
            for condition in conditions
        )
    )
    counts_by_id = {key: dict.fromkeys(CONDITIONS_BY_COUNT_NAME, 0) for key in campaign_ids}
    for campaign_id, count_name, count in session.execute(statement):
        counts_by_id[campaign_id][count_name] += count
    recipient_counts = load_row_counts(session, CampaignRecipient, campaign_ids)
    return {
        key: _build_counts(recipient_counts[key], **counts) for key, counts in counts_by_id.items()
    }


def _build_counts(recipient_count: int, **counts: int) -> CampaignCounts:
    unsent_count = counts["pending_count"] + counts["failed_count"] + counts["skipped_count"]
    return CampaignCounts(sent_count=recipient_count - unsent_count, **counts)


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
