"""SQL for the rule fields that are true or false of a contact, and so take only is and is_not."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import SQLColumnExpression, exists, true
from sqlalchemy.orm import Session

from larkline.models.bookings import Appointment, AppointmentStatus
from larkline.models.contacts import Contact
from larkline.models.courses import Enrollment, Lesson, LessonCompletion
from larkline.models.forms import FormEntry
from larkline.models.payments import Payment, PaymentStatus
from larkline.models.tags import ContactTag
from larkline.segments.comparisons import Condition
from larkline.segments.rules import RuleValue
from larkline.segments.values import parse_texts
from larkline.tags.names import find_tag_ids

CONFIRMED_STATUSES = [
    AppointmentStatus.BOOKED,
    AppointmentStatus.COMPLETED,
    AppointmentStatus.NO_SHOW,
]


def match_any_tag(session: Session, workspace_id: UUID, names: Iterable[str]) -> Condition:
    # With literal ids the planner knows each tag's size. A join on the name hides it.
    tag_ids = find_tag_ids(session, workspace_id, names)
    return (
        exists()
        .where(ContactTag.contact_id == Contact.id, ContactTag.tag_id.in_(tag_ids))
        .correlate(Contact)
    )


def match_booking(booking_type_ids: RuleValue) -> Condition:
    return (
        exists()
        .where(
            Appointment.contact_id == Contact.id,
            Appointment.status.in_(CONFIRMED_STATUSES),
            _match_optional_ids(Appointment.booking_type_id, booking_type_ids),
        )
        .correlate(Contact)
    )


def match_payment() -> Condition:
    return (
        exists()
        .where(Payment.contact_id == Contact.id, Payment.status == PaymentStatus.SUCCEEDED)
        .correlate(Contact)
    )


def match_form_entry(form_ids: RuleValue) -> Condition:
    return (
        exists()
        .where(FormEntry.contact_id == Contact.id, _match_optional_ids(FormEntry.form_id, form_ids))
        .correlate(Contact)
    )


def match_enrollment(course_ids: RuleValue) -> Condition:
    return _match_enrollment_where(course_ids, Enrollment.revoked_at.is_(None))


def match_completed_lesson(course_ids: RuleValue) -> Condition:
    return _match_enrollment_where(course_ids, _match_lesson(is_completed=True))


def match_completed_course(course_ids: RuleValue) -> Condition:
    is_finished = _match_lesson(is_completed=True) & ~_match_lesson(is_completed=False)
    return _match_enrollment_where(course_ids, is_finished)


def _match_enrollment_where(course_ids: RuleValue, condition: Condition) -> Condition:
    return (
        exists()
        .where(
            Enrollment.contact_id == Contact.id,
            _match_optional_ids(Enrollment.course_id, course_ids),
            condition,
        )
        .correlate(Contact)
    )


def _match_lesson(*, is_completed: bool) -> Condition:
    """Match an enrollment whose course has a published lesson in the state is_completed."""
    has_completion = (
        exists()
        .where(
            LessonCompletion.enrollment_id == Enrollment.id, LessonCompletion.lesson_id == Lesson.id
        )
        .correlate(Enrollment, Lesson)
    )
    return (
        exists()
        .where(
            Lesson.course_id == Enrollment.course_id,
            Lesson.is_published,
            has_completion if is_completed else ~has_completion,
        )
        .correlate(Enrollment)
    )


def _match_optional_ids(column: SQLColumnExpression[UUID], ids: RuleValue) -> Condition:
    if ids in (None, []):
        return true()
    return column.in_([UUID(text) for text in parse_texts(ids)])
