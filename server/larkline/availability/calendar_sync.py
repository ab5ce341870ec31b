from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from larkline.availability.feed_parsing import parse_busy_intervals
from larkline.availability.intervals import Interval
from larkline.availability.schemas import MAX_HORIZON_DAYS
from larkline.core.cryptography import decrypt_text
from larkline.models.availability import ExternalCalendar, ExternalEvent
from larkline.models.workspaces import Workspace
from larkline.providers.calendars import CalendarFeedError, CalendarFetcher
from larkline.runtime.context import get_settings

SYNC_INTERVAL = timedelta(minutes=5)
# Past events are kept only for the agenda.
PAST_RANGE = timedelta(days=30)
FUTURE_RANGE = timedelta(days=MAX_HORIZON_DAYS + 2)


def fetch_busy_intervals(
    fetcher: CalendarFetcher, url: str, time_zone: str, now: datetime
) -> set[Interval]:
    window = Interval(now - PAST_RANGE, now + FUTURE_RANGE)
    return parse_busy_intervals(fetcher.fetch_calendar(url), time_zone, window)


def store_busy_intervals(
    session: Session, calendar: ExternalCalendar, intervals: set[Interval], now: datetime
) -> None:
    """Record a successful sync. Only the events that changed are written."""
    calendar.synced_at = now
    calendar.next_sync_at = now + SYNC_INTERVAL
    calendar.error_code = None
    rows = session.execute(
        select(ExternalEvent.start_at, ExternalEvent.end_at, ExternalEvent.id).where(
            ExternalEvent.calendar_id == calendar.id
        )
    )
    id_by_interval = {Interval(start_at, end_at): event_id for start_at, end_at, event_id in rows}
    removed_ids = [id_by_interval[interval] for interval in id_by_interval.keys() - intervals]
    session.execute(delete(ExternalEvent).where(ExternalEvent.id.in_(removed_ids)))
    session.add_all(
        ExternalEvent(
            workspace_id=calendar.workspace_id,
            calendar_id=calendar.id,
            start_at=start_at,
            end_at=end_at,
        )
        for start_at, end_at in intervals - id_by_interval.keys()
    )


def sync_calendar(
    session: Session, fetcher: CalendarFetcher, calendar: ExternalCalendar, now: datetime
) -> None:
    """Download the feed again. A failure is recorded, and the last good events stay."""
    url = decrypt_text(get_settings(session), calendar.encrypted_url)
    time_zone = session.get_one(Workspace, calendar.workspace_id).time_zone
    try:
        intervals = fetch_busy_intervals(fetcher, url, time_zone, now)
    except CalendarFeedError as error:
        if locked_calendar := _lock_calendar(session, calendar.id):
            locked_calendar.error_code = error.code
    else:
        if locked_calendar := _lock_calendar(session, calendar.id):
            store_busy_intervals(session, locked_calendar, intervals, now)


def claim_due_calendar(session: Session, now: datetime) -> ExternalCalendar | None:
    calendar = session.scalar(
        select(ExternalCalendar)
        .where(ExternalCalendar.next_sync_at <= now)
        .order_by(ExternalCalendar.next_sync_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if calendar is not None:
        calendar.next_sync_at = now + SYNC_INTERVAL
    return calendar


def _lock_calendar(session: Session, calendar_id: UUID) -> ExternalCalendar | None:
    """Return None if the calendar was deleted during its download."""
    return session.get(ExternalCalendar, calendar_id, with_for_update=True, populate_existing=True)
