from datetime import timedelta
from uuid import uuid4

import pytest

from larkline.booking_pages.texts import describe_change_policy
from larkline.models.availability import BookingType
from tests.clock import NOW
from tests.factories.booking_types import create_booking_type, create_time_off
from tests.factories.contacts import create_contact
from tests.factories.forms import build_field, create_form
from tests.factories.workspaces import create_workspace


@pytest.fixture
def open_page(anonymous_client, session, workspace):
    def open_new_type_page(owner=workspace, params=None, **fields):
        booking_type = create_booking_type(session, owner, **fields)
        return anonymous_client.get(f"/book/{booking_type.id}", params=params)

    return open_new_type_page


@pytest.fixture
def package(client, session, workspace):
    booking_type = create_booking_type(session, workspace, price_minor=15_000)
    body = {
        "name": "Five sessions",
        "bookingTypeId": str(booking_type.id),
        "sessionCount": 5,
        "priceMinor": 60_000,
    }
    return client.post("/packages", json=body).json()


@pytest.fixture
def package_token(client, session, workspace, package):
    body = {"packageId": package["id"], "contactId": str(create_contact(session, workspace).id)}
    return client.post("/package-purchases", json=body).json()["url"].rpartition("/")[2]


def test_index_links_to_a_package(anonymous_client, workspace, package):
    assert (
        f"/packages/{package['id']}/buy" in anonymous_client.get(f"/book/with/{workspace.id}").text
    )


def test_index_omits_an_archived_type(anonymous_client, session, workspace):
    create_booking_type(session, workspace, archived_at=NOW)

    assert "Nothing to book just yet" in anonymous_client.get(f"/book/with/{workspace.id}").text


def test_name_is_escaped(open_page):
    assert "<h1>&lt;b&gt;Deep dive</h1>" in open_page(name="<b>Deep dive").text


def test_video_link_is_not_shown_before_booking(open_page):
    assert "meet.example.com" not in open_page(location="https://meet.example.com/a").text


def test_calendar_starts_at_the_first_open_slot(open_page, session, workspace):
    create_time_off(session, workspace, NOW, NOW + timedelta(days=40))

    assert 'data-first-slot-at="2027-02-20T14:00:00+00:00"' in open_page().text


def test_type_without_slots_is_fully_booked(open_page):
    assert "Fully booked for now" in open_page(weekly_hours=[]).text


def test_archived_type_is_no_longer_available(open_page):
    assert "No longer available" in open_page(archived_at=NOW).text


def test_priced_type_is_closed_without_a_payment_account(open_page, session):
    owner = create_workspace(session, payment_account_id=None)

    assert "Not open for booking yet" in open_page(owner, price_minor=100).text


@pytest.mark.parametrize(("sending_number", "expected"), [("+12025550100", True), (None, False)])
def test_text_consent_needs_a_sending_number(open_page, session, sending_number, expected):
    owner = create_workspace(session, sending_number=sending_number)

    assert ("smsConsent" in open_page(owner, reminder_offsets_min=[60]).text) is expected


def test_question_mapped_to_a_contact_field_is_not_asked_twice(open_page, session, workspace):
    field = build_field(label="Best email", type="email", contact_field="email")
    form = create_form(session, workspace, fields=[field])

    assert "Best email" not in open_page(form_id=form.id).text


@pytest.mark.parametrize(
    ("referrer", "expected"), [(str(uuid4()), True), ("broken", False)], ids=["valid", "malformed"]
)
def test_only_a_valid_referrer_is_passed_on(open_page, referrer, expected):
    assert ("referrerPageId" in open_page(params={"ref": referrer}).text) is expected


def test_package_link_books_without_payment(anonymous_client, package, package_token):
    response = anonymous_client.get(f"/book/{package['bookingTypeId']}?package={package_token}")

    assert "Confirm booking" in response.text


def test_package_of_another_type_leads_to_its_balance(open_page, package_token):
    assert open_page(params={"package": package_token}).url.path.startswith("/packages/balance/")


@pytest.mark.parametrize(
    ("cutoff_min", "refund_percent", "expected"),
    [
        (0, 100, "Reschedule or cancel until it starts"),
        (1440, 100, "Reschedule or cancel up to 24 hours before"),
        (60, 0, "Reschedule or cancel up to 1 hour before. Payments aren’t refundable."),
        (10_080, 50, "Reschedule or cancel up to 7 days before. Cancelling refunds 50%."),
    ],
)
def test_policy_text_states_the_cutoff_and_refund(cutoff_min, refund_percent, expected):
    booking_type = BookingType(cancellation_cutoff_min=cutoff_min, refund_percent=refund_percent)

    assert describe_change_policy(booking_type, is_paid=True) == expected


@pytest.mark.parametrize(("duration_min", "expected"), [(150, "150 min"), (480, "8 hours")])
def test_whole_hours_are_shown_as_hours(open_page, duration_min, expected):
    assert expected in open_page(duration_min=duration_min).text
