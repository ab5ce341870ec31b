"""The member's view of a course for the users of its workspace."""

from uuid import UUID

from fastapi import APIRouter

from larkline.core.invalidation import Topic
from larkline.models.courses import Course, Lesson
from larkline.portal.schemas import PortalCourse, PortalLesson
from larkline.portal.views import build_course_view, build_lesson_view
from larkline.runtime.dependencies import DatabaseSession, Now
from larkline.workspaces.dependencies import CurrentWorkspace
from larkline.workspaces.scoping import get_workspace_record

router = APIRouter()


@router.get("/courses/{course_id}/preview", tags=[Topic.COURSES])
def preview_course(
    course_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession
) -> PortalCourse:
    course = get_workspace_record(session, Course, workspace.id, course_id)
    return build_course_view(session, course, None)


# Without a topic the app does not store the response, whose URLs expire.
@router.get("/lessons/{lesson_id}/preview", tags=["portal"])
def preview_lesson(
    lesson_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> PortalLesson:
    lesson = get_workspace_record(session, Lesson, workspace.id, lesson_id)
    return build_lesson_view(session, lesson, None, now)
