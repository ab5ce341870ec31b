from celery import Celery

from larkline.account_lifecycle import tasks as account_lifecycle_tasks
from larkline.auth import tasks as auth_tasks
from larkline.automations import tasks as automations_tasks
from larkline.availability import tasks as availability_tasks
from larkline.bookings import tasks as bookings_tasks
from larkline.campaigns import tasks as campaigns_tasks
from larkline.checkout import tasks as checkout_tasks
from larkline.contact_imports import tasks as contact_imports_tasks
from larkline.contact_lifecycle import tasks as contact_lifecycle_tasks
from larkline.courses import tasks as courses_tasks
from larkline.domains import tasks as domains_tasks
from larkline.inbox import tasks as inbox_tasks
from larkline.messaging import tasks as messaging_tasks
from larkline.payments import tasks as payments_tasks
from larkline.row_counts import tasks as row_counts_tasks
from larkline.runtime.context import Runtime
from larkline.runtime.jobs import PeriodicJob

PERIODIC_JOBS = [
    *auth_tasks.PERIODIC_JOBS,
    *account_lifecycle_tasks.PERIODIC_JOBS,
    *automations_tasks.PERIODIC_JOBS,
    *courses_tasks.PERIODIC_JOBS,
    *campaigns_tasks.PERIODIC_JOBS,
    *messaging_tasks.PERIODIC_JOBS,
    *row_counts_tasks.PERIODIC_JOBS,
    *contact_lifecycle_tasks.PERIODIC_JOBS,
    *contact_imports_tasks.PERIODIC_JOBS,
    *availability_tasks.PERIODIC_JOBS,
    *bookings_tasks.PERIODIC_JOBS,
    *checkout_tasks.PERIODIC_JOBS,
    *payments_tasks.PERIODIC_JOBS,
    *domains_tasks.PERIODIC_JOBS,
    *inbox_tasks.PERIODIC_JOBS,
]

MIN_TASK_LIFETIME_SECONDS = 10


def create_celery_app(runtime: Runtime) -> Celery:
    app = Celery("larkline", broker=runtime.settings.redis_url)
    app.conf.update(
        broker_transport_options={"global_keyprefix": f"{runtime.settings.redis_key_prefix}:"},
        # Due times are in PostgreSQL, so beat needs no schedule file.
        beat_scheduler="celery.beat:Scheduler",
        task_ignore_result=True,
        worker_enable_remote_control=False,
        worker_prefetch_multiplier=1,
        worker_redirect_stdouts=False,
    )
    for job in PERIODIC_JOBS:
        _schedule_job(app, runtime, job)
    return app


def _schedule_job(app: Celery, runtime: Runtime, job: PeriodicJob) -> None:
    @app.task(name=job.function.__name__)
    def run_job() -> None:
        job.function(runtime)

    # Calls that no worker takes expire, so they do not accumulate in Redis.
    expires = max(job.interval_seconds, MIN_TASK_LIFETIME_SECONDS)
    app.add_periodic_task(job.interval_seconds, run_job.s(), expires=expires)
