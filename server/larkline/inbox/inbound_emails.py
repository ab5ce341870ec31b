from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from larkline.contacts.matching import find_matching_contact, match_or_create_contact
from larkline.inbox.email_parsing import Bounce, IncomingEmail
from larkline.messaging.leases import fail_message
from larkline.messaging.recording import is_duplicate_message, record_message, store_attachments
from larkline.models.contacts import Contact
from larkline.models.messaging import Channel, Message, MessageDirection, MessageStatus
from larkline.providers.errors import INVALID_ADDRESS_CODE


def receive_email(
    session: Session, workspace_id: UUID, email: IncomingEmail, now: datetime
) -> None:
    if is_duplicate_message(session, workspace_id, Channel.EMAIL, email.message_id):
        return
    contact = find_matching_contact(session, workspace_id, email.sender_address, None)
    contact = contact or _create_sender_contact(session, workspace_id, email, now)
    message = Message(
        channel=Channel.EMAIL,
        direction=MessageDirection.IN,
        status=MessageStatus.RECEIVED,
        address=email.sender_address,
        subject=email.subject,
        body=email.body,
        headers={"References": " ".join(email.references)},
        provider_id=email.message_id,
        attachments=store_attachments(session, workspace_id, email.files, now),
        sent_at=now,
    )
    record_message(session, contact, message, is_unread=True)


def receive_bounce(session: Session, workspace_id: UUID, bounce: Bounce, now: datetime) -> None:
    """Fail the email that bounced. A report that quotes no Message-ID of ours could be forged."""
    message = session.scalar(
        select(Message)
        .filter_by(workspace_id=workspace_id, channel=Channel.EMAIL, direction=MessageDirection.OUT)
        .where(Message.provider_id.in_(bounce.message_ids))
        .with_for_update()
    )
    if message is not None:
        fail_message(
            session,
            message,
            INVALID_ADDRESS_CODE if bounce.is_invalid_address else "undelivered",
            now,
        )


def _create_sender_contact(
    session: Session, workspace_id: UUID, email: IncomingEmail, now: datetime
) -> Contact:
    first_name, _, last_name = email.sender_name.partition(" ")
    return match_or_create_contact(
        session,
        workspace_id,
        now,
        source="Email",
        email=email.sender_address,
        first_name=first_name,
        last_name=last_name or None,
    )
