from enum import StrEnum

from sqlalchemy import select
from sqlalchemy.orm import Session

from larkline.contacts.schemas import ContactResponse
from larkline.contacts.serialization import CONTACT_ROW, serialize_contact_row
from larkline.core.pagination import PAGE_SIZE, Page, SortKey, fetch_page, select_page
from larkline.models.contacts import NAME_SORT_KEY, Contact
from larkline.segments.comparisons import Condition


class ContactSort(StrEnum):
    RECENT_ACTIVITY = "recent_activity"
    NEWEST = "newest"
    OLDEST = "oldest"
    NAME = "name"


# Each key has an index in models.contacts.
SORT_KEYS: dict[ContactSort, SortKey] = {
    ContactSort.RECENT_ACTIVITY: Contact.last_activity_at,
    ContactSort.NEWEST: Contact.created_at,
    ContactSort.OLDEST: Contact.created_at,
    ContactSort.NAME: NAME_SORT_KEY,
}
DESCENDING_SORTS = {ContactSort.RECENT_ACTIVITY, ContactSort.NEWEST}


def fetch_contact_page(
    session: Session,
    condition: Condition,
    sort: ContactSort,
    cursor: str | None,
    page_size: int = PAGE_SIZE,
) -> Page[ContactResponse]:
    sort_keys = [SORT_KEYS[sort], Contact.id]
    descending = sort in DESCENDING_SORTS
    # Selecting only ids lets a search skip the rows that do not match without reading the table.
    matching_ids = select(Contact.id).where(condition).correlate(None)
    page_ids = select_page(matching_ids, sort_keys, cursor, descending, page_size)
    rows, next_cursor = fetch_page(
        session,
        select(CONTACT_ROW).where(Contact.id.in_(page_ids)),
        sort_keys,
        cursor=None,
        descending=descending,
        page_size=page_size,
    )
    return Page(items=[serialize_contact_row(row) for row in rows], next_cursor=next_cursor)
