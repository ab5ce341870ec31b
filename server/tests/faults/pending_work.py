from sqlalchemy import exists, func, literal, select, union_all, update

from larkline.automations.tasks import run_automations
from larkline.bookings.tasks import queue_due_reminders
from larkline.campaigns.tasks import advance_started_campaigns
from larkline.checkout.tasks import reconcile_pending_payments, submit_pending_refunds
from larkline.contact_imports.tasks import run_started_imports
from larkline.messaging.tasks import fail_interrupted_messages, send_due_messages
from larkline.models.automations import AutomationRun
from larkline.models.bookings import Appointment
from larkline.models.campaigns import Campaign
from larkline.models.contact_imports import ContactImport
from larkline.models.messaging import Message
from larkline.models.payments import Payment, Refund
from tests.faults.deployment import JOB_TIMEOUT_SECONDS
from tests.faults.tenant import SLOT_START_AT
from tests.loopback_programs import wait_until

# For each job, the rows that still need it.
PENDING_CONDITION_BY_JOB = {
    advance_started_campaigns: Campaign.status == "sending",
    fail_interrupted_messages: Message.lease_expires_at.is_not(None),
    queue_due_reminders: (
        (Appointment.start_at < SLOT_START_AT) & Appointment.reminders_processed_at.is_(None)
    ),
    reconcile_pending_payments: Payment.status == "pending",
    run_automations: AutomationRun.status == "running",
    run_started_imports: ContactImport.status == "running",
    send_due_messages: Message.status == "queued",
    submit_pending_refunds: Refund.status == "pending",
}
SELECT_PENDING_JOB_NAMES = union_all(
    *(
        select(literal(job.__name__)).where(exists().where(condition))
        for job, condition in PENDING_CONDITION_BY_JOB.items()
    )
)
SKIP_RETRY_DELAYS = (
    update(Message)
    .filter_by(status="queued", error_code="smtp_unreachable", lease_expires_at=None)
    .values(next_attempt_at=func.now(), error_code=None)
)


def finish_pending_work(deployment):
    def start_pending_jobs():
        deployment.execute_statement(SKIP_RETRY_DELAYS)
        job_names = deployment.fetch_values(SELECT_PENDING_JOB_NAMES)
        # pytest shows this if the wait times out.
        print(f"pending job_names={job_names}")
        deployment.start_jobs(job_names)
        return job_names

    wait_until(lambda: start_pending_jobs() == [], JOB_TIMEOUT_SECONDS)
