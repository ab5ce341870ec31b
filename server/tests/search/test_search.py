from datetime import timedelta

import pytest

from larkline.models.courses import Course, CourseAccess
from tests.clock import NOW
from tests.factories.appointments import create_appointment
from tests.factories.booking_types import create_booking_type
from tests.factories.contacts import create_contact
from tests.factories.funnels import create_funnel
from tests.factories.workspaces import create_workspace


@pytest.fixture
def booking_type(session, workspace):
    return create_booking_type(session, workspace, name="Strategy session")


@pytest.fixture
def contact(session, workspace):
    return create_contact(session, workspace, first_name="Zoë", phone="+442079460958")


def search_ids(client, kind, search):
    response = client.get("/workspace/search", params={"search": search})
    return [item["id"] for item in response.json()[kind]]


@pytest.mark.parametrize("search", ["zoe", "STRATEGY", "strategy zoë", "020 7946 0958"])
def test_appointment_matches_its_contact_and_type(client, session, booking_type, contact, search):
    appointment = create_appointment(session, booking_type, contact)

    assert search_ids(client, "appointments", search) == [str(appointment.id)]


def test_appointment_must_match_every_word(client, session, booking_type, contact):
    create_appointment(session, booking_type, contact)

    assert search_ids(client, "appointments", "zoe discovery") == []


def test_upcoming_appointments_precede_the_most_recent(client, session, booking_type, contact):
    appointments = [
        create_appointment(session, booking_type, contact, start_at=NOW + timedelta(days=offset))
        for offset in [2, 9, -1, -5]
    ]

    assert search_ids(client, "appointments", "zoe") == [str(item.id) for item in appointments]


def test_appointment_of_a_deleted_contact_is_omitted(client, session, workspace, booking_type):
    create_appointment(session, booking_type, create_contact(session, workspace, deleted_at=NOW))

    assert search_ids(client, "appointments", "strategy") == []


def test_funnel_matches_without_accents_in_any_word_order(client, session, workspace):
    funnel = create_funnel(session, workspace, name="Résumé guide")

    assert search_ids(client, "funnels", "guide resume") == [str(funnel.id)]


def test_course_matches_its_title(client, session, workspace):
    course = Course(
        workspace_id=workspace.id,
        title="Confident pricing",
        access=CourseAccess.FREE,
        created_at=NOW,
    )
    session.add(course)
    session.commit()

    assert search_ids(client, "courses", "pric") == [str(course.id)]


def test_other_workspaces_are_not_searched(client, session):
    create_funnel(session, create_workspace(session), name="Guide")

    assert search_ids(client, "funnels", "guide") == []


@pytest.mark.parametrize("search", [" ", "a" * 201])
def test_blank_or_oversized_search_is_refused(client, search):
    assert client.get("/workspace/search", params={"search": search}).status_code == 422
