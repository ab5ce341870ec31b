from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select, true
from sqlalchemy.orm import selectinload

from larkline.automations.retrying import retry_run
from larkline.automations.run_schemas import (
    AutomationRunDetail,
    AutomationRunQuery,
    AutomationRunResponse,
    AutomationRunsCreate,
)
from larkline.automations.run_serialization import serialize_run_detail, serialize_runs
from larkline.automations.starting import start_runs
from larkline.automations.stopping import CancellationReason, cancel_runs
from larkline.automations.storage import load_definition
from larkline.contacts.filters import compile_selection
from larkline.core.errors import ConflictError
from larkline.core.invalidation import Topic
from larkline.core.pagination import Page, fetch_page
from larkline.core.schemas import CountResponse
from larkline.models.automations import Automation, AutomationRun
from larkline.models.contacts import Contact
from larkline.runtime.dependencies import DatabaseSession, Now
from larkline.workspaces.dependencies import CurrentWorkspace
from larkline.workspaces.scoping import get_workspace_record

router = APIRouter(prefix="/automation-runs", tags=[Topic.AUTOMATIONS, Topic.CONTACTS])


@router.get("")
def list_automation_runs(
    query: Annotated[AutomationRunQuery, Query()],
    workspace: CurrentWorkspace,
    session: DatabaseSession,
) -> Page[AutomationRunResponse]:
    ids = query.model_dump(include={"automation_id", "contact_id"}, exclude_none=True)
    statement = (
        select(AutomationRun)
        .filter_by(workspace_id=workspace.id, **ids)
        .options(
            selectinload(AutomationRun.automation),
            selectinload(AutomationRun.contact),
            selectinload(AutomationRun.log_entries),
        )
    )
    if query.statuses:
        statement = statement.where(AutomationRun.status.in_(query.statuses))
    runs, next_cursor = fetch_page(
        session,
        statement,
        [AutomationRun.started_at, AutomationRun.id],
        query.cursor,
        descending=True,
    )
    return Page(items=serialize_runs(session, runs), next_cursor=next_cursor)


@router.post("")
def start_automation_runs(
    body: AutomationRunsCreate, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> CountResponse:
    """Start a run for each selected contact without an active one, and return how many started."""
    automation = get_workspace_record(
        session, Automation, workspace.id, body.automation_id, for_update=True
    )
    if not automation.enabled:
        raise ConflictError("automation_disabled", f"Automation id={automation.id} is disabled")
    candidates = select(Contact.id.label("contact_id"), true().label("is_manual")).where(
        compile_selection(session, workspace, body.selection, now)
    )
    definition = load_definition(session, automation)
    return CountResponse(count=start_runs(session, automation, definition, candidates, now))


@router.get("/{run_id}")
def get_automation_run(
    run_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession
) -> AutomationRunDetail:
    run = get_workspace_record(session, AutomationRun, workspace.id, run_id)
    return serialize_run_detail(session, run)


@router.post("/{run_id}/stop")
def stop_automation_run(
    run_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> AutomationRunDetail:
    """Cancel the run. One that has already ended is returned unchanged."""
    run = get_workspace_record(session, AutomationRun, workspace.id, run_id, for_update=True)
    cancel_runs(
        session, workspace.id, AutomationRun.id == run.id, CancellationReason.STOPPED_BY_USER, now
    )
    return serialize_run_detail(session, run)


@router.post("/{run_id}/retry")
def retry_automation_run(
    run_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> AutomationRunDetail:
    run = get_workspace_record(session, AutomationRun, workspace.id, run_id, for_update=True)
    retry_run(session, run, now)
    return serialize_run_detail(session, run)
