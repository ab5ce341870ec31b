import shutil

from sqlalchemy import delete, select

from larkline.account_lifecycle.export_archive import get_archive_path
from larkline.account_lifecycle.export_builder import build_next_export, fail_abandoned_exports
from larkline.media.storage import get_workspace_directory
from larkline.models.account_lifecycle import DeletedWorkspace, WorkspaceExport
from larkline.runtime.context import Runtime
from larkline.runtime.jobs import PeriodicJob


def delete_expired_exports(runtime: Runtime) -> None:
    now = runtime.providers.clock.get_time()
    statement = delete(WorkspaceExport).where(WorkspaceExport.expires_at <= now)
    with runtime.session_factory.begin() as session:
        for export in session.scalars(statement.returning(WorkspaceExport)):
            get_archive_path(runtime.settings, export).unlink(missing_ok=True)


def remove_deleted_workspace_files(runtime: Runtime) -> None:
    statement = select(DeletedWorkspace).with_for_update(skip_locked=True)
    with runtime.session_factory.begin() as session:
        for workspace in session.scalars(statement).all():
            directory = get_workspace_directory(runtime.settings, workspace.id)
            if directory.exists():
                shutil.rmtree(directory)
            session.delete(workspace)


PERIODIC_JOBS = [
    PeriodicJob(build_next_export, interval_seconds=3),
    PeriodicJob(fail_abandoned_exports, interval_seconds=60),
    PeriodicJob(delete_expired_exports, interval_seconds=600),
    PeriodicJob(remove_deleted_workspace_files, interval_seconds=60),
]
