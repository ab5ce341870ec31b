import re
from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter
from pydantic import BeforeValidator, Field, HttpUrl
from sqlalchemy import select

from larkline.availability.calendar_sync import (
    fetch_busy_intervals,
    store_busy_intervals,
    sync_calendar,
)
from larkline.core.cryptography import encrypt_text
from larkline.core.invalidation import Topic
from larkline.core.pagination import Page, fetch_page
from larkline.core.schemas import ApiModel, Name
from larkline.models.availability import ExternalCalendar
from larkline.runtime.dependencies import CurrentRuntime, DatabaseSession, Now
from larkline.runtime.rate_limits import enforce_rate_limit
from larkline.workspaces.dependencies import CurrentWorkspace
from larkline.workspaces.scoping import find_repeated_create, get_workspace_record

DOWNLOAD_RATE = "30 per 10 minutes"

router = APIRouter(prefix="/external-calendars", tags=[Topic.BOOKINGS])


def _replace_webcal_scheme(url: object) -> str:
    return re.sub(r"(?i)^webcals?:", "https:", str(url).strip())


class ExternalCalendarCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    name: Name
    url: Annotated[HttpUrl, BeforeValidator(_replace_webcal_scheme)]


class ExternalCalendarResponse(ApiModel):
    id: UUID
    name: str
    hostname: str
    synced_at: datetime
    error_code: str | None


@router.get("")
def list_external_calendars(
    workspace: CurrentWorkspace, session: DatabaseSession, cursor: str | None = None
) -> Page[ExternalCalendarResponse]:
    calendars, next_cursor = fetch_page(
        session,
        select(ExternalCalendar).where(ExternalCalendar.workspace_id == workspace.id),
        [ExternalCalendar.created_at, ExternalCalendar.id],
        cursor,
    )
    return Page[ExternalCalendarResponse](items=calendars, next_cursor=next_cursor)


@router.post("", status_code=201)
def create_external_calendar(
    body: ExternalCalendarCreate,
    workspace: CurrentWorkspace,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    now: Now,
) -> ExternalCalendarResponse:
    """Add a feed after one successful download. A feed that cannot be read is not stored."""
    calendar = find_repeated_create(session, ExternalCalendar, workspace.id, body.id)
    if calendar is None:
        enforce_rate_limit(runtime, DOWNLOAD_RATE, "calendar_download", str(workspace.id))
        fetcher = runtime.providers.calendar_fetcher
        intervals = fetch_busy_intervals(fetcher, str(body.url), workspace.time_zone, now)
        calendar = ExternalCalendar(
            id=body.id,
            workspace_id=workspace.id,
            name=body.name,
            encrypted_url=encrypt_text(runtime.settings, str(body.url)),
            hostname=body.url.host,
            created_at=now,
        )
        session.add(calendar)
        store_busy_intervals(session, calendar, intervals, now)
    return ExternalCalendarResponse.model_validate(calendar)


@router.post("/{calendar_id}/sync")
def sync_external_calendar(
    calendar_id: UUID,
    workspace: CurrentWorkspace,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    now: Now,
) -> ExternalCalendarResponse:
    calendar = get_workspace_record(session, ExternalCalendar, workspace.id, calendar_id)
    enforce_rate_limit(runtime, DOWNLOAD_RATE, "calendar_download", str(workspace.id))
    sync_calendar(session, runtime.providers.calendar_fetcher, calendar, now)
    return ExternalCalendarResponse.model_validate(calendar)


@router.delete("/{calendar_id}", status_code=204)
def delete_external_calendar(
    calendar_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession
) -> None:
    session.delete(get_workspace_record(session, ExternalCalendar, workspace.id, calendar_id))
