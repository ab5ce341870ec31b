from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select

from larkline.contacts.opt_outs import find_opt_out
from larkline.contacts.records import get_live_contact
from larkline.core.invalidation import Topic
from larkline.core.pagination import Page, fetch_page
from larkline.models.events import Event, EventType
from larkline.packages.credits import get_package_balance
from larkline.payments.revenue import compute_total_paid
from larkline.runtime.dependencies import DatabaseSession
from larkline.timeline.schemas import ContactOverview, TimelineEvent
from larkline.timeline.serialization import build_import_event, serialize_events
from larkline.workspaces.dependencies import CurrentWorkspace

router = APIRouter(prefix="/contacts/{contact_id}")


@router.get("/timeline", tags=[Topic.TIMELINE, Topic.INBOX])
def list_timeline_events(
    contact_id: UUID,
    workspace: CurrentWorkspace,
    session: DatabaseSession,
    types: Annotated[list[EventType] | None, Query(max_length=len(EventType))] = None,
    cursor: str | None = None,
) -> Page[TimelineEvent]:
    """Return the contact's events, newest first. `types` limits them to those types."""
    contact = get_live_contact(session, workspace.id, contact_id)
    statement = select(Event).where(Event.contact_id == contact.id)
    if types:
        statement = statement.where(Event.type.in_(types))
    events, next_cursor = fetch_page(
        session, statement, [Event.occurred_at, Event.id], cursor, descending=True
    )
    items = serialize_events(session, events)
    if contact.import_id is not None and next_cursor is None and not types:
        items.append(build_import_event(contact))
    return Page(items=items, next_cursor=next_cursor)


@router.get("/overview", tags=[Topic.CONTACTS, Topic.PAYMENTS])
def get_contact_overview(
    contact_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession
) -> ContactOverview:
    contact = get_live_contact(session, workspace.id, contact_id)
    return ContactOverview(
        total_paid_minor=compute_total_paid(session, contact.id),
        package_balance=get_package_balance(session, contact.id),
        email_opt_out=find_opt_out(session, workspace.id, contact.email),
        sms_opt_out=find_opt_out(session, workspace.id, contact.phone),
    )
