"""The responses that the web portal and signed lesson URLs share."""

from fastapi import Response
from fastapi.responses import HTMLResponse
from sqlalchemy.orm import Session

from larkline.branding.brand import build_brand
from larkline.branding.pages import render_page
from larkline.core.errors import NotFoundError
from larkline.core.links import is_video_file
from larkline.core.video_players import add_frame_sources, find_player_url
from larkline.media.router import build_file_response
from larkline.models.courses import Lesson
from larkline.models.workspaces import Workspace
from larkline.portal.lesson_links import LessonMediaPart
from larkline.runtime.context import get_settings


def render_lesson_page(
    session: Session, template_name: str, lesson: Lesson, uploaded_video_url: str, **context: object
) -> HTMLResponse:
    """Render a template that includes portal/lesson_content.html."""
    is_uploaded = lesson.video_media_id is not None
    player_url = find_player_url(lesson.video_url or "")
    response = render_page(
        template_name,
        build_brand(get_settings(session), session.get_one(Workspace, lesson.workspace_id)),
        status_code=200,
        lesson=lesson,
        video_url=uploaded_video_url if is_uploaded else lesson.video_url,
        is_video_playable=is_uploaded or is_video_file(lesson.video_url or ""),
        player_url=player_url,
        **context,
    )
    policy = response.headers["Content-Security-Policy"] + "; media-src 'self' https:"
    player_urls = [player_url] if player_url else []
    response.headers["Content-Security-Policy"] = add_frame_sources(policy, player_urls)
    return response


def build_lesson_media_response(
    session: Session, lesson: Lesson, part: LessonMediaPart
) -> Response:
    media = lesson.video if part == "video" else lesson.file
    if media is None:
        raise NotFoundError(f"Lesson id={lesson.id} has no {part}")
    return build_file_response(get_settings(session), media, "private, no-cache")
