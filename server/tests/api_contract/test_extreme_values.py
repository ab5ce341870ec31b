"""Puts one extreme value at a time in each field of an otherwise valid request."""

import base64

import pytest

from tests.api_contract.operations import OPERATIONS, UNLISTED_OPERATIONS, parametrize_operations
from tests.api_contract.request_values import (
    build_valid_request,
    is_free_text,
    list_request_fields,
    parametrize_fields,
)

pytestmark = pytest.mark.xdist_group("api_contract")

# A bad value in these is ignored or cleaned, because a refusal would lose a visitor or a message.
TOLERANT_FIELDS = {
    "handle_inbound_text": {"query.sender", "query.recipient"},
    "handle_social_webhook": {
        "body.entry.0.messaging.0.message.attachments.0.payload.url",
        "body.entry.0.messaging.0.message.text",
    },
    "join_course": {"body.coupon_code"},
    "show_booking_page": {"query.ref"},
    "show_course_invitation": {"path.token"},
    "show_published_page": {"query.sent", "query.utm_source"},
    "submit_course_invitation": {"path.token"},
    "submit_published_block": {"query.utm_source", "body.answers.goal"},
    "verify_social_webhook": {"query.hub.challenge"},
}
BAD_CURSORS = [
    "not base64",
    *(base64.urlsafe_b64encode(text).decode() for text in [b"1", b"[null, {}]"]),
]


def list_unrefused_fields(api, operation, fields, value):
    def is_handled(field):
        response = api.call_operation(operation, field.build_request(value))
        is_tolerant = field.name in TOLERANT_FIELDS.get(operation.id, ())
        return not response.is_server_error if is_tolerant else response.is_client_error

    return [field.name for field in fields if not is_handled(field)]


@parametrize_fields(lambda field: is_free_text(field) and field.location[0] != "body")
def test_nul_character_in_a_url_is_refused(api, operation, fields):
    assert list_unrefused_fields(api, operation, fields, "a\x00b") == []


@parametrize_fields(lambda field: is_free_text(field) and field.location[0] == "body")
def test_nul_character_in_a_body_is_refused(api, operation, fields):
    # The API checks a JSON body as a whole, so one field represents all of them.
    tested_fields = fields[-1:] if operation.is_listed else fields

    assert list_unrefused_fields(api, operation, tested_fields, "a\x00b") == []


# Only JSON has an escape for one. In a form it is decoded as a replacement character.
@parametrize_fields(
    lambda field: is_free_text(field) and field.location[0] == "body",
    [item for item in OPERATIONS + UNLISTED_OPERATIONS if not item.is_form],
)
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


UNLISTED_BODY_OPERATIONS = [item for item in UNLISTED_OPERATIONS if item.body_content]


@parametrize_operations(UNLISTED_BODY_OPERATIONS)
@pytest.mark.parametrize(
    "content",
    [b"", b"null", b"[]", b"\xff\xfe=%ff", b"[" * 100_000],
    ids=["empty", "null", "array", "not_utf_8", "deeply_nested"],
)
def test_malformed_body_of_a_form_or_webhook_is_refused(api, operation, content):
    request = build_valid_request(operation) | {"body": content}

    assert api.call_operation(operation, request).is_client_error


@parametrize_operations([item for item in UNLISTED_BODY_OPERATIONS if not item.is_form])
def test_wrong_json_type_in_a_webhook_is_refused(api, operation):
    assert list_unrefused_fields(api, operation, list_request_fields(operation), [{}]) == []
