from collections.abc import Sequence
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from larkline.contact_imports.bulk_sql import build_bulk_insert
from larkline.contact_imports.matching import MatchedRow
from larkline.models.contact_imports import ContactImport
from larkline.models.events import Event, EventType
from larkline.models.notes import Note


def write_notes(
    session: Session, contact_import: ContactImport, matched_rows: Sequence[MatchedRow]
) -> None:
    """Add each note that its contact does not have yet, with the event that shows it."""
    row_notes = {(contact.id, row.note) for row, contact in matched_rows if row.note}
    if not row_notes:
        return
    contact_ids = [contact_id for contact_id, _ in row_notes]
    stored_notes = session.execute(
        select(Note.contact_id, Note.body).where(Note.contact_id.in_(contact_ids))
    )
    notes = [
        {"id": uuid4(), "contact_id": contact_id, "body": body}
        for contact_id, body in row_notes.difference(map(tuple, stored_notes))
    ]
    session.execute(
        build_bulk_insert(
            Note,
            ["id", "contact_id", "body"],
            notes,
            workspace_id=contact_import.workspace_id,
            created_at=contact_import.started_at,
        )
    )
    session.execute(
        build_bulk_insert(
            Event,
            ["contact_id", "subject_id"],
            [{"contact_id": note["contact_id"], "subject_id": note["id"]} for note in notes],
            workspace_id=contact_import.workspace_id,
            type=EventType.NOTE_ADDED,
            data={"import_id": str(contact_import.id)},
            occurred_at=contact_import.started_at,
            processed_at=contact_import.started_at,
        )
    )
