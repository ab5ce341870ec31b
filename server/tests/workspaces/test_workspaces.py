from uuid import uuid4

import pytest

from tests.factories.payments import create_payment
from tests.factories.workspaces import create_workspace

NEW_WORKSPACE = {"name": "Calm Path", "timeZone": "Asia/Tokyo", "currency": "JPY", "country": "JP"}


def test_creator_is_the_owner(client):
    assert client.post("/workspaces", json=NEW_WORKSPACE).json()["role"] == "owner"


def test_workspace_reports_its_currency_exponent(client):
    assert client.post("/workspaces", json=NEW_WORKSPACE).json()["currencyExponent"] == 0


def test_repeated_create_adds_one_workspace(client):
    body = NEW_WORKSPACE | {"id": str(uuid4())}

    client.post("/workspaces", json=body)
    client.post("/workspaces", json=body)

    assert len(client.get("/workspaces").json()["items"]) == 2


@pytest.mark.parametrize("field", ["timeZone", "currency", "country"])
def test_unknown_region_value_is_reported_on_its_field(client, field):
    response = client.post("/workspaces", json=NEW_WORKSPACE | {field: "unknown"})

    assert list(response.json()["fields"]) == [field]


def test_workspace_of_another_user_is_forbidden(client, session):
    other_workspace = create_workspace(session)

    response = client.get("/workspace", headers={"X-Workspace-Id": str(other_workspace.id)})

    assert response.json()["code"] == "not_a_member"


def test_time_zone_options_have_readable_labels(anonymous_client):
    options = anonymous_client.get("/region-options").json()["timeZones"]

    assert {"value": "America/New_York", "label": "New York time, United States"} in options


def test_currency_can_change_before_the_first_payment(client):
    assert (
        client.put("/workspace", json=NEW_WORKSPACE | {"postalAddress": ""}).json()["currency"]
        == "JPY"
    )


def test_currency_is_fixed_after_the_first_payment(client, session, workspace):
    create_payment(session, workspace)

    response = client.put("/workspace", json=NEW_WORKSPACE | {"postalAddress": ""})

    assert response.json()["code"] == "currency_fixed"
