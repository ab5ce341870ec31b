"""The record of what the fake senders were given."""

from datetime import UTC, datetime

from pydantic import Field

from dev.store import DevStore
from larkline.core.schemas import ApiModel
from larkline.providers.email import CalendarInvitation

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
