from fastapi import APIRouter

from larkline.contact_exports.rows import generate_contact_rows
from larkline.contacts.filters import ContactSelection, compile_selection
from larkline.core.csv_files import CsvResponse, build_csv_response
from larkline.core.invalidation import Topic
from larkline.runtime.dependencies import DatabaseSession, Now
from larkline.workspaces.dependencies import CurrentWorkspace

router = APIRouter(tags=[Topic.CONTACTS])


@router.post("/contact-exports", response_class=CsvResponse)
def export_contacts(
    body: ContactSelection, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> CsvResponse:
    condition = compile_selection(session, workspace, body, now)
    return build_csv_response("contacts.csv", generate_contact_rows(session, workspace, condition))
