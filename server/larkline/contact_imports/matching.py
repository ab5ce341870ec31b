"""Deciding which contact each row belongs to."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from larkline.contact_imports.bulk_sql import match_any_text
from larkline.contact_imports.contact_values import VALUE_NAMES, ContactValues, Identifier
from larkline.contact_imports.rows import ParsedRow
from larkline.models.contacts import Contact

# An accepted row, and the contact that it created or was merged into.
MatchedRow = tuple[ParsedRow, ContactValues]


class ContactIndex:
    """The ids of stored contacts and of earlier rows, by identifier."""

    def __init__(self) -> None:
        self._ids_by_identifier: defaultdict[Identifier, list[UUID]] = defaultdict(list)
        self._identifier_names_by_id: defaultdict[UUID, list[str]] = defaultdict(list)

    def add_contacts(self, contacts: Iterable[ContactValues]) -> None:
        for contact in contacts:
            self._fill_identifiers(contact.id, contact.list_identifiers())

    def match_or_add_row(self, row: ParsedRow) -> UUID | None:
        """Return the id of the contact that row merges into, or None if row is a new contact."""
        contact_id = self._find_contact_id(row.identifiers[0])
        self._fill_identifiers(contact_id or row.contact.id, row.identifiers)
        return contact_id

    def _find_contact_id(self, identifier: Identifier) -> UUID | None:
        contact_ids = self._ids_by_identifier[identifier]
        if len(contact_ids) == 1:
            return contact_ids[0]
        # Among people who share a phone, a row without an email is the one who has none.
        # Otherwise every repetition of the import would add that person again.
        for contact_id in contact_ids:
            if "email" not in self._identifier_names_by_id[contact_id]:
                return contact_id
        return None

    def _fill_identifiers(self, contact_id: UUID, identifiers: list[Identifier]) -> None:
        filled_names = self._identifier_names_by_id[contact_id]
        for name, value in identifiers:
            if name not in filled_names:
                filled_names.append(name)
                self._ids_by_identifier[name, value].append(contact_id)


def load_candidates(
    session: Session, workspace_id: UUID, rows: Sequence[ParsedRow], *, for_update: bool = False
) -> dict[UUID, ContactValues]:
    """Return the live contacts that have the first identifier of one of rows."""
    values_by_name: defaultdict[str, list[str]] = defaultdict(list)
    for row in rows:
        name, value = row.identifiers[0]
        values_by_name[name].append(value)
    columns = Contact.__table__.columns
    statement = select(*(columns[name] for name in VALUE_NAMES)).where(
        Contact.workspace_id == workspace_id, Contact.deleted_at.is_(None)
    )
    if for_update:
        statement = statement.with_for_update(key_share=True)
    return {
        record.id: ContactValues(**record._asdict())
        for name, values in values_by_name.items()
        for record in session.execute(statement.where(match_any_text(columns[name], values)))
    }
