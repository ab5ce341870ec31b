from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, exists, func, or_, select, tuple_, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session, aliased

from larkline.automations.run_log import StepResult, log_result
from larkline.contacts.records import get_live_contact
from larkline.core.errors import ConflictError
from larkline.core.id_arrays import match_ids
from larkline.core.invalidation import Topic, invalidate_topics
from larkline.messaging.leases import requeue_failed_messages
from larkline.models.automations import (
    ACTIVE_RUN_STATUSES,
    Automation,
    AutomationRun,
    RunOutcome,
    RunStatus,
)
from larkline.models.contacts import Contact
from larkline.models.messaging import Message


def retry_run(session: Session, run: AutomationRun, now: datetime) -> None:
    """Retry the locked run, or raise if it cannot continue."""
    if run.status != RunStatus.FAILED:
        raise ConflictError("run_not_failed", f"AutomationRun id={run.id} has status={run.status}")
    get_live_contact(session, run.workspace_id, run.contact_id)
    _restart_failed_steps(session, run.workspace_id, [run.id], now)


def retry_failed_runs(session: Session, automation: Automation, now: datetime) -> int:
    """Retry the retryable runs of the locked automation, and return their number."""
    statement = _select_retryable_run_ids(automation).with_for_update(of=AutomationRun)
    run_ids = session.scalars(statement).all()
    _restart_failed_steps(session, automation.workspace_id, run_ids, now)
    return len(run_ids)


def count_retryable_runs(session: Session, automation: Automation) -> int:
    run_ids = _select_retryable_run_ids(automation).subquery()
    return session.scalars(select(func.count()).select_from(run_ids)).one()


def _select_retryable_run_ids(automation: Automation) -> Select[UUID]:
    """Select each failed run, unless its contact is deleted or has an active or a later run."""
    other_run = aliased(AutomationRun)
    is_superseded = exists().where(
        other_run.automation_id == automation.id,
        other_run.contact_id == AutomationRun.contact_id,
        or_(
            other_run.status.in_(ACTIVE_RUN_STATUSES),
            tuple_(other_run.started_at, other_run.id)
            > tuple_(AutomationRun.started_at, AutomationRun.id),
        ),
    )
    return (
        select(AutomationRun.id)
        .filter_by(automation_id=automation.id, status=RunStatus.FAILED)
        .join(AutomationRun.contact)
        .where(Contact.deleted_at.is_(None), ~is_superseded)
    )


def _restart_failed_steps(
    session: Session, workspace_id: UUID, run_ids: Sequence[UUID], now: datetime
) -> None:
    """Give the step at which each of run_ids failed a new set of attempts."""
    is_retried = match_ids(AutomationRun.id, run_ids)
    try:
        session.execute(
            update(AutomationRun)
            .where(is_retried)
            .values(status=RunStatus.RUNNING, resume_at=now, attempt_count=0)
        )
    except IntegrityError as error:
        message = "a contact of run_ids has another active run"
        raise ConflictError("run_already_active", message) from error
    log_result(session, run_ids, StepResult(RunOutcome.RETRIED), now)
    message_ids = select(AutomationRun.message_id).where(is_retried)
    requeue_failed_messages(session, workspace_id, Message.id.in_(message_ids), now)
    invalidate_topics(session, workspace_id, Topic.AUTOMATIONS)
