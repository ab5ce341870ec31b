from dataclasses import dataclass, field
from typing import Protocol

from typing_extensions import TypedDict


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


class EmailSender(Protocol):
    def send_email(self, email: OutgoingEmail) -> str:
        """Return the Message-ID of the accepted email, or raise DeliveryError."""
