from fastapi import APIRouter

from larkline.bookings.serialization import serialize_summaries
from larkline.core.invalidation import Topic
from larkline.core.schemas import Name
from larkline.runtime.dependencies import DatabaseSession, Now
from larkline.search.queries import search_appointments, search_courses, search_funnels
from larkline.search.schemas import SearchMatches
from larkline.workspaces.dependencies import CurrentWorkspace

router = APIRouter(tags=[Topic.BOOKINGS, Topic.CONTACTS, Topic.COURSES, Topic.FUNNELS])


@router.get("/workspace/search")
def search_workspace(
    search: Name, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> SearchMatches:
    """Return up to 50 matches of each kind. GET /contacts searches contacts."""
    appointments = search_appointments(session, workspace.id, search, now)
    return SearchMatches(
        appointments=serialize_summaries(session, appointments),
        funnels=search_funnels(session, workspace.id, search),
        courses=search_courses(session, workspace.id, search),
    )
