from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from larkline.core.invalidation import Topic
from larkline.models.auth import User
from larkline.models.base import Record, WorkspaceRecord


class Role(StrEnum):
    OWNER = "owner"
    TEAM = "team"


class FontPair(StrEnum):
    MODERN = "modern"
    WARM = "warm"
    CLASSIC = "classic"
    ELEGANT = "elegant"
    BOLD = "bold"
    FRIENDLY = "friendly"


class Workspace(Record):
    __tablename__ = "workspaces"
    invalidation_topic = Topic.WORKSPACE

    name: Mapped[str]
    time_zone: Mapped[str]
    currency: Mapped[str]
    country: Mapped[str]
    created_at: Mapped[datetime]
    postal_address: Mapped[str] = mapped_column(default="")
    payment_account_id: Mapped[str | None]
    sending_number: Mapped[str | None]
    sender_email: Mapped[str | None]
    brand_color: Mapped[str] = mapped_column(default="#0F766E")
    brand_font_pair: Mapped[FontPair] = mapped_column(default=FontPair.WARM)
    # Not a foreign key: media rows reference workspaces, and are deleted only with them.
    logo_media_id: Mapped[UUID | None]

    @property
    def workspace_id(self) -> UUID:
        return self.id


class Membership(WorkspaceRecord):
    __tablename__ = "memberships"
    __table_args__ = (UniqueConstraint("workspace_id", "user_id"),)
    invalidation_topic = Topic.WORKSPACE

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    role: Mapped[Role]
    invited_at: Mapped[datetime]
    inviter_name: Mapped[str] = mapped_column(default="")
    # NULL while the row is a pending invitation, which grants no access.
    accepted_at: Mapped[datetime | None]

    user: Mapped[User] = relationship()
    workspace: Mapped[Workspace] = relationship(lazy="joined", innerjoin=True)
