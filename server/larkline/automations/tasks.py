import time

from larkline.automations.event_matching import match_event_batch
from larkline.automations.execution import advance_run_batch
from larkline.automations.message_steps import schedule_attempted_runs
from larkline.runtime.context import Runtime
from larkline.runtime.jobs import PeriodicJob

# A bulk start must not occupy every worker process while reminders and replies are due.
TIME_LIMIT_SECONDS = 1.5


def run_automations(runtime: Runtime) -> None:
    """Start and advance runs until none is due or the time limit passes."""
    deadline = time.monotonic() + TIME_LIMIT_SECONDS
    with runtime.session_factory.begin() as session:
        schedule_attempted_runs(session, runtime.providers.clock.get_time())
    while process_next_batches(runtime) and time.monotonic() < deadline:
        pass


def process_next_batches(runtime: Runtime) -> bool:
    """Commit one batch of events and one of due runs. Return whether there was either."""
    clock = runtime.providers.clock
    with runtime.session_factory.begin() as session:
        event_count = match_event_batch(session, clock.get_time())
    with runtime.session_factory.begin() as session:
        run_count = advance_run_batch(session, clock.get_time())
    return event_count + run_count > 0


PERIODIC_JOBS = [PeriodicJob(run_automations, interval_seconds=1)]
