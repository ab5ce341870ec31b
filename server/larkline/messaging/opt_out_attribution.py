from datetime import datetime
from uuid import UUID

from sqlalchemy import or_, select, update
from sqlalchemy.orm import Session

from larkline.core.invalidation import Topic, invalidate_topics
from larkline.models.campaigns import CampaignRecipient
from larkline.models.contacts import Contact
from larkline.models.messaging import Message, MessagePriority, MessageStatus


def attribute_opt_out(session: Session, workspace_id: UUID, address: str, now: datetime) -> None:
    """If a campaign sent the last marketing message to address, count the opt-out in its report."""
    last_message_id = (
        select(Message.id)
        .join(Contact, Contact.id == Message.contact_id)
        .where(
            Contact.workspace_id == workspace_id,
            Contact.deleted_at.is_(None),
            or_(Contact.email == address, Contact.phone == address),
            Message.address == address,
            Message.priority == MessagePriority.MARKETING.value,
            Message.status.in_([MessageStatus.SENT, MessageStatus.DELIVERED]),
        )
        .order_by(Message.sent_at.desc())
        .limit(1)
    )
    session.execute(
        update(CampaignRecipient)
        .filter_by(message_id=last_message_id.scalar_subquery(), unsubscribed_at=None)
        .values(unsubscribed_at=now)
    )
    invalidate_topics(session, workspace_id, Topic.CAMPAIGNS)
