from larkline.availability.calendar_sync import claim_due_calendar, sync_calendar
from larkline.runtime.context import Runtime
from larkline.runtime.jobs import PeriodicJob

# Bounds how long one call occupies a worker process.
SYNC_BATCH_SIZE = 20


def sync_due_calendars(runtime: Runtime) -> None:
    for _ in range(SYNC_BATCH_SIZE):
        now = runtime.providers.clock.get_time()
        # The claim commits first, so that no lock is held during the download.
        with runtime.session_factory.begin() as session:
            calendar = claim_due_calendar(session, now)
        if calendar is None:
            return
        with runtime.session_factory.begin() as session:
            sync_calendar(session, runtime.providers.calendar_fetcher, calendar, now)


PERIODIC_JOBS = [PeriodicJob(sync_due_calendars, interval_seconds=15)]
