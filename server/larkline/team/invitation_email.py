from uuid import UUID

from larkline.branding.brand import build_brand
from larkline.core.errors import ServiceUnavailableError
from larkline.core.templates import render_email
from larkline.models.auth import User
from larkline.models.workspaces import Membership
from larkline.providers.email import OutgoingEmail
from larkline.providers.errors import DeliveryError
from larkline.runtime.context import Runtime
from larkline.runtime.rate_limits import enforce_rate_limit
from larkline.team.invitations import INVITATION_LIFETIME, build_invitation_url

RATE_PER_INVITER = "50 per hour"
RATE_PER_RECIPIENT = "5 per hour"


def get_inviter_name(user: User) -> str:
    return user.display_name or user.email


def send_invitation_email(
    runtime: Runtime, inviter: Membership, invitation_id: UUID, recipient: str
) -> None:
    """Send directly, because the outbox holds only messages to contacts."""
    inviter_id = str(inviter.user_id)
    enforce_rate_limit(runtime, RATE_PER_INVITER, "invitation_inviter", inviter_id)
    enforce_rate_limit(runtime, RATE_PER_RECIPIENT, "invitation_recipient", inviter_id, recipient)
    url = build_invitation_url(runtime.settings, invitation_id)
    summary = (
        f"{get_inviter_name(inviter.user)} invited you to {inviter.workspace.name} on Larkline"
    )
    note = (
        f"This invitation works for {INVITATION_LIFETIME.days} days. "
        "If you weren’t expecting it, you can ignore this email."
    )
    email = OutgoingEmail(
        recipient=recipient,
        sender_name="Larkline",
        subject=" ".join(summary.split()),
        text_body=f"{summary}.\n\nOpen this link on your phone to join:\n{url}\n\n{note}",
        html_body=render_email(
            "team/invitation_email.html",
            brand=build_brand(runtime.settings, inviter.workspace),
            summary=summary,
            url=url,
            note=note,
        ),
    )
    try:
        runtime.providers.email_sender.send_email(email)
    except DeliveryError as error:
        raise ServiceUnavailableError("invitation_not_sent", str(error)) from error
