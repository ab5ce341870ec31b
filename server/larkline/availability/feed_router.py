"""Turns the private ICS feed on and off. booking_pages serves its content."""

from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.orm import Session

from larkline.core.invalidation import Topic
from larkline.core.locks import acquire_advisory_lock
from larkline.core.schemas import ApiModel
from larkline.core.signed_ids import sign_id
from larkline.models.availability import AppointmentFeed
from larkline.models.workspaces import Workspace
from larkline.runtime.context import get_settings
from larkline.runtime.dependencies import DatabaseSession
from larkline.workspaces.dependencies import CurrentWorkspace

FEED_TOKEN_PURPOSE = "appointment_feed"

router = APIRouter(prefix="/appointment-feed", tags=[Topic.BOOKINGS])


class AppointmentFeedResponse(ApiModel):
    url: str | None


@router.get("")
def get_appointment_feed(
    workspace: CurrentWorkspace, session: DatabaseSession
) -> AppointmentFeedResponse:
    feed = _find_feed(session, workspace)
    if feed is None:
        return AppointmentFeedResponse(url=None)
    settings = get_settings(session)
    token = sign_id(settings, FEED_TOKEN_PURPOSE, feed.id)
    return AppointmentFeedResponse(url=f"{settings.public_url}/booking/feeds/{token}.ics")


@router.put("")
def publish_appointment_feed(
    workspace: CurrentWorkspace, session: DatabaseSession
) -> AppointmentFeedResponse:
    acquire_advisory_lock(session, f"appointment_feed:{workspace.id}")
    if _find_feed(session, workspace) is None:
        session.add(AppointmentFeed(workspace_id=workspace.id))
    return get_appointment_feed(workspace, session)


@router.delete("", status_code=204)
def revoke_appointment_feed(workspace: CurrentWorkspace, session: DatabaseSession) -> None:
    if feed := _find_feed(session, workspace):
        session.delete(feed)


def _find_feed(session: Session, workspace: Workspace) -> AppointmentFeed | None:
    return session.scalar(
        select(AppointmentFeed).where(AppointmentFeed.workspace_id == workspace.id)
    )
