import re
from uuid import uuid4

import pytest

from tests.factories.contacts import create_contact
from tests.factories.courses import (
    create_course,
    create_enrollment,
    create_lesson,
    revoke_enrollment,
)


def test_member_token_opens_no_workspace_route(app, member_client, workspace):
    status_codes = {
        member_client.request(
            method,
            re.sub(r"\{\w+\}", str(uuid4()), path),
            headers={"X-Workspace-Id": str(workspace.id)},
        ).status_code
        for path, operations in app.openapi()["paths"].items()
        for method, operation in operations.items()
        if "security" in operation and not path.startswith("/portal/")
    }

    assert status_codes == {401}


def test_user_token_opens_no_portal_route(client):
    assert client.get("/portal/courses").status_code == 401


@pytest.mark.parametrize("prefix", ["/portal", "/learn/{workspace_id}"])
def test_draft_lesson_is_not_found(member_client, session, workspace, course, prefix):
    draft = create_lesson(session, course, is_published=False)

    response = member_client.get(f"{prefix.format(workspace_id=workspace.id)}/lessons/{draft.id}")

    assert response.status_code == 404


def test_outline_omits_draft_lessons(member_client, session, course):
    create_lesson(session, course, is_published=False)

    assert member_client.get(f"/portal/courses/{course.id}").json()["modules"] == []


def test_unpublished_course_closes_lessons(client, member_client, course, lesson):
    client.put(f"/courses/{course.id}/published", json={"isPublished": False})

    assert member_client.get(f"/portal/lessons/{lesson.id}").status_code == 403


def test_lesson_of_another_members_course_is_not_found(member_client, session, workspace):
    other_course = create_course(session, workspace)
    create_enrollment(session, other_course, create_contact(session, workspace))
    other_lesson = create_lesson(session, other_course)

    assert member_client.get(f"/portal/lessons/{other_lesson.id}").status_code == 404


def test_course_list_omits_another_members_progress(
    member_client, session, workspace, course, lesson
):
    create_enrollment(session, course, create_contact(session, workspace), completed=[lesson])

    courses = member_client.get("/portal/courses").json()["items"]

    assert [item["completedLessonIds"] for item in courses] == [[]]


def test_deleted_contact_loses_the_session(client, member_client, contact):
    client.delete(f"/contacts/{contact.id}").raise_for_status()

    assert member_client.get("/portal/courses").status_code == 401


def test_revocation_closes_lessons(client, member_client, enrollment, lesson):
    revoke_enrollment(client, enrollment)

    assert member_client.get(f"/portal/lessons/{lesson.id}").json()["code"] == "course_access_ended"


def test_revocation_closes_web_lessons(client, member_client, workspace, enrollment, lesson):
    revoke_enrollment(client, enrollment)

    response = member_client.get(f"/learn/{workspace.id}/lessons/{lesson.id}")

    assert "Your access has ended" in response.text
