"""A send step queues one message and takes its result from it.

The step and the outbox share Message.attempt_count, so together they make four attempts.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import or_, select, update
from sqlalchemy.orm import Session, defer

from larkline.automations.run_log import StepResult, build_failure
from larkline.campaigns.content import EmailContent, TextMessageContent, build_message_parts
from larkline.campaigns.marketing_messages import queue_marketing_messages
from larkline.core.id_arrays import match_ids
from larkline.models.automations import AutomationRun, RunOutcome, RunStatus
from larkline.models.contacts import Contact
from larkline.models.messaging import Message, MessageStatus
from larkline.models.workspaces import Workspace
from larkline.providers.errors import DELIVERY_UNKNOWN_CODE
from larkline.runtime.context import get_settings


def queue_step_messages(
    session: Session,
    workspace: Workspace,
    content: EmailContent | TextMessageContent,
    contact_ids: list[UUID],
    now: datetime,
) -> dict[UUID, StepResult]:
    contacts = session.scalars(select(Contact).where(match_ids(Contact.id, contact_ids))).all()
    parts = build_message_parts(get_settings(session), workspace, content)
    queued_by_contact_id = queue_marketing_messages(session, workspace, contacts, parts, now)
    results = {}
    for contact_id, queued in queued_by_contact_id.items():
        if isinstance(queued, UUID):
            results[contact_id] = StepResult(RunOutcome.QUEUED, message_id=queued)
        else:
            results[contact_id] = StepResult(RunOutcome.SKIPPED, queued.value)
    return results


def schedule_attempted_runs(session: Session, now: datetime) -> None:
    """Make each run due whose message has had an attempt that the run has not logged."""
    attempted_ids = session.scalars(
        select(AutomationRun.id)
        .join(Message, Message.id == AutomationRun.message_id)
        .where(
            AutomationRun.message_id.is_not(None),
            AutomationRun.status == RunStatus.RUNNING,
            AutomationRun.resume_at.is_(None),
            Message.lease_expires_at.is_(None),
            or_(
                Message.status != MessageStatus.QUEUED,
                Message.attempt_count > AutomationRun.attempt_count,
            ),
        )
        .with_for_update(of=AutomationRun, skip_locked=True)
    ).all()
    if attempted_ids:
        session.execute(
            update(AutomationRun)
            .where(match_ids(AutomationRun.id, attempted_ids))
            .values(resume_at=now)
        )


def collect_message_results(
    session: Session, run_ids: list[UUID], now: datetime
) -> dict[UUID, StepResult]:
    """Return each run's result by run id, and requeue the failed messages that have a retry."""
    rows = session.execute(
        select(AutomationRun.id, AutomationRun.attempt_count, Message)
        .join(Message, Message.id == AutomationRun.message_id)
        .where(match_ids(AutomationRun.id, run_ids))
        .options(defer(Message.body), defer(Message.html_body))
        .order_by(Message.id)
        .with_for_update(of=Message)
    ).all()
    results = {}
    for run_id, logged_attempt_count, message in rows:
        result = results[run_id] = _get_message_result(message, logged_attempt_count, now)
        if message.status == MessageStatus.FAILED and result.resume_at is not None:
            message.status = MessageStatus.QUEUED
            message.next_attempt_at = result.resume_at
            message.provider_id = None
    return results


def _get_message_result(message: Message, logged_attempt_count: int, now: datetime) -> StepResult:
    error_code, attempt_number = message.error_code, message.attempt_count
    match message.status:
        case MessageStatus.SENT | MessageStatus.DELIVERED:
            return StepResult(RunOutcome.SENT)
        case MessageStatus.SKIPPED:
            return StepResult(RunOutcome.SKIPPED, error_code)
        case MessageStatus.FAILED if error_code == DELIVERY_UNKNOWN_CODE:
            return StepResult(RunOutcome.FAILED, error_code, attempt_number=attempt_number)
        case MessageStatus.FAILED:
            return build_failure(error_code, attempt_number, now)
    if message.lease_expires_at is None and attempt_number > logged_attempt_count:
        return StepResult(RunOutcome.FAILED, error_code, message.next_attempt_at, attempt_number)
    return StepResult(RunOutcome.QUEUED, message_id=message.id)
