from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from larkline.contacts.opt_outs import add_opt_out, remove_opt_out
from larkline.messaging.opt_out_attribution import attribute_opt_out
from larkline.messaging.recording import (
    get_or_create_phone_contact,
    is_duplicate_message,
    record_message,
)
from larkline.models.contacts import OptOutCause
from larkline.models.messaging import Channel, Message, MessageDirection, MessageStatus

STOP_KEYWORDS = {"STOP", "STOPALL", "UNSUBSCRIBE", "CANCEL", "END", "QUIT"}
START_KEYWORD = "START"


def receive_text(
    session: Session,
    workspace_id: UUID,
    *,
    provider_id: str,
    sender: str,
    body: str,
    sent_at: datetime,
) -> None:
    """Record a text from the E.164 number sender, once per provider_id."""
    if is_duplicate_message(session, workspace_id, Channel.SMS, provider_id):
        return
    contact = get_or_create_phone_contact(
        session, workspace_id, sender, sent_at, source="Text message"
    )
    message = Message(
        channel=Channel.SMS,
        direction=MessageDirection.IN,
        status=MessageStatus.RECEIVED,
        address=sender,
        body=body,
        provider_id=provider_id,
        sent_at=sent_at,
    )
    record_message(session, contact, message, is_unread=True)
    keyword = _parse_keyword(body)
    if keyword is None or _has_later_keyword(session, message):
        return
    if keyword == START_KEYWORD:
        remove_opt_out(session, workspace_id, "sms", sender, sent_at)
    else:
        add_opt_out(session, workspace_id, "sms", sender, OptOutCause.STOP_KEYWORD, sent_at)
        attribute_opt_out(session, workspace_id, sender, sent_at)


def _parse_keyword(body: str) -> str | None:
    word = body.strip().rstrip(".!").upper()
    return word if word in STOP_KEYWORDS or word == START_KEYWORD else None


def _has_later_keyword(session: Session, message: Message) -> bool:
    """The gateway retries after an outage, so an older text can arrive after a newer one."""
    later_bodies = session.scalars(
        select(Message.body).where(
            Message.conversation_id == message.conversation_id,
            Message.direction == MessageDirection.IN,
            Message.sent_at > message.sent_at,
        )
    )
    return any(map(_parse_keyword, later_bodies))
