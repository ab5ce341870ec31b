"""What a member sees. An enrollment of None is a workspace user's preview."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, contains_eager

from larkline.core.pagination import Page, fetch_page
from larkline.courses.lesson_schemas import LessonMedia
from larkline.courses.links import build_cover_url
from larkline.courses.outline import list_lesson_ids, load_published_outline
from larkline.enrollments.progress import (
    compute_progress_percent,
    count_published_lessons,
    load_completed_lesson_ids,
)
from larkline.models.courses import Course, Enrollment, Lesson
from larkline.models.workspaces import Workspace
from larkline.portal.lesson_links import create_lesson_link
from larkline.portal.schemas import PortalCourse, PortalCourseSummary, PortalLesson
from larkline.runtime.context import get_settings


def list_course_summaries(
    session: Session, contact_id: UUID, cursor: str | None
) -> Page[PortalCourseSummary]:
    """Return the published courses of contact_id, newest first, revoked ones included."""
    statement = (
        select(Enrollment)
        .join(Course)
        .options(contains_eager(Enrollment.course))
        .where(Enrollment.contact_id == contact_id, Course.is_published)
    )
    enrollments, next_cursor = fetch_page(
        session, statement, [Enrollment.granted_at, Enrollment.id], cursor, descending=True
    )
    lesson_counts = count_published_lessons(session, [item.course_id for item in enrollments])
    completed_ids = load_completed_lesson_ids(session, [item.id for item in enrollments])
    summaries = [
        _summarize_course(
            session,
            item.course,
            lesson_counts[item.course_id],
            completed_ids[item.id],
            is_revoked=item.revoked_at is not None,
        )
        for item in enrollments
    ]
    return Page(items=summaries, next_cursor=next_cursor)


def build_course_view(
    session: Session, course: Course, enrollment: Enrollment | None
) -> PortalCourse:
    modules = load_published_outline(session, course.id)
    lesson_ids = list_lesson_ids(modules)
    completed_ids = (
        load_completed_lesson_ids(session, [enrollment.id])[enrollment.id] if enrollment else []
    )
    return PortalCourse(
        **dict(_summarize_course(session, course, len(lesson_ids), completed_ids)),
        description=course.description,
        workspace_name=session.get_one(Workspace, course.workspace_id).name,
        modules=modules,
        next_lesson_id=next((item for item in lesson_ids if item not in completed_ids), None),
    )


def build_lesson_view(
    session: Session, lesson: Lesson, enrollment: Enrollment | None, now: datetime
) -> PortalLesson:
    settings, link = get_settings(session), create_lesson_link(enrollment, now)
    course = build_course_view(session, lesson.course, enrollment)
    lesson_ids = list_lesson_ids(course.modules)
    number = lesson_ids.index(lesson.id) + 1 if lesson.id in lesson_ids else None
    return PortalLesson(
        id=lesson.id,
        title=lesson.title,
        course=course,
        number=number,
        is_completed=lesson.id in course.completed_lesson_ids,
        next_lesson_id=lesson_ids[number] if number and number < len(lesson_ids) else None,
        content_url=link.build_url(settings, lesson, "page"),
        file=LessonMedia.model_validate(lesson.file) if lesson.file else None,
        file_url=link.build_url(settings, lesson, "file") if lesson.file else None,
        urls_expire_at=datetime.fromtimestamp(link.expires, UTC),
    )


def _summarize_course(
    session: Session,
    course: Course,
    lesson_count: int,
    completed_ids: list[UUID],
    *,
    is_revoked: bool = False,
) -> PortalCourseSummary:
    return PortalCourseSummary(
        id=course.id,
        title=course.title,
        cover_url=build_cover_url(get_settings(session), course),
        is_revoked=is_revoked,
        lesson_count=lesson_count,
        completed_lesson_ids=completed_ids,
        progress_percent=compute_progress_percent(len(completed_ids), lesson_count),
    )
