from tests.factories.contacts import create_contact
from tests.factories.courses import (
    create_enrollment,
    get_only_enrollment,
    list_enrollments,
    revoke_enrollment,
)


def post_enrollment(client, course, contact):
    body = {"courseId": str(course.id), "contactId": str(contact.id)}
    client.post("/enrollments", json=body).raise_for_status()


def test_added_member_has_the_manual_source(client, course, contact):
    post_enrollment(client, course, contact)

    assert get_only_enrollment(client, course)["sources"] == ["manual"]


def test_adding_a_revoked_member_restores_the_enrollment(client, course, contact, enrollment):
    revoke_enrollment(client, enrollment)

    post_enrollment(client, course, contact)

    assert get_only_enrollment(client, course)["revokedAt"] is None


def test_member_search_matches_name(client, session, workspace, course, enrollment):
    create_enrollment(session, course, create_contact(session, workspace, first_name="Zoë"))

    (match,) = list_enrollments(client, course, search="zoe")

    assert match["contact"]["firstName"] == "Zoë"
