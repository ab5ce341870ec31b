from datetime import datetime
from enum import IntEnum, StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from larkline.core.invalidation import Topic
from larkline.models.base import WorkspaceRecord


class Channel(StrEnum):
    EMAIL = "email"
    SMS = "sms"
    CALL = "call"
    INSTAGRAM = "ig"
    FACEBOOK = "fb"


class MessageDirection(StrEnum):
    IN = "in"
    OUT = "out"


class MessageStatus(StrEnum):
    QUEUED = "queued"
    SENT = "sent"
    DELIVERED = "delivered"
    FAILED = "failed"
    RECEIVED = "received"


class MessagePriority(IntEnum):
    """The outbox sends lower values first."""

    TRANSACTIONAL = 0
    MARKETING = 1


class Message(WorkspaceRecord):
    """A message on any channel. The rows with status `queued` are the outbox."""

    __tablename__ = "messages"
    __table_args__ = (
        Index(
            "ix_messages_outbox",
            "priority",
            "next_attempt_at",
            postgresql_where=text("status = 'queued'"),
        ),
    )
    invalidation_topic = Topic.INBOX

    # Null for mail to a user of the workspace.
    contact_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("contacts.id", ondelete="CASCADE"), index=True
    )
    channel: Mapped[Channel]
    direction: Mapped[MessageDirection]
    status: Mapped[MessageStatus]
    # The other party's email address, phone number or scoped id.
    address: Mapped[str]
    subject: Mapped[str | None]
    body: Mapped[str]
    html_body: Mapped[str | None]
    calendar_invitation: Mapped[dict[str, Any] | None]
    headers: Mapped[dict[str, Any]] = mapped_column(default=dict)
    provider_id: Mapped[str | None]
    error_code: Mapped[str | None]
    priority: Mapped[int] = mapped_column(default=MessagePriority.TRANSACTIONAL.value)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime | None]
    lease_expires_at: Mapped[datetime | None]
    sent_at: Mapped[datetime]
