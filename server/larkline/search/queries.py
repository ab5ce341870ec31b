from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select, union_all
from sqlalchemy.orm import Session

from larkline.bookings.queries import select_visible_appointments
from larkline.contacts.live_references import match_live_contact_id
from larkline.core.search_text import normalize_search_text
from larkline.models.availability import BookingType
from larkline.models.bookings import Appointment
from larkline.models.courses import Course
from larkline.models.funnels import Funnel
from larkline.search.schemas import CourseMatch, FunnelMatch
from larkline.segments.search import match_search, split_search_terms

MAX_MATCH_COUNT = 50


def search_appointments(
    session: Session, workspace_id: UUID, search: str, now: datetime
) -> Sequence[Appointment]:
    """Match each word against the contact or the booking type. Upcoming appointments come first."""
    booking_types = session.execute(
        select(BookingType.id, BookingType.name).where(BookingType.workspace_id == workspace_id)
    ).all()
    term_conditions = []
    for term in split_search_terms(search):
        type_ids = [type_id for type_id, name in booking_types if _has_every_word(name, term)]
        appointment_ids = (
            select(Appointment.id).filter_by(workspace_id=workspace_id).correlate(None)
        )
        # A union lets each side use its index. An OR reads every contact.
        matching_ids = union_all(
            appointment_ids.join(Appointment.contact).where(match_search(term)),
            appointment_ids.where(Appointment.booking_type_id.in_(type_ids)),
        )
        term_conditions.append(Appointment.id.in_(matching_ids))
    seconds_from_now = func.abs(func.extract("epoch", Appointment.start_at - now))
    return session.scalars(
        select_visible_appointments(workspace_id, now)
        .where(match_live_contact_id(Appointment.contact_id, workspace_id), *term_conditions)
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
