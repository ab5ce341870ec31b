from uuid import UUID

from fastapi import APIRouter
from sqlalchemy.orm import Session

from larkline.core.errors import InvalidInputError, NotFoundError
from larkline.core.invalidation import Topic
from larkline.core.links import normalize_web_url
from larkline.courses.lesson_schemas import LessonCreate, LessonFields, LessonResponse
from larkline.courses.outline import get_next_position
from larkline.courses.serialization import serialize_lesson
from larkline.models.courses import CourseModule, Lesson
from larkline.models.media import Media
from larkline.runtime.dependencies import DatabaseSession, Now
from larkline.workspaces.dependencies import CurrentWorkspace
from larkline.workspaces.scoping import find_repeated_create, get_workspace_record

router = APIRouter(prefix="/lessons", tags=[Topic.COURSES])


@router.post("", status_code=201)
def create_lesson(
    body: LessonCreate, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> LessonResponse:
    lesson = find_repeated_create(session, Lesson, workspace.id, body.id)
    if lesson is None:
        module = get_workspace_record(session, CourseModule, workspace.id, body.module_id)
        lesson = Lesson(
            id=body.id,
            workspace_id=workspace.id,
            course_id=module.course_id,
            module_id=module.id,
            position=get_next_position(session, Lesson.position, Lesson.module_id == module.id),
        )
        _assign_fields(session, lesson, body)
        session.add(lesson)
        session.flush()
    return serialize_lesson(session, lesson, now)


@router.get("/{lesson_id}")
def get_lesson(
    lesson_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> LessonResponse:
    lesson = get_workspace_record(session, Lesson, workspace.id, lesson_id)
    return serialize_lesson(session, lesson, now)


@router.put("/{lesson_id}")
def update_lesson(
    lesson_id: UUID,
    body: LessonFields,
    workspace: CurrentWorkspace,
    session: DatabaseSession,
    now: Now,
) -> LessonResponse:
    lesson = get_workspace_record(session, Lesson, workspace.id, lesson_id)
    _assign_fields(session, lesson, body)
    return serialize_lesson(session, lesson, now)


@router.delete("/{lesson_id}", status_code=204)
def delete_lesson(lesson_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession) -> None:
    session.delete(get_workspace_record(session, Lesson, workspace.id, lesson_id))


def _assign_fields(session: Session, lesson: Lesson, fields: LessonFields) -> None:
    video = _get_private_media(session, lesson.workspace_id, fields.video_media_id)
    if video is not None and not video.content_type.startswith("video/"):
        code = "lesson_video_unreadable"
        message = f"video_media_id={video.id} has content_type={video.content_type}"
        raise InvalidInputError(code, message, {"videoMediaId": code})
    lesson.title = fields.title
    lesson.body = fields.body
    lesson.video = video
    lesson.video_url = None if video else _parse_video_url(fields.video_url)
    lesson.file = _get_private_media(session, lesson.workspace_id, fields.file_media_id)
    lesson.duration_min = fields.duration_min
    lesson.is_published = fields.is_published


def _get_private_media(session: Session, workspace_id: UUID, media_id: UUID | None) -> Media | None:
    if media_id is None:
        return None
    media = get_workspace_record(session, Media, workspace_id, media_id)
    if not media.is_private:
        raise NotFoundError(f"Media id={media_id} was not uploaded with isPrivate=true")
    return media


def _parse_video_url(text: str | None) -> str | None:
    if text is None or not text.strip():
        return None
    url = normalize_web_url(text)
    if url is None:
        code = "lesson_video_url_invalid"
        raise InvalidInputError(code, "video_url is not an HTTP or HTTPS URL", {"videoUrl": code})
    return url
