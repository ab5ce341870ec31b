from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select
from sqlalchemy.orm import contains_eager

from larkline.contacts.records import get_live_contact
from larkline.core.errors import ConflictError
from larkline.core.invalidation import Topic
from larkline.core.pagination import Page, fetch_page
from larkline.courses.invitations import queue_invitation
from larkline.courses.schemas import EnrollmentCreate, EnrollmentQuery, EnrollmentResponse
from larkline.courses.serialization import serialize_enrollments
from larkline.enrollments.access import enroll_contact, revoke_course
from larkline.models.contacts import Contact
from larkline.models.courses import Course, Enrollment, EnrollmentSource
from larkline.runtime.dependencies import CurrentRuntime, DatabaseSession, Now
from larkline.runtime.rate_limits import enforce_rate_limit
from larkline.segments.compiler import match_live_contacts
from larkline.segments.search import match_search
from larkline.workspaces.dependencies import CurrentWorkspace
from larkline.workspaces.scoping import get_workspace_record

INVITATION_RATE = "10 per hour"

router = APIRouter(prefix="/enrollments", tags=[Topic.COURSES, Topic.CONTACTS])


@router.get("")
def list_enrollments(
    query: Annotated[EnrollmentQuery, Query()],
    workspace: CurrentWorkspace,
    session: DatabaseSession,
) -> Page[EnrollmentResponse]:
    """Return the enrollments of live contacts, newest first, revoked ones included."""
    statement = (
        select(Enrollment)
        .join(Contact)
        .options(contains_eager(Enrollment.contact))
        .where(Enrollment.workspace_id == workspace.id, match_live_contacts(workspace.id))
    )
    if query.course_id is not None:
        course = get_workspace_record(session, Course, workspace.id, query.course_id)
        statement = statement.where(Enrollment.course_id == course.id)
    if query.contact_id is not None:
        contact = get_live_contact(session, workspace.id, query.contact_id)
        statement = statement.where(Enrollment.contact_id == contact.id)
    if query.search:
        statement = statement.where(match_search(query.search))
    enrollments, next_cursor = fetch_page(
        session, statement, [Enrollment.granted_at, Enrollment.id], query.cursor, descending=True
    )
    return Page(items=serialize_enrollments(session, enrollments), next_cursor=next_cursor)


@router.post("", status_code=201)
def create_enrollment(
    body: EnrollmentCreate, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> EnrollmentResponse:
    """Grant access manually. A contact has one enrollment per course, which this restores."""
    course = get_workspace_record(session, Course, workspace.id, body.course_id)
    contact = get_live_contact(session, workspace.id, body.contact_id)
    enrollment = enroll_contact(session, course, contact.id, EnrollmentSource.MANUAL, now)
    return serialize_enrollments(session, [enrollment])[0]


@router.post("/{enrollment_id}/revoke", status_code=204)
def revoke_enrollment(
    enrollment_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> None:
    """End access from every source. Progress, tags and payments stay."""
    enrollment = get_workspace_record(session, Enrollment, workspace.id, enrollment_id)
    revoke_course(session, enrollment.course, [enrollment.contact_id], None, now)


@router.post("/{enrollment_id}/invitation", status_code=204)
def send_course_invitation(
    enrollment_id: UUID,
    workspace: CurrentWorkspace,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    now: Now,
) -> None:
    enrollment = get_workspace_record(session, Enrollment, workspace.id, enrollment_id)
    contact = get_live_contact(session, workspace.id, enrollment.contact_id)
    if not enrollment.has_access:
        message = f"enrollment_id={enrollment.id} is revoked or its course is a draft"
        raise ConflictError("enrollment_inactive", message)
    if contact.email is None:
        raise ConflictError("member_email_missing", f"contact_id={contact.id} has no email")
    enforce_rate_limit(runtime, INVITATION_RATE, "course_invitation", str(enrollment.id))
    queue_invitation(session, enrollment, contact.email, now)
