"""Puts one extreme value at a time in each field of an otherwise valid request."""

import base64

import pytest

from tests.api_contract.operations import OPERATIONS
from tests.api_contract.request_values import list_request_fields

pytestmark = pytest.mark.xdist_group("api_contract")

FIELDS_BY_OPERATION = {operation: list_request_fields(operation) for operation in OPERATIONS}
BAD_CURSORS = [
    "not base64",
    *(base64.urlsafe_b64encode(text).decode() for text in [b"1", b"[null, {}]"]),
]


def parametrize_fields(is_selected):
    """Parametrize a test by operation, with the list of its fields that is_selected accepts."""
    cases = [
        pytest.param(operation, selected_fields, id=operation.id)
        for operation, fields in FIELDS_BY_OPERATION.items()
        if (selected_fields := list(filter(is_selected, fields)))
    ]
    return pytest.mark.parametrize(("operation", "fields"), cases)


def list_unrefused_fields(api, operation, fields, value):
    return [
        field.name
        for field in fields
        if not api.call_operation(operation, field.build_request(value)).is_client_error
    ]


def is_free_text(field):
    return field.schema.get("type") == "string" and not field.schema.keys() & {
        "enum",
        "const",
        "format",
    }


@parametrize_fields(lambda field: is_free_text(field) and field.location[0] != "body")
def test_nul_character_in_a_url_is_refused(api, operation, fields):
    assert list_unrefused_fields(api, operation, fields, "a\x00b") == []


@parametrize_fields(lambda field: is_free_text(field) and field.location[0] == "body")
def test_nul_character_in_a_body_is_refused(api, operation, fields):
    # The server checks the body as a whole, so one field represents all of them.
    assert list_unrefused_fields(api, operation, fields[-1:], "a\x00b") == []


@parametrize_fields(lambda field: is_free_text(field) and field.location[0] == "body")
def test_lone_surrogate_is_refused(api, operation, fields):
    assert list_unrefused_fields(api, operation, fields, "a\ud800b") == []


@parametrize_fields(lambda field: field.schema.get("type") == "integer")
@pytest.mark.parametrize("value", [10**30, -(10**30)], ids=["positive", "negative"])
def test_huge_integer_is_refused(api, operation, fields, value):
    assert list_unrefused_fields(api, operation, fields, value) == []


@parametrize_fields(lambda field: field.schema.get("format") == "date")
@pytest.mark.parametrize("value", ["0001-01-01", "9999-12-31"])
def test_extreme_date_is_refused(api, operation, fields, value):
    assert list_unrefused_fields(api, operation, fields, value) == []


@parametrize_fields(lambda field: field.schema.get("format") == "date-time")
@pytest.mark.parametrize("value", ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"])
def test_extreme_instant_is_refused(api, operation, fields, value):
    assert list_unrefused_fields(api, operation, fields, value) == []


@parametrize_fields(lambda field: field.name == "query.cursor")
@pytest.mark.parametrize("value", BAD_CURSORS)
def test_bad_cursor_is_refused(api, operation, fields, value):
    assert list_unrefused_fields(api, operation, fields, value) == []
