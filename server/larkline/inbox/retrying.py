from datetime import datetime

from sqlalchemy.orm import Session

from larkline.contacts.records import get_live_contact
from larkline.core.errors import ConflictError
from larkline.inbox.queries import get_live_conversation
from larkline.inbox.restrictions import get_contact_address, require_sendable
from larkline.inbox.schemas import SendRestriction
from larkline.messaging.leases import requeue_failed_messages
from larkline.models.messaging import Message, MessagePriority, MessageStatus
from larkline.models.workspaces import Workspace


def is_retryable(message: Message) -> bool:
    """A marketing message is retried through its campaign or its automation run."""
    is_failed = message.status == MessageStatus.FAILED
    return is_failed and message.priority == MessagePriority.TRANSACTIONAL


def resend_message(session: Session, workspace: Workspace, message: Message, now: datetime) -> None:
    """Queue a failed reply or notification again, to the contact's current address."""
    if not is_retryable(message) or message.contact_id is None:
        raise ConflictError("message_not_retryable", f"Message id={message.id} is not retryable")
    if message.conversation_id is not None:
        conversation = get_live_conversation(session, workspace.id, message.conversation_id)
        require_sendable(session, workspace, conversation, now)
        conversation.last_at = now
    contact = get_live_contact(session, workspace.id, message.contact_id)
    address = get_contact_address(contact, message.channel)
    if not address:
        raise ConflictError(
            SendRestriction.MISSING_ADDRESS,
            f"Contact id={contact.id} has no address on channel={message.channel}",
        )
    message.address = address
    requeue_failed_messages(session, workspace.id, Message.id == message.id, now)
