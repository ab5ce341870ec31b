"""Fake senders, and the record of what they were given."""

from datetime import UTC, datetime
from email.utils import make_msgid

from pydantic import Field

from dev.store import DevStore
from larkline.core.schemas import ApiModel
from larkline.providers.email import CalendarInvitation, OutgoingEmail
from larkline.providers.sms import OutgoingText

MAX_ITEM_COUNT = 2000


class OutboxItem(ApiModel):
    channel: str
    to: str
    subject: str | None = None
    body: str
    html_body: str | None = None
    calendar_invitation: CalendarInvitation | None = None
    headers: dict[str, str] = Field(default_factory=dict)
    sent_at: datetime = Field(default_factory=lambda: datetime.now(UTC))


class DevOutbox:
    def __init__(self, store: DevStore) -> None:
        self._redis = store.redis
        self._key = store.build_key("outbox")

    def add_item(self, item: OutboxItem) -> None:
        self._redis.lpush(self._key, item.model_dump_json())
        self._redis.ltrim(self._key, 0, MAX_ITEM_COUNT - 1)

    def list_items(self, to: str | None = None) -> list[OutboxItem]:
        """Return the items sent to the address `to`, or all of them, newest first."""
        items = map(OutboxItem.model_validate_json, self._redis.lrange(self._key, 0, -1))
        return [item for item in items if not to or item.to == to]


class FakeEmailSender:
    def __init__(self, outbox: DevOutbox) -> None:
        self._outbox = outbox

    def send_email(self, email: OutgoingEmail) -> str:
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
        return make_msgid(domain="example.com")


class FakeSmsGateway:
    def __init__(self, outbox: DevOutbox) -> None:
        self._outbox = outbox

    def send_text(self, text: OutgoingText) -> None:
        self._outbox.add_item(OutboxItem(channel="sms", to=text.recipient, body=text.body))
