from urllib.parse import unquote
from uuid import UUID

from fastapi import APIRouter, UploadFile
from fastapi.responses import FileResponse
from sqlalchemy import select

from larkline.contact_imports import drafts
from larkline.contact_imports.files import MAX_FILE_BYTE_COUNT
from larkline.contact_imports.issues import generate_rejected_rows, select_issues, serialize_issue
from larkline.contact_imports.schemas import (
    ContactImportResponse,
    ContactImportSummary,
    ImportColumnMapping,
    ImportEncodingUpdate,
    ImportIssueResponse,
    ImportOptions,
)
from larkline.contact_imports.undo import request_undo
from larkline.core.csv_files import CSV_RESPONSES, build_csv_response
from larkline.core.invalidation import Topic
from larkline.core.pagination import Page, fetch_page
from larkline.models.contact_imports import ContactImport, ContactImportIssue
from larkline.runtime.dependencies import DatabaseSession, Now
from larkline.workspaces.dependencies import CurrentWorkspace
from larkline.workspaces.scoping import get_workspace_record
from larkline.workspaces.upload_route import UploadRoute

MULTIPART_OVERHEAD_BYTE_COUNT = 64 * 1024

upload_router = APIRouter(route_class=UploadRoute)
router = APIRouter(prefix="/contact-imports", tags=[Topic.IMPORTS])
router.include_router(upload_router)


@router.get("")
def list_contact_imports(
    workspace: CurrentWorkspace, session: DatabaseSession, cursor: str | None = None
) -> Page[ContactImportSummary]:
    statement = select(ContactImport).where(ContactImport.workspace_id == workspace.id)
    contact_imports, next_cursor = fetch_page(
        session, statement, [ContactImport.created_at, ContactImport.id], cursor, descending=True
    )
    items = [ContactImportSummary.model_validate(item) for item in contact_imports]
    return Page(items=items, next_cursor=next_cursor)


@upload_router.post(
    "", status_code=201, max_body_size=MAX_FILE_BYTE_COUNT + MULTIPART_OVERHEAD_BYTE_COUNT
)
def create_contact_import(
    file: UploadFile, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> ContactImportResponse:
    # React Native percent-encodes the name of an uploaded file.
    file_name = unquote(file.filename or "contacts.csv")
    draft = drafts.create_draft(session, workspace, file.file, file_name, now)
    return ContactImportResponse.model_validate(draft)


@router.get("/{import_id}")
def get_contact_import(
    import_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession
) -> ContactImportResponse:
    contact_import = get_workspace_record(session, ContactImport, workspace.id, import_id)
    return ContactImportResponse.model_validate(contact_import)


@router.delete("/{import_id}", status_code=204)
def discard_contact_import(
    import_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession
) -> None:
    drafts.delete_import(session, drafts.lock_draft(session, workspace.id, import_id))


@router.put("/{import_id}/columns/{column_index}")
def map_contact_import_column(
    import_id: UUID,
    column_index: int,
    body: ImportColumnMapping,
    workspace: CurrentWorkspace,
    session: DatabaseSession,
) -> ContactImportResponse:
    draft = drafts.lock_draft(session, workspace.id, import_id)
    drafts.map_column(session, draft, column_index, body)
    return ContactImportResponse.model_validate(draft)


@router.put("/{import_id}/encoding")
def set_contact_import_encoding(
    import_id: UUID,
    body: ImportEncodingUpdate,
    workspace: CurrentWorkspace,
    session: DatabaseSession,
) -> ContactImportResponse:
    """Read the file again. Its headers can change, so the columns are proposed anew."""
    draft = drafts.lock_draft(session, workspace.id, import_id)
    drafts.analyze_file(session, workspace, draft, body.encoding)
    return ContactImportResponse.model_validate(draft)


@router.post("/{import_id}/start")
def start_contact_import(
    import_id: UUID,
    body: ImportOptions,
    workspace: CurrentWorkspace,
    session: DatabaseSession,
    now: Now,
) -> ContactImportResponse:
    draft = drafts.lock_draft(session, workspace.id, import_id)
    drafts.start_draft(session, draft, body, now)
    return ContactImportResponse.model_validate(draft)


@router.post("/{import_id}/undo")
def undo_contact_import(
    import_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession
) -> ContactImportResponse:
    contact_import = get_workspace_record(
        session, ContactImport, workspace.id, import_id, for_update=True
    )
    request_undo(contact_import)
    return ContactImportResponse.model_validate(contact_import)


@router.get("/{import_id}/issues")
def list_contact_import_issues(
    import_id: UUID,
    workspace: CurrentWorkspace,
    session: DatabaseSession,
    cursor: str | None = None,
) -> Page[ImportIssueResponse]:
    contact_import = get_workspace_record(session, ContactImport, workspace.id, import_id)
    issues, next_cursor = fetch_page(
        session, select_issues(contact_import), [ContactImportIssue.id], cursor
    )
    return Page(items=[serialize_issue(issue) for issue in issues], next_cursor=next_cursor)


@router.get("/{import_id}/rejected-rows.csv", response_class=FileResponse, responses=CSV_RESPONSES)
def export_rejected_rows(
    import_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession
) -> FileResponse:
    contact_import = get_workspace_record(session, ContactImport, workspace.id, import_id)
    return build_csv_response("rejected-rows.csv", generate_rejected_rows(session, contact_import))
