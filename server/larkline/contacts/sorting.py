from enum import StrEnum

from sqlalchemy import ARRAY, Uuid, any_, func, literal, select
from sqlalchemy.orm import Session

from larkline.core.pagination import PAGE_SIZE, SortKey, fetch_page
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
) -> tuple[list[Contact], str | None]:
    # Selecting only ids lets a search skip the rows that do not match without reading the table.
    contact_ids, next_cursor = fetch_page(
        session,
        select(Contact.id).where(condition),
        [SORT_KEYS[sort], Contact.id],
        cursor,
        descending=sort in DESCENDING_SORTS,
        page_size=page_size,
    )
    id_array = literal(contact_ids, ARRAY(Uuid))
    contacts = session.scalars(
        select(Contact)
        .where(Contact.id == any_(id_array))
        .order_by(func.array_position(id_array, Contact.id))
    )
    return list(contacts), next_cursor
