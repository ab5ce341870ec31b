from datetime import datetime

from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from larkline.automations.run_log import StepResult, log_result
from larkline.contacts.records import get_live_contact
from larkline.core.errors import ConflictError
from larkline.messaging.leases import requeue_message
from larkline.models.automations import AutomationRun, RunOutcome, RunStatus
from larkline.models.messaging import Message, MessageStatus


def retry_run(session: Session, run: AutomationRun, now: datetime) -> None:
    """Give the step at which the locked run failed a new set of attempts."""
    if run.status != RunStatus.FAILED:
        raise ConflictError("run_not_failed", f"AutomationRun id={run.id} has status={run.status}")
    contact_id = get_live_contact(session, run.workspace_id, run.contact_id).id
    run.status = RunStatus.RUNNING
    run.resume_at = now
    run.attempt_count = 0
    try:
        session.flush()
    except IntegrityError as error:
        raise ConflictError(
            "run_already_active", f"Contact id={contact_id} has another active run"
        ) from error
    log_result(session, [run.id], StepResult(RunOutcome.RETRIED), now)
    if run.message_id is not None:
        message = session.get_one(Message, run.message_id, with_for_update=True)
        # A user may already have retried the message from the Inbox.
        if message.status == MessageStatus.FAILED:
            requeue_message(message, now)
