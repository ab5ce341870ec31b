from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from larkline.core.invalidation import Topic
from larkline.models.base import Record, WorkspaceRecord
from larkline.models.messaging import Channel


class ChannelConnection(WorkspaceRecord):
    __tablename__ = "channel_connections"
    __table_args__ = (
        UniqueConstraint("workspace_id", "channel"),
        # Webhooks find their workspace by account_id. Mailboxes are polled, so they can be shared.
        Index(
            None, "channel", "account_id", unique=True, postgresql_where=text("channel <> 'email'")
        ),
    )
    invalidation_topic = Topic.WORKSPACE

    channel: Mapped[Channel]
    # The email address, phone number, Facebook Page id or Instagram account id.
    account_id: Mapped[str]
    account_name: Mapped[str]
    # Empty for SMS, which uses the operator's gateway.
    encrypted_credentials: Mapped[str] = mapped_column(default="")
    connected_at: Mapped[datetime]
    # Each is null while the last attempt in its direction succeeded.
    send_error_code: Mapped[str | None]
    receive_error_code: Mapped[str | None]
    last_error_at: Mapped[datetime | None]
    # Email only: when the mailbox is read next, and the position of the last read.
    next_poll_at: Mapped[datetime | None]
    uid_validity: Mapped[int] = mapped_column(BigInteger, default=0)
    last_uid: Mapped[int] = mapped_column(BigInteger, default=0)
    # Instagram only: when the access token is exchanged for a new one.
    token_refresh_at: Mapped[datetime | None]


class PendingSocialMessage(Record):
    """A message from a Graph API webhook, kept until a job has downloaded what it refers to."""

    __tablename__ = "pending_social_messages"

    connection_id: Mapped[UUID] = mapped_column(
        ForeignKey("channel_connections.id", ondelete="CASCADE"), index=True
    )
    payload: Mapped[dict[str, Any]]
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)

    connection: Mapped[ChannelConnection] = relationship(lazy="selectin")
