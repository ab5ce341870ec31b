from datetime import datetime
from enum import StrEnum

from sqlalchemy import BigInteger, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from larkline.models.base import Record, WorkspaceRecord


class ExportStatus(StrEnum):
    BUILDING = "building"
    READY = "ready"
    FAILED = "failed"


class WorkspaceExport(WorkspaceRecord):
    """The latest ZIP archive of a workspace's data."""

    __tablename__ = "workspace_exports"
    __table_args__ = (UniqueConstraint("workspace_id"),)

    status: Mapped[ExportStatus] = mapped_column(default=ExportStatus.BUILDING)
    progress_percent: Mapped[int] = mapped_column(default=0)
    byte_count: Mapped[int] = mapped_column(BigInteger, default=0)
    created_at: Mapped[datetime]
    # NULL until a worker claims the export.
    lease_expires_at: Mapped[datetime | None]
    expires_at: Mapped[datetime]


class DeletedWorkspace(Record):
    """The id of a deleted workspace, kept until the worker has removed its files."""

    __tablename__ = "deleted_workspaces"
