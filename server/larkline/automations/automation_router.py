from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from larkline.automations.editing import (
    insert_automation,
    replace_definition,
    require_complete_definition,
    set_enabled,
)
from larkline.automations.retrying import count_retryable_runs, retry_failed_runs
from larkline.automations.run_schemas import SimulationCreate, SimulationResponse
from larkline.automations.schemas import AutomationCreate, AutomationResponse, AutomationUpdate
from larkline.automations.serialization import serialize_automations
from larkline.automations.simulation import simulate_run
from larkline.automations.stopping import cancel_automation_runs
from larkline.automations.storage import load_definition
from larkline.contacts.records import get_live_contact
from larkline.core.invalidation import Topic
from larkline.core.pagination import Page, fetch_page
from larkline.core.schemas import CountResponse
from larkline.models.automations import Automation
from larkline.runtime.dependencies import DatabaseSession, Now
from larkline.workspaces.dependencies import CurrentWorkspace
from larkline.workspaces.scoping import find_repeated_create, get_workspace_record

router = APIRouter(
    prefix="/automations",
    tags=[Topic.AUTOMATIONS, Topic.BOOKINGS, Topic.CONTACTS, Topic.COURSES, Topic.FORMS],
)


@router.get("")
def list_automations(
    workspace: CurrentWorkspace, session: DatabaseSession, cursor: str | None = None
) -> Page[AutomationResponse]:
    statement = select(Automation).where(Automation.workspace_id == workspace.id)
    automations, next_cursor = fetch_page(
        session, statement, [Automation.created_at, Automation.id], cursor, descending=True
    )
    items = serialize_automations(session, workspace.id, automations)
    return Page(items=items, next_cursor=next_cursor)


@router.post("", status_code=201)
def create_automation(
    body: AutomationCreate, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> AutomationResponse:
    automation = find_repeated_create(session, Automation, workspace.id, body.id)
    if automation is None:
        automation = insert_automation(session, workspace, body, now)
    return serialize_automations(session, workspace.id, [automation])[0]


@router.get("/{automation_id}")
def get_automation(
    automation_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession
) -> AutomationResponse:
    automation = get_workspace_record(session, Automation, workspace.id, automation_id)
    return serialize_automations(session, workspace.id, [automation])[0]


@router.patch("/{automation_id}")
def update_automation(
    automation_id: UUID,
    body: AutomationUpdate,
    workspace: CurrentWorkspace,
    session: DatabaseSession,
    now: Now,
) -> AutomationResponse:
    automation = get_workspace_record(
        session, Automation, workspace.id, automation_id, for_update=True
    )
    automation.name = body.name or automation.name
    if changes := body.get_definition_changes():
        definition = load_definition(session, automation).model_copy(update=changes)
        # A request that also disables the automation may leave it incomplete.
        automation.enabled = automation.enabled and body.enabled is not False
        replace_definition(session, workspace, automation, definition, now)
    if body.enabled is not None:
        set_enabled(session, automation, body.enabled, now)
    if body.stop_runs and not automation.enabled:
        cancel_automation_runs(session, automation, now)
    return serialize_automations(session, workspace.id, [automation])[0]


@router.delete("/{automation_id}", status_code=204)
def delete_automation(
    automation_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> None:
    """Delete an automation with its runs. Their queued messages are not sent."""
    automation = get_workspace_record(
        session, Automation, workspace.id, automation_id, for_update=True
    )
    cancel_automation_runs(session, automation, now)
    session.delete(automation)


@router.get("/{automation_id}/retryable-count")
def count_retryable_automation_runs(
    automation_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession
) -> CountResponse:
    """Return how many runs a retry of the automation would restart."""
    automation = get_workspace_record(session, Automation, workspace.id, automation_id)
    return CountResponse(count=count_retryable_runs(session, automation))


@router.post("/{automation_id}/retry")
def retry_automation(
    automation_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> CountResponse:
    """Retry each contact's latest run if it failed, and return how many were retried."""
    automation = get_workspace_record(
        session, Automation, workspace.id, automation_id, for_update=True
    )
    return CountResponse(count=retry_failed_runs(session, automation, now))


@router.post("/{automation_id}/test-runs")
def simulate_automation(
    automation_id: UUID,
    body: SimulationCreate,
    workspace: CurrentWorkspace,
    session: DatabaseSession,
    now: Now,
) -> SimulationResponse:
    """Return what a run that started now would do. Nothing is sent or changed."""
    automation = get_workspace_record(session, Automation, workspace.id, automation_id)
    contact = get_live_contact(session, workspace.id, body.contact_id)
    require_complete_definition(session, automation)
    definition = load_definition(session, automation)
    return SimulationResponse(entries=simulate_run(session, workspace, definition, contact.id, now))
