from uuid import uuid4

import pytest

from larkline.custom_fields.values import parse_custom_value
from larkline.models.custom_fields import CustomField, CustomFieldType
from tests.clock import NOW
from tests.factories.contacts import create_contact


def post_field(client, **overrides):
    return client.post("/custom-fields", json={"name": "Goal", "type": "text"} | overrides).json()


def patch_values(client, contact, custom_values):
    body = {"customValues": custom_values, "updatedAt": NOW.isoformat()}
    return client.patch(f"/contacts/{contact.id}", json=body).json()


@pytest.mark.parametrize(
    ("field_type", "raw_value", "expected"),
    [
        ("text", " Launch ", "Launch"),
        ("text", "x" * 2001, None),
        ("number", "12", 12),
        ("number", 0, 0),
        ("number", "-4.5", -4.5),
        ("number", 10**15 + 1, None),
        ("number", "nan", None),
        ("number", "1e400", None),
        ("date", "2027-02-28", "2027-02-28"),
        ("date", "2027-02-30", None),
        ("choice", "mastermind", "Mastermind"),
        ("choice", "Retreat", None),
    ],
)
def test_parse_custom_value(field_type, raw_value, expected):
    field = CustomField(type=CustomFieldType(field_type), options=["Mastermind"])

    assert parse_custom_value(field, raw_value) == expected


def test_field_names_are_unique_ignoring_case(client):
    post_field(client, name="Goal")

    assert post_field(client, name="GOAL")["code"] == "custom_field_name_taken"


@pytest.mark.parametrize("options", [[], ["Gold", "gold"]])
def test_choice_field_requires_distinct_options(client, options):
    error = post_field(client, type="choice", options=options)

    assert error["code"] == "invalid_custom_field_options"


def test_update_replaces_options(client):
    field = post_field(client, type="choice", options=["Gold"])

    client.put(f"/custom-fields/{field['id']}", json={"name": "Goal", "options": ["Silver"]})

    assert client.get("/custom-fields").json()["items"][0]["options"] == ["Silver"]


def test_values_merge_by_key(client, session, workspace):
    goal_id, age_id = post_field(client)["id"], post_field(client, name="Age", type="number")["id"]
    contact = create_contact(session, workspace, custom_values={goal_id: "Launch"})

    result = patch_values(client, contact, {age_id: 41})

    assert result["record"]["customValues"] == {goal_id: "Launch", age_id: 41}


def test_null_clears_a_value(client, session, workspace):
    field_id = post_field(client)["id"]
    contact = create_contact(session, workspace, custom_values={field_id: "Launch"})

    assert patch_values(client, contact, {field_id: None})["record"]["customValues"] == {}


def test_invalid_value_is_a_field_error(client, session, workspace):
    field_id = post_field(client, type="number")["id"]

    error = patch_values(client, create_contact(session, workspace), {field_id: "many"})

    assert error["fields"] == {f"customValues.{field_id}": "invalid_custom_value"}


def test_value_of_an_unknown_field_is_ignored(client, session, workspace):
    result = patch_values(client, create_contact(session, workspace), {str(uuid4()): "Launch"})

    assert result["record"]["customValues"] == {}


def test_deleting_a_field_erases_its_values(client, session, workspace):
    field_id = post_field(client)["id"]
    contact = create_contact(session, workspace, custom_values={field_id: "Launch"})

    client.delete(f"/custom-fields/{field_id}")

    assert client.get(f"/contacts/{contact.id}").json()["customValues"] == {}
