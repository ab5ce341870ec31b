from collections.abc import Collection
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy import any_, func, insert, literal, select, update
from sqlalchemy.orm import Session

from larkline.core.id_arrays import build_id_array
from larkline.core.invalidation import Topic, invalidate_topics
from larkline.models.contacts import Contact
from larkline.models.events import Event, EventType

AUTOMATION_IDS_KEY = "automation_ids"
# Tagging and enrolling are bookkeeping, often in bulk, and do not make a contact recently active.
PASSIVE_EVENT_TYPES = {
    EventType.TAG_ADDED,
    EventType.TAG_REMOVED,
    EventType.COURSE_ENROLLED,
    EventType.COURSE_REVOKED,
}


def set_causing_automations(session: Session, automation_ids: list[UUID]) -> None:
    """Attribute the events that session records from now on to automation_ids."""
    session.info[AUTOMATION_IDS_KEY] = automation_ids


def record_events(
    session: Session,
    workspace_id: UUID,
    contact_ids: Collection[UUID],
    event_type: EventType,
    now: datetime,
    *,
    subject_id: UUID | None = None,
    data: dict[str, Any] | None = None,
) -> None:
    """Record the same event for each of contact_ids. EventType documents subject_id and data."""
    if not contact_ids:
        return
    session.flush()
    id_array = build_id_array(contact_ids)
    shared_values = {
        "workspace_id": workspace_id,
        "type": event_type,
        "subject_id": subject_id,
        "data": to_jsonable_python(data or {}),
        "automation_ids": session.info.get(AUTOMATION_IDS_KEY, []),
        "occurred_at": now,
    }
    rows = select(
        func.unnest(id_array),
        *(literal(value, Event.__table__.c[name].type) for name, value in shared_values.items()),
    )
    session.execute(insert(Event).from_select(["contact_id", *shared_values], rows))
    if event_type not in PASSIVE_EVENT_TYPES:
        session.execute(
            update(Contact)
            .where(Contact.id == any_(id_array), Contact.last_activity_at < now)
            .values(last_activity_at=now)
        )
    invalidate_topics(session, workspace_id, Topic.TIMELINE)
