from datetime import datetime

from sqlalchemy import delete
from sqlalchemy.orm import Session

from larkline.events.recording import record_events
from larkline.models.events import Event, EventType
from larkline.models.notes import Note


def insert_note(session: Session, note: Note, written_at: datetime) -> None:
    note.created_at = written_at
    session.add(note)
    session.flush()
    record_events(
        session,
        note.workspace_id,
        [note.contact_id],
        EventType.NOTE_ADDED,
        written_at,
        subject_id=note.id,
    )


def remove_note(session: Session, note: Note) -> None:
    """Delete note and its timeline event."""
    session.execute(
        delete(Event).where(Event.contact_id == note.contact_id, Event.subject_id == note.id)
    )
    session.delete(note)
