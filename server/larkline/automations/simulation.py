"""A test run: the real steps, on a simulated clock, in a savepoint that is rolled back."""

from collections.abc import Iterator
from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from larkline.automations.definition import AutomationDefinition
from larkline.automations.flow import Flow
from larkline.automations.run_schemas import SimulatedMessage, SimulatedStep
from larkline.automations.step_effects import find_matching_ids, perform_step
from larkline.models.automations import RunOutcome
from larkline.models.messaging import Message
from larkline.models.workspaces import Workspace


def simulate_run(
    session: Session,
    workspace: Workspace,
    definition: AutomationDefinition,
    contact_id: UUID,
    now: datetime,
) -> list[SimulatedStep]:
    """Return the path of contact_id through definition, which must have no problems."""
    savepoint = session.begin_nested()
    try:
        return list(_simulate_steps(session, workspace, definition, contact_id, now))
    finally:
        savepoint.rollback()


def _simulate_steps(
    session: Session,
    workspace: Workspace,
    definition: AutomationDefinition,
    contact_id: UUID,
    now: datetime,
) -> Iterator[SimulatedStep]:
    flow = Flow(definition.steps)
    step_index = 0
    while step_index < len(flow.steps):
        step = flow.steps[step_index]
        if find_matching_ids(session, workspace, definition.exit_condition, [contact_id], now):
            yield SimulatedStep(step=step, outcome=RunOutcome.EXITED, occurred_at=now)
            return
        result = perform_step(session, workspace, step, [contact_id], now)[contact_id]
        message = session.get_one(Message, result.message_id) if result.message_id else None
        yield SimulatedStep(
            step=step,
            outcome=result.outcome,
            reason=result.reason,
            occurred_at=now,
            message=SimulatedMessage.model_validate(message) if message else None,
        )
        now = result.resume_at or now
        step_index = flow.get_next_index(step_index, result.outcome)
