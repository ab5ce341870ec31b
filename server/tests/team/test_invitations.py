import re
from uuid import uuid4

import pytest

from larkline.team.invitations import build_invitation_url
from tests.factories.team import INVITED_EMAIL, create_team_invitation, create_user_client
from tests.factories.workspaces import create_workspace, get_owner


@pytest.fixture
def invitation(session, workspace):
    return create_team_invitation(session, workspace)


@pytest.fixture
def invitation_url(settings, invitation):
    return build_invitation_url(settings, invitation.id)


@pytest.fixture
def invitee_client(app, session, invitation):
    return create_user_client(app, session, invitation)


def post_invitation(client, email=INVITED_EMAIL, **fields):
    return client.post("/workspace/memberships", json={"email": email, **fields})


def list_statuses(client):
    return [item["status"] for item in client.get("/workspace/memberships").json()["items"]]


def test_emailed_link_shows_a_page_that_opens_the_app(client, anonymous_client, outbox):
    post_invitation(client, " Rowan@Example.com ")

    url = re.search(r"http\S+", outbox.list_items(INVITED_EMAIL)[0].body)[0]
    assert 'href="larkline://invitation/' in anonymous_client.get(url).text


def test_opening_the_link_leaves_the_invitation_pending(client, invitation_url):
    client.get(invitation_url)

    assert list_statuses(client) == ["accepted", "pending"]


def test_token_describes_the_invitation_without_a_session(anonymous_client, invitation_url):
    token = invitation_url.rpartition("/")[2]

    response = anonymous_client.get(f"/public/team-invitations/{token}")

    assert response.json()["workspaceName"] == "Northlight Coaching"


def test_pending_invitation_grants_no_access(invitee_client):
    assert invitee_client.get("/contacts").json()["code"] == "not_a_member"


def test_accepting_grants_the_invited_role(invitee_client, invitation):
    invitee_client.post(f"/me/invitations/{invitation.id}/accept")

    assert invitee_client.get("/workspace").json()["role"] == "team"


def test_another_user_cannot_accept(client, invitation):
    assert client.post(f"/me/invitations/{invitation.id}/accept").status_code == 404


def test_declining_removes_the_invitation(client, invitee_client, invitation):
    invitee_client.delete(f"/me/invitations/{invitation.id}")

    assert list_statuses(client) == ["accepted"]


def test_accepted_membership_cannot_be_declined(client):
    [owner] = client.get("/workspace/memberships").json()["items"]

    assert client.delete(f"/me/invitations/{owner['id']}").json()["code"] == "already_a_member"


def test_expired_invitation_cannot_be_accepted(invitee_client, invitation, clock):
    clock.advance_time(days=14)

    response = invitee_client.post(f"/me/invitations/{invitation.id}/accept")

    assert response.json()["code"] == "invitation_expired"


@pytest.mark.parametrize(("age_days", "expected_count"), [(13, 1), (14, 0)])
def test_invitee_lists_unexpired_invitations(invitee_client, clock, age_days, expected_count):
    clock.advance_time(days=age_days)

    assert len(invitee_client.get("/me/invitations").json()["items"]) == expected_count


def test_resending_renews_an_expired_invitation(client, invitation, clock):
    clock.advance_time(days=20)

    response = client.post(f"/workspace/memberships/{invitation.id}/resend")

    assert response.json()["status"] == "pending"


def test_resending_stops_at_the_rate_limit(client, invitation, outbox):
    for _ in range(6):
        client.post(f"/workspace/memberships/{invitation.id}/resend")

    assert len(outbox.list_items(INVITED_EMAIL)) == 5


def test_revoking_disables_the_link(client, invitation, invitation_url):
    client.delete(f"/workspace/memberships/{invitation.id}")

    assert client.get(invitation_url).status_code == 404


def test_invited_address_is_refused(client, invitation):
    assert post_invitation(client).json()["fields"] == {"email": "already_invited"}


def test_repeated_request_sends_one_email(client, outbox):
    invitation_id = str(uuid4())
    post_invitation(client, id=invitation_id)

    response = post_invitation(client, id=invitation_id)

    assert (response.status_code, len(outbox.list_items())) == (201, 1)


def test_refused_email_leaves_no_invitation(client):
    response = post_invitation(client, "bounce@example.com")

    assert (response.json()["code"], list_statuses(client)) == ("invitation_not_sent", ["accepted"])


def test_invitation_hides_the_name_of_an_existing_user(client, session):
    other_user = get_owner(session, create_workspace(session))

    assert post_invitation(client, other_user.email).json()["displayName"] == ""
