from datetime import datetime

from sqlalchemy import BigInteger, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from larkline.core.invalidation import Topic
from larkline.models.base import WorkspaceRecord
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
    encrypted_credentials: Mapped[str | None]
    connected_at: Mapped[datetime]
    last_error_code: Mapped[str | None]
    last_error_at: Mapped[datetime | None]
    # Email only: when the mailbox is read next, and the position of the last read.
    next_poll_at: Mapped[datetime | None]
    uid_validity: Mapped[int] = mapped_column(BigInteger, default=0)
    last_uid: Mapped[int] = mapped_column(BigInteger, default=0)
    # Instagram only: when the access token is exchanged for a new one.
    token_refresh_at: Mapped[datetime | None]
