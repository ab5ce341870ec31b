from datetime import timedelta

import pytest

from larkline.availability.busy_time import list_busy_times
from larkline.availability.slots import is_slot_available
from larkline.availability.tasks import sync_due_calendars
from tests.clock import NOW
from tests.factories.booking_types import create_booking_type
from tests.factories.calendar_feeds import TUESDAY_MORNING_EVENT, build_feed

FEED_URL = "https://calendar.example.com/secret.ics"
EVENT_START = NOW + timedelta(days=1)
CANCELLED_FEED = build_feed(*TUESDAY_MORNING_EVENT, "STATUS:CANCELLED")


@pytest.fixture
def fetcher(runtime):
    fetcher = runtime.providers.calendar_fetcher
    fetcher.store_calendar(FEED_URL, build_feed(*TUESDAY_MORNING_EVENT))
    return fetcher


@pytest.fixture
def calendar(client, fetcher):
    return add_calendar(client, FEED_URL).json()


def add_calendar(client, url):
    return client.post("/external-calendars", json={"name": "Personal", "url": url})


def is_event_time_available(session, workspace):
    return is_slot_available(
        session, workspace, create_booking_type(session, workspace), EVENT_START, NOW
    )


def test_external_event_blocks_its_slot(session, workspace, calendar):
    assert not is_event_time_available(session, workspace)


def test_busy_time_has_the_calendar_name(session, workspace, calendar):
    busy_times = list_busy_times(session, workspace.id, NOW, NOW + timedelta(days=2))

    assert [busy_time.label for busy_time in busy_times] == ["Personal"]


def test_feed_url_is_not_returned(client, calendar):
    assert "secret" not in client.get("/external-calendars").text


def test_webcal_url_is_fetched_over_https(client, fetcher):
    assert add_calendar(client, FEED_URL.replace("https", "webcal")).status_code == 201


@pytest.mark.parametrize(
    ("url", "expected_code"),
    [
        ("https://calendar.example.com/missing.ics", "calendar_unreachable"),
        ("ftp://calendar.example.com/a.ics", "url_scheme"),
    ],
)
def test_unusable_url_is_reported_on_its_field(client, url, expected_code):
    assert add_calendar(client, url).json()["fields"] == {"url": expected_code}


@pytest.mark.parametrize(("elapsed_minutes", "expected"), [(4, False), (5, True)])
def test_job_syncs_every_five_minutes(
    session, workspace, runtime, clock, fetcher, calendar, elapsed_minutes, expected
):
    fetcher.store_calendar(FEED_URL, CANCELLED_FEED)
    clock.advance_time(minutes=elapsed_minutes)

    sync_due_calendars(runtime)

    assert is_event_time_available(session, workspace) is expected


def test_failed_sync_keeps_the_last_good_events(client, session, workspace, fetcher, calendar):
    fetcher.store_calendar(FEED_URL, "<html></html>")

    client.post(f"/external-calendars/{calendar['id']}/sync")

    assert not is_event_time_available(session, workspace)


def test_failed_sync_is_reported_with_the_last_success(client, clock, fetcher, calendar):
    fetcher.store_calendar(FEED_URL, "<html></html>")
    clock.advance_time(hours=1)

    response = client.post(f"/external-calendars/{calendar['id']}/sync")

    assert response.json() == calendar | {"errorCode": "calendar_unreadable"}


def test_deleting_the_calendar_frees_its_slots(client, session, workspace, calendar):
    client.delete(f"/external-calendars/{calendar['id']}")

    assert is_event_time_available(session, workspace)
