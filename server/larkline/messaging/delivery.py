"""Hands one claimed message to the provider of its channel."""

from larkline.contacts.opt_outs import find_opt_out
from larkline.models.messaging import Channel, Message
from larkline.models.workspaces import Workspace
from larkline.providers.email import CalendarInvitation, OutgoingEmail
from larkline.providers.errors import DeliveryError
from larkline.providers.sms import OutgoingText
from larkline.runtime.context import Runtime
from larkline.workspaces.memberships import list_owner_emails


def deliver_message(runtime: Runtime, message: Message) -> str | None:
    """Return the provider's id for message, or raise DeliveryError."""
    if message.channel == Channel.EMAIL:
        return _deliver_email(runtime, message)
    _deliver_text(runtime, message)
    return None


def _deliver_email(runtime: Runtime, message: Message) -> str:
    with runtime.session_factory() as session:
        workspace = session.get_one(Workspace, message.workspace_id)
        reply_address = workspace.sender_email or list_owner_emails(session, workspace.id)[0]
    invitation = message.calendar_invitation
    return runtime.providers.email_sender.send_email(
        OutgoingEmail(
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
    )


def _deliver_text(runtime: Runtime, message: Message) -> None:
    with runtime.session_factory() as session:
        sender = session.get_one(Workspace, message.workspace_id).sending_number
        opt_out = find_opt_out(session, message.workspace_id, message.address)
    gateway = runtime.providers.sms_gateway
    if gateway is None or sender is None:
        raise DeliveryError(
            "channel_not_connected", "sms_gateway or sending_number is not set", is_transient=False
        )
    if opt_out is not None:
        raise DeliveryError("opted_out", "recipient has an SMS opt-out", is_transient=False)
    gateway.send_text(
        OutgoingText(
            message_id=message.id, sender=sender, recipient=message.address, body=message.body
        )
    )
