"""Past runs of a demo automation, replayed from test runs so that no contact changes."""

from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from larkline.automations.flow import flatten_steps
from larkline.automations.run_schemas import SimulatedStep
from larkline.automations.simulation import simulate_run
from larkline.automations.steps import WaitStep
from larkline.automations.storage import load_definition
from larkline.models.automations import (
    Automation,
    AutomationRun,
    RunLogEntry,
    RunOutcome,
    RunStatus,
)
from larkline.models.contacts import Contact
from larkline.models.workspaces import Workspace

FINAL_OUTCOMES = {RunOutcome.QUEUED: RunOutcome.SENT, RunOutcome.WAITING: RunOutcome.COMPLETED}
ATTEMPT_OFFSETS_MIN = (0, 1, 6, 36)


def seed_run(
    session: Session,
    workspace: Workspace,
    automation: Automation,
    contact: Contact,
    started_at: datetime,
    now: datetime,
) -> AutomationRun:
    """Insert the run as it would be at now: waiting or done."""
    definition = load_definition(session, automation)
    steps = flatten_steps(definition.steps)
    run = _insert_run(session, automation, contact, started_at)
    for entry in simulate_run(session, workspace, definition, contact.id, started_at):
        run.step_index, run.step_id = steps.index(entry.step), entry.step.id
        if isinstance(entry.step, WaitStep) and entry.outcome == RunOutcome.WAITING:
            entry.occurred_at += timedelta(minutes=entry.step.config.duration_min)
        if entry.occurred_at > now:
            run.status, run.resume_at = RunStatus.WAITING, entry.occurred_at
            return run
        _log_entry(session, run, entry)
    run.step_index, run.step_id = len(steps), None
    return run


def seed_failed_run(
    session: Session,
    workspace: Workspace,
    automation: Automation,
    contact: Contact,
    started_at: datetime,
) -> None:
    """Insert a run whose first step, an email, has failed every attempt."""
    definition = load_definition(session, automation)
    entry = simulate_run(session, workspace, definition, contact.id, started_at)[0]
    run = _insert_run(session, automation, contact, started_at)
    run.status = RunStatus.FAILED
    run.step_id = entry.step.id
    run.attempt_count = len(ATTEMPT_OFFSETS_MIN)
    entry.outcome, entry.reason = RunOutcome.FAILED, "provider_unreachable"
    for attempt_number, offset_min in enumerate(ATTEMPT_OFFSETS_MIN, start=1):
        entry.attempt_number = attempt_number
        entry.occurred_at = started_at + timedelta(minutes=offset_min)
        _log_entry(session, run, entry)


def _insert_run(
    session: Session, automation: Automation, contact: Contact, started_at: datetime
) -> AutomationRun:
    run = AutomationRun(
        workspace_id=automation.workspace_id,
        automation_id=automation.id,
        contact_id=contact.id,
        version=automation.version,
        status=RunStatus.DONE,
        step_index=0,
        started_at=started_at,
    )
    session.add(run)
    session.flush()
    return run


def _log_entry(session: Session, run: AutomationRun, entry: SimulatedStep) -> None:
    session.add(
        RunLogEntry(
            run_id=run.id,
            automation_id=run.automation_id,
            step_id=run.step_id,
            outcome=FINAL_OUTCOMES.get(entry.outcome, entry.outcome),
            reason=entry.reason,
            attempt_number=entry.attempt_number,
            occurred_at=entry.occurred_at,
        )
    )
