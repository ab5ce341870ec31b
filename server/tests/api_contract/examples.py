"""Request values that cannot be derived from the schema."""

from datetime import timedelta

from dev.demo.workspace import DEMO_OWNER_EMAIL
from dev.fake_calendars import DEMO_CALENDAR_URL
from tests.api_contract.record_ids import RecordId
from tests.clock import NOW
from tests.factories.booking_types import build_weekly_hours

# After the last demo appointment, and within the booking horizon.
START_AT = NOW + timedelta(days=28)

VALUES_BY_FORMAT = {"date": START_AT.date().isoformat(), "date-time": START_AT.isoformat()}

VALUES_BY_NAME = {
    "address": "coach@example.com",
    "challengeId": "00000000-0000-4000-8000-000000000000",
    "color": "#9A3F1E",
    "country": "US",
    "currency": "USD",
    "email": "ann@example.com",
    "end": "17:00",
    "endAt": (START_AT + timedelta(hours=1)).isoformat(),
    "from": NOW.isoformat(),
    "hostname": "offers.example.com",
    "imapHost": "imap.example.com",
    "key": "question",
    "number": "+12025550130",
    "pathPrefix": "example",
    "phone": "+12025550143",
    "smtpHost": "smtp.example.com",
    "start": "09:00",
    "templateId": "coach-home",
    "template_id": "coach-home",
    "timeZone": "America/New_York",
    "to": (NOW + timedelta(days=7)).isoformat(),
    "url": DEMO_CALENDAR_URL,
}

# Added to every object that has the schema of this name.
VALUES_BY_SCHEMA = {
    "ContactSelection": {"ids": [RecordId("contact")]},
    "SegmentRule": {"field": "email", "op": "is_set"},
}

# Added to an object when a test sets the optional field "Schema.field".
VALUES_BY_OPTIONAL_FIELD = {
    "ContactSelection.filter": {"ids": None},
    "RawBody.couponCode": {"blockId": "checkout"},
    "RawBody.email": {"blockId": "checkout"},
    "RawBody.name": {"blockId": "checkout"},
    "SegmentRule.customFieldId": {"field": "customField"},
    "SegmentRule.value": {"op": "is"},
}

# By operation id, then by request part.
REQUEST_EXAMPLES = {
    "change_tags_in_bulk": {"body": {"add": ["example"]}},
    "create_contact": {"body": {"email": "ann@example.com"}},
    "create_coupon": {"body": {"percentOff": 10}},
    "create_public_appointment": {"path": {"booking_type_id": RecordId("formless_booking_type")}},
    "delete_account": {"body": {"confirmation": DEMO_OWNER_EMAIL}},
    "delete_workspace": {"body": {"confirmation": "Northlight Coaching"}},
    "list_campaign_recipients": {
        "path": {"campaign_id": RecordId("sent_campaign")},
        "query": {"outcome": "sent"},
    },
    "list_contact_import_issues": {"path": {"import_id": RecordId("completed_import")}},
    "list_form_entries": {"path": {"form_id": RecordId("most_submitted_form")}},
    "preview_slots": {"body": {"durationMin": 60, "weeklyHours": build_weekly_hours()}},
    "schedule_campaign": {"path": {"campaign_id": RecordId("sent_campaign")}},
    "map_contact_import_column": {"path": {"column_index": 0}},
    "reorder_course_outline": {
        "body": {"modules": [{"id": RecordId("course_module"), "lessonIds": [RecordId("lesson")]}]}
    },
    "reorder_pages": {"body": {"pageIds": [RecordId("funnel_page")]}},
    "search_duplicate_contacts": {
        "body": {"email": "imported@example.com", "phone": "+12025550143"}
    },
    "search_workspace": {"query": {"search": "an"}},
    "undo_contact_import": {"path": {"import_id": RecordId("completed_import")}},
    "update_coupon": {"body": {"percentOff": 10}},
}

# These take a secret that is valid once, so their examples get as far as the check of that secret.
SECRET_ERROR_CODES = {
    "accept_course_invitation": "course_invitation_expired",
    "get_team_invitation": "not_found",
    "refresh_session": "session_expired",
    "verify_member_sign_in": "code_expired",
    "verify_passkey_registration": "passkey_challenge_expired",
    "verify_passkey_sign_in": "passkey_challenge_expired",
    "verify_sign_in": "code_expired",
}


def is_accepted(operation, response):
    """Return whether the request passed validation, authorization and every id lookup."""
    if operation.id in SECRET_ERROR_CODES:
        return response.json()["code"] == SECRET_ERROR_CODES[operation.id]
    # Without a body, a conflict can only be about the state of a record that was found.
    return response.is_success or (response.status_code == 409 and not operation.body_content)
