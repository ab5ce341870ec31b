from typing import Any

from sqlalchemy import Row, select
from sqlalchemy.orm import Bundle, Session

from larkline.contacts.schemas import ContactResponse
from larkline.models.contacts import Contact, format_display_name
from larkline.tags.assignments import TAG_NAMES

STORED_COLUMNS = [
    column for column in Contact.__table__.columns if column.name in ContactResponse.model_fields
]
# Selected in place of Contact, because an ORM object costs more than the rest of its response.
CONTACT_ROW: Bundle[Row[Any]] = Bundle("contact", *STORED_COLUMNS, TAG_NAMES)


def serialize_contact_row(row: Row[Any]) -> ContactResponse:
    return ContactResponse(**row._asdict(), display_name=format_display_name(row))


def serialize_contact(session: Session, contact: Contact) -> ContactResponse:
    row = session.scalars(select(CONTACT_ROW).where(Contact.id == contact.id)).one()
    return serialize_contact_row(row)
