import pytest

from larkline.enrollments.access import enroll_contact
from larkline.forms.submissions import submit_form
from larkline.models.courses import EnrollmentSource
from tests.clock import NOW
from tests.factories.contacts import create_contact
from tests.factories.courses import create_course
from tests.factories.forms import create_form


@pytest.fixture
def course(session, workspace):
    return create_course(session, workspace)


@pytest.fixture
def contacts(session, workspace, course):
    """Two contacts, each with a form entry and an enrollment."""
    form = create_form(session, workspace)
    contacts = [create_contact(session, workspace) for _ in range(2)]
    for contact in contacts:
        submit_form(session, form, contact, {"goal": "Rest"}, NOW)
        enroll_contact(session, course, contact.id, EnrollmentSource.MANUAL, NOW)
    session.commit()
    return contacts


def get_counts(client):
    (form,) = client.get("/forms").json()["items"]
    (course,) = client.get("/courses").json()["items"]
    return {"entries": form["entryCount"], "members": course["memberCount"]}


def test_counts_exclude_a_deleted_contact(client, contacts):
    client.delete(f"/contacts/{contacts[0].id}")

    assert get_counts(client) == {"entries": 1, "members": 1}


def test_counts_include_a_restored_contact(client, contacts):
    client.delete(f"/contacts/{contacts[0].id}")

    client.post(f"/contacts/{contacts[0].id}/restore")

    assert get_counts(client) == {"entries": 2, "members": 2}


def test_merged_contacts_keep_both_entries_and_one_enrollment(client, contacts):
    body = {"sourceId": str(contacts[0].id), "targetId": str(contacts[1].id)}

    client.post("/contact-merges", json=body)

    assert get_counts(client) == {"entries": 2, "members": 1}


def test_an_enrollment_of_a_deleted_contact_is_not_counted(
    client, session, workspace, course, contacts
):
    contact = create_contact(session, workspace, deleted_at=NOW)

    enroll_contact(session, course, contact.id, EnrollmentSource.MANUAL, NOW)
    session.commit()

    assert get_counts(client)["members"] == 2
