from sqlalchemy import select

from larkline.models.events import Event


def list_events(session, event_type):
    return session.scalars(select(Event).where(Event.type == event_type).order_by(Event.id)).all()
