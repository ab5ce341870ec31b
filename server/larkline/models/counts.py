"""Counts that are read without a scan of the contacts.

Triggers on contacts and contact_tags, created in migration 0004, append each statement's change.
A count is the sum of its deltas. Writers only append, so they never wait for one another, and
contacts.counts.merge_count_deltas keeps the tables short.
"""

from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from larkline.models.base import Base
from larkline.models.contacts import Stage


class CountDelta(Base):
    __abstract__ = True

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True, sort_order=-1)
    delta: Mapped[int]


class ContactCountDelta(CountDelta):
    """A change in the number of live contacts with one stage and source."""

    __tablename__ = "contact_count_deltas"

    workspace_id: Mapped[UUID] = mapped_column(
        ForeignKey("workspaces.id", ondelete="CASCADE"), index=True
    )
    stage: Mapped[Stage]
    source: Mapped[str]


class TagCountDelta(CountDelta):
    """A change in the number of live contacts with one tag."""

    __tablename__ = "tag_count_deltas"

    tag_id: Mapped[UUID] = mapped_column(ForeignKey("tags.id", ondelete="CASCADE"), index=True)
