from uuid import UUID

from fastapi import APIRouter

from larkline.core.pagination import Page
from larkline.enrollments.progress import set_lesson_completed
from larkline.portal.access import get_accessible_lesson, get_active_enrollment
from larkline.portal.dependencies import CurrentMember
from larkline.portal.schemas import (
    LessonCompletionUpdate,
    PortalCourse,
    PortalCourseSummary,
    PortalLesson,
)
from larkline.portal.views import build_course_view, build_lesson_view, list_course_summaries
from larkline.runtime.dependencies import DatabaseSession, Now

router = APIRouter(prefix="/portal", tags=["portal"])


@router.get("/courses")
def list_portal_courses(
    member: CurrentMember, session: DatabaseSession, cursor: str | None = None
) -> Page[PortalCourseSummary]:
    return list_course_summaries(session, member.contact_id, cursor)


@router.get("/courses/{course_id}")
def get_portal_course(
    course_id: UUID, member: CurrentMember, session: DatabaseSession
) -> PortalCourse:
    enrollment = get_active_enrollment(session, member.contact_id, course_id)
    return build_course_view(session, enrollment.course, enrollment)


@router.get("/lessons/{lesson_id}")
def get_portal_lesson(
    lesson_id: UUID, member: CurrentMember, session: DatabaseSession, now: Now
) -> PortalLesson:
    lesson, enrollment = get_accessible_lesson(session, member.contact_id, lesson_id)
    enrollment.last_activity_at = now
    return build_lesson_view(session, lesson, enrollment, now)


@router.put("/lessons/{lesson_id}/completion")
def update_lesson_completion(
    lesson_id: UUID,
    body: LessonCompletionUpdate,
    member: CurrentMember,
    session: DatabaseSession,
    now: Now,
) -> PortalLesson:
    lesson, enrollment = get_accessible_lesson(session, member.contact_id, lesson_id)
    set_lesson_completed(session, enrollment, lesson, now, is_completed=body.is_completed)
    return build_lesson_view(session, lesson, enrollment, now)
