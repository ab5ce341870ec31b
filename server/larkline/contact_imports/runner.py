"""Running a claimed import. Each batch commits with its counts, from which a rerun resumes."""

import gc
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.orm import Session

from larkline.contact_imports.batch_writer import complete_batch, insert_contacts, match_batch
from larkline.contact_imports.batches import parse_batches
from larkline.contact_imports.bulk_sql import open_pipeline
from larkline.contact_imports.files import get_import_path
from larkline.contact_imports.leases import LEASE_DURATION
from larkline.contact_imports.opt_outs import hash_addresses
from larkline.contact_imports.rows import RowParser
from larkline.core.invalidation import Topic, invalidate_topics
from larkline.models.contact_imports import ContactImport, ImportStatus
from larkline.runtime.context import Runtime

MAX_ATTEMPT_COUNT = 3
# The trigram index merges the entries of several batches at little more than the cost of one.
DEFER_SEARCH_INDEX_MERGE = text(
    "SET LOCAL gin_pending_list_limit = '32MB'; SET LOCAL work_mem = '64MB'"
)
# With the statistics of an empty workspace, matching a batch reads all of the earlier batches.
ANALYZE_MATCHED_COLUMNS = text(
    "ANALYZE (SKIP_LOCKED) contacts (workspace_id, deleted_at, email, phone)"
)


class LeaseLostError(Exception):
    """Another worker has taken over the import."""


def run_import(runtime: Runtime, claimed: ContactImport) -> None:
    has_remaining_rows = claimed.processed_row_count < claimed.row_count
    if has_remaining_rows and claimed.attempt_count <= MAX_ATTEMPT_COUNT:
        with _suspend_automatic_collection():
            _write_remaining_rows(runtime, claimed)
    _finish_import(runtime, claimed.id)


@contextmanager
def _suspend_automatic_collection() -> Iterator[None]:
    """Leave garbage collection to the caller, and keep the loaded modules out of it."""
    gc.freeze()
    gc.disable()
    try:
        yield
    finally:
        gc.enable()
        gc.unfreeze()


def _write_remaining_rows(runtime: Runtime, claimed: ContactImport) -> None:
    with runtime.session_factory() as session:
        parser = RowParser(session, claimed)
    path = get_import_path(runtime.settings, claimed)
    start_index = claimed.processed_row_count
    batches = (
        (rows, hash_addresses(runtime.settings, rows))
        for rows in parse_batches(path, parser, start_index=start_index)
    )
    batch = next(batches, None)
    while batch is not None:
        rows, address_by_hash = batch
        with runtime.session_factory.begin() as session:
            contact_import = _lock_running_import(session, claimed.id, start_index)
            is_last_batch = start_index + len(rows) == claimed.row_count
            if not is_last_batch:
                session.execute(DEFER_SEARCH_INDEX_MERGE)
            matched_batch = match_batch(session, contact_import, rows, address_by_hash)
            # The next batch is parsed while PostgreSQL inserts this one.
            with open_pipeline(session):
                insert_contacts(session, contact_import, matched_batch.new_contacts)
                gc.collect()
                batch = next(batches, None)
            complete_batch(session, contact_import, matched_batch)
            contact_import.attempt_count = 0
            contact_import.lease_expires_at = runtime.providers.clock.get_time() + LEASE_DURATION
        if start_index == 0 and not is_last_batch:
            with runtime.session_factory.begin() as session:
                session.execute(ANALYZE_MATCHED_COLUMNS)
        start_index += len(rows)


def _lock_running_import(session: Session, import_id: UUID, start_index: int) -> ContactImport:
    contact_import = session.get_one(ContactImport, import_id, with_for_update=True)
    is_running = contact_import.status == ImportStatus.RUNNING
    if not is_running or contact_import.processed_row_count != start_index:
        raise LeaseLostError(f"import_id={import_id} is no longer at start_index={start_index}")
    return contact_import


def _finish_import(runtime: Runtime, import_id: UUID) -> None:
    with runtime.session_factory.begin() as session:
        contact_import = session.get_one(ContactImport, import_id, with_for_update=True)
        if contact_import.status != ImportStatus.RUNNING:
            return
        is_complete = contact_import.processed_row_count == contact_import.row_count
        contact_import.status = ImportStatus.COMPLETED if is_complete else ImportStatus.FAILED
        get_import_path(runtime.settings, contact_import).unlink(missing_ok=True)
        invalidate_topics(session, contact_import.workspace_id, Topic.CONTACTS, Topic.TIMELINE)
