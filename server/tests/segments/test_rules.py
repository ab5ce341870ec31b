from datetime import UTC, date, datetime
from uuid import uuid4

import pytest

from larkline.contacts.opt_outs import add_opt_out
from larkline.models.contacts import OptOutCause, Stage
from larkline.models.custom_fields import CustomField
from tests.clock import NOW
from tests.factories.contacts import create_contact
from tests.factories.segments import build_rule, list_matching_names


@pytest.fixture
def ann_and_bob(session, workspace):
    create_contact(
        session,
        workspace,
        last_name="Lee",
        email="ann@example.com",
        source="Podcast",
        stage=Stage.CUSTOMER,
        follow_up_on=date(2027, 1, 11),
        tags=["Coach"],
    )
    create_contact(session, workspace, first_name="Bob", email=None, phone="+12025550143")
    add_opt_out(session, workspace.id, "sms", "+12025550143", OptOutCause.MANUAL, NOW)
    session.commit()


@pytest.mark.usefixtures("ann_and_bob")
@pytest.mark.parametrize(
    ("field", "op", "value", "expected"),
    [
        ("tag", "is", "COACH", ["Ann"]),
        ("tag", "is", ["coach", "unknown"], ["Ann"]),
        ("tag", "is_not", "coach", ["Bob"]),
        ("tag", "is_not", "unknown", ["Ann", "Bob"]),
        ("stage", "is", "new", ["Bob"]),
        ("stage", "is_not", ["new", "lost"], ["Ann"]),
        ("source", "is", "podcast", ["Ann"]),
        ("source", "contains", "CAST", ["Ann"]),
        ("source", "contains", "%", []),
        ("source", "is_not_set", None, ["Bob"]),
        ("email", "is_set", None, ["Ann"]),
        ("email", "contains", "@EXAMPLE.", ["Ann"]),
        ("phone", "is_not_set", None, ["Ann"]),
        ("search", "contains", "LÉE ann", ["Ann"]),
        ("search", "contains", "(202) 555", ["Bob"]),
        ("search", "not_contains", "lee ann", ["Bob"]),
        ("search", "not_contains", "ann bob", ["Ann", "Bob"]),
        ("smsOptOut", "is", None, ["Bob"]),
        ("emailOptOut", "is_not", None, ["Ann", "Bob"]),
        ("followUpOn", "is", "2027-01-11", ["Ann"]),
        ("followUpOn", "not_before", "2027-01-12", ["Bob"]),
        ("followUpDue", "is_not", None, ["Bob"]),
    ],
)
def test_rule_selects_expected_contacts(client, field, op, value, expected):
    assert list_matching_names(client, build_rule(field, op, value)) == expected


def test_text_rule_ignores_case_of_accented_letters(client, session, workspace):
    create_contact(session, workspace, first_name="Émile")

    assert list_matching_names(client, build_rule("firstName", "is", "émile")) == ["Émile"]


@pytest.mark.usefixtures("ann_and_bob")
def test_negated_rule_includes_contact_without_value(client):
    assert list_matching_names(client, build_rule("lastName", "is_not", "Lee")) == ["Bob"]


@pytest.mark.usefixtures("ann_and_bob")
@pytest.mark.parametrize("match", ["all", "any"])
def test_empty_rule_list_matches_everyone(client, match):
    assert list_matching_names(client, match=match) == ["Ann", "Bob"]


@pytest.mark.parametrize(
    ("op", "value", "expected"),
    [
        ("is", "2027-01-10", ["Sunday"]),
        ("is", "2027-01-11T01:00:00Z", ["Sunday"]),
        ("after", "2027-01-10", ["Monday"]),
        ("before", "2027-01-11", ["Sunday"]),
        ("in_last_days", 1, ["Monday"]),
        ("in_last_days", "2", ["Monday", "Sunday"]),
    ],
)
def test_date_rule_uses_workspace_time_zone(client, session, workspace, op, value, expected):
    # Midnight in New York is 05:00 UTC.
    create_contact(
        session, workspace, first_name="Sunday", created_at=datetime(2027, 1, 11, 4, 59, tzinfo=UTC)
    )
    create_contact(
        session, workspace, first_name="Monday", created_at=datetime(2027, 1, 11, 5, 0, tzinfo=UTC)
    )

    assert list_matching_names(client, build_rule("createdAt", op, value)) == expected


@pytest.mark.parametrize(
    ("field_type", "stored_value", "op", "value", "expected"),
    [
        ("number", 10, "greater_than", "9", ["Ann"]),
        ("number", 2.5, "is", 2.5, ["Ann"]),
        ("number", 0, "is_set", None, ["Ann"]),
        ("number", 10, "not_less_than", 11, ["Bob"]),
        ("date", "2026-03-01", "before", "2026-03-02", ["Ann"]),
        ("date", "2026-03-01", "after", "2026-03-01", []),
        ("text", "Career change", "contains", "career", ["Ann"]),
        ("choice", "Gold", "is_not", ["Gold", "Silver"], ["Bob"]),
    ],
)
def test_custom_field_rule_compares_by_field_type(
    client, session, workspace, field_type, stored_value, op, value, expected
):
    field_id = uuid4()
    session.add(
        CustomField(
            id=field_id, workspace_id=workspace.id, name="Goal", type=field_type, created_at=NOW
        )
    )
    create_contact(session, workspace, custom_values={str(field_id): stored_value})
    create_contact(session, workspace, first_name="Bob")

    rule = build_rule("customField", op, value, customFieldId=str(field_id))

    assert list_matching_names(client, rule) == expected


@pytest.mark.usefixtures("ann_and_bob")
def test_deleted_custom_field_has_no_value_for_anyone(client):
    rule = build_rule("customField", "is_not_set", customFieldId=str(uuid4()))

    assert list_matching_names(client, rule) == ["Ann", "Bob"]


@pytest.mark.parametrize(
    ("field", "op", "value"),
    [
        ("tag", "after", "coach"),
        ("tag", "is", []),
        ("stage", "is", "won"),
        ("search", "is", "ann"),
        ("search", "contains", None),
        ("createdAt", "after", "yesterday"),
        ("createdAt", "after", "9999-12-31"),
        ("createdAt", "in_last_days", 10**9),
        ("hasBooked", "is", "strategy"),
        ("hasBooked", "is", False),
        ("hasPaid", "is", "no"),
        ("customField", "is", "Gold"),
    ],
)
def test_invalid_rule_is_refused_with_its_index(client, field, op, value):
    rules = [build_rule("hasPaid", "is"), build_rule(field, op, value)]

    response = client.post("/segments/count", json={"rules": rules})

    assert (response.status_code, response.json()["fields"]) == (422, {"rules.1": "invalid_rule"})
