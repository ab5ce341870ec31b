from larkline.models.workspaces import Role
from tests.clock import NOW
from tests.factories.calls import BUSINESS_NUMBER, connect_calling_number, create_kamailio_gateway
from tests.factories.contacts import create_contact
from tests.factories.messaging import CONTACT_NUMBER, SENDING_NUMBER, connect_number
from tests.factories.workspaces import build_auth_headers, create_member, create_workspace


def test_team_member_gets_credentials_that_expire_in_2_minutes(
    client, session, workspace, replace_providers
):
    connect_calling_number(session, workspace)
    replace_providers(telephony_gateway=create_kamailio_gateway())
    headers = build_auth_headers(session, create_member(session, workspace, Role.TEAM), workspace)

    credentials = client.post("/calls/credentials", headers=headers).json()

    assert credentials["username"] == f"{int(NOW.timestamp()) + 120}:{BUSINESS_NUMBER}@sip.invalid"


def test_credentials_list_the_configured_ice_servers():
    gateway = create_kamailio_gateway(ice_urls=["turn:turn.invalid"])

    [ice_server] = gateway.create_credentials(BUSINESS_NUMBER, NOW).ice_servers

    assert ice_server.urls == ["turn:turn.invalid"]


def test_credentials_are_refused_after_disconnecting(client, session, workspace):
    connect_calling_number(session, workspace)

    client.delete("/channels/call")

    assert client.post("/calls/credentials").json()["code"] == "channel_not_connected"


def test_channel_is_unavailable_without_a_gateway(client, replace_providers):
    replace_providers(telephony_gateway=None)

    assert client.get("/channels/call").json()["status"] == "unavailable"


def test_team_member_cannot_connect_a_number(client, session, workspace):
    headers = build_auth_headers(session, create_member(session, workspace, Role.TEAM), workspace)

    response = client.put("/channels/call", json={"number": BUSINESS_NUMBER}, headers=headers)

    assert response.status_code == 403


def test_number_that_the_pbx_does_not_route_is_refused(client):
    response = client.put("/channels/call", json={"number": "+442079460958"})

    assert response.json()["code"] == "number_not_offered"


def test_sending_number_of_another_workspace_is_refused(client, session):
    connect_number(session, create_workspace(session))

    response = client.put("/channels/call", json={"number": SENDING_NUMBER})

    assert response.json()["code"] == "channel_account_in_use"


def test_own_sending_number_is_offered_first(client):
    client.put("/channels/sms", json={"number": "+16175550130"})

    assert client.get("/channels/call/numbers").json()["items"][0] == "+16175550130"


def test_known_caller_is_identified(client, session, workspace):
    contact = create_contact(session, workspace, phone=CONTACT_NUMBER)

    caller = client.put("/calls/caller", json={"phone": CONTACT_NUMBER}).json()

    assert caller["id"] == str(contact.id)


def test_unknown_caller_becomes_a_contact(client):
    caller = client.put("/calls/caller", json={"phone": CONTACT_NUMBER}).json()

    assert client.get(f"/contacts/{caller['id']}").json()["source"] == "Phone call"
