from datetime import timedelta

from sqlalchemy import and_, or_, select

from larkline.contact_imports.drafts import delete_import
from larkline.contact_imports.leases import claim_import
from larkline.contact_imports.preview import compute_preview
from larkline.contact_imports.runner import MAX_ATTEMPT_COUNT, run_import
from larkline.contact_imports.undo import undo_import
from larkline.models.contact_imports import ContactImport, ImportStatus
from larkline.runtime.context import Runtime
from larkline.runtime.jobs import PeriodicJob

DRAFT_RETENTION = timedelta(days=1)
IMPORT_RETENTION = timedelta(days=90)


def run_started_imports(runtime: Runtime) -> None:
    while claimed := claim_import(runtime, ContactImport.status == ImportStatus.RUNNING):
        run_import(runtime, claimed)


def compute_pending_previews(runtime: Runtime) -> None:
    while claimed := claim_import(
        runtime,
        ContactImport.status == ImportStatus.DRAFT,
        ContactImport.preview.is_(None),
        ContactImport.attempt_count < MAX_ATTEMPT_COUNT,
    ):
        with runtime.session_factory.begin() as session:
            preview = compute_preview(session, claimed)
            # The user can change or discard the draft while its rows are counted.
            draft = session.get(ContactImport, claimed.id, with_for_update=True)
            if draft is not None and draft.columns == claimed.columns:
                draft.preview = preview.model_dump(mode="json")


def undo_next_import(runtime: Runtime) -> None:
    with runtime.session_factory.begin() as session:
        contact_import = session.scalar(
            select(ContactImport)
            .where(ContactImport.status == ImportStatus.UNDOING)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if contact_import is not None:
            undo_import(session, contact_import, runtime.providers.clock.get_time())


def delete_expired_imports(runtime: Runtime) -> None:
    """Uploaded files and rejected rows hold personal data, so neither is kept indefinitely."""
    now = runtime.providers.clock.get_time()
    is_expired = or_(
        and_(
            ContactImport.status == ImportStatus.DRAFT,
            ContactImport.created_at < now - DRAFT_RETENTION,
        ),
        ContactImport.created_at < now - IMPORT_RETENTION,
    )
    with runtime.session_factory.begin() as session:
        statement = select(ContactImport).where(is_expired).with_for_update(skip_locked=True)
        for contact_import in session.scalars(statement):
            delete_import(session, contact_import)


PERIODIC_JOBS = [
    PeriodicJob(run_started_imports, interval_seconds=1),
    PeriodicJob(compute_pending_previews, interval_seconds=2),
    PeriodicJob(undo_next_import, interval_seconds=2),
    PeriodicJob(delete_expired_imports, interval_seconds=3600),
]
