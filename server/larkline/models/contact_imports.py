from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Identity, Index, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from larkline.core.invalidation import Topic
from larkline.models.base import Base, WorkspaceRecord


class ImportStatus(StrEnum):
    DRAFT = "draft"
    RUNNING = "running"
    COMPLETED = "completed"
    FAILED = "failed"
    UNDOING = "undoing"
    UNDONE = "undone"


class ImportIssueCode(StrEnum):
    MISSING_IDENTIFIER = "missing_identifier"
    INVALID_EMAIL = "invalid_email"
    INVALID_PHONE = "invalid_phone"
    INVALID_SOCIAL_ID = "invalid_social_id"
    INVALID_DATE = "invalid_date"
    INVALID_CUSTOM_VALUE = "invalid_custom_value"
    TEXT_TRUNCATED = "text_truncated"
    EXTRA_CELLS = "extra_cells"


class ContactImport(WorkspaceRecord):
    """The JSON columns hold the models in contact_imports.schemas."""

    __tablename__ = "contact_imports"
    __table_args__ = (Index(None, "workspace_id", "created_at", "id"),)
    invalidation_topic = Topic.IMPORTS

    file_name: Mapped[str]
    status: Mapped[ImportStatus] = mapped_column(default=ImportStatus.DRAFT, index=True)
    layout: Mapped[dict[str, Any]]
    columns: Mapped[list[dict[str, Any]]]
    options: Mapped[dict[str, Any]]
    # Null until the outcome of the current columns has been counted.
    preview: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    row_count: Mapped[int]
    imported_count: Mapped[int] = mapped_column(default=0)
    merged_count: Mapped[int] = mapped_column(default=0)
    rejected_count: Mapped[int] = mapped_column(default=0)
    warning_count: Mapped[int] = mapped_column(default=0)
    # The contacts that the undo deleted.
    removed_count: Mapped[int] = mapped_column(default=0)
    # The claims by a worker since the last batch was written.
    attempt_count: Mapped[int] = mapped_column(default=0)
    lease_expires_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    started_at: Mapped[datetime | None]

    @property
    def processed_row_count(self) -> int:
        return self.imported_count + self.merged_count + self.rejected_count


class ContactImportIssue(Base):
    """The reason that a row was rejected, or a warning about one value of an accepted row."""

    __tablename__ = "contact_import_issues"
    __table_args__ = (Index(None, "import_id", "id"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    import_id: Mapped[UUID] = mapped_column(ForeignKey("contact_imports.id", ondelete="CASCADE"))
    row_number: Mapped[int]
    code: Mapped[ImportIssueCode]
    value: Mapped[str]
    is_rejected: Mapped[bool]
    # The cells of the mapped columns, for a rejected row only.
    cells: Mapped[list[str]] = mapped_column(ARRAY(Text))
