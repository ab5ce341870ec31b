"""Serves the signed URLs of lesson_links."""

from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Query, Response

from larkline.portal.lesson_links import LessonLink, LessonPart, get_linked_lesson
from larkline.portal.lesson_responses import build_lesson_media_response, render_lesson_page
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
    if part != "page":
        return build_lesson_media_response(session, lesson, part)
    video_url = link.build_url(get_settings(session), lesson, "video")
    return render_lesson_page(
        session, "portal/embedded_lesson.html", lesson, video_url, scheme=scheme
    )
