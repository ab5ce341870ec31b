"""The two row locks that keep is_contact_live equal to the state of its contact.

They conflict, so either the writer of a counted row sees a concurrent change of deleted_at, or that
change sees the row. A plain UPDATE would not wait for the writer.
"""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select

from larkline.core.id_arrays import match_ids
from larkline.models.contacts import Contact


def select_contact_liveness(contact_ids: Iterable[UUID]) -> Select[UUID, bool]:
    """Select id and is_contact_live, under the lock that a foreign key check takes anyway."""
    return (
        select(Contact.id, Contact.deleted_at.is_(None).label("is_contact_live"))
        .where(match_ids(Contact.id, contact_ids))
        .order_by(Contact.id)
        .with_for_update(read=True, key_share=True)
    )


def match_locked_contacts(*conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    """Return the WHERE clause for an UPDATE of deleted_at."""
    contact_ids = select(Contact.id).where(*conditions).order_by(Contact.id).correlate(None)
    return Contact.id.in_(contact_ids.with_for_update())
