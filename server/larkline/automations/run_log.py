from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    insert,
    literal,
    select,
)
from sqlalchemy.orm import Session

from larkline.automations.batch_queries import match_batch_ids
from larkline.messaging.leases import RETRY_DELAYS
from larkline.models.automations import AutomationRun, RunLogEntry, RunOutcome


@dataclass(frozen=True)
class StepResult:
    outcome: RunOutcome
    reason: str | None = None
    # The end of a wait, or the time of the next attempt. A failure without it is final.
    resume_at: datetime | None = None
    attempt_number: int | None = None
    # Not compared, so that the runs of a batch can be grouped by result.
    message_id: UUID | None = field(default=None, compare=False)


def build_failure(reason: str | None, attempt_number: int, now: datetime) -> StepResult:
    has_retry = attempt_number <= len(RETRY_DELAYS)
    resume_at = now + RETRY_DELAYS[attempt_number - 1] if has_retry else None
    return StepResult(RunOutcome.FAILED, reason, resume_at, attempt_number)


def log_result(
    session: Session, run_ids: Collection[UUID], result: StepResult, now: datetime
) -> None:
    """Log result against the current step of each of run_ids."""
    values = {
        "outcome": result.outcome,
        "reason": result.reason,
        "attempt_number": result.attempt_number,
        "occurred_at": now,
    }
    rows = select(
        AutomationRun.id,
        AutomationRun.automation_id,
        AutomationRun.step_id,
        *(literal(value, RunLogEntry.__table__.c[name].type) for name, value in values.items()),
    ).where(match_batch_ids(AutomationRun.id, run_ids))
    session.execute(
        insert(RunLogEntry).from_select(["run_id", "automation_id", "step_id", *values], rows)
    )
