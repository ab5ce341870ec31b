"""The public page on which a course is bought, or joined for free."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Response
from fastapi.responses import HTMLResponse, RedirectResponse
from sqlalchemy.orm import Session

from larkline.branding.brand import build_brand
from larkline.branding.pages import render_page
from larkline.checkout.buyer_form import BuyerForm, submit_buyer_form
from larkline.checkout.orders import ORDER_ERROR_TEXTS, Offer
from larkline.core.errors import NotFoundError
from larkline.courses.links import build_course_url, build_cover_url, build_portal_path
from larkline.courses.outline import list_lesson_ids, load_published_outline
from larkline.models.courses import Course
from larkline.models.workspaces import Workspace
from larkline.payments.checkouts import can_take_payments
from larkline.runtime.context import Runtime
from larkline.runtime.dependencies import CurrentRuntime, DatabaseSession, Now
from larkline.runtime.rate_limits import ClientAddress

router = APIRouter(prefix="/courses/{course_id}/join")


@router.get("")
def show_course_offer(
    course_id: UUID, session: DatabaseSession, runtime: CurrentRuntime
) -> HTMLResponse:
    course = _get_published_course(session, course_id)
    return _render_course(session, runtime, course, BuyerForm(), errors={})


@router.post("")
def join_course(
    course_id: UUID,
    form: Annotated[BuyerForm, Form()],
    session: DatabaseSession,
    runtime: CurrentRuntime,
    client_address: ClientAddress,
    now: Now,
) -> Response:
    course = _get_published_course(session, course_id)
    workspace = session.get_one(Workspace, course.workspace_id)
    offer = Offer(
        name=course.title,
        price_minor=course.price_minor or 0,
        offer_url=build_course_url(runtime.settings, course.id),
        course=course,
    )
    result = submit_buyer_form(session, runtime, workspace, offer, form, client_address, now)
    if result.redirect_url is not None:
        return RedirectResponse(result.redirect_url, status_code=303)
    return _render_course(session, runtime, course, form, result.errors)


def _get_published_course(session: Session, course_id: UUID) -> Course:
    course = session.get(Course, course_id)
    if course is None or not course.is_published:
        raise NotFoundError(f"Course id={course_id} does not exist")
    return course


def _render_course(
    session: Session, runtime: Runtime, course: Course, form: BuyerForm, errors: dict[str, str]
) -> HTMLResponse:
    workspace = session.get_one(Workspace, course.workspace_id)
    modules = load_published_outline(session, course.id)
    unavailable_text = None
    if not course.is_on_sale:
        unavailable_text = ORDER_ERROR_TEXTS["course_not_on_sale"]
    elif course.price_minor and not can_take_payments(runtime.providers.payment_gateway, workspace):
        unavailable_text = ORDER_ERROR_TEXTS["payments_not_connected"]
    return render_page(
        "courses/offer.html",
        build_brand(runtime.settings, workspace),
        status_code=422 if errors else 200,
        course=course,
        cover_url=build_cover_url(runtime.settings, course),
        modules=modules,
        lesson_count=len(list_lesson_ids(modules)),
        portal_path=build_portal_path(workspace.id),
        workspace=workspace,
        price_minor=course.price_minor or 0,
        unavailable_text=unavailable_text,
        form=form,
        errors=errors,
    )
