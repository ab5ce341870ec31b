from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from larkline.core.invalidation import Topic
from larkline.models.base import Base, WorkspaceRecord
from larkline.models.domains import Domain
from larkline.models.workspaces import Workspace


class FunnelStatus(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"
    ARCHIVED = "archived"


class FunnelPage(WorkspaceRecord):
    """One step of a funnel."""

    __tablename__ = "funnel_pages"
    invalidation_topic = Topic.FUNNELS

    funnel_id: Mapped[UUID] = mapped_column(
        ForeignKey("funnels.id", ondelete="CASCADE"), index=True
    )
    order: Mapped[int]
    # Both hold a funnels.page_content.PageContent. Publishing copies the first to the second.
    draft_content: Mapped[dict[str, Any]]
    published_content: Mapped[dict[str, Any] | None]
    published_at: Mapped[datetime | None]
    updated_at: Mapped[datetime]


class Funnel(WorkspaceRecord):
    __tablename__ = "funnels"
    __table_args__ = (
        UniqueConstraint("domain_id", "path_prefix"),
        Index(None, "path_prefix", unique=True, postgresql_where=text("domain_id IS NULL")),
        Index(None, "workspace_id", "created_at", "id"),
    )
    invalidation_topic = Topic.FUNNELS

    name: Mapped[str]
    # Null publishes on the server's own address, whose path prefixes all workspaces share.
    domain_id: Mapped[UUID | None] = mapped_column(ForeignKey("domains.id", ondelete="CASCADE"))
    # Empty for the funnel at the root of a domain.
    path_prefix: Mapped[str]
    status: Mapped[FunnelStatus] = mapped_column(default=FunnelStatus.DRAFT)
    has_navigation: Mapped[bool] = mapped_column(default=False)
    footer_text: Mapped[str] = mapped_column(default="")
    # Part of the key of cached HTML. funnels.records.lock_funnel increments it.
    revision: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]

    workspace: Mapped[Workspace] = relationship()
    domain: Mapped[Domain | None] = relationship(lazy="selectin")
    pages: Mapped[list[FunnelPage]] = relationship(
        order_by=FunnelPage.order, cascade="all, delete-orphan", passive_deletes=True
    )


class DailyPageVisits(Base):
    __tablename__ = "daily_page_visits"

    page_id: Mapped[UUID] = mapped_column(
        ForeignKey("funnel_pages.id", ondelete="CASCADE"), primary_key=True
    )
    # A date in the workspace's time zone.
    day: Mapped[date] = mapped_column(primary_key=True)
    visit_count: Mapped[int] = mapped_column(BigInteger)


class FunnelConversion(WorkspaceRecord):
    """A contact submitted a form or started a checkout on a page."""

    __tablename__ = "funnel_conversions"
    __table_args__ = (Index(None, "page_id", "created_at", "contact_id"),)
    invalidation_topic = Topic.FUNNELS

    page_id: Mapped[UUID] = mapped_column(ForeignKey("funnel_pages.id", ondelete="CASCADE"))
    contact_id: Mapped[UUID] = mapped_column(
        ForeignKey("contacts.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[datetime]
