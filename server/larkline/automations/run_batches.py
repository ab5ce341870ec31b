from collections import defaultdict
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from larkline.models.automations import AutomationRun, RunStatus

BATCH_SIZE = 1000


class RunState(NamedTuple):
    """Runs with equal states take their next step in the same statements."""

    causing_automation_ids: tuple[UUID, ...]
    automation_id: UUID
    version: int
    step_index: int
    status: RunStatus
    attempt_count: int
    has_message: bool


def claim_due_runs(session: Session, now: datetime) -> dict[RunState, dict[UUID, UUID]]:
    """Lock the next batch of due runs, and return their ids by state and then by contact id."""
    rows = session.execute(
        select(
            AutomationRun.id,
            AutomationRun.contact_id,
            AutomationRun.causing_automation_ids,
            AutomationRun.automation_id,
            AutomationRun.version,
            AutomationRun.step_index,
            AutomationRun.status,
            AutomationRun.attempt_count,
            AutomationRun.message_id,
        )
        .where(AutomationRun.resume_at <= now)
        .order_by(AutomationRun.resume_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    groups: dict[RunState, dict[UUID, UUID]] = defaultdict(dict)
    for row in rows:
        state = RunState(
            causing_automation_ids=tuple(row.causing_automation_ids),
            automation_id=row.automation_id,
            version=row.version,
            step_index=row.step_index,
            status=row.status,
            attempt_count=row.attempt_count,
            has_message=row.message_id is not None,
        )
        groups[state][row.contact_id] = row.id
    return groups
