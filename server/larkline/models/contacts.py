from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Row, Text, literal_column, text
from sqlalchemy.orm import Mapped, mapped_column

from larkline.core.addresses import format_phone_number
from larkline.core.invalidation import Topic
from larkline.models.base import Base, WorkspaceRecord

IS_LIVE = text("deleted_at IS NULL")
# search_text starts with the unaccented display name. A prefix in byte order is cheap to index.
NAME_SORT_SQL = "substr(search_text, 1, 32)"
NAME_SORT_KEY = literal_column(NAME_SORT_SQL, Text)


class Stage(StrEnum):
    NEW = "new"
    CONTACTED = "contacted"
    QUALIFIED = "qualified"
    CUSTOMER = "customer"
    LOST = "lost"


class OptOutCause(StrEnum):
    UNSUBSCRIBED = "unsubscribed"
    STOP_KEYWORD = "stop_keyword"
    BOUNCED = "bounced"
    IMPORTED = "imported"
    MANUAL = "manual"


class Contact(WorkspaceRecord):
    __tablename__ = "contacts"
    __table_args__ = (
        CheckConstraint("email = lower(email)", name="email_lower_case"),
        CheckConstraint(
            "num_nonnulls(email, phone, ig_handle, ig_id, fb_id) > 0", name="identifier"
        ),
        Index(None, "workspace_id", "email", unique=True, postgresql_where=IS_LIVE),
        Index(None, "workspace_id", "phone"),
        Index(None, "workspace_id", "created_at", "id", postgresql_where=IS_LIVE),
        Index(
            None,
            "workspace_id",
            "last_activity_at",
            "id",
            postgresql_include=["search_text"],
            postgresql_where=IS_LIVE,
        ),
        Index(
            "ix_contacts_name", "workspace_id", text(NAME_SORT_SQL), "id", postgresql_where=IS_LIVE
        ),
        Index(None, "workspace_id", "stage", "last_activity_at", "id", postgresql_where=IS_LIVE),
        Index(
            None,
            "workspace_id",
            "deleted_at",
            "id",
            postgresql_where=text("deleted_at IS NOT NULL"),
        ),
        Index(
            None, "workspace_id", "follow_up_on", postgresql_where=text("follow_up_on IS NOT NULL")
        ),
        Index(None, "workspace_id", "ig_id", postgresql_where=text("ig_id IS NOT NULL")),
        Index(None, "workspace_id", "fb_id", postgresql_where=text("fb_id IS NOT NULL")),
        Index(
            "ix_contacts_ig_handle",
            "workspace_id",
            text("lower(ltrim(ig_handle, '@'))"),
            postgresql_where=text("ig_handle IS NOT NULL"),
        ),
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )
    invalidation_topic = Topic.CONTACTS

    first_name: Mapped[str] = mapped_column(default="")
    last_name: Mapped[str | None]
    email: Mapped[str | None]
    phone: Mapped[str | None]
    ig_handle: Mapped[str | None]
    # The Instagram-scoped id from a webhook. A handle alone cannot be messaged.
    ig_id: Mapped[str | None]
    fb_id: Mapped[str | None]
    stage: Mapped[Stage] = mapped_column(default=Stage.NEW)
    source: Mapped[str] = mapped_column(default="")
    # Copies of the opt_outs rows of email and phone, for filtering. contacts.opt_outs writes both.
    email_opt_out: Mapped[bool] = mapped_column(default=False)
    sms_opt_out: Mapped[bool] = mapped_column(default=False)
    follow_up_on: Mapped[date | None]
    # Maps CustomField.id to a string (text, choice), a number, or an ISO date string.
    custom_values: Mapped[dict[str, Any]] = mapped_column(default=dict)
    # The output of core.search_text.build_search_text.
    search_text: Mapped[str] = mapped_column(Text(collation="C"))
    # The import that created the contact. Such a contact is not a new lead.
    import_id: Mapped[UUID | None]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    stage_changed_at: Mapped[datetime]
    last_activity_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]

    @property
    def display_name(self) -> str:
        return format_display_name(self)


def format_display_name(contact: Contact | Row[Any]) -> str:
    full_name = f"{contact.first_name} {contact.last_name or ''}".strip()
    if name := full_name or contact.email:
        return name
    if contact.phone:
        return format_phone_number(contact.phone)
    return contact.ig_handle or "Unnamed contact"


class OptOut(Base):
    """An opted-out email address or phone number. The keyed hash outlives a purged contact."""

    __tablename__ = "opt_outs"

    workspace_id: Mapped[UUID] = mapped_column(
        ForeignKey("workspaces.id", ondelete="CASCADE"), primary_key=True
    )
    address_hash: Mapped[str] = mapped_column(primary_key=True)
    cause: Mapped[OptOutCause]
    created_at: Mapped[datetime]
