from datetime import datetime
from uuid import UUID

from larkline.core.schemas import ApiModel, ShortText
from larkline.courses.lesson_schemas import LessonMedia, ModuleOutline


class PortalSession(ApiModel):
    token: str
    contact_id: UUID
    email: str
    workspace_name: str


class PortalSessionList(ApiModel):
    items: list[PortalSession]


class CourseInvitationAcceptance(ApiModel):
    token: ShortText


class AcceptedCourseInvitation(ApiModel):
    session: PortalSession
    course_id: UUID


class PortalCourseSummary(ApiModel):
    id: UUID
    title: str
    cover_url: str | None
    is_revoked: bool
    lesson_count: int
    completed_lesson_ids: list[UUID]
    progress_percent: int


class PortalCourse(PortalCourseSummary):
    description: str
    workspace_name: str
    modules: list[ModuleOutline]
    # The first lesson that is not completed.
    next_lesson_id: UUID | None


class PortalLesson(ApiModel):
    id: UUID
    title: str
    course: PortalCourse
    # The 1-based position among the published lessons. None in the preview of a draft.
    number: int | None
    is_completed: bool
    next_lesson_id: UUID | None
    content_url: str
    file: LessonMedia | None
    file_url: str | None
    urls_expire_at: datetime


class LessonCompletionUpdate(ApiModel):
    is_completed: bool
