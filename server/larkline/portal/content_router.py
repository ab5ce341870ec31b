"""Serves the signed URLs of lesson_links."""

from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Query, Response

from larkline.core.errors import NotFoundError
from larkline.media.router import build_file_response
from larkline.portal.lesson_links import LessonLink, LessonPart, get_linked_lesson
from larkline.portal.lesson_rendering import render_lesson_page
from larkline.runtime.context import get_settings
from larkline.runtime.dependencies import DatabaseSession, Now

router = APIRouter(include_in_schema=False)


@router.get("/lesson-content/{token}/{part}")
def serve_lesson_content(
    token: str,
    part: LessonPart,
    expires: int,
    session: DatabaseSession,
    now: Now,
    contact_id: Annotated[UUID | None, Query(alias="contactId")] = None,
    scheme: Literal["light", "dark"] = "light",
) -> Response:
    link = LessonLink(expires, contact_id)
    lesson = get_linked_lesson(session, token, link, now)
    if part == "page":
        template_name = "portal/embedded_lesson.html"
        return render_lesson_page(session, template_name, lesson, link, scheme=scheme)
    media = lesson.video if part == "video" else lesson.file
    if media is None:
        raise NotFoundError(f"Lesson id={lesson.id} has no {part}")
    return build_file_response(get_settings(session), media, "private, no-cache")
