"""The request limits in docs/limits.md that no feature's own tests cover."""

from datetime import timedelta

import pytest

from tests.api_contract.operations import get_operation
from tests.api_contract.request_values import (
    list_request_fields,
    replace_value,
)

pytestmark = pytest.mark.xdist_group("api_contract")

MINUTE, TEN_MINUTES, HOUR = (timedelta(minutes=count) for count in (1, 10, 60))


def list_error_types(api, operation_id, field_name, value):
    """Send a valid request in which the scalar or the list at field_name is replaced by value."""
    operation = get_operation(operation_id)
    field = next(
        item for item in list_request_fields(operation) if item.name.startswith(field_name)
    )
    location = field.location[: len(field_name.split("."))]
    request = replace_value(field.example, location, value)
    return list(api.call_operation(operation, request).json()["fields"].values())


@pytest.mark.parametrize(
    ("operation_id", "field_name", "max_length"),
    [
        ("create_contact", "body.firstName", 200),
        ("create_lesson", "body.body", 100_000),
        ("create_note", "body.body", 20_000),
        ("create_tag", "body.name", 200),
    ],
)
def test_long_text_is_refused(api, operation_id, field_name, max_length):
    assert "string_too_long" in list_error_types(
        api, operation_id, field_name, "a" * (max_length + 1)
    )


@pytest.mark.parametrize(
    ("operation_id", "field_name", "max_count"),
    [
        ("create_booking_type", "body.weeklyHours", 84),
        ("create_form", "body.fields", 100),
        ("create_form", "body.fields.0.options", 50),
        ("create_segment", "body.rules", 50),
        ("create_segment", "body.rules.0.value", 100),
        ("change_stage_in_bulk", "body.selection.ids", 10_000),
        ("save_page_draft", "body.content.blocks", 200),
        ("save_page_draft", "body.content.blocks.0.props.items", 30),
    ],
)
def test_long_list_is_refused(api, operation_id, field_name, max_count):
    assert "too_long" in list_error_types(api, operation_id, field_name, ["a"] * (max_count + 1))


@pytest.mark.parametrize(
    ("operation_id", "field_name", "maximum"),
    [
        ("create_automation", "body.steps.0.config.durationMin", 365 * 24 * 60),
        ("create_booking_type", "body.buffer", 12 * 60),
        ("create_booking_type", "body.durationMin", 24 * 60),
        ("create_booking_type", "body.horizonDays", 730),
        ("create_booking_type", "body.priceMinor", 10**12),
    ],
)
def test_large_number_is_refused(api, operation_id, field_name, maximum):
    assert "less_than_equal" in list_error_types(api, operation_id, field_name, maximum + 1)


@pytest.mark.parametrize(
    ("operation_id", "limit_name", "max_count", "window"),
    [
        ("buy_package", "order", 20, HOUR),
        ("check_domain", "domain_check", 30, MINUTE),
        ("connect_mailbox", "channel_login", 30, TEN_MINUTES),
        ("create_external_calendar", "calendar_download", 30, TEN_MINUTES),
        ("create_public_appointment", "booking", 40, HOUR),
        ("create_public_appointment", "booking_attempt", 1200, HOUR),
        ("invite_user", "invitation_inviter", 50, HOUR),
        ("invite_user", "invitation_recipient", 5, HOUR),
        ("open_appointment_checkout", "booking_checkout", 10, HOUR),
        ("get_coupon_quote", "coupon_quote", 20, MINUTE),
        ("resume_order_checkout", "order_retry", 10, HOUR),
        ("send_campaign_test", "campaign_test", 30, HOUR),
        ("send_course_invitation", "course_invitation", 10, HOUR),
        ("start_export", "workspace_export", 10, HOUR),
        ("start_member_sign_in", "sign_in_email", 10, HOUR),
        ("start_passkey_registration", "passkey_user", 120, TEN_MINUTES),
        ("start_passkey_sign_in", "passkey_client", 120, TEN_MINUTES),
        ("start_sign_in", "sign_in_client", 120, TEN_MINUTES),
        ("start_sign_in", "sign_in_email", 10, HOUR),
        ("submit_member_email", "sign_in_email", 10, HOUR),
        ("submit_published_block", "funnel_submission", 30, TEN_MINUTES),
    ],
)
def test_request_above_the_rate_is_refused(
    api, dev_store, operation_id, limit_name, max_count, window
):
    def is_rate_limited():
        with api.connection.begin_nested() as savepoint:
            response = api.send_request(get_operation(operation_id))
            savepoint.rollback()
        return response.status_code == 429

    with api.roll_back_changes():
        assert not is_rate_limited()
        [counter_key] = dev_store.redis.keys(
            f"{dev_store.settings.redis_key_prefix}:*/{limit_name}/*"
        )
        # This stands in for all but the last permitted request.
        dev_store.redis.set(counter_key, max_count - 1, keepttl=True)

        assert [is_rate_limited(), is_rate_limited()] == [False, True]
        assert window / 2 < timedelta(seconds=dev_store.redis.ttl(counter_key)) <= window
