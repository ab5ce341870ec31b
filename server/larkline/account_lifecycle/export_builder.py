from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import select, update

from larkline.account_lifecycle.export_archive import get_archive_path, write_archive
from larkline.models.account_lifecycle import ExportStatus, WorkspaceExport
from larkline.runtime.context import Runtime

LEASE_DURATION = timedelta(minutes=15)


def build_next_export(runtime: Runtime) -> None:
    export = _claim_export(runtime)
    if export is None:
        return
    path = get_archive_path(runtime.settings, export)
    try:
        with runtime.session_factory.begin() as session:
            # Every table is read from one snapshot, so that the files agree.
            session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
            write_archive(
                session, export.workspace_id, path, partial(_record_progress, runtime, export.id)
            )
    except Exception:
        _update_export(runtime, export.id, status=ExportStatus.FAILED)
        path.unlink(missing_ok=True)
        raise
    if not _update_export(
        runtime, export.id, status=ExportStatus.READY, byte_count=path.stat().st_size
    ):
        path.unlink()


def fail_abandoned_exports(runtime: Runtime) -> None:
    """Fail the exports whose worker stopped, so that the owner can start another."""
    now = runtime.providers.clock.get_time()
    with runtime.session_factory.begin() as session:
        session.execute(
            update(WorkspaceExport)
            .where(
                WorkspaceExport.status == ExportStatus.BUILDING,
                WorkspaceExport.lease_expires_at <= now,
            )
            .values(status=ExportStatus.FAILED)
        )


def _claim_export(runtime: Runtime) -> WorkspaceExport | None:
    with runtime.session_factory.begin() as session:
        export = session.scalar(
            select(WorkspaceExport)
            .where(WorkspaceExport.lease_expires_at.is_(None))
            .order_by(WorkspaceExport.created_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if export is not None:
            export.lease_expires_at = runtime.providers.clock.get_time() + LEASE_DURATION
        return export


def _record_progress(runtime: Runtime, export_id: UUID, percent: int) -> None:
    lease_expires_at = runtime.providers.clock.get_time() + LEASE_DURATION
    _update_export(runtime, export_id, progress_percent=percent, lease_expires_at=lease_expires_at)


def _update_export(runtime: Runtime, export_id: UUID, **values: object) -> bool:
    """Return False if the export was deleted or failed while it was being built."""
    statement = (
        update(WorkspaceExport)
        .where(WorkspaceExport.id == export_id, WorkspaceExport.status == ExportStatus.BUILDING)
        .values(values)
        .returning(WorkspaceExport.id)
    )
    with runtime.session_factory.begin() as session:
        return session.scalar(statement) is not None
