from uuid import UUID

from sqlalchemy import delete, func, select, tuple_, update
from sqlalchemy.orm import Session

from larkline.models.campaigns import CampaignRecipient
from larkline.models.messaging import Message


def delete_duplicate_recipients(session: Session, source_id: UUID, target_id: UUID) -> None:
    """Leave two merging contacts one recipient per campaign: the one that got furthest."""
    belongs_to_either = CampaignRecipient.contact_id.in_([source_id, target_id])
    key = (CampaignRecipient.campaign_id, CampaignRecipient.contact_id)
    rank = func.row_number().over(
        partition_by=CampaignRecipient.campaign_id,
        order_by=[
            CampaignRecipient.message_id.is_(None),
            CampaignRecipient.skip_reason.is_not(None),
        ],
    )
    ranked = select(*key, rank.label("rank")).where(belongs_to_either).subquery()
    duplicates = select(ranked.c.campaign_id, ranked.c.contact_id).where(ranked.c.rank > 1)
    is_duplicate = tuple_(*key).in_(duplicates)
    message_ids = select(CampaignRecipient.message_id).where(is_duplicate)
    session.execute(update(Message).where(Message.id.in_(message_ids)).values(campaign_id=None))
    session.execute(delete(CampaignRecipient).where(is_duplicate))
