from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from larkline.automations.problems import list_problems
from larkline.automations.references import load_record_names
from larkline.automations.schemas import AutomationResponse, RunCounts
from larkline.automations.storage import load_definitions
from larkline.models.automations import (
    ACTIVE_RUN_STATUSES,
    Automation,
    AutomationRun,
    RunLogEntry,
    RunOutcome,
    RunStatus,
)


@dataclass
class RunStatistics:
    count_by_status: Counter[RunStatus] = field(default_factory=Counter)
    active_count_by_step_id: Counter[str] = field(default_factory=Counter)
    sent_count_by_step_id: Counter[str] = field(default_factory=Counter)


def serialize_automations(
    session: Session, workspace_id: UUID, automations: Sequence[Automation]
) -> list[AutomationResponse]:
    definitions = load_definitions(session, [automation.definition for automation in automations])
    record_names = load_record_names(session, workspace_id, definitions)
    statistics_by_id = _load_statistics(session, [automation.id for automation in automations])
    responses = []
    for automation, definition in zip(automations, definitions, strict=True):
        statistics = statistics_by_id[automation.id]
        responses.append(
            AutomationResponse(
                id=automation.id,
                workspace_id=workspace_id,
                name=automation.name,
                enabled=automation.enabled,
                created_at=automation.created_at,
                trigger=definition.trigger,
                steps=definition.steps,
                exit_condition=definition.exit_condition,
                problems=list_problems(definition, record_names),
                record_names=record_names,
                run_counts=RunCounts(
                    started=statistics.count_by_status.total(),
                    active=statistics.active_count_by_step_id.total(),
                    done=statistics.count_by_status[RunStatus.DONE],
                    failed=statistics.count_by_status[RunStatus.FAILED],
                ),
                active_counts=statistics.active_count_by_step_id,
                sent_counts=statistics.sent_count_by_step_id,
            )
        )
    return responses


def _load_statistics(session: Session, automation_ids: list[UUID]) -> dict[UUID, RunStatistics]:
    statistics_by_id: dict[UUID, RunStatistics] = defaultdict(RunStatistics)
    run_keys = (AutomationRun.automation_id, AutomationRun.status, AutomationRun.step_id)
    for row in session.execute(
        select(*run_keys, func.count().label("run_count"))
        .where(AutomationRun.automation_id.in_(automation_ids))
        .group_by(*run_keys)
    ):
        statistics = statistics_by_id[row.automation_id]
        statistics.count_by_status[row.status] += row.run_count
        if row.status in ACTIVE_RUN_STATUSES:
            statistics.active_count_by_step_id[row.step_id] += row.run_count
    entry_keys = (RunLogEntry.automation_id, RunLogEntry.step_id)
    for entry in session.execute(
        select(*entry_keys, func.count().label("sent_count"))
        .where(
            RunLogEntry.automation_id.in_(automation_ids), RunLogEntry.outcome == RunOutcome.SENT
        )
        .group_by(*entry_keys)
    ):
        statistics_by_id[entry.automation_id].sent_count_by_step_id[entry.step_id] = (
            entry.sent_count
        )
    return statistics_by_id
