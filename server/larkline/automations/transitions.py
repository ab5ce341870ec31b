"""Writes a step's results to its runs and their log."""

from collections import defaultdict
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session

from larkline.automations.batch_queries import match_batch_ids
from larkline.automations.flow import Flow
from larkline.automations.run_log import StepResult, log_result
from larkline.models.automations import AutomationRun, RunOutcome, RunStatus


def apply_results(
    session: Session, flow: Flow, step_index: int, results: dict[UUID, StepResult], now: datetime
) -> None:
    """results is keyed by the ids of runs that are at step_index of flow."""
    run_ids_by_result: dict[StepResult, list[UUID]] = defaultdict(list)
    for run_id, result in results.items():
        run_ids_by_result[result].append(run_id)
    for result, run_ids in run_ids_by_result.items():
        # A wait or a message is logged when it ends.
        if result.outcome not in (RunOutcome.WAITING, RunOutcome.QUEUED):
            log_result(session, run_ids, result, now)
        values = _build_run_values(flow, step_index, result, now)
        statement = update(AutomationRun).execution_options(synchronize_session=False)
        if result.outcome == RunOutcome.QUEUED:
            rows = [
                {"id": run_id, "message_id": results[run_id].message_id, **values}
                for run_id in run_ids
            ]
            session.execute(statement, rows)
        else:
            session.execute(
                statement.where(match_batch_ids(AutomationRun.id, run_ids)).values(values)
            )


def _build_run_values(
    flow: Flow, step_index: int, result: StepResult, now: datetime
) -> dict[str, Any]:
    match result.outcome:
        case RunOutcome.WAITING:
            return {"status": RunStatus.WAITING, "resume_at": result.resume_at, "attempt_count": 0}
        case RunOutcome.QUEUED:
            return {"status": RunStatus.RUNNING, "resume_at": None}
        case RunOutcome.FAILED:
            return {
                "status": RunStatus.WAITING if result.resume_at else RunStatus.FAILED,
                "resume_at": result.resume_at,
                "attempt_count": result.attempt_number,
            }
        case RunOutcome.EXITED:
            return {"status": RunStatus.DONE, "resume_at": None}
        case RunOutcome.CANCELLED:
            return {"status": RunStatus.CANCELLED, "resume_at": None}
    next_index = flow.get_next_index(step_index, result.outcome)
    has_next_step = next_index < len(flow.steps)
    return {
        "status": RunStatus.RUNNING if has_next_step else RunStatus.DONE,
        "resume_at": now if has_next_step else None,
        "step_index": next_index,
        "step_id": flow.steps[next_index].id if has_next_step else None,
        "attempt_count": 0,
        "message_id": None,
    }
