"""Moves the recipients of a started campaign into the outbox, a batch per transaction."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Text, Uuid, and_, func, literal, select, update
from sqlalchemy.orm import Session

from larkline.campaigns.click_tracking import build_tracked_parts
from larkline.campaigns.marketing_messages import queue_marketing_messages
from larkline.core.id_arrays import build_id_array
from larkline.messaging.leases import skip_unsent_messages
from larkline.models.campaigns import Campaign, CampaignRecipient, CampaignStatus, SkipReason
from larkline.models.contacts import Contact
from larkline.models.messaging import Message, MessageStatus
from larkline.runtime.context import get_settings

BATCH_SIZE = 1000
# A short backlog lets other campaigns and automations take turns with a large campaign.
MAX_QUEUED_COUNT = 3000

IS_UNPROCESSED = and_(
    CampaignRecipient.message_id.is_(None), CampaignRecipient.skip_reason.is_(None)
)


def advance_campaign(session: Session, campaign: Campaign, now: datetime) -> bool:
    """Queue a batch of the locked campaign, or finish it. Return whether to call again at once."""
    if campaign.status == CampaignStatus.CANCELLED:
        # A message that was in flight at the cancellation can return to the outbox for a retry.
        skip_unsent_recipients(session, campaign)
    queued_count = session.scalars(
        select(func.count(Message.id)).where(_match_queued_messages(campaign))
    ).one()
    if queued_count >= MAX_QUEUED_COUNT:
        return False
    if queue_next_batch(session, campaign, now):
        return True
    if queued_count == 0:
        campaign.finished_at = now
        if campaign.status == CampaignStatus.SENDING:
            campaign.status = CampaignStatus.SENT
    return False


def queue_next_batch(
    session: Session, campaign: Campaign, now: datetime, batch_size: int = BATCH_SIZE
) -> int:
    """Give the next recipients a message or a skip_reason, and return their number."""
    contact_ids = (
        select(CampaignRecipient.contact_id)
        .where(CampaignRecipient.campaign_id == campaign.id, IS_UNPROCESSED)
        .order_by(CampaignRecipient.contact_id)
        .limit(batch_size)
    )
    contacts = session.scalars(select(Contact).where(Contact.id.in_(contact_ids))).all()
    if contacts:
        parts = build_tracked_parts(get_settings(session), campaign)
        results = queue_marketing_messages(
            session, campaign.workspace, contacts, parts, now, campaign.id
        )
        _record_queue_results(session, campaign, results)
    return len(contacts)


def skip_unsent_recipients(session: Session, campaign: Campaign) -> None:
    """Skip every recipient whose message a worker is not sending at this moment."""
    session.execute(
        update(CampaignRecipient)
        .where(CampaignRecipient.campaign_id == campaign.id, IS_UNPROCESSED)
        .values(skip_reason=SkipReason.CAMPAIGN_CANCELLED)
    )
    skip_unsent_messages(
        session, _match_queued_messages(campaign), SkipReason.CAMPAIGN_CANCELLED.value
    )


def _record_queue_results(
    session: Session, campaign: Campaign, results: dict[UUID, UUID | SkipReason]
) -> None:
    message_ids = [result if isinstance(result, UUID) else None for result in results.values()]
    reasons = [
        result.value if isinstance(result, SkipReason) else None for result in results.values()
    ]
    rows = (
        func.unnest(
            build_id_array(results),
            literal(message_ids, ARRAY(Uuid)),
            literal(reasons, ARRAY(Text)),
        )
        .table_valued("contact_id", "message_id", "skip_reason")
        .render_derived()
    )
    session.execute(
        update(CampaignRecipient)
        .where(
            CampaignRecipient.campaign_id == campaign.id,
            CampaignRecipient.contact_id == rows.c.contact_id,
            # A new campaign has no statistics, so the join alone may read all of its recipients.
            CampaignRecipient.contact_id.between(min(results), max(results)),
        )
        .values(message_id=rows.c.message_id, skip_reason=rows.c.skip_reason)
        .execution_options(synchronize_session=False)
    )


def _match_queued_messages(campaign: Campaign) -> ColumnElement[bool]:
    return and_(Message.status == MessageStatus.QUEUED, Message.campaign_id == campaign.id)
