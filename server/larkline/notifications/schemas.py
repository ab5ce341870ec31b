from datetime import date, datetime
from uuid import UUID

from larkline.core.schemas import ApiModel
from larkline.models.messaging import Channel


class FeedAppointment(ApiModel):
    id: UUID
    name: str
    contact_name: str
    start_at: datetime


class FeedFollowUpDay(ApiModel):
    """The follow-ups due on one day, and the first of their contacts by name."""

    day: date
    contact_count: int
    contact_id: UUID
    contact_name: str


class FeedMessage(ApiModel):
    id: UUID
    conversation_id: UUID
    channel: Channel
    contact_name: str
    preview: str
    has_attachment: bool
    # The conversation is unread and is not assigned to another user.
    needs_attention: bool


class NotificationFeed(ApiModel):
    time_zone: str
    upcoming_appointments: list[FeedAppointment]
    follow_up_days: list[FeedFollowUpDay]
    recent_bookings: list[FeedAppointment]
    recent_messages: list[FeedMessage]
