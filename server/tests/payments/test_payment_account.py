import pytest

from dev.fake_payments import UNKNOWN_ACCOUNT_ID
from larkline.models.workspaces import Role
from tests.factories.workspaces import build_auth_headers, create_member


def test_owner_connects_account(client):
    client.put("/payment-account", json={"accountId": " pro_1 "})

    assert client.get("/payment-account").json()["accountId"] == "pro_1"


def test_owner_disconnects_account(client):
    client.delete("/payment-account")

    assert client.get("/payment-account").json()["accountId"] is None


def test_unknown_account_is_refused(client):
    response = client.put("/payment-account", json={"accountId": UNKNOWN_ACCOUNT_ID})

    assert response.json()["fields"] == {"accountId": "payment_account_not_found"}


def test_server_without_gateway_refuses_connection(client, replace_providers):
    replace_providers(payment_gateway=None)

    response = client.put("/payment-account", json={"accountId": "pro_1"})

    assert response.json()["code"] == "gateway_not_configured"


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_team_member_cannot_change_account(anonymous_client, session, workspace, method):
    headers = build_auth_headers(session, create_member(session, workspace, Role.TEAM), workspace)

    response = anonymous_client.request(
        method, "/payment-account", json={"accountId": "pro_1"}, headers=headers
    )

    assert response.json()["code"] == "owner_only"
