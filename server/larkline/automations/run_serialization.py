from collections.abc import Sequence

from sqlalchemy.orm import Session

from larkline.automations.flow import Flow
from larkline.automations.run_schemas import (
    AutomationRunDetail,
    AutomationRunResponse,
    RunEntryResponse,
)
from larkline.automations.storage import load_flows
from larkline.contacts.summary import ContactSummary
from larkline.models.automations import AutomationRun, RunLogEntry


def serialize_runs(session: Session, runs: Sequence[AutomationRun]) -> list[AutomationRunResponse]:
    flows = load_flows(session, {(run.automation_id, run.version) for run in runs})
    return [_serialize_run(run, flows[run.automation_id, run.version]) for run in runs]


def serialize_run_detail(session: Session, run: AutomationRun) -> AutomationRunDetail:
    [flow] = load_flows(session, [(run.automation_id, run.version)]).values()
    entries = [
        RunEntryResponse(
            step=flow.find_step(entry.step_id),
            outcome=entry.outcome,
            reason=entry.reason,
            attempt_number=entry.attempt_number,
            occurred_at=entry.occurred_at,
        )
        for entry in run.log_entries
    ]
    return AutomationRunDetail(**dict(_serialize_run(run, flow)), entries=entries)


def _serialize_run(run: AutomationRun, flow: Flow) -> AutomationRunResponse:
    return AutomationRunResponse(
        id=run.id,
        automation_id=run.automation_id,
        automation_name=run.automation.name,
        contact_id=run.contact_id,
        contact=ContactSummary.model_validate(run.contact),
        status=run.status,
        step_index=run.step_index,
        step=flow.find_step(run.step_id),
        resume_at=run.resume_at,
        attempt_count=run.attempt_count,
        is_manual=run.is_manual,
        started_at=run.started_at,
        log=[_format_log_line(entry, flow) for entry in run.log_entries],
    )


def _format_log_line(entry: RunLogEntry, flow: Flow) -> str:
    step = flow.find_step(entry.step_id)
    values = {
        "time": entry.occurred_at.isoformat(timespec="seconds"),
        "step": step and step.type,
        "outcome": entry.outcome,
        "attempt": entry.attempt_number,
        "reason": entry.reason,
    }
    return " ".join(f"{name}={value}" for name, value in values.items() if value)
