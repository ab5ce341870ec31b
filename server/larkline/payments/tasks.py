from datetime import timedelta

from sqlalchemy import delete

from larkline.models.payments import PaymentWebhookEvent
from larkline.runtime.context import Runtime
from larkline.runtime.jobs import PeriodicJob

# The gateway repeats a webhook for about a day.
WEBHOOK_EVENT_RETENTION = timedelta(days=7)


def delete_old_payment_webhook_events(runtime: Runtime) -> None:
    cutoff = runtime.providers.clock.get_time() - WEBHOOK_EVENT_RETENTION
    with runtime.session_factory.begin() as session:
        session.execute(delete(PaymentWebhookEvent).where(PaymentWebhookEvent.received_at < cutoff))


PERIODIC_JOBS = [PeriodicJob(delete_old_payment_webhook_events, interval_seconds=3600)]
