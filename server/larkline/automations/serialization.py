from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID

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
    RunStatus,
)
from larkline.row_counts.queries import select_row_counts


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
    run_counts = select_row_counts(AutomationRun, automation_ids, "status", "step_id")
    for automation_id, status, step_id, run_count in session.execute(run_counts):
        statistics = statistics_by_id[automation_id]
        statistics.count_by_status[status] += run_count
        if status in ACTIVE_RUN_STATUSES:
            statistics.active_count_by_step_id[step_id] += run_count
    sent_counts = select_row_counts(RunLogEntry, automation_ids, "step_id")
    for automation_id, step_id, sent_count in session.execute(sent_counts):
        statistics_by_id[automation_id].sent_count_by_step_id[step_id] = sent_count
    return statistics_by_id
