from fastapi import APIRouter

from larkline.core.invalidation import Topic
from larkline.notifications.feed import (
    list_follow_up_days,
    list_recent_bookings,
    list_recent_messages,
    list_upcoming_appointments,
)
from larkline.notifications.schemas import NotificationFeed
from larkline.runtime.dependencies import DatabaseSession, Now
from larkline.workspaces.dependencies import CurrentMembership

router = APIRouter()


@router.get("/notification-feed", tags=[Topic.BOOKINGS, Topic.CONTACTS, Topic.INBOX])
def get_notification_feed(
    membership: CurrentMembership, session: DatabaseSession, now: Now
) -> NotificationFeed:
    """Return everything that a phone notifies about. Each phone records what it has shown."""
    workspace = membership.workspace
    return NotificationFeed(
        time_zone=workspace.time_zone,
        upcoming_appointments=list_upcoming_appointments(session, workspace.id, now),
        follow_up_days=list_follow_up_days(session, workspace, now),
        recent_bookings=list_recent_bookings(session, workspace.id, now),
        recent_messages=list_recent_messages(session, membership, now),
    )
