from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Select, func, select, true
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session, aliased, contains_eager, joinedload, selectinload

from larkline.models.bookings import Appointment, AppointmentStatus
from larkline.models.contacts import Contact
from larkline.models.messaging import Conversation, Message, MessageDirection
from larkline.models.workspaces import Membership, Workspace
from larkline.notifications.schemas import FeedAppointment, FeedFollowUpDay, FeedMessage

# Appointments and follow-up days together fill the 64 notifications that iOS keeps scheduled.
MAX_ITEM_COUNT = 50
FOLLOW_UP_DAY_COUNT = 14
RECENT_PERIOD = timedelta(days=3)
PREVIEW_LENGTH = 160


def list_upcoming_appointments(
    session: Session, workspace_id: UUID, now: datetime
) -> list[FeedAppointment]:
    statement = _select_upcoming(workspace_id, now).order_by(Appointment.start_at)
    return [_serialize_appointment(appointment) for appointment in session.scalars(statement)]


def list_recent_bookings(
    session: Session, workspace_id: UUID, now: datetime
) -> list[FeedAppointment]:
    statement = (
        _select_upcoming(workspace_id, now)
        .where(~Appointment.is_owner_booking, Appointment.booked_at > now - RECENT_PERIOD)
        .order_by(Appointment.booked_at.desc())
    )
    return [_serialize_appointment(appointment) for appointment in session.scalars(statement)]


def list_follow_up_days(
    session: Session, workspace: Workspace, now: datetime
) -> list[FeedFollowUpDay]:
    today = now.astimezone(ZoneInfo(workspace.time_zone)).date()
    rows = session.execute(
        select(Contact, func.count().over(partition_by=Contact.follow_up_on))
        .where(
            Contact.workspace_id == workspace.id,
            Contact.deleted_at.is_(None),
            Contact.follow_up_on >= today,
            Contact.follow_up_on < today + timedelta(days=FOLLOW_UP_DAY_COUNT),
        )
        .ext(distinct_on(Contact.follow_up_on))
        .order_by(Contact.follow_up_on, Contact.search_text)
    )
    return [
        FeedFollowUpDay(
            day=contact.follow_up_on,
            contact_count=contact_count,
            contact_id=contact.id,
            contact_name=contact.display_name,
        )
        for contact, contact_count in rows
    ]


def list_recent_messages(
    session: Session, membership: Membership, now: datetime
) -> list[FeedMessage]:
    """Return the latest inbound message of each recent conversation, newest first.

    Read ones are included, so that the app knows them if the user marks them unread.
    """
    latest_inbound = aliased(
        Message,
        select(Message)
        .where(
            Message.conversation_id == Conversation.id,
            Message.direction == MessageDirection.IN,
            Message.sent_at > now - RECENT_PERIOD,
        )
        .order_by(Message.sent_at.desc(), Message.id)
        .limit(1)
        # PostgreSQL expects one lateral row per conversation, so it stops at MAX_ITEM_COUNT.
        .lateral(),
    )
    rows = session.execute(
        select(Conversation, latest_inbound)
        .join(Conversation.contact)
        .join(latest_inbound, true())
        .where(
            Conversation.workspace_id == membership.workspace_id,
            Conversation.last_at > now - RECENT_PERIOD,
            Contact.deleted_at.is_(None),
        )
        .options(contains_eager(Conversation.contact), selectinload(latest_inbound.attachments))
        .order_by(Conversation.last_at.desc())
        .limit(MAX_ITEM_COUNT)
    )
    return [
        FeedMessage(
            id=message.id,
            conversation_id=conversation.id,
            channel=message.channel,
            contact_name=conversation.contact.display_name,
            preview=(message.body or message.subject or "")[:PREVIEW_LENGTH],
            has_attachment=bool(message.attachments),
            needs_attention=conversation.unread_count > 0
            and conversation.assignee_id in (None, membership.id),
        )
        for conversation, message in rows
    ]


def _select_upcoming(workspace_id: UUID, now: datetime) -> Select[Appointment]:
    return (
        select(Appointment)
        .filter_by(workspace_id=workspace_id, status=AppointmentStatus.BOOKED)
        .where(Appointment.start_at > now)
        .options(joinedload(Appointment.contact))
        .limit(MAX_ITEM_COUNT)
    )


def _serialize_appointment(appointment: Appointment) -> FeedAppointment:
    return FeedAppointment(
        id=appointment.id,
        name=appointment.name,
        contact_name=appointment.contact.display_name,
        start_at=appointment.start_at,
    )
