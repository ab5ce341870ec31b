"""The only writers of Enrollment.sources. Each takes a fixed number of queries."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import Text, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from larkline.core.id_arrays import match_ids
from larkline.core.invalidation import Topic, invalidate_topics
from larkline.events.recording import record_events
from larkline.models.courses import Course, Enrollment, EnrollmentSource
from larkline.models.events import EventType
from larkline.row_counts.contact_locks import select_contact_liveness


def grant_course(
    session: Session,
    course: Course,
    contact_ids: Collection[UUID],
    source: EnrollmentSource,
    now: datetime,
    *,
    sends_invitation: bool = True,
    import_id: UUID | None = None,
) -> None:
    """Add source to the enrollments of contact_ids, which must be distinct.

    Only a contact that had no access gets an event and an invitation.
    """
    session.flush()
    values = {
        "workspace_id": course.workspace_id,
        "course_id": course.id,
        "sources": [source.value],
        "granted_at": now,
        "revoked_at": None,
        "invitation_due_at": now if sends_invitation else None,
    }
    rows = select_contact_liveness(contact_ids).add_columns(
        func.gen_random_uuid(),
        *(literal(value, Enrollment.__table__.c[name].type) for name, value in values.items()),
    )
    enrolled_ids = session.scalars(
        insert(Enrollment)
        .from_select(["contact_id", "is_contact_live", "id", *values], rows)
        .on_conflict_do_update(
            index_elements=[Enrollment.contact_id, Enrollment.course_id],
            set_=values,
            where=Enrollment.revoked_at.is_not(None),
        )
        .returning(Enrollment.contact_id)
    ).all()
    session.execute(
        update(Enrollment)
        .where(
            Enrollment.course_id == course.id,
            match_ids(Enrollment.contact_id, contact_ids),
            ~Enrollment.sources.contains([source.value]),
        )
        .values(sources=func.array_append(Enrollment.sources, literal(source.value, Text)))
    )
    _record_change(session, course, enrolled_ids, EventType.COURSE_ENROLLED, now, import_id)


def enroll_contact(
    session: Session, course: Course, contact_id: UUID, source: EnrollmentSource, now: datetime
) -> Enrollment:
    grant_course(session, course, [contact_id], source, now)
    enrollment = find_enrollment(session, course.id, contact_id)
    assert enrollment is not None
    return enrollment


def revoke_course(
    session: Session,
    course: Course,
    contact_ids: Collection[UUID],
    source: EnrollmentSource | None,
    now: datetime,
    *,
    import_id: UUID | None = None,
) -> None:
    """Remove source, or every source if it is None. Access ends when no source remains."""
    removed_sources = [item.value for item in EnrollmentSource if source in (None, item)]
    statement = update(Enrollment).where(
        Enrollment.course_id == course.id,
        match_ids(Enrollment.contact_id, contact_ids),
        Enrollment.sources.overlap(removed_sources),
    )
    revoked_ids = session.scalars(
        statement.where(Enrollment.sources.contained_by(removed_sources))
        .values(sources=[], revoked_at=now, invitation_due_at=None)
        .returning(Enrollment.contact_id)
    ).all()
    if source is not None:
        remaining_sources = func.array_remove(Enrollment.sources, literal(source.value, Text))
        session.execute(statement.values(sources=remaining_sources))
    _record_change(session, course, revoked_ids, EventType.COURSE_REVOKED, now, import_id)


def find_enrollment(session: Session, course_id: UUID, contact_id: UUID) -> Enrollment | None:
    return session.scalar(
        select(Enrollment)
        .filter_by(course_id=course_id, contact_id=contact_id)
        # grant_course does not refresh the instances that session has loaded.
        .execution_options(populate_existing=True)
    )


def _record_change(
    session: Session,
    course: Course,
    contact_ids: Collection[UUID],
    event_type: EventType,
    now: datetime,
    import_id: UUID | None,
) -> None:
    # An undo deletes a contact only if every event of the contact has the import's id.
    data = {"name": course.title, "import_id": import_id}
    record_events(
        session, course.workspace_id, contact_ids, event_type, now, subject_id=course.id, data=data
    )
    invalidate_topics(session, course.workspace_id, Topic.COURSES)
