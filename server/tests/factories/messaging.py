from email.message import EmailMessage
from uuid import uuid4

from dev.fake_mail import build_fake_mail_account
from larkline.channels.accounts import save_mail_account, save_phone_number, save_social_account
from larkline.messaging.leases import lease_messages, reserve_messages
from larkline.messaging.outbox import queue_email, queue_text
from larkline.messaging.recording import record_message
from larkline.models.messaging import Channel, Message, MessageDirection, MessageStatus
from larkline.providers.email import OutgoingEmail
from larkline.providers.mailbox import MailboxPosition
from larkline.providers.social import SocialAccount
from tests.clock import NOW

MAILBOX_ADDRESS = "hello@example.com"
SENDING_NUMBER = "+12025550100"
CONTACT_NUMBER = "+12025550143"
SOCIAL_ACCOUNT_ID = "900"


def connect_mailbox(session, workspace, password="app-password"):
    account = build_fake_mail_account(MAILBOX_ADDRESS, password)
    connection = save_mail_account(
        session, workspace, account, MailboxPosition(uid_validity=1, last_uid=0), NOW
    )
    session.commit()
    return connection


def connect_number(session, workspace):
    connection = save_phone_number(session, workspace, Channel.SMS, SENDING_NUMBER, NOW)
    session.commit()
    return connection


def connect_social_account(session, workspace, network, access_token="token"):
    account = SocialAccount(
        network=network, account_id=SOCIAL_ACCOUNT_ID, access_token=access_token
    )
    connection = save_social_account(session, workspace, account, "Northlight", NOW)
    session.commit()
    return connection


def create_inbound_message(session, contact, channel=Channel.SMS, **overrides):
    defaults = {"address": "sender", "body": "Hello", "provider_id": uuid4().hex, "sent_at": NOW}
    message = Message(
        channel=channel,
        direction=MessageDirection.IN,
        status=MessageStatus.RECEIVED,
        **defaults | overrides,
    )
    record_message(session, contact, message, is_unread=True)
    session.commit()
    return message


def create_queued_email(session, workspace, **overrides):
    defaults = {
        "contact_id": None,
        "recipient": "ann@example.com",
        "subject": "Hello",
        "text_body": "Hi",
    }
    message = queue_email(session, workspace.id, NOW, **defaults | overrides)
    session.commit()
    return message


def create_queued_text(session, workspace, **overrides):
    defaults = {"contact_id": None, "recipient": CONTACT_NUMBER, "body": "Hi"}
    message = queue_text(session, workspace.id, NOW, **defaults | overrides)
    session.commit()
    return message


def build_outgoing_email(**overrides):
    defaults = {
        "recipient": "ann@example.com",
        "sender_name": "Northlight",
        "subject": "Hello",
        "text_body": "Hi",
    }
    return OutgoingEmail(**defaults | overrides)


def build_mime_email(body="Hello", headers=None, subtype="plain"):
    defaults = {
        "From": "Ann Lee <Ann@Example.com>",
        "Subject": "Question",
        "Message-ID": f"<{uuid4()}@example.com>",
    }
    email = EmailMessage()
    for name, value in (defaults | (headers or {})).items():
        email[name] = value
    email.set_content(body, subtype=subtype)
    return email


def build_delivery_report(message_id, status, action="failed"):
    return (
        "From: MAILER-DAEMON@example.com\n"
        'Content-Type: multipart/report; report-type=delivery-status; boundary="b"\n\n'
        "--b\nContent-Type: text/plain\n\nYour email could not be delivered.\n"
        "--b\nContent-Type: message/delivery-status\n\nReporting-MTA: dns; example.com\n\n"
        f"Final-Recipient: rfc822; ann@example.com\nAction: {action}\nStatus: {status}\n\n"
        f"--b\nContent-Type: text/rfc822-headers\n\nMessage-ID: {message_id}\n\n--b--\n"
    )


def lease_next_batch(session, priority):
    """Leave the next batch as a worker does while it waits for the provider."""
    return lease_messages(session, reserve_messages(session, priority, NOW), NOW)
