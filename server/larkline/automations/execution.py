"""Takes one step for each due run. A step's effects commit with the run's new state, or neither."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

import structlog
from sqlalchemy import select
from sqlalchemy.orm import Session

from larkline.automations.message_steps import collect_message_results
from larkline.automations.run_batches import RunState, claim_due_runs
from larkline.automations.run_log import StepResult, build_failure
from larkline.automations.step_effects import StepError, find_matching_ids, perform_step
from larkline.automations.steps import EmailStep, Step, WaitStep
from larkline.automations.stopping import CancellationReason
from larkline.automations.storage import load_definition, load_flows
from larkline.automations.transitions import apply_results
from larkline.core.id_arrays import match_ids
from larkline.core.invalidation import Topic, invalidate_topics
from larkline.events.recording import set_causing_automations
from larkline.models.automations import Automation, RunOutcome, RunStatus
from larkline.models.contacts import Contact
from larkline.models.workspaces import Workspace
from larkline.segments.rules import RuleSet

logger = structlog.get_logger()


@dataclass(frozen=True, kw_only=True)
class RunGroup:
    state: RunState
    run_id_by_contact_id: dict[UUID, UUID]
    workspace: Workspace
    step: Step
    # From the current version, so that a new exit condition also applies to older runs.
    exit_condition: RuleSet | None


def advance_run_batch(session: Session, now: datetime) -> int:
    """Advance the next batch of due runs by one step, and return the number of runs."""
    run_ids_by_state = claim_due_runs(session, now)
    if not run_ids_by_state:
        return 0
    flows = load_flows(
        session, {(state.automation_id, state.version) for state in run_ids_by_state}
    )
    for state, run_id_by_contact_id in run_ids_by_state.items():
        automation = session.get_one(Automation, state.automation_id)
        flow = flows[state.automation_id, state.version]
        group = RunGroup(
            state=state,
            run_id_by_contact_id=run_id_by_contact_id,
            workspace=session.get_one(Workspace, automation.workspace_id),
            step=flow.steps[state.step_index],
            exit_condition=load_definition(session, automation).exit_condition,
        )
        apply_results(session, flow, state.step_index, _attempt_step(session, group, now), now)
        invalidate_topics(session, automation.workspace_id, Topic.AUTOMATIONS)
    return sum(map(len, run_ids_by_state.values()))


def _attempt_step(session: Session, group: RunGroup, now: datetime) -> dict[UUID, StepResult]:
    """Return results by run id. An exception fails this group only, and undoes its effects."""
    state = group.state
    set_causing_automations(session, [*state.causing_automation_ids, state.automation_id])
    try:
        with session.begin_nested():
            return _execute_step(session, group, now)
    except StepError as error:
        error_code = error.code
    except Exception:
        logger.exception("automation_step_crashed", automation_id=str(state.automation_id))
        error_code = "internal_error"
    finally:
        set_causing_automations(session, [])
    failure = build_failure(error_code, state.attempt_count + 1, now)
    return dict.fromkeys(group.run_id_by_contact_id.values(), failure)


def _execute_step(session: Session, group: RunGroup, now: datetime) -> dict[UUID, StepResult]:
    state, run_ids = group.state, list(group.run_id_by_contact_id.values())
    if state.has_message:
        return collect_message_results(session, run_ids, now)
    has_waited = state.status == RunStatus.WAITING and state.attempt_count == 0
    if isinstance(group.step, WaitStep) and has_waited:
        return dict.fromkeys(run_ids, StepResult(RunOutcome.COMPLETED))
    results = _find_early_endings(session, group, now)
    if contact_ids := [key for key in group.run_id_by_contact_id if key not in results]:
        _require_postal_address(group.workspace, group.step)
        results |= perform_step(session, group.workspace, group.step, contact_ids, now)
    return {
        run_id: results[contact_id] for contact_id, run_id in group.run_id_by_contact_id.items()
    }


def _require_postal_address(workspace: Workspace, step: Step) -> None:
    """Marketing email must show the address. A test run sends nothing, so it has no such check."""
    if isinstance(step, EmailStep) and not workspace.postal_address:
        message = f"Workspace id={workspace.id} has no postal_address"
        raise StepError("postal_address_missing", message)


def _find_early_endings(session: Session, group: RunGroup, now: datetime) -> dict[UUID, StepResult]:
    """Return a result, by contact id, for each contact that must not take the step."""
    contact_ids = list(group.run_id_by_contact_id)
    exiting_ids = find_matching_ids(
        session, group.workspace, group.exit_condition, contact_ids, now
    )
    # A deletion cannot cancel a run that a concurrent transaction is starting.
    deleted_ids = session.scalars(
        select(Contact.id).where(
            match_ids(Contact.id, contact_ids), Contact.deleted_at.is_not(None)
        )
    )
    cancellation = StepResult(RunOutcome.CANCELLED, CancellationReason.CONTACT_DELETED.value)
    return {
        **dict.fromkeys(exiting_ids, StepResult(RunOutcome.EXITED)),
        **dict.fromkeys(deleted_ids, cancellation),
    }
