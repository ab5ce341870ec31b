from collections.abc import Sequence
from contextlib import nullcontext
from dataclasses import dataclass
from email.utils import make_msgid

from dev.outbox import DevOutbox, OutboxItem
from dev.store import DevStore
from larkline.providers.email import MailAccount, MailServer, OutgoingEmail
from larkline.providers.errors import (
    INVALID_ADDRESS_CODE,
    ChannelError,
    DeliveryError,
)
from larkline.providers.mailbox import MailboxPosition
from larkline.providers.receipts import DeliveryResult, Receipt

REFUSED_PASSWORD = "wrong"
UNKNOWN_RECIPIENT = "bounce@example.com"


class FakeEmailSender:
    def __init__(self, outbox: DevOutbox) -> None:
        self._outbox = outbox

    def send_email(self, email: OutgoingEmail) -> None:
        if email.recipient == UNKNOWN_RECIPIENT:
            raise DeliveryError(INVALID_ADDRESS_CODE, "SMTP reply code=550", is_transient=False)
        self._outbox.add_item(
            OutboxItem(
                channel="email",
                to=email.recipient,
                subject=email.subject,
                body=email.text_body,
                html_body=email.html_body,
                calendar_invitation=email.calendar_invitation,
                headers=email.headers,
            )
        )

    def open_pool(
        self, account: MailAccount | None, email_count: int
    ) -> "nullcontext[FakeEmailPool]":
        return nullcontext(FakeEmailPool(self, account, connection_count=email_count))

    def check_login(self, server: MailServer) -> None:
        _check_password(server, "smtp_login_failed")


@dataclass
class FakeEmailPool:
    sender: FakeEmailSender
    account: MailAccount | None
    connection_count: int

    def send_emails(self, emails: Sequence[OutgoingEmail]) -> list[DeliveryResult]:
        return [self._try_send_email(email) for email in emails]

    def _try_send_email(self, email: OutgoingEmail) -> DeliveryResult:
        try:
            if self.account is not None:
                self.sender.check_login(self.account.smtp)
            self.sender.send_email(email)
        except DeliveryError as error:
            return error
        return Receipt(provider_id=make_msgid(domain="example.com"), is_delivered=True)


class FakeMailboxReader:
    """One list of raw emails per username. The UID of an email is its 1-based index."""

    def __init__(self, store: DevStore) -> None:
        self._store = store

    def add_email(self, username: str, content: str) -> None:
        self._store.redis.rpush(self._build_key(username), content)

    def fetch_end_position(self, server: MailServer) -> MailboxPosition:
        _check_password(server, "imap_login_failed")
        email_count = self._store.redis.llen(self._build_key(server.username))
        return MailboxPosition(uid_validity=1, last_uid=email_count)

    def fetch_emails(
        self, server: MailServer, position: MailboxPosition
    ) -> tuple[list[bytes], MailboxPosition]:
        end_position = self.fetch_end_position(server)
        contents = self._store.redis.lrange(self._build_key(server.username), position.last_uid, -1)
        return [str(content).encode() for content in contents], end_position

    def _build_key(self, username: str | None) -> str:
        return self._store.build_key(f"mailbox:{username}")


def _check_password(server: MailServer, error_code: str) -> None:
    if server.password == REFUSED_PASSWORD:
        raise ChannelError(error_code, "password is REFUSED_PASSWORD", is_transient=False)


def build_fake_mail_account(address: str, password: str = "app-password") -> MailAccount:
    login = {"username": address, "password": password}
    return MailAccount(
        address=address,
        smtp=MailServer(host="smtp.example.com", port=587, security="starttls", **login),
        imap=MailServer(host="imap.example.com", port=993, security="tls", **login),
    )
