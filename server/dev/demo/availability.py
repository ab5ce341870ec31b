from collections.abc import Iterable
from datetime import datetime, timedelta
from urllib.parse import urlsplit
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.demo.forms import get_demo_form
from dev.fake_calendars import DEMO_CALENDAR_URL, FakeCalendarFetcher
from dev.store import DevStore
from larkline.availability.calendar_sync import fetch_busy_intervals, store_busy_intervals
from larkline.core.cryptography import encrypt_text
from larkline.core.time_zones import get_day_start, get_local_date
from larkline.models.availability import (
    BookingColor,
    BookingType,
    ExternalCalendar,
    LocationType,
    TimeOff,
)
from larkline.models.workspaces import Workspace
from larkline.runtime.context import get_settings

WEEKDAYS = range(1, 6)
VIDEO_LINK = "https://meet.example.com/northlight"


def get_demo_booking_type(session: Session, workspace: Workspace, name: str) -> BookingType:
    return session.scalars(
        select(BookingType).where(
            BookingType.workspace_id == workspace.id, BookingType.name == name
        )
    ).one()


def seed_availability(session: Session, workspace: Workspace, now: datetime) -> None:
    _seed_booking_types(session, workspace)
    _seed_time_off(session, workspace, now)
    _seed_external_calendar(session, workspace, now)
    session.flush()


def _seed_booking_types(session: Session, workspace: Workspace) -> None:
    booking_types = [
        BookingType(
            name="Strategy session",
            description="One focused hour on the decision in front of you.",
            color=BookingColor.VIOLET,
            duration_min=60,
            buffer_min=15,
            location=VIDEO_LINK,
            price_minor=15_000,
            form_id=get_demo_form(session, workspace, "Strategy session intake").id,
            weekly_hours=_build_hours(WEEKDAYS, ("09:00", "12:30"), ("14:00", "17:30")),
            reminder_offsets_min=[24 * 60, 15],
            cancellation_cutoff_min=24 * 60,
        ),
        BookingType(
            name="Discovery call",
            description="Tell me where you are and where you want to be, and see if we’re a fit.",
            color=BookingColor.SKY,
            duration_min=30,
            location=VIDEO_LINK,
            form_id=get_demo_form(session, workspace, "Discovery call intake").id,
            weekly_hours=_build_hours(WEEKDAYS, ("10:00", "16:00")),
            reminder_offsets_min=[24 * 60, 60],
            daily_limit=4,
        ),
        BookingType(
            name="Planning intensive",
            description="Two hours together at my studio to map out your next quarter.",
            color=BookingColor.GREEN,
            duration_min=120,
            buffer_min=30,
            location_type=LocationType.ADDRESS,
            location=workspace.postal_address,
            price_minor=38_000,
            weekly_hours=_build_hours([3, 5], ("09:30", "16:30")),
            reminder_offsets_min=[48 * 60, 120],
            cancellation_cutoff_min=48 * 60,
            refund_percent=50,
            daily_limit=1,
        ),
    ]
    for index, booking_type in enumerate(booking_types):
        booking_type.workspace_id = workspace.id
        booking_type.min_notice_min = 4 * 60
        booking_type.created_at = workspace.created_at + timedelta(days=index)
    session.add_all(booking_types)


def _build_hours(days: Iterable[int], *ranges: tuple[str, str]) -> list[dict[str, object]]:
    return [{"day": day, "start": start, "end": end} for day in days for start, end in ranges]


def _seed_time_off(session: Session, workspace: Workspace, now: datetime) -> None:
    first_day = get_local_date(now, workspace.time_zone) + timedelta(days=18)
    session.add(
        TimeOff(
            workspace_id=workspace.id,
            label="Writing retreat",
            start_at=get_day_start(first_day, workspace.time_zone),
            end_at=get_day_start(first_day + timedelta(days=3), workspace.time_zone),
        )
    )


def _seed_external_calendar(session: Session, workspace: Workspace, now: datetime) -> None:
    settings = get_settings(session)
    fetcher = FakeCalendarFetcher(DevStore(settings))
    intervals = fetch_busy_intervals(fetcher, DEMO_CALENDAR_URL, workspace.time_zone, now)
    calendar = ExternalCalendar(
        id=uuid4(),
        workspace_id=workspace.id,
        name="Personal calendar",
        encrypted_url=encrypt_text(settings, DEMO_CALENDAR_URL),
        hostname=urlsplit(DEMO_CALENDAR_URL).hostname,
        created_at=workspace.created_at,
    )
    session.add(calendar)
    store_busy_intervals(session, calendar, intervals, now)
