from collections.abc import Sequence

from larkline.channels.connections import find_connection
from larkline.channels.credentials import decrypt_mail_account
from larkline.core.settings import Settings
from larkline.messaging.channel_health import record_channel_health
from larkline.messaging.submission import submit_in_groups
from larkline.messaging.unsubscribe_links import add_unsubscribe_link
from larkline.models.messaging import Channel, Message, MessagePriority
from larkline.models.workspaces import Workspace
from larkline.providers.email import CalendarInvitation, OutgoingEmail
from larkline.providers.errors import ChannelError
from larkline.providers.receipts import DeliveryResult
from larkline.runtime.context import Runtime
from larkline.workspaces.memberships import list_owner_emails


def deliver_emails(runtime: Runtime, workspace: Workspace, messages: Sequence[Message]) -> None:
    """Send through the workspace's mailbox if it has one, and otherwise the operator's server."""
    with runtime.session_factory() as session:
        connection = find_connection(session, workspace.id, Channel.EMAIL)
        reply_address = workspace.sender_email or list_owner_emails(session, workspace.id)[0]
    account = decrypt_mail_account(runtime.settings, connection) if connection else None
    pool_results: list[DeliveryResult] = []

    def send_group(group: Sequence[Message]) -> list[DeliveryResult]:
        emails = [
            _build_email(runtime.settings, workspace, message, reply_address) for message in group
        ]
        results = pool.send_emails(emails)
        pool_results.extend(results)
        # A changed mailbox password must not cost a client a confirmation or a reminder.
        for index, message in enumerate(group):
            if account and isinstance(results[index], ChannelError) and _is_notification(message):
                results[index] = _send_through_operator_server(runtime, emails[index])
        return results

    with runtime.providers.email_sender.open_pool(account, len(messages)) as pool:
        submit_in_groups(runtime, messages, pool.connection_count, send_group)
    if account:
        record_channel_health(runtime, workspace.id, Channel.EMAIL, pool_results)


def _send_through_operator_server(runtime: Runtime, email: OutgoingEmail) -> DeliveryResult:
    with runtime.providers.email_sender.open_pool(None, email_count=1) as pool:
        return pool.send_emails([email])[0]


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
