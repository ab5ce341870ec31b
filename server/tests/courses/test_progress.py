from larkline.models.events import EventType
from tests.factories.courses import (
    create_enrollment,
    create_lesson,
    get_only_enrollment,
)
from tests.queries import list_events


def set_completed(member_client, lesson, is_completed=True):
    return (
        member_client.put(
            f"/portal/lessons/{lesson.id}/completion", json={"isCompleted": is_completed}
        )
        .raise_for_status()
        .json()
    )


def test_course_without_lessons_is_zero_percent(client, course, enrollment):
    assert get_only_enrollment(client, course)["progressPercent"] == 0


def test_progress_is_completed_lessons_over_total(client, member_client, session, course):
    lessons = [create_lesson(session, course) for _ in range(4)]

    set_completed(member_client, lessons[0])

    assert get_only_enrollment(client, course)["progressPercent"] == 25


def test_progress_ignores_deleted_lessons(client, session, course, contact):
    lessons = [create_lesson(session, course) for _ in range(3)]
    create_enrollment(session, course, contact, completed=lessons[:2])

    client.delete(f"/lessons/{lessons[0].id}")

    assert get_only_enrollment(client, course)["progressPercent"] == 50


def test_progress_ignores_draft_lessons(client, session, course, contact, lesson):
    draft = create_lesson(session, course, is_published=False)

    create_enrollment(session, course, contact, completed=[draft])

    assert get_only_enrollment(client, course)["progressPercent"] == 0


def test_undo_removes_completion(member_client, lesson):
    set_completed(member_client, lesson)

    assert set_completed(member_client, lesson, False)["course"]["completedLessonIds"] == []


def test_completion_after_undo_records_no_second_event(member_client, session, lesson):
    set_completed(member_client, lesson)
    set_completed(member_client, lesson, False)

    set_completed(member_client, lesson)

    assert len(list_events(session, EventType.LESSON_COMPLETED)) == 1


def test_continue_opens_first_incomplete_lesson(member_client, session, course):
    lessons = [create_lesson(session, course) for _ in range(4)]
    set_completed(member_client, lessons[0])

    view = set_completed(member_client, lessons[2])

    assert view["course"]["nextLessonId"] == str(lessons[1].id)


def test_next_lesson_skips_drafts(member_client, session, course, lesson):
    create_lesson(session, course, is_published=False)
    published_lesson = create_lesson(session, course)

    assert set_completed(member_client, lesson)["nextLessonId"] == str(published_lesson.id)


def test_opening_a_lesson_records_activity(client, member_client, course, lesson):
    member_client.get(f"/portal/lessons/{lesson.id}")

    assert get_only_enrollment(client, course)["lastActivityAt"] is not None


def test_timeline_names_the_lesson_and_its_course(client, member_client, contact, lesson):
    set_completed(member_client, lesson)

    data = client.get(f"/contacts/{contact.id}/timeline").json()["items"][0]["data"]
    assert (data["name"], data["courseName"]) == ("Welcome", "Confident Pricing")
