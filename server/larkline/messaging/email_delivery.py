from collections.abc import Sequence

from larkline.channels.connections import find_connection
from larkline.channels.credentials import decrypt_mail_account
from larkline.core.settings import Settings
from larkline.messaging.channel_health import record_channel_health
from larkline.messaging.unsubscribe_links import add_unsubscribe_link
from larkline.models.messaging import Channel, Message, MessagePriority
from larkline.models.workspaces import Workspace
from larkline.providers.email import CalendarInvitation, OutgoingEmail
from larkline.providers.errors import ChannelError
from larkline.providers.receipts import DeliveryResult
from larkline.runtime.context import Runtime
from larkline.workspaces.memberships import list_owner_emails


def deliver_emails(
    runtime: Runtime, workspace: Workspace, messages: Sequence[Message]
) -> list[DeliveryResult]:
    """Send through the workspace's mailbox if it has one, and otherwise the operator's server."""
    with runtime.session_factory() as session:
        connection = find_connection(session, workspace.id, Channel.EMAIL)
        reply_address = workspace.sender_email or list_owner_emails(session, workspace.id)[0]
    emails = [
        _build_email(runtime.settings, workspace, message, reply_address) for message in messages
    ]
    sender = runtime.providers.email_sender
    if connection is None:
        return sender.send_emails(emails, None)
    results = sender.send_emails(emails, decrypt_mail_account(runtime.settings, connection))
    record_channel_health(runtime, workspace.id, Channel.EMAIL, results)
    # A changed mailbox password must not cost a client a confirmation or a reminder.
    for index, message in enumerate(messages):
        if isinstance(results[index], ChannelError) and _is_notification(message):
            [results[index]] = sender.send_emails([emails[index]], None)
    return results


def _is_notification(message: Message) -> bool:
    return message.priority == MessagePriority.TRANSACTIONAL and message.conversation_id is None


def _build_email(
    settings: Settings, workspace: Workspace, message: Message, reply_address: str
) -> OutgoingEmail:
    invitation = message.calendar_invitation
    email = OutgoingEmail(
        recipient=message.address,
        sender_name=workspace.name,
        subject=message.subject or "",
        text_body=message.body,
        html_body=message.html_body,
        calendar_invitation=(
            CalendarInvitation(method=invitation["method"], content=invitation["content"])
            if invitation
            else None
        ),
        headers={"Reply-To": reply_address, **message.headers},
    )
    if message.priority == MessagePriority.MARKETING:
        return add_unsubscribe_link(settings, workspace, email)
    return email
