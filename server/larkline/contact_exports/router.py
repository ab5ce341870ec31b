from fastapi import APIRouter
from fastapi.responses import FileResponse

from larkline.contact_exports.rows import generate_contact_rows
from larkline.contacts.filters import ContactSelection, compile_selection
from larkline.core.csv_files import CSV_RESPONSES, build_csv_response
from larkline.core.invalidation import Topic
from larkline.runtime.dependencies import DatabaseSession, Now
from larkline.workspaces.dependencies import CurrentWorkspace

router = APIRouter(tags=[Topic.CONTACTS])


@router.post("/contact-exports", response_class=FileResponse, responses=CSV_RESPONSES)
def export_contacts(
    body: ContactSelection, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> FileResponse:
    condition = compile_selection(session, workspace, body, now)
    return build_csv_response("contacts.csv", generate_contact_rows(session, workspace, condition))
