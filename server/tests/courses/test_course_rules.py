import pytest

from tests.factories.contacts import create_contact
from tests.factories.courses import (
    create_course,
    create_enrollment,
    create_lesson,
    revoke_enrollment,
)
from tests.factories.segments import build_rule, list_matching_names


@pytest.mark.parametrize(
    ("field", "op", "expected_names"),
    [
        ("enrolledInCourse", "is", ["Enrolled", "Finished", "Started"]),
        ("enrolledInCourse", "is_not", ["Other", "Revoked"]),
        ("completedLesson", "is", ["Finished", "Started"]),
        ("completedCourse", "is", ["Finished"]),
    ],
)
def test_course_rule_matches_contacts(
    client, session, workspace, course, field, op, expected_names
):
    def enroll_named_contact(first_name, enrolled_course, completed=()):
        contact = create_contact(session, workspace, first_name=first_name)
        return create_enrollment(session, enrolled_course, contact, completed=completed)

    lessons = [create_lesson(session, course) for _ in range(2)]
    enroll_named_contact("Enrolled", course)
    enroll_named_contact("Started", course, lessons[:1])
    enroll_named_contact("Finished", course, lessons)
    enroll_named_contact("Other", create_course(session, workspace))
    revoke_enrollment(client, enroll_named_contact("Revoked", course))

    assert list_matching_names(client, build_rule(field, op, [str(course.id)])) == expected_names
