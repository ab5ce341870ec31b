from collections.abc import Sequence
from itertools import groupby
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from larkline.contacts.note_schemas import NoteResponse
from larkline.forms.answers import LabeledAnswer, list_labeled_answers
from larkline.forms.fields import parse_fields
from larkline.forms.submissions import get_contact_values
from larkline.models.base import Record
from larkline.models.contacts import Contact
from larkline.models.events import Event, EventType
from larkline.models.forms import FormEntry
from larkline.models.messaging import Message, message_attachments
from larkline.models.notes import Note
from larkline.timeline.schemas import TimelineEvent, TimelineEventData, TimelineMessage

RecordT = TypeVar("RecordT", bound=Record)

TAG_EVENT_TYPES = {EventType.TAG_ADDED, EventType.TAG_REMOVED}
MESSAGE_PREVIEW_LENGTH = 300
# Event ids start at 1.
IMPORT_EVENT_ID = 0


def serialize_events(session: Session, events: Sequence[Event]) -> list[TimelineEvent]:
    """Return events with their subjects, in one query per kind of subject."""
    notes = _load_subjects(session, Note, events, EventType.NOTE_ADDED)
    messages = _load_subjects(session, Message, events, EventType.MESSAGE)
    attachment_message_id = message_attachments.c.message_id
    ids_with_attachment = set(
        session.scalars(
            select(attachment_message_id).where(attachment_message_id.in_(list(messages)))
        )
    )
    entries = _load_subjects(session, FormEntry, events, EventType.FORM_SUBMITTED)
    items = [TimelineEvent.model_validate(event) for event in events]
    for item in items:
        if item.subject_id in notes:
            item.note = NoteResponse.model_validate(notes[item.subject_id])
        elif item.subject_id in messages:
            item.message = TimelineMessage.model_validate(messages[item.subject_id])
            item.message.body = item.message.body[:MESSAGE_PREVIEW_LENGTH]
            item.message.has_attachment = item.subject_id in ids_with_attachment
        elif item.subject_id in entries:
            item.answers = _list_answers(entries[item.subject_id])
    return _combine_tag_events(items)


def build_import_event(contact: Contact) -> TimelineEvent:
    """Return the creation event of an imported contact, which an import does not store."""
    return TimelineEvent(
        id=IMPORT_EVENT_ID,
        type=EventType.CONTACT_CREATED,
        subject_id=None,
        data=TimelineEventData(source=contact.source, is_imported=True),
        occurred_at=contact.created_at,
    )


def _load_subjects(
    session: Session, model: type[RecordT], events: Sequence[Event], event_type: EventType
) -> dict[UUID, RecordT]:
    subject_ids = [event.subject_id for event in events if event.type == event_type]
    subjects = session.scalars(select(model).where(model.id.in_(subject_ids)))
    return {subject.id: subject for subject in subjects}


def _list_answers(entry: FormEntry) -> list[LabeledAnswer]:
    """Return the answers of entry, ending with those that only repeat a name or an address."""
    contact_values = get_contact_values(parse_fields(entry), entry.answers).values()
    return sorted(list_labeled_answers(entry), key=lambda answer: answer.value in contact_values)


def _combine_tag_events(items: list[TimelineEvent]) -> list[TimelineEvent]:
    """Return items with one item for the tags that were added, or removed, together."""
    combined_items: list[TimelineEvent] = []
    for (event_type, _), group in groupby(items, key=lambda item: (item.type, item.occurred_at)):
        group_items = list(group)
        if event_type in TAG_EVENT_TYPES:
            group_items[0].tag_names = [item.data.name or "" for item in reversed(group_items)]
            combined_items.append(group_items[0])
        else:
            combined_items.extend(group_items)
    return combined_items
