from collections.abc import Sequence
from contextlib import AbstractContextManager
from dataclasses import dataclass, field
from typing import Literal, Protocol

from typing_extensions import TypedDict

from larkline.providers.receipts import DeliveryResult

MailSecurity = Literal["starttls", "tls", "none"]


class CalendarInvitation(TypedDict):
    method: str
    content: str


@dataclass(frozen=True, kw_only=True)
class OutgoingEmail:
    recipient: str
    sender_name: str
    subject: str
    text_body: str
    html_body: str | None = None
    calendar_invitation: CalendarInvitation | None = None
    headers: dict[str, str] = field(default_factory=dict)


@dataclass(frozen=True, kw_only=True)
class MailServer:
    host: str
    port: int
    security: MailSecurity
    username: str | None
    password: str | None = field(repr=False)


@dataclass(frozen=True, kw_only=True)
class MailAccount:
    """A workspace's own mailbox. Its hosts are user input."""

    address: str
    smtp: MailServer
    imap: MailServer


class EmailPool(Protocol):
    """Connections to one mail server, which stay open between calls."""

    connection_count: int

    def send_emails(self, emails: Sequence[OutgoingEmail]) -> list[DeliveryResult]:
        """Return one result per email."""


class EmailSender(Protocol):
    def send_email(self, email: OutgoingEmail) -> None:
        """Send email through the operator's server, or raise DeliveryError."""

    def open_pool(
        self, account: MailAccount | None, email_count: int
    ) -> AbstractContextManager[EmailPool]:
        """Return a pool sized for email_count. account=None selects the operator's server."""

    def check_login(self, server: MailServer) -> None:
        """Raise DeliveryError unless server accepts its credentials."""


def is_invalid_recipient_status(status: str) -> bool:
    """Return whether an RFC 3463 status is a hard bounce. 5.1.7 and 5.1.8 describe the sender."""
    return status.startswith("5.1.") and not status.startswith(("5.1.7", "5.1.8"))
