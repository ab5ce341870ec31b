from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, func, or_, select
from sqlalchemy.orm import Session

from larkline.bookings.queries import select_visible_appointments
from larkline.core.search_text import normalize_search_text
from larkline.models.availability import BookingType
from larkline.models.bookings import Appointment
from larkline.models.contacts import Contact
from larkline.models.courses import Course
from larkline.models.funnels import Funnel
from larkline.search.schemas import CourseMatch, FunnelMatch
from larkline.segments.search import match_search

MAX_MATCH_COUNT = 50


def search_appointments(
    session: Session, workspace_id: UUID, search: str, now: datetime
) -> Sequence[Appointment]:
    """Match each word against the contact or the booking type. Upcoming appointments come first."""
    booking_types = session.execute(
        select(BookingType.id, BookingType.name).where(BookingType.workspace_id == workspace_id)
    ).all()
    word_conditions = []
    for word in search.split():
        type_ids = [type_id for type_id, name in booking_types if _has_every_word(name, word)]
        word_conditions.append(or_(match_search(word), Appointment.booking_type_id.in_(type_ids)))
    seconds_from_now = func.abs(func.extract("epoch", Appointment.start_at - now))
    return session.scalars(
        select_visible_appointments(workspace_id, now)
        .join(Appointment.contact)
        .where(Contact.workspace_id == workspace_id, Contact.deleted_at.is_(None))
        # A phone number with spaces matches only as a whole.
        .where(or_(match_search(search), and_(*word_conditions)))
        .order_by(Appointment.end_at <= now, seconds_from_now, Appointment.id)
        .limit(MAX_MATCH_COUNT)
    ).all()


def search_funnels(session: Session, workspace_id: UUID, search: str) -> list[FunnelMatch]:
    rows = session.execute(
        select(Funnel.id, Funnel.name, Funnel.status)
        .where(Funnel.workspace_id == workspace_id)
        .order_by(Funnel.created_at.desc())
    )
    matches = [FunnelMatch.model_validate(row) for row in rows if _has_every_word(row.name, search)]
    return matches[:MAX_MATCH_COUNT]


def search_courses(session: Session, workspace_id: UUID, search: str) -> list[CourseMatch]:
    rows = session.execute(
        select(Course.id, Course.title, Course.is_published)
        .where(Course.workspace_id == workspace_id)
        .order_by(Course.created_at.desc())
    )
    matches = [
        CourseMatch.model_validate(row) for row in rows if _has_every_word(row.title, search)
    ]
    return matches[:MAX_MATCH_COUNT]


def _has_every_word(name: str, search: str) -> bool:
    """Compare in Python, because these tables have no unaccented column and few rows."""
    normalized_name = normalize_search_text(name)
    return all(word in normalized_name for word in normalize_search_text(search).split())
