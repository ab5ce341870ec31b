from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from larkline.core.invalidation import Topic
from larkline.models.base import Base, WorkspaceRecord
from larkline.models.row_counts import CountedContactRow


class Tag(WorkspaceRecord):
    __tablename__ = "tags"
    __table_args__ = (UniqueConstraint("workspace_id", "normalized_name"),)
    invalidation_topic = Topic.CONTACTS

    name: Mapped[str]
    # The output of tags.names.normalize_tag_name.
    normalized_name: Mapped[str]


class ContactTag(CountedContactRow, Base):
    __tablename__ = "contact_tags"
    __table_args__ = (Index(None, "tag_id", "contact_id"),)

    contact_id: Mapped[UUID] = mapped_column(
        ForeignKey("contacts.id", ondelete="CASCADE"), primary_key=True
    )
    tag_id: Mapped[UUID] = mapped_column(
        ForeignKey("tags.id", ondelete="CASCADE"), primary_key=True
    )
    # The import that added the tag, so that its undo can remove it.
    import_id: Mapped[UUID | None]
