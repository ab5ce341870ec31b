from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select, update
from sqlalchemy.orm import Session

from larkline.automations.run_log import StepResult, log_result
from larkline.core.id_arrays import match_ids
from larkline.core.invalidation import Topic, invalidate_topics
from larkline.messaging.leases import skip_unsent_messages
from larkline.models.automations import (
    ACTIVE_RUN_STATUSES,
    Automation,
    AutomationRun,
    RunOutcome,
    RunStatus,
)
from larkline.models.contact_imports import ContactImport
from larkline.models.contacts import Contact
from larkline.models.events import Event
from larkline.models.messaging import Message

IS_ACTIVE = AutomationRun.status.in_(ACTIVE_RUN_STATUSES)


class CancellationReason(StrEnum):
    STOPPED_BY_USER = "stopped_by_user"
    AUTOMATION_DISABLED = "automation_disabled"
    CONTACT_DELETED = "contact_deleted"
    CONTACT_MERGED = "contact_merged"
    IMPORT_UNDONE = "import_undone"


def cancel_runs(
    session: Session,
    workspace_id: UUID,
    condition: ColumnElement[bool],
    reason: CancellationReason,
    now: datetime,
) -> None:
    """Cancel the active runs that match condition, and skip their messages that are not leased."""
    rows = session.execute(
        update(AutomationRun)
        .where(AutomationRun.workspace_id == workspace_id, IS_ACTIVE, condition)
        .values(status=RunStatus.CANCELLED, resume_at=None)
        .returning(AutomationRun.id, AutomationRun.message_id)
    ).all()
    log_result(
        session, [row.id for row in rows], StepResult(RunOutcome.CANCELLED, reason.value), now
    )
    message_ids = [row.message_id for row in rows if row.message_id]
    skip_unsent_messages(session, match_ids(Message.id, message_ids), "run_cancelled")
    invalidate_topics(session, workspace_id, Topic.AUTOMATIONS, Topic.TIMELINE)


def cancel_automation_runs(session: Session, automation: Automation, now: datetime) -> None:
    condition = AutomationRun.automation_id == automation.id
    cancel_runs(
        session, automation.workspace_id, condition, CancellationReason.AUTOMATION_DISABLED, now
    )


def count_contact_runs(session: Session, contact_ids: list[UUID]) -> int:
    """Count the runs that cancel_contact_runs would cancel."""
    return session.scalars(
        select(func.count()).where(IS_ACTIVE, match_ids(AutomationRun.contact_id, contact_ids))
    ).one()


def cancel_contact_runs(
    session: Session, workspace_id: UUID, contact_ids: list[UUID], now: datetime
) -> None:
    condition = match_ids(AutomationRun.contact_id, contact_ids)
    cancel_runs(session, workspace_id, condition, CancellationReason.CONTACT_DELETED, now)


def cancel_duplicate_runs(
    session: Session, source: Contact, target: Contact, now: datetime
) -> None:
    """Before a merge, cancel source's runs in the automations in which target is also active."""
    automation_ids = session.scalars(
        select(AutomationRun.automation_id).where(AutomationRun.contact_id == target.id, IS_ACTIVE)
    ).all()
    condition = and_(
        AutomationRun.contact_id == source.id, AutomationRun.automation_id.in_(automation_ids)
    )
    cancel_runs(session, source.workspace_id, condition, CancellationReason.CONTACT_MERGED, now)


def cancel_import_runs(session: Session, contact_import: ContactImport, now: datetime) -> None:
    """Cancel the runs that contact_import started, and keep its events from starting more."""
    session.execute(
        update(Event)
        .where(
            Event.processed_at.is_(None), Event.data["import_id"].astext == str(contact_import.id)
        )
        .values(processed_at=now)
    )
    condition = AutomationRun.import_id == contact_import.id
    cancel_runs(
        session, contact_import.workspace_id, condition, CancellationReason.IMPORT_UNDONE, now
    )
