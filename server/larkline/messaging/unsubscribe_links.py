"""The token of a link holds the encrypted address, so it works after its contact is purged."""

import dataclasses
from uuid import UUID

from cryptography.fernet import InvalidToken

from larkline.core.cryptography import decrypt_text, encrypt_text
from larkline.core.errors import NotFoundError
from larkline.core.settings import Settings
from larkline.core.templates import render_template
from larkline.models.workspaces import Workspace
from larkline.providers.email import OutgoingEmail


def build_unsubscribe_url(settings: Settings, workspace_id: UUID, address: str) -> str:
    # Mail clients leave trailing "=" characters out of a link in plain text.
    token = encrypt_text(settings, f"{workspace_id.hex} {address}").rstrip("=")
    return f"{settings.public_url}/unsubscribe/{token}"


def parse_unsubscribe_token(settings: Settings, token: str) -> tuple[UUID, str]:
    """Return the workspace id and the email address in token."""
    padding = "=" * (-len(token) % 4)
    try:
        workspace_id, address = decrypt_text(settings, token + padding).split(" ", 1)
        return UUID(workspace_id), address
    except (InvalidToken, ValueError) as error:
        raise NotFoundError("unsubscribe token is invalid") from error


def add_unsubscribe_link(
    settings: Settings, workspace: Workspace, email: OutgoingEmail
) -> OutgoingEmail:
    """Return email with a link in each body and the RFC 8058 one-click headers.

    The HTML body is expected to extend branding/email.html, which shows the postal address.
    """
    url = build_unsubscribe_url(settings, workspace.id, email.recipient)
    signature = " · ".join(filter(None, [workspace.name, workspace.postal_address]))
    return dataclasses.replace(
        email,
        text_body=f"{email.text_body}\n\n-- \n{signature}\nUnsubscribe: {url}",
        html_body=email.html_body and _append_html_link(email.html_body, url),
        headers={
            **email.headers,
            "List-Unsubscribe": f"<{url}>",
            "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
        },
    )


def _append_html_link(html: str, url: str) -> str:
    content, closing_tag, remainder = html.partition("</body>")
    link = render_template("messaging/unsubscribe_link.html", url=url)
    return content + link + closing_tag + remainder
