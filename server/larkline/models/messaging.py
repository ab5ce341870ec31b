from datetime import datetime
from enum import IntEnum, StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Column, ForeignKey, Index, Table, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from larkline.core.invalidation import Topic
from larkline.models.auth import User
from larkline.models.base import Base, WorkspaceRecord
from larkline.models.contacts import Contact
from larkline.models.media import Media
from larkline.models.workspaces import Membership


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
    # A marketing message whose recipient opted out or was deleted while it was queued.
    SKIPPED = "skipped"


class MessagePriority(IntEnum):
    """The outbox sends lower values first."""

    TRANSACTIONAL = 0
    MARKETING = 1


class Conversation(WorkspaceRecord):
    """The Inbox thread of one contact on one channel."""

    __tablename__ = "conversations"
    __table_args__ = (
        UniqueConstraint("contact_id", "channel"),
        Index(None, "workspace_id", "last_at", "id"),
        Index(None, "workspace_id", "channel", "last_at", "id"),
        Index(
            "ix_conversations_unread",
            "workspace_id",
            "last_at",
            "id",
            "contact_id",
            postgresql_where=text("unread_count > 0"),
        ),
    )
    invalidation_topic = Topic.INBOX

    contact_id: Mapped[UUID] = mapped_column(ForeignKey("contacts.id", ondelete="CASCADE"))
    channel: Mapped[Channel]
    # Null until the first message. The Inbox does not list such a conversation.
    last_at: Mapped[datetime | None]
    unread_count: Mapped[int] = mapped_column(default=0)
    is_done: Mapped[bool] = mapped_column(default=False)
    assignee_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("memberships.id", ondelete="SET NULL"), index=True
    )

    contact: Mapped[Contact] = relationship()
    assignee: Mapped[Membership | None] = relationship()


message_attachments = Table(
    "message_attachments",
    Base.metadata,
    Column("message_id", ForeignKey("messages.id", ondelete="CASCADE"), primary_key=True),
    Column("media_id", ForeignKey("media.id", ondelete="CASCADE"), primary_key=True, index=True),
)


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
        Index(
            None, "conversation_id", "sent_at", postgresql_where=text("conversation_id IS NOT NULL")
        ),
        Index(
            None,
            "body",
            "subject",
            postgresql_using="gin",
            postgresql_ops={"body": "gin_trgm_ops", "subject": "gin_trgm_ops"},
            postgresql_where=text("conversation_id IS NOT NULL"),
        ),
        Index(
            "ix_messages_undelivered",
            "status",
            "id",
            "error_code",
            postgresql_where=text("status IN ('failed', 'skipped')"),
        ),
        Index(None, "author_id", postgresql_where=text("author_id IS NOT NULL")),
        Index(
            None,
            "provider_id",
            "workspace_id",
            "channel",
            unique=True,
            postgresql_where=text("provider_id IS NOT NULL"),
        ),
    )
    invalidation_topic = Topic.INBOX

    # Null for mail to a user of the workspace.
    contact_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("contacts.id", ondelete="CASCADE"), index=True
    )
    # Null for an automated message, which neither creates nor reorders a conversation.
    conversation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    # A copy of CampaignRecipient.campaign_id, by which RowCountDelta counts the outcomes.
    campaign_id: Mapped[UUID | None]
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
    # Calls only: the length of the call or of its voicemail, and 0 for an unanswered call.
    duration_sec: Mapped[int | None]

    author: Mapped[User | None] = relationship()
    # Private media. The attachment of a call is its voicemail.
    attachments: Mapped[list[Media]] = relationship(
        secondary=message_attachments, order_by=Media.file_name, passive_deletes=True
    )


class SavedReply(WorkspaceRecord):
    __tablename__ = "saved_replies"
    __table_args__ = (Index(None, "workspace_id", "title", "id"),)
    invalidation_topic = Topic.INBOX

    title: Mapped[str]
    body: Mapped[str]
