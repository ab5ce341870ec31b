from uuid import UUID

from sqlalchemy import literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from larkline.enrollments.access import find_enrollment
from larkline.models.courses import Enrollment, LessonCompletion


def merge_enrollments(session: Session, source_contact_id: UUID, target_contact_id: UUID) -> None:
    """Give the target contact the access and the progress of both contacts."""
    for source in session.scalars(select(Enrollment).filter_by(contact_id=source_contact_id)).all():
        target = find_enrollment(session, source.course_id, target_contact_id)
        if target is None:
            source.contact_id = target_contact_id
        else:
            _merge_enrollment(session, source, target)
    session.flush()


def _merge_enrollment(session: Session, source: Enrollment, target: Enrollment) -> None:
    target.sources = list(dict.fromkeys([*target.sources, *source.sources]))
    if target.sources:
        target.revoked_at = None
    target.granted_at = min(source.granted_at, target.granted_at)
    target.invitation_due_at = target.invitation_due_at or source.invitation_due_at
    target.invited_at = target.invited_at or source.invited_at
    target.last_activity_at = max(
        filter(None, [source.last_activity_at, target.last_activity_at]), default=None
    )
    completions = select(literal(target.id), LessonCompletion.lesson_id).where(
        LessonCompletion.enrollment_id == source.id
    )
    session.execute(
        insert(LessonCompletion)
        .from_select(["enrollment_id", "lesson_id"], completions)
        .on_conflict_do_nothing()
    )
    session.delete(source)
