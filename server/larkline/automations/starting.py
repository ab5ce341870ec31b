from datetime import datetime
from typing import Any

from sqlalchemy import Select, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from larkline.automations.definition import AutomationDefinition
from larkline.core.invalidation import Topic, invalidate_topics
from larkline.models.automations import Automation, AutomationRun, RunStatus


def start_runs(
    session: Session,
    automation: Automation,
    definition: AutomationDefinition,
    candidates: Select[*tuple[Any, ...]],
    now: datetime,
) -> int:
    """Start a run for each of candidates that has no active one, and return how many started.

    The columns of candidates are labelled as columns of AutomationRun, and include contact_id.
    """
    shared_values = {
        "workspace_id": automation.workspace_id,
        "automation_id": automation.id,
        "version": automation.version,
        "status": RunStatus.RUNNING.value,
        "step_index": 0,
        "step_id": definition.steps[0].id,
        "resume_at": now,
        "started_at": now,
    }
    rows = candidates.add_columns(
        func.gen_random_uuid().label("id"),
        *(literal(value).label(name) for name, value in shared_values.items()),
    )
    started = (
        insert(AutomationRun)
        # The order keeps concurrent inserts from deadlocking on uq_automation_runs_active.
        .from_select(rows.selected_columns.keys(), rows.order_by("contact_id"))
        .on_conflict_do_nothing()
        .returning(AutomationRun.id)
        .cte()
    )
    started_count = session.scalars(select(func.count()).select_from(started)).one()
    if started_count:
        invalidate_topics(session, automation.workspace_id, Topic.AUTOMATIONS)
    return started_count
