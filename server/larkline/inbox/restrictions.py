"""What stops a reply from being sent."""

from datetime import datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from larkline.channels.connections import is_channel_connected
from larkline.core.errors import ConflictError, InvalidInputError
from larkline.inbox.schemas import SendRestriction
from larkline.models.contacts import Contact
from larkline.models.messaging import Channel, Conversation, Message, MessageDirection
from larkline.models.workspaces import Workspace

REPLY_WINDOW = timedelta(hours=24)
# Instagram counts UTF-8 bytes, and the others count characters.
MAX_BODY_LENGTHS = {Channel.SMS: 1600, Channel.FACEBOOK: 2000, Channel.INSTAGRAM: 1000}


def find_send_restriction(
    session: Session, workspace: Workspace, conversation: Conversation, now: datetime
) -> SendRestriction | None:
    channel = conversation.channel
    if channel == Channel.SMS and conversation.contact.sms_opt_out:
        return SendRestriction.OPTED_OUT
    if not is_channel_connected(session, workspace, channel):
        return SendRestriction.CHANNEL_NOT_CONNECTED
    has_reply_window = channel in (Channel.INSTAGRAM, Channel.FACEBOOK)
    if has_reply_window and not _is_reply_window_open(session, conversation, now):
        return SendRestriction.REPLY_WINDOW_CLOSED
    if not get_contact_address(conversation.contact, channel):
        return SendRestriction.MISSING_ADDRESS
    return None


def require_sendable(
    session: Session, workspace: Workspace, conversation: Conversation, now: datetime
) -> None:
    if conversation.channel == Channel.CALL:
        raise ConflictError("channel_has_no_replies", "channel=call cannot carry a message")
    restriction = find_send_restriction(session, workspace, conversation, now)
    if restriction is not None:
        raise ConflictError(restriction, f"conversation_id={conversation.id} has {restriction}")


def require_body_length(channel: Channel, body: str) -> None:
    length = len(body.encode()) if channel == Channel.INSTAGRAM else len(body)
    max_length = MAX_BODY_LENGTHS.get(channel)
    if max_length is not None and length > max_length:
        message = f"body length={length} exceeds {max_length} on channel={channel}"
        raise InvalidInputError("message_too_long", message, {"body": "message_too_long"})


def get_contact_address(contact: Contact, channel: Channel) -> str:
    """Return the address of contact on channel, or an empty string."""
    addresses = {
        Channel.EMAIL: contact.email,
        Channel.SMS: contact.phone,
        Channel.CALL: contact.phone,
        Channel.INSTAGRAM: contact.ig_id,
        Channel.FACEBOOK: contact.fb_id,
    }
    return addresses[channel] or ""


def _is_reply_window_open(session: Session, conversation: Conversation, now: datetime) -> bool:
    last_received_at = session.scalar(
        select(func.max(Message.sent_at)).where(
            Message.conversation_id == conversation.id, Message.direction == MessageDirection.IN
        )
    )
    return last_received_at is not None and now < last_received_at + REPLY_WINDOW
