import io
import re

from fastapi.testclient import TestClient
from sqlalchemy import func, select

from larkline.courses.tasks import queue_due_invitations
from larkline.enrollments.access import enroll_contact
from larkline.enrollments.progress import set_lesson_completed
from larkline.enrollments.tag_access import set_access_tag
from larkline.media.uploads import store_media
from larkline.models.courses import Course, CourseAccess, CourseModule, EnrollmentSource, Lesson
from larkline.models.messaging import Message
from larkline.portal.sessions import issue_member_session
from larkline.tags.names import get_or_create_tags
from tests.clock import NOW

MP4_CONTENT = b"\x00\x00\x00\x18ftypmp42\x00\x00\x00\x00mp42isom" + bytes(range(256)) * 40
PDF_CONTENT = b"%PDF-1.4\nworkbook"


def create_course(session, workspace, **overrides):
    defaults = {
        "title": "Confident Pricing",
        "access": CourseAccess.FREE,
        "is_published": True,
        "created_at": NOW,
    }
    course = Course(workspace_id=workspace.id, **defaults | overrides)
    session.add(course)
    session.commit()
    return course


def create_paid_course(session, workspace):
    return create_course(session, workspace, access=CourseAccess.PAID, price_minor=24_900)


def create_tag_course(session, workspace):
    """Create a course that the tag "member" grants."""
    course = create_course(session, workspace, access=CourseAccess.TAG)
    set_access_tag(session, course, get_or_create_tags(session, workspace.id, ["member"])[0], NOW)
    session.commit()
    return course


def create_lesson(session, course, **overrides):
    """Append a lesson to course, in a module of its own."""
    parent_ids = {"workspace_id": course.workspace_id, "course_id": course.id}
    module_count = session.scalar(select(func.count(CourseModule.id)))
    module = CourseModule(**parent_ids, title="Basics", position=module_count)
    session.add(module)
    session.flush()
    defaults = {"title": "Welcome", "module_id": module.id, "position": 0, "is_published": True}
    lesson = Lesson(**parent_ids, **defaults | overrides)
    session.add(lesson)
    session.commit()
    return lesson


def create_media(session, workspace, content, *, is_private=True):
    media = store_media(
        session, workspace.id, io.BytesIO(content), NOW, file_name="file", is_private=is_private
    )
    session.commit()
    return media


def create_enrollment(session, course, contact, source=EnrollmentSource.MANUAL, completed=()):
    enrollment = enroll_contact(session, course, contact.id, source, NOW)
    for lesson in completed:
        set_lesson_completed(session, enrollment, lesson, NOW, is_completed=True)
    session.commit()
    return enrollment


def create_member_client(app, session, contact):
    """Return a client with the contact's session as both a bearer token and a cookie."""
    token = issue_member_session(session, contact, contact.email, NOW).token
    session.commit()
    return TestClient(
        app, headers={"Authorization": f"Bearer {token}"}, cookies={"member_session": token}
    )


def list_enrollments(client, course, **parameters):
    response = client.get("/enrollments", params={"courseId": str(course.id), **parameters})
    return response.raise_for_status().json()["items"]


def get_only_enrollment(client, course):
    (enrollment,) = list_enrollments(client, course)
    return enrollment


def revoke_enrollment(client, enrollment):
    client.post(f"/enrollments/{enrollment.id}/revoke").raise_for_status()


def change_tags(client, contact, **changes):
    client.patch(f"/contacts/{contact.id}/tags", json=changes).raise_for_status()


def collect_invitations(runtime, session):
    """Run the worker job, and return every queued invitation."""
    queue_due_invitations(runtime)
    return session.scalars(select(Message).where(Message.subject.startswith("Your course"))).all()


def get_invitation_url(message):
    return re.search(r"http\S+/invitations/\S+", message.body)[0]
