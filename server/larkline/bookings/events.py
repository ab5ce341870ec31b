from datetime import datetime

from sqlalchemy import delete
from sqlalchemy.orm import Session

from larkline.core.invalidation import Topic, invalidate_topics
from larkline.events.recording import record_events
from larkline.models.bookings import Appointment
from larkline.models.events import Event, EventType


def record_appointment_event(
    session: Session, appointment: Appointment, event_type: EventType, now: datetime
) -> None:
    record_events(
        session,
        appointment.workspace_id,
        [appointment.contact_id],
        event_type,
        now,
        subject_id=appointment.id,
        data={
            "booking_type_id": appointment.booking_type_id,
            "name": appointment.name,
            "start_at": appointment.start_at,
        },
    )


def delete_appointment_events(
    session: Session, appointment: Appointment, event_type: EventType
) -> None:
    session.execute(
        delete(Event).filter_by(
            contact_id=appointment.contact_id, subject_id=appointment.id, type=event_type
        )
    )
    invalidate_topics(session, appointment.workspace_id, Topic.TIMELINE)
