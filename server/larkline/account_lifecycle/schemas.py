from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from larkline.core.schemas import ApiModel
from larkline.models.account_lifecycle import ExportStatus


class WorkspaceExportResponse(ApiModel):
    id: UUID
    status: ExportStatus
    progress_percent: int
    byte_count: int
    created_at: datetime
    expires_at: datetime


class LatestExport(ApiModel):
    export: WorkspaceExportResponse | None


class ExportLink(ApiModel):
    url: str


class DeletionConfirmation(ApiModel):
    confirmation: Annotated[str, StringConstraints(max_length=320)]


class WorkspaceDeletionPreview(ApiModel):
    contact_count: int
    upcoming_appointment_count: int
    published_funnel_count: int
    other_user_count: int


class AccountDeletionEffect(StrEnum):
    LEAVE = "leave"
    DELETE = "delete"
    NEEDS_OWNER = "needs_owner"


class AffectedWorkspace(ApiModel):
    id: UUID
    name: str
    effect: AccountDeletionEffect


class AccountDeletionPreview(ApiModel):
    email: str
    workspaces: list[AffectedWorkspace]
