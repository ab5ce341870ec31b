from dataclasses import dataclass
from typing import Protocol

from larkline.providers.email import MailServer


@dataclass(frozen=True, kw_only=True)
class MailboxPosition:
    uid_validity: int
    last_uid: int


class MailboxReader(Protocol):
    """Reads an inbox without changing it. Each method raises ChannelError on failure."""

    def fetch_end_position(self, server: MailServer) -> MailboxPosition:
        """Return the position of the newest email."""

    def fetch_emails(
        self, server: MailServer, position: MailboxPosition
    ) -> tuple[list[bytes], MailboxPosition]:
        """Return a batch of the raw emails that follow position, and the position after it."""
