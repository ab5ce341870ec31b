"""Like REQUEST_EXAMPLES in examples.py, for the operations that openapi.json omits."""

import base64

from dev.fake_sms import INBOUND_TOKEN
from dev.fake_social import VERIFY_TOKEN
from dev.sample_files import synthesize_voicemail
from tests.api_contract.record_ids import RecordId, SeededValue
from tests.clock import NOW
from tests.factories.calls import BUSINESS_NUMBER
from tests.factories.messaging import CONTACT_NUMBER, SENDING_NUMBER

FUNNEL_PATH = {"path": "p/guide"}
BUYER = {"name": "Ann Lee", "email": "ann@example.com"}
SOCIAL_EVENT = {
    "sender": {"id": "sender"},
    "recipient": {"id": "demo"},
    "timestamp": NOW.isoformat(),
    "message": {"mid": "example", "text": "Hello"},
}


def _build_link(name, **path_values):
    return {"path": {"token": SeededValue(f"{name}_token"), **path_values}}


def _build_expiring_link(name):
    return _build_link(name) | {"query": {"expires": SeededValue(f"{name}_expires")}}


UNLISTED_EXAMPLES = {
    "authorize_certificate": {"query": {"domain": SeededValue("hostname")}},
    "buy_package": {"body": BUYER},
    "download_appointment": _build_link("appointment"),
    "download_appointment_feed": _build_link("feed"),
    "download_export": _build_expiring_link("export"),
    "download_media": {"path": {"media_id": RecordId("image")}},
    "download_private_media": _build_expiring_link("media"),
    "follow_campaign_link": {"path": {"campaign_id": RecordId("linked_campaign"), "link_index": 0}},
    "handle_delivery_report": _build_link("report", submission_id=SeededValue("submission_id")),
    "handle_inbound_text": {
        "query": {
            "token": INBOUND_TOKEN,
            "sender": CONTACT_NUMBER,
            "recipient": SENDING_NUMBER,
            "body": b"Hello".hex(),
        }
    },
    "handle_social_webhook": {
        "body": {"object": "page", "entry": [{"id": "demo", "messaging": [SOCIAL_EVENT]}]}
    },
    "join_course": {"body": BUYER},
    "list_reschedule_slots": _build_link("appointment"),
    "open_appointment_checkout": _build_link("hold"),
    "receive_call_record": {"body": {"businessNumber": BUSINESS_NUMBER}},
    "receive_payment_webhook": {
        "body": {
            "event_id": "example",
            "subject": "payment",
            "provider_ref": SeededValue("payment_ref"),
            "status": "succeeded",
        }
    },
    "receive_voicemail": {
        "body": {
            "businessNumber": BUSINESS_NUMBER,
            "audio": base64.b64encode(synthesize_voicemail(1)).decode(),
        }
    },
    "release_own_hold": _build_link("hold"),
    "resubscribe_address": _build_link("unsubscribe"),
    "resume_order_checkout": _build_link("order"),
    "return_from_checkout": {"path": {"payment_ref": SeededValue("payment_ref")}},
    "serve_lesson_content": _build_expiring_link("lesson"),
    "show_appointment_page": _build_link("appointment"),
    "show_cancel_page": _build_link("appointment"),
    "show_course_invitation": _build_link("course_invitation"),
    "show_invitation_page": _build_link("team_invitation"),
    "show_order_status": _build_link("order"),
    "show_package_balance": _build_link("purchase"),
    "show_published_page": {"path": FUNNEL_PATH},
    "show_reschedule_page": _build_link("appointment"),
    "show_unsubscribe_page": _build_link("unsubscribe"),
    "submit_cancel_page": _build_link("appointment"),
    "submit_course_invitation": _build_link("course_invitation"),
    "submit_member_email": {"body": {"email": "member@example.com"}},
    "submit_published_block": {
        "path": FUNNEL_PATH,
        "body": {"blockId": "form", "answers.email": BUYER["email"], **BUYER},
    },
    "submit_reschedule_page": _build_link("appointment"),
    "unsubscribe_address": _build_link("unsubscribe"),
    "verify_social_webhook": {"query": {"hub.verify_token": VERIFY_TOKEN}},
}
