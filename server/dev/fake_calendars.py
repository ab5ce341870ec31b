from fastapi import APIRouter

from dev.store import DevStore
from larkline.core.schemas import ApiModel
from larkline.providers.calendars import CalendarFeedError
from larkline.runtime.dependencies import CurrentRuntime

DEMO_CALENDAR_URL = "https://calendar.example.com/personal.ics"
DEMO_CALENDAR_CONTENT = """\
BEGIN:VCALENDAR
VERSION:2.0
BEGIN:VEVENT
UID:lunch@calendar.example.com
DTSTART:20240101T123000
DTEND:20240101T130000
RRULE:FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR
END:VEVENT
END:VCALENDAR
"""

router = APIRouter(prefix="/dev")


class FakeCalendarFetcher:
    """Serves the demo feed and the feeds stored with PUT /dev/calendars."""

    def __init__(self, store: DevStore) -> None:
        self._redis = store.redis
        self._key = store.build_key("calendars")

    def store_calendar(self, url: str, content: str) -> None:
        self._redis.hset(self._key, url, content)

    def fetch_calendar(self, url: str) -> bytes:
        if url == DEMO_CALENDAR_URL:
            return DEMO_CALENDAR_CONTENT.encode()
        content = self._redis.hget(self._key, url)
        if content is None:
            raise CalendarFeedError("calendar_unreachable", "no fake feed is stored for url")
        return str(content).encode()


class FakeCalendar(ApiModel):
    url: str
    content: str


@router.put("/calendars", status_code=204)
def store_fake_calendar(body: FakeCalendar, runtime: CurrentRuntime) -> None:
    FakeCalendarFetcher(DevStore(runtime.settings)).store_calendar(body.url, body.content)
