from uuid import uuid4

import pytest

from tests.factories.courses import (
    MP4_CONTENT,
    PDF_CONTENT,
    create_course,
    create_lesson,
    create_media,
)
from tests.factories.workspaces import create_workspace


def save_lesson(client, lesson, **fields):
    return client.put(f"/lessons/{lesson.id}", json={"title": "Welcome"} | fields)


def list_lesson_titles(client, course):
    modules = client.get(f"/courses/{course.id}/outline").json()["modules"]
    return [[lesson["title"] for lesson in module["lessons"]] for module in modules]


def save_order(client, course, lessons_by_module_id):
    modules = [
        {"id": str(module_id), "lessonIds": [str(lesson.id) for lesson in lessons]}
        for module_id, lessons in lessons_by_module_id.items()
    ]
    return client.put(f"/courses/{course.id}/outline", json={"modules": modules})


@pytest.mark.parametrize(("access", "field_name"), [("paid", "priceMinor"), ("tag", "accessTag")])
def test_access_needs_its_setting(client, access, field_name):
    response = client.post("/courses", json={"title": "Pricing", "access": access})

    assert list(response.json()["fields"]) == [field_name]


def test_repeated_create_makes_one_course(client):
    body = {"id": str(uuid4()), "title": "Pricing", "access": "free"}
    client.post("/courses", json=body)

    client.post("/courses", json=body)

    assert len(client.get("/courses").json()["items"]) == 1


@pytest.mark.parametrize(
    "path",
    [
        "/courses/{course}",
        "/courses/{course}/outline",
        "/courses/{course}/preview",
        "/lessons/{lesson}",
        "/lessons/{lesson}/preview",
        "/enrollments?courseId={course}",
    ],
)
def test_other_workspace_record_is_not_found(client, session, path):
    lesson = create_lesson(session, create_course(session, create_workspace(session)))

    assert client.get(path.format(course=lesson.course_id, lesson=lesson.id)).status_code == 404


def test_new_lesson_is_last_in_its_module(client, course, lesson):
    client.post("/lessons", json={"moduleId": str(lesson.module_id), "title": "Second"})

    assert list_lesson_titles(client, course) == [["Welcome", "Second"]]


def test_new_module_is_last(client, course, lesson):
    client.post("/course-modules", json={"courseId": str(course.id), "title": "Advanced"})

    assert list_lesson_titles(client, course) == [["Welcome"], []]


def test_reorder_moves_modules_and_lessons(client, session, course, lesson):
    second = create_lesson(session, course, title="Second")

    save_order(client, course, {second.module_id: [second, lesson], lesson.module_id: []})

    assert list_lesson_titles(client, course) == [["Second", "Welcome"], []]


def test_reorder_without_every_lesson_is_refused(client, course, lesson):
    assert save_order(client, course, {lesson.module_id: []}).json()["code"] == "outline_changed"


def test_delete_module_deletes_its_lessons(client, lesson):
    client.delete(f"/course-modules/{lesson.module_id}")

    assert client.get(f"/lessons/{lesson.id}").status_code == 404


def test_delete_course_deletes_its_enrollments(client, course, enrollment):
    client.delete(f"/courses/{course.id}")

    assert client.get("/enrollments").json()["items"] == []


def test_lesson_body_is_sanitized(client, lesson):
    response = save_lesson(client, lesson, body='<p onclick="x()">Hi</p><script>x()</script>')

    assert response.json()["body"] == "<p>Hi</p>"


def test_file_url_serves_the_lesson_file(client, session, workspace, lesson):
    media = create_media(session, workspace, PDF_CONTENT)

    file_url = save_lesson(client, lesson, fileMediaId=str(media.id)).json()["fileUrl"]

    assert client.get(file_url).content == PDF_CONTENT


def test_new_lesson_reports_its_module_and_order(client, lesson):
    body = {"title": "Pricing", "moduleId": str(lesson.module_id)}

    created = client.post("/lessons", json=body).json()

    assert (created["module"], created["order"]) == (lesson.module.title, lesson.position + 1)


def test_video_url_must_be_a_web_address(client, lesson):
    response = save_lesson(client, lesson, videoUrl="javascript:alert(1)")

    assert response.json()["code"] == "lesson_video_url_invalid"


def test_video_upload_must_be_a_video(client, session, workspace, lesson):
    media = create_media(session, workspace, PDF_CONTENT)

    assert save_lesson(client, lesson, videoMediaId=str(media.id)).status_code == 422


def test_lesson_media_must_be_private(client, session, workspace, lesson):
    media = create_media(session, workspace, MP4_CONTENT, is_private=False)

    assert save_lesson(client, lesson, videoMediaId=str(media.id)).status_code == 404


def test_preview_serves_a_draft_lesson(client, anonymous_client, session, course):
    draft = create_lesson(session, course, body="<p>Not ready</p>", is_published=False)

    preview = client.get(f"/lessons/{draft.id}/preview").json()

    assert "Not ready" in anonymous_client.get(preview["contentUrl"]).text
