"""The web portal's pages for a signed-in member."""

from collections.abc import Callable, Coroutine
from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Form, Request, Response
from fastapi.responses import HTMLResponse, RedirectResponse
from fastapi.routing import APIRoute

from larkline.core.errors import ForbiddenError, UnauthorizedError
from larkline.courses.links import build_portal_path
from larkline.enrollments.progress import set_lesson_completed
from larkline.portal.access import get_accessible_lesson, get_active_enrollment
from larkline.portal.lesson_links import LessonMediaPart
from larkline.portal.lesson_responses import build_lesson_media_response, render_lesson_page
from larkline.portal.views import build_course_view, build_lesson_view, list_course_summaries
from larkline.portal.web_portal import CurrentPortal
from larkline.runtime.dependencies import DatabaseSession, Now


class MemberPageRoute(APIRoute):
    """Redirects a visitor without a session, or without access, to the page that says so."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        call_route = super().get_route_handler()

        async def handle_request(request: Request) -> Response:
            try:
                return await call_route(request)
            except UnauthorizedError:
                subpath = "/sign-in"
            except ForbiddenError:
                subpath = "/access-ended"
            portal_path = build_portal_path(request.path_params["workspace_id"])
            return RedirectResponse(portal_path + subpath, 303)

        return handle_request


router = APIRouter(route_class=MemberPageRoute)


@router.get("")
def show_course_list_page(
    portal: CurrentPortal, session: DatabaseSession, cursor: str | None = None
) -> HTMLResponse:
    member = portal.get_member()
    page = list_course_summaries(session, member.contact_id, cursor)
    return portal.render_page(
        "courses", courses=page.items, next_cursor=page.next_cursor, email=member.email
    )


@router.get("/courses/{course_id}")
def show_course_page(
    course_id: UUID, portal: CurrentPortal, session: DatabaseSession
) -> HTMLResponse:
    enrollment = get_active_enrollment(session, portal.get_member().contact_id, course_id)
    course = build_course_view(session, enrollment.course, enrollment)
    return portal.render_page("course", course=course)


@router.get("/courses/{course_id}/completed")
def show_completion_page(
    course_id: UUID, portal: CurrentPortal, session: DatabaseSession
) -> Response:
    enrollment = get_active_enrollment(session, portal.get_member().contact_id, course_id)
    course = build_course_view(session, enrollment.course, enrollment)
    if course.progress_percent < 100:
        return portal.build_redirect(f"/courses/{course.id}")
    return portal.render_page("completed", course=course)


@router.get("/lessons/{lesson_id}")
def show_lesson_page(
    lesson_id: UUID, portal: CurrentPortal, session: DatabaseSession, now: Now
) -> HTMLResponse:
    lesson, enrollment = get_accessible_lesson(session, portal.get_member().contact_id, lesson_id)
    enrollment.last_activity_at = now
    return render_lesson_page(
        session,
        "portal/lesson.html",
        lesson,
        uploaded_video_url=f"{portal.path}/lessons/{lesson.id}/video",
        view=build_lesson_view(session, lesson, enrollment, now),
        portal_path=portal.path,
    )


@router.get("/lessons/{lesson_id}/{part}")
def serve_lesson_media(
    lesson_id: UUID, part: LessonMediaPart, portal: CurrentPortal, session: DatabaseSession
) -> Response:
    """The session cookie authorizes this URL, so it works for as long as the page stays open."""
    lesson, _ = get_accessible_lesson(session, portal.get_member().contact_id, lesson_id)
    return build_lesson_media_response(session, lesson, part)


@router.post("/lessons/{lesson_id}")
def submit_lesson_completion(
    lesson_id: UUID,
    is_completed: Annotated[bool, Form()],
    portal: CurrentPortal,
    session: DatabaseSession,
    now: Now,
) -> RedirectResponse:
    lesson, enrollment = get_accessible_lesson(session, portal.get_member().contact_id, lesson_id)
    set_lesson_completed(session, enrollment, lesson, now, is_completed=is_completed)
    if build_course_view(session, lesson.course, enrollment).progress_percent == 100:
        return portal.build_redirect(f"/courses/{lesson.course_id}/completed")
    return portal.build_redirect(f"/lessons/{lesson.id}#actions")


@router.get("/access-ended")
def show_access_ended_page(portal: CurrentPortal) -> HTMLResponse:
    return portal.render_page("access_ended", 403)
