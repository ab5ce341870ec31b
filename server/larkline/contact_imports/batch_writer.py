from collections.abc import Mapping, Sequence
from copy import copy
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import column, update
from sqlalchemy.orm import Session

from larkline.contact_imports.bulk_sql import build_bulk_insert, build_row_source
from larkline.contact_imports.contact_values import VALUE_NAMES, ContactValues
from larkline.contact_imports.issues import write_issues
from larkline.contact_imports.matching import ContactIndex, MatchedRow, load_candidates
from larkline.contact_imports.notes import write_notes
from larkline.contact_imports.opt_outs import apply_opt_outs
from larkline.contact_imports.rows import ParsedRow
from larkline.contact_imports.tags import write_tags
from larkline.core.locks import acquire_advisory_lock
from larkline.models.contact_imports import ContactImport
from larkline.models.contacts import Contact


@dataclass(frozen=True)
class MatchedBatch:
    rows: Sequence[ParsedRow]
    matched_rows: list[MatchedRow]
    new_contacts: list[ContactValues]
    changed_contacts: list[ContactValues]


def lock_workspace_imports(session: Session, workspace_id: UUID) -> None:
    """Serialize batches and undos, so that two imports cannot create the same person twice."""
    acquire_advisory_lock(session, f"contact_imports:{workspace_id}")


def match_batch(
    session: Session,
    contact_import: ContactImport,
    rows: Sequence[ParsedRow],
    address_by_hash: Mapping[str, str],
) -> MatchedBatch:
    """Lock the contacts that rows merge into, and store the rows' opt-outs."""
    workspace_id = contact_import.workspace_id
    lock_workspace_imports(session, workspace_id)
    accepted_rows = [row for row in rows if row.identifiers]
    stored_contacts = load_candidates(session, workspace_id, accepted_rows, for_update=True)
    matched_rows = _merge_rows(accepted_rows, stored_contacts)
    apply_opt_outs(session, contact_import, matched_rows, address_by_hash)

    new_contacts = [contact for row, contact in matched_rows if contact is row.contact]
    changed_contacts = {
        contact.id: contact
        for _, contact in matched_rows
        if contact.id in stored_contacts and contact != stored_contacts[contact.id]
    }
    return MatchedBatch(rows, matched_rows, new_contacts, list(changed_contacts.values()))


def complete_batch(session: Session, contact_import: ContactImport, batch: MatchedBatch) -> None:
    """Write the rest of batch after insert_contacts, and advance the counts of contact_import."""
    _update_contacts(session, batch.changed_contacts)
    write_tags(session, contact_import, batch.matched_rows)
    write_notes(session, contact_import, batch.matched_rows)
    write_issues(session, contact_import, batch.rows)

    contact_import.imported_count += len(batch.new_contacts)
    contact_import.merged_count += len(batch.matched_rows) - len(batch.new_contacts)
    contact_import.rejected_count += len(batch.rows) - len(batch.matched_rows)
    contact_import.warning_count += sum(len(row.issues) for row, _ in batch.matched_rows)


def _merge_rows(
    rows: Sequence[ParsedRow], stored_contacts: Mapping[UUID, ContactValues]
) -> list[MatchedRow]:
    contacts = {contact_id: copy(contact) for contact_id, contact in stored_contacts.items()}
    index = ContactIndex()
    index.add_contacts(contacts.values())
    matched_rows = []
    for row in rows:
        contact_id = index.match_or_add_row(row)
        if contact_id is None:
            contact = contacts[row.contact.id] = row.contact
        else:
            contact = contacts[contact_id]
            contact.fill_blanks(row.contact)
        matched_rows.append((row, contact))
    return matched_rows


def insert_contacts(
    session: Session, contact_import: ContactImport, contacts: list[ContactValues]
) -> None:
    session.execute(
        build_bulk_insert(
            Contact,
            VALUE_NAMES,
            contacts,
            workspace_id=contact_import.workspace_id,
            import_id=contact_import.id,
            updated_at=contact_import.started_at,
            stage_changed_at=contact_import.started_at,
            last_activity_at=column("created_at"),
        )
    )


def _update_contacts(session: Session, contacts: list[ContactValues]) -> None:
    if not contacts:
        return
    source = build_row_source(Contact, VALUE_NAMES, contacts)
    session.execute(
        update(Contact)
        .where(Contact.id == source.columns.id)
        .values({name: source.columns[name] for name in VALUE_NAMES if name != "id"})
        .execution_options(synchronize_session=False)
    )
