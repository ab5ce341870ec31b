"""One marketing email or text for one contact."""

from datetime import datetime

from sqlalchemy.orm import Session

from larkline.campaigns.content import (
    EmailContent,
    TextMessageContent,
    build_message_parts,
    get_merge_values,
    personalize_message,
)
from larkline.messaging.outbox import queue_message
from larkline.models.campaigns import SkipReason
from larkline.models.contacts import Contact
from larkline.models.messaging import Channel, Message, MessagePriority
from larkline.models.workspaces import Workspace
from larkline.runtime.context import get_settings


def get_address(contact: Contact, channel: Channel) -> str | None:
    return contact.email if channel == Channel.EMAIL else contact.phone


def find_skip_reason(contact: Contact, channel: Channel) -> SkipReason | None:
    if contact.deleted_at is not None:
        return SkipReason.RECIPIENT_DELETED
    if get_address(contact, channel) is None:
        return SkipReason.NO_ADDRESS
    is_opted_out = contact.email_opt_out if channel == Channel.EMAIL else contact.sms_opt_out
    return SkipReason.OPTED_OUT if is_opted_out else None


def queue_marketing_message(
    session: Session,
    workspace: Workspace,
    contact: Contact,
    content: EmailContent | TextMessageContent,
    now: datetime,
) -> Message | SkipReason:
    """Queue content for contact, or return the reason why contact must not get it."""
    shared_parts = build_message_parts(get_settings(session), workspace, content)
    if skip_reason := find_skip_reason(contact, shared_parts.channel):
        return skip_reason
    parts = personalize_message(shared_parts, get_merge_values(workspace, contact))
    message = Message(
        workspace_id=workspace.id,
        contact_id=contact.id,
        address=get_address(contact, parts.channel),
        priority=MessagePriority.MARKETING.value,
        **vars(parts),
    )
    return queue_message(session, message, now)
