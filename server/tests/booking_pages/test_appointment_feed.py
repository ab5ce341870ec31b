import pytest

from larkline.models.availability import AppointmentFeed
from larkline.models.bookings import AppointmentStatus
from tests.factories.appointments import create_appointment
from tests.factories.booking_types import create_booking_type
from tests.factories.contacts import create_contact
from tests.factories.team import create_membership, create_team_invitation, create_user_client
from tests.factories.workspaces import create_workspace


@pytest.fixture
def feed_url(client):
    return client.put("/appointment-feed").json()["url"]


@pytest.fixture
def shared_feed_url(client, session, workspace):
    session.add(AppointmentFeed(workspace_id=workspace.id, membership_id=None))
    session.commit()
    return client.get("/appointment-feed").json()["url"]


@pytest.fixture
def assistant(session, workspace):
    return create_membership(session, workspace)


def remove_membership(client, membership):
    client.delete(f"/workspace/memberships/{membership.id}").raise_for_status()


def create_workspace_appointment(session, workspace, **overrides):
    booking_type = create_booking_type(session, workspace)
    return create_appointment(
        session, booking_type, create_contact(session, workspace), **overrides
    )


def test_feed_is_off_by_default(client):
    assert client.get("/appointment-feed").json() == {"url": None}


@pytest.mark.parametrize(
    ("status", "expected"),
    [
        (AppointmentStatus.BOOKED, True),
        (AppointmentStatus.PENDING_PAYMENT, False),
        (AppointmentStatus.CANCELLED, False),
    ],
)
def test_feed_has_only_confirmed_appointments(
    anonymous_client, session, workspace, feed_url, status, expected
):
    appointment = create_workspace_appointment(session, workspace, status=status)

    assert (str(appointment.id) in anonymous_client.get(feed_url).text) is expected


def test_feed_omits_other_workspaces(anonymous_client, session, feed_url):
    create_workspace_appointment(session, create_workspace(session))

    assert "VEVENT" not in anonymous_client.get(feed_url).text


def test_repeated_publishing_keeps_the_url(client, feed_url):
    assert client.put("/appointment-feed").json()["url"] == feed_url


def test_revoked_url_stays_invalid_after_publishing_again(client, anonymous_client, feed_url):
    client.delete("/appointment-feed")
    client.put("/appointment-feed")

    assert anonymous_client.get(feed_url).status_code == 404


def test_removal_revokes_the_removed_users_url(app, client, session, assistant):
    url = create_user_client(app, session, assistant).put("/appointment-feed").json()["url"]

    remove_membership(client, assistant)

    assert client.get(url).status_code == 404


def test_removal_keeps_the_url_of_another_user(client, assistant, feed_url):
    remove_membership(client, assistant)

    assert client.get(feed_url).status_code == 200


def test_removal_revokes_a_shared_url(client, assistant, shared_feed_url):
    remove_membership(client, assistant)

    assert client.get(shared_feed_url).status_code == 404


def test_withdrawn_invitation_keeps_a_shared_url(client, session, workspace, shared_feed_url):
    remove_membership(client, create_team_invitation(session, workspace))

    assert client.get(shared_feed_url).status_code == 200
