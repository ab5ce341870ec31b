from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from larkline.core.invalidation import Topic
from larkline.models.auth import User
from larkline.models.base import WorkspaceRecord


class Note(WorkspaceRecord):
    __tablename__ = "notes"
    invalidation_topic = Topic.TIMELINE

    contact_id: Mapped[UUID] = mapped_column(
        ForeignKey("contacts.id", ondelete="CASCADE"), index=True
    )
    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    body: Mapped[str]
    created_at: Mapped[datetime]
    edited_at: Mapped[datetime | None]

    author: Mapped[User | None] = relationship(lazy="joined")

    @property
    def author_name(self) -> str | None:
        if self.author is None:
            return None
        return self.author.display_name or self.author.email
