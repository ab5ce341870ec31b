from typing import Annotated

from fastapi import APIRouter, Query

from larkline.contacts.bulk_router import router as bulk_router
from larkline.contacts.counts import count_filtered_contacts, list_common_sources, load_stage_counts
from larkline.contacts.filters import ContactFilter, ContactFilterQuery, compile_filter
from larkline.contacts.listing import ContactSort, fetch_contact_page
from larkline.contacts.page_filters import compile_page_filter
from larkline.contacts.schemas import ContactResponse
from larkline.core.invalidation import Topic
from larkline.core.pagination import Page
from larkline.core.schemas import ApiModel, CountResponse
from larkline.runtime.dependencies import DatabaseSession, Now
from larkline.segments.compiler import match_live_contacts
from larkline.workspaces.dependencies import CurrentWorkspace

RECENT_CONTACTS_PAGE_SIZE = 500

router = APIRouter()
router.include_router(bulk_router)


class ContactListQuery(ContactFilterQuery):
    sort: ContactSort = ContactSort.RECENT_ACTIVITY
    cursor: str | None = None


class StageCounts(ApiModel):
    new: int
    contacted: int
    qualified: int
    customer: int
    lost: int


# An event, such as a booking or a payment, changes the activity order and what rules match.
@router.get("/contacts", tags=[Topic.CONTACTS, Topic.TIMELINE])
def list_contacts(
    query: Annotated[ContactListQuery, Query()],
    workspace: CurrentWorkspace,
    session: DatabaseSession,
    now: Now,
) -> Page[ContactResponse]:
    condition = compile_page_filter(session, workspace, query, now)
    return fetch_contact_page(session, condition, query.sort, query.cursor)


@router.post("/contacts/search", tags=[Topic.CONTACTS])
def search_contacts(
    body: ContactFilter,
    workspace: CurrentWorkspace,
    session: DatabaseSession,
    now: Now,
    cursor: str | None = None,
) -> Page[ContactResponse]:
    """List by a filter with unsaved rules, which do not fit in a query string."""
    condition = compile_filter(session, workspace, body, now)
    return fetch_contact_page(session, condition, ContactSort.RECENT_ACTIVITY, cursor)


@router.get("/contacts/count", tags=[Topic.CONTACTS, Topic.TIMELINE])
def count_contacts(
    query: Annotated[ContactFilterQuery, Query()],
    workspace: CurrentWorkspace,
    session: DatabaseSession,
    now: Now,
) -> CountResponse:
    return CountResponse(count=count_filtered_contacts(session, workspace, query, now))


@router.get("/contacts/stage-counts", tags=[Topic.CONTACTS])
def count_contacts_by_stage(
    query: Annotated[ContactFilterQuery, Query()],
    workspace: CurrentWorkspace,
    session: DatabaseSession,
    now: Now,
) -> StageCounts:
    return StageCounts.model_validate(load_stage_counts(session, workspace, query, now))


@router.get("/contacts/sources", tags=[Topic.CONTACTS])
def list_contact_sources(workspace: CurrentWorkspace, session: DatabaseSession) -> Page[str]:
    """List the most common sources, as choices for a rule."""
    return Page(items=list_common_sources(session, workspace.id), next_cursor=None)


@router.get("/recent-contacts", tags=["offline"])
def list_recent_contacts(
    workspace: CurrentWorkspace, session: DatabaseSession, cursor: str | None = None
) -> Page[ContactResponse]:
    """List contacts by last activity in large pages, for the app's offline copy."""
    return fetch_contact_page(
        session,
        match_live_contacts(workspace.id),
        ContactSort.RECENT_ACTIVITY,
        cursor,
        RECENT_CONTACTS_PAGE_SIZE,
    )
