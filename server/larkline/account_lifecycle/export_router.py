from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks
from fastapi.responses import FileResponse
from sqlalchemy import select

from larkline.account_lifecycle.export_archive import get_archive_path
from larkline.account_lifecycle.schemas import ExportLink, LatestExport, WorkspaceExportResponse
from larkline.core.errors import ConflictError, NotFoundError
from larkline.core.locks import acquire_advisory_lock
from larkline.core.signed_ids import sign_expiring_id, verify_expiring_id
from larkline.models.account_lifecycle import ExportStatus, WorkspaceExport
from larkline.runtime.dependencies import CurrentRuntime, DatabaseSession, Now
from larkline.runtime.rate_limits import enforce_rate_limit
from larkline.workspaces.dependencies import OwnedWorkspace
from larkline.workspaces.scoping import get_workspace_record

EXPORT_LIFETIME = timedelta(hours=48)
LINK_LIFETIME = timedelta(hours=1)
EXPORT_RATE = "10 per hour"
SIGNING_PURPOSE = "workspace_export"

router = APIRouter(prefix="/workspace/exports", tags=["exports"])


@router.get("/latest")
def get_latest_export(
    workspace: OwnedWorkspace, session: DatabaseSession, now: Now
) -> LatestExport:
    export = session.scalar(
        select(WorkspaceExport).where(
            WorkspaceExport.workspace_id == workspace.id, WorkspaceExport.expires_at > now
        )
    )
    return LatestExport(export=WorkspaceExportResponse.model_validate(export) if export else None)


@router.post("", status_code=202)
def start_export(
    workspace: OwnedWorkspace,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    background_tasks: BackgroundTasks,
    now: Now,
) -> WorkspaceExportResponse:
    """Queue an export in place of the previous one, or return the one that is being built."""
    acquire_advisory_lock(session, f"export:{workspace.id}")
    previous = session.scalar(select(WorkspaceExport).filter_by(workspace_id=workspace.id))
    if previous is not None and previous.status == ExportStatus.BUILDING:
        return WorkspaceExportResponse.model_validate(previous)
    enforce_rate_limit(runtime, EXPORT_RATE, "workspace_export", str(workspace.id))
    if previous is not None:
        session.delete(previous)
        session.flush()
        background_tasks.add_task(
            get_archive_path(runtime.settings, previous).unlink, missing_ok=True
        )
    export = WorkspaceExport(
        workspace_id=workspace.id, created_at=now, expires_at=now + EXPORT_LIFETIME
    )
    session.add(export)
    session.flush()
    return WorkspaceExportResponse.model_validate(export)


@router.post("/{export_id}/link")
def create_export_link(
    export_id: UUID,
    workspace: OwnedWorkspace,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    now: Now,
) -> ExportLink:
    """Return a URL that serves the archive for one hour, without a session."""
    export = get_workspace_record(session, WorkspaceExport, workspace.id, export_id)
    if export.status != ExportStatus.READY:
        raise ConflictError("export_not_ready", f"export_id={export_id} has status={export.status}")
    expires = int(min(now + LINK_LIFETIME, export.expires_at).timestamp())
    token = sign_expiring_id(runtime.settings, SIGNING_PURPOSE, export.id, expires)
    return ExportLink(
        url=f"{runtime.settings.public_url}{router.prefix}/files/{token}?expires={expires}"
    )


@router.get("/files/{token}", include_in_schema=False)
def download_export(
    token: str, expires: int, session: DatabaseSession, runtime: CurrentRuntime, now: Now
) -> FileResponse:
    export_id = verify_expiring_id(runtime.settings, SIGNING_PURPOSE, token, expires, now)
    export = session.get(WorkspaceExport, export_id)
    if export is None:
        raise NotFoundError(f"WorkspaceExport id={export_id} does not exist")
    return FileResponse(
        get_archive_path(runtime.settings, export),
        filename=f"larkline-export-{export.created_at:%Y-%m-%d}.zip",
        headers={"Cache-Control": "no-store"},
    )
