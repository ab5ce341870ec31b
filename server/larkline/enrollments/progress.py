"""Completed lessons. Draft and deleted lessons count neither as completed nor in the total."""

from collections import defaultdict
from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from larkline.events.recording import record_events
from larkline.models.courses import Enrollment, Lesson, LessonCompletion
from larkline.models.events import Event, EventType


def compute_progress_percent(completed_count: int, lesson_count: int) -> int:
    """Round down, so that only a finished course shows 100."""
    return completed_count * 100 // lesson_count if lesson_count else 0


def count_published_lessons(
    session: Session, course_ids: Collection[UUID]
) -> defaultdict[UUID, int]:
    rows = session.execute(
        select(Lesson.course_id, func.count())
        .where(Lesson.course_id.in_(course_ids), Lesson.is_published)
        .group_by(Lesson.course_id)
    )
    return defaultdict(int, rows.all())


def load_completed_lesson_ids(
    session: Session, enrollment_ids: Collection[UUID]
) -> defaultdict[UUID, list[UUID]]:
    rows = session.execute(
        select(LessonCompletion.enrollment_id, LessonCompletion.lesson_id)
        .join(Lesson)
        .where(LessonCompletion.enrollment_id.in_(enrollment_ids), Lesson.is_published)
    )
    lesson_ids_by_enrollment_id: defaultdict[UUID, list[UUID]] = defaultdict(list)
    for enrollment_id, lesson_id in rows:
        lesson_ids_by_enrollment_id[enrollment_id].append(lesson_id)
    return lesson_ids_by_enrollment_id


def set_lesson_completed(
    session: Session, enrollment: Enrollment, lesson: Lesson, now: datetime, *, is_completed: bool
) -> None:
    """Only the first completion records an event, so an undo cannot repeat an automation."""
    enrollment.last_activity_at = now
    key = {"enrollment_id": enrollment.id, "lesson_id": lesson.id}
    if not is_completed:
        session.execute(delete(LessonCompletion).filter_by(**key))
        return
    session.execute(insert(LessonCompletion).values(key).on_conflict_do_nothing())
    has_event = exists().where(
        Event.contact_id == enrollment.contact_id, Event.subject_id == lesson.id
    )
    if not session.scalar(select(has_event)):
        record_events(
            session,
            enrollment.workspace_id,
            [enrollment.contact_id],
            EventType.LESSON_COMPLETED,
            now,
            subject_id=lesson.id,
            data={
                "name": lesson.title,
                "course_id": lesson.course_id,
                "course_name": lesson.course.title,
            },
        )
