from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from dev.demo.contacts import get_demo_contact
from dev.demo.inbox_threads import SAVED_REPLIES, THREADS, DemoMessage
from dev.demo.workspace import get_demo_owner
from dev.fake_mail import build_fake_mail_account
from dev.sample_files import draw_sample_image, synthesize_voicemail
from larkline.channels.accounts import save_mail_account, save_phone_number, save_social_account
from larkline.inbox.restrictions import get_contact_address
from larkline.messaging.recording import ReceivedFile, record_message, store_attachments
from larkline.models.contacts import Contact
from larkline.models.messaging import Channel, Message, MessageDirection, MessageStatus, SavedReply
from larkline.models.workspaces import Workspace
from larkline.providers.mailbox import MailboxPosition
from larkline.providers.social import SocialAccount


def seed_inbox(session: Session, workspace: Workspace, now: datetime) -> None:
    _connect_channels(session, workspace, now - timedelta(days=1))
    get_demo_contact(session, workspace, "Priya").ig_id = "priya.raman"
    get_demo_contact(session, workspace, "Grace").fb_id = "grace.adeyemi"
    owner = get_demo_owner(session)
    for (first_name, channel), entries in THREADS.items():
        contact = get_demo_contact(session, workspace, first_name)
        for entry in entries:
            message = _build_message(session, contact, channel, entry, now)
            if message.direction == MessageDirection.OUT:
                message.author_id = owner.id
            record_message(session, contact, message, is_unread=entry.is_unread)
    session.add_all(
        SavedReply(workspace_id=workspace.id, title=title, body=body)
        for title, body in SAVED_REPLIES.items()
    )


def _connect_channels(session: Session, workspace: Workspace, connected_at: datetime) -> None:
    mailbox = build_fake_mail_account("hello@northlight.example.com")
    save_mail_account(
        session, workspace, mailbox, MailboxPosition(uid_validity=1, last_uid=0), connected_at
    )
    save_phone_number(session, workspace, Channel.SMS, "+12025550100", connected_at)
    instagram = SocialAccount(network="ig", account_id="demo", access_token="demo")
    save_social_account(session, workspace, instagram, "@northlightcoaching", connected_at)
    facebook = SocialAccount(network="fb", account_id="demo", access_token="demo")
    save_social_account(session, workspace, facebook, workspace.name, connected_at)


def _build_message(
    session: Session, contact: Contact, channel: Channel, entry: DemoMessage, now: datetime
) -> Message:
    files = [ReceivedFile("retreat.png", draw_sample_image())] if entry.has_image else []
    if entry.is_voicemail and entry.duration_sec:
        files.append(ReceivedFile("voicemail.wav", synthesize_voicemail(entry.duration_sec)))
    is_received = entry.status == MessageStatus.RECEIVED
    return Message(
        channel=channel,
        direction=MessageDirection.IN if is_received else MessageDirection.OUT,
        status=entry.status,
        error_code="undelivered" if entry.status == MessageStatus.FAILED else None,
        address=get_contact_address(contact, channel),
        subject=entry.subject,
        body=entry.body,
        provider_id=f"<demo-{entry.age_minutes}@example.com>",
        duration_sec=entry.duration_sec,
        attachments=store_attachments(session, contact.workspace_id, files, now),
        sent_at=now - timedelta(minutes=entry.age_minutes),
    )
