import re
from uuid import uuid4

import pytest

from tests.factories.contacts import create_contact
from tests.factories.courses import (
    MP4_CONTENT,
    PDF_CONTENT,
    create_course,
    create_enrollment,
    create_lesson,
    create_media,
    revoke_enrollment,
)


@pytest.fixture
def lesson(session, workspace, course):
    video = create_media(session, workspace, MP4_CONTENT)
    file = create_media(session, workspace, PDF_CONTENT)
    return create_lesson(session, course, body="<p>Members only</p>", video=video, file=file)


@pytest.fixture
def signed_urls(member_client, lesson):
    view = member_client.get(f"/portal/lessons/{lesson.id}").json()
    html = member_client.get(view["contentUrl"]).text
    video_url = re.search(r'<video[^>]* src="([^"#]+)', html)[1].replace("&amp;", "&")
    return {"page": view["contentUrl"], "video": video_url, "file": view["fileUrl"]}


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


@pytest.mark.parametrize("part", ["page", "video", "file"])
def test_revocation_closes_issued_urls(client, anonymous_client, enrollment, signed_urls, part):
    revoke_enrollment(client, enrollment)

    assert anonymous_client.get(signed_urls[part]).status_code == 403


def test_signed_url_serves_the_file(anonymous_client, signed_urls):
    assert anonymous_client.get(signed_urls["file"]).content == PDF_CONTENT


def test_signed_url_expires(anonymous_client, clock, signed_urls):
    clock.advance_time(hours=2)

    assert anonymous_client.get(signed_urls["file"]).status_code == 404


def test_signed_url_needs_its_contact_id(anonymous_client, signed_urls):
    url_without_contact = signed_urls["file"].split("&contactId")[0]

    assert anonymous_client.get(url_without_contact).status_code == 404


def test_video_supports_range_requests(anonymous_client, signed_urls):
    response = anonymous_client.get(signed_urls["video"], headers={"Range": "bytes=1000-4999"})

    assert (response.status_code, response.content) == (206, MP4_CONTENT[1000:5000])
    assert "Content-Encoding" not in response.headers


def test_app_and_web_show_the_same_lesson_html(member_client, workspace, lesson, signed_urls):
    urls = [signed_urls["page"], f"/learn/{workspace.id}/lessons/{lesson.id}"]

    app_html, web_html = (
        re.search(r"<article.*</article>", member_client.get(url).text, re.DOTALL)[0]
        for url in urls
    )

    assert app_html == web_html
