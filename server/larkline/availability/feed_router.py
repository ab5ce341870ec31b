"""Turns the caller's private ICS feed on and off. booking_pages serves its content."""

from fastapi import APIRouter
from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from larkline.core.invalidation import Topic
from larkline.core.locks import acquire_advisory_lock
from larkline.core.schemas import ApiModel
from larkline.core.signed_ids import sign_id
from larkline.models.availability import AppointmentFeed
from larkline.models.workspaces import Membership
from larkline.runtime.context import get_settings
from larkline.runtime.dependencies import DatabaseSession
from larkline.workspaces.dependencies import CurrentMembership

FEED_TOKEN_PURPOSE = "appointment_feed"

router = APIRouter(prefix="/appointment-feed", tags=[Topic.BOOKINGS])


class AppointmentFeedResponse(ApiModel):
    url: str | None


@router.get("")
def get_appointment_feed(
    membership: CurrentMembership, session: DatabaseSession
) -> AppointmentFeedResponse:
    feed = _find_feed(session, membership)
    if feed is None:
        return AppointmentFeedResponse(url=None)
    settings = get_settings(session)
    token = sign_id(settings, FEED_TOKEN_PURPOSE, feed.id)
    return AppointmentFeedResponse(url=f"{settings.public_url}/booking/feeds/{token}.ics")


@router.put("")
def publish_appointment_feed(
    membership: CurrentMembership, session: DatabaseSession
) -> AppointmentFeedResponse:
    acquire_advisory_lock(session, f"appointment_feed:{membership.id}")
    if _find_feed(session, membership) is None:
        session.add(
            AppointmentFeed(workspace_id=membership.workspace_id, membership_id=membership.id)
        )
    return get_appointment_feed(membership, session)


@router.delete("", status_code=204)
def revoke_appointment_feed(membership: CurrentMembership, session: DatabaseSession) -> None:
    if feed := _find_feed(session, membership):
        session.delete(feed)


def _find_feed(session: Session, membership: Membership) -> AppointmentFeed | None:
    return session.scalar(
        select(AppointmentFeed).where(
            AppointmentFeed.workspace_id == membership.workspace_id,
            or_(
                AppointmentFeed.membership_id == membership.id,
                AppointmentFeed.membership_id.is_(None),
            ),
        )
    )
