"""An import from its upload until it starts."""

from datetime import datetime
from itertools import islice
from typing import BinaryIO
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from larkline.contact_imports.cells import MAX_TEXT_LENGTH
from larkline.contact_imports.columns import parse_columns, propose_columns
from larkline.contact_imports.files import get_import_path, read_data_rows, store_upload
from larkline.contact_imports.layout import detect_encoding, detect_layout
from larkline.contact_imports.leases import reset_lease
from larkline.contact_imports.preview import compute_preview
from larkline.contact_imports.schemas import (
    ImportColumn,
    ImportColumnMapping,
    ImportEncoding,
    ImportOptions,
)
from larkline.contact_imports.targets import DATE_TARGETS, IDENTIFIER_TARGETS
from larkline.core.errors import ConflictError, InvalidInputError, NotFoundError
from larkline.custom_fields.values import load_custom_fields
from larkline.models.contact_imports import ContactImport, ImportStatus
from larkline.models.custom_fields import CustomField, CustomFieldType
from larkline.models.workspaces import Workspace
from larkline.runtime.context import get_settings
from larkline.workspaces.scoping import get_workspace_record

SAMPLE_ROW_COUNT = 2_000
# The worker counts the preview of a longer file.
MAX_INLINE_PREVIEW_ROW_COUNT = 5_000


def create_draft(
    session: Session, workspace: Workspace, source: BinaryIO, file_name: str, now: datetime
) -> ContactImport:
    draft = ContactImport(
        id=uuid4(),
        workspace_id=workspace.id,
        file_name=file_name[:MAX_TEXT_LENGTH],
        options={},
        created_at=now,
    )
    path = get_import_path(get_settings(session), draft)
    try:
        store_upload(source, path)
        analyze_file(session, workspace, draft, detect_encoding(path))
        session.add(draft)
        session.flush()
    except Exception:
        path.unlink(missing_ok=True)
        raise
    return draft


def lock_draft(session: Session, workspace_id: UUID, import_id: UUID) -> ContactImport:
    draft = get_workspace_record(session, ContactImport, workspace_id, import_id, for_update=True)
    if draft.status != ImportStatus.DRAFT:
        raise ConflictError(
            "import_already_started", f"ContactImport id={import_id} has status={draft.status}"
        )
    return draft


def analyze_file(
    session: Session, workspace: Workspace, draft: ContactImport, encoding: ImportEncoding
) -> None:
    """Read the whole file in encoding, and propose its columns."""
    path = get_import_path(get_settings(session), draft)
    layout = detect_layout(path, encoding, workspace.country)
    rows = read_data_rows(path, layout)
    sample_rows = list(islice(rows, SAMPLE_ROW_COUNT))
    if not sample_rows:
        raise InvalidInputError("import_no_rows", "file has no rows below its header")
    custom_fields = load_custom_fields(session, workspace.id)
    draft.layout = layout.model_dump(mode="json")
    draft.row_count = len(sample_rows) + sum(1 for _ in rows)
    _set_columns(
        session,
        draft,
        propose_columns(layout.headers, sample_rows, custom_fields, workspace.country),
    )


def map_column(
    session: Session, draft: ContactImport, column_index: int, mapping: ImportColumnMapping
) -> None:
    columns = parse_columns(draft)
    if not 0 <= column_index < len(columns):
        raise NotFoundError(f"column_index={column_index} does not exist")
    if mapping.custom_field_id is not None:
        get_workspace_record(session, CustomField, draft.workspace_id, mapping.custom_field_id)
    columns[column_index] = columns[column_index].model_copy(update=dict(mapping))
    _set_columns(session, draft, columns)


def start_draft(
    session: Session, draft: ContactImport, options: ImportOptions, now: datetime
) -> None:
    if not any(column.target in IDENTIFIER_TARGETS for column in parse_columns(draft)):
        raise InvalidInputError(
            "import_identifier_required", "No column is mapped to an email, phone or social id"
        )
    if options.date_order is None:
        _require_unambiguous_dates(session, draft)
    draft.options = options.model_dump(mode="json")
    draft.status = ImportStatus.RUNNING
    draft.started_at = now
    reset_lease(draft)


def delete_import(session: Session, contact_import: ContactImport) -> None:
    """Delete the record, its issues and its file. The imported contacts stay."""
    get_import_path(get_settings(session), contact_import).unlink(missing_ok=True)
    session.delete(contact_import)


def _set_columns(session: Session, draft: ContactImport, columns: list[ImportColumn]) -> None:
    draft.columns = [column.model_dump(mode="json") for column in columns]
    draft.preview = None
    reset_lease(draft)
    if draft.row_count <= MAX_INLINE_PREVIEW_ROW_COUNT:
        draft.preview = compute_preview(session, draft).model_dump(mode="json")


def _require_unambiguous_dates(session: Session, draft: ContactImport) -> None:
    custom_fields = load_custom_fields(session, draft.workspace_id)
    date_field_ids = {field.id for field in custom_fields if field.type == CustomFieldType.DATE}
    for column in parse_columns(draft):
        is_date = column.target in DATE_TARGETS or column.custom_field_id in date_field_ids
        if is_date and column.ambiguous_date:
            raise InvalidInputError(
                "import_date_order_required",
                f"dateOrder is required for value={column.ambiguous_date} in {column.header!r}",
                {"dateOrder": "import_date_order_required"},
            )
