from datetime import datetime
from uuid import UUID

from larkline.contacts.note_schemas import NoteResponse
from larkline.contacts.opt_outs import OptOutChannel
from larkline.core.schemas import ApiModel
from larkline.forms.answers import LabeledAnswer
from larkline.models.contacts import OptOutCause, Stage
from larkline.models.events import EventType
from larkline.models.messaging import Channel, MessageDirection, MessageStatus
from larkline.packages.credits import PackageBalance


class TimelineEventData(ApiModel):
    """The keys of Event.data that the app shows. EventType documents which type has which."""

    name: str | None = None
    source: str | None = None
    is_imported: bool = False
    email: str | None = None
    phone: str | None = None
    stage: Stage | None = None
    channel: OptOutChannel | None = None
    cause: OptOutCause | None = None
    form_id: UUID | None = None
    course_id: UUID | None = None
    course_name: str | None = None
    start_at: datetime | None = None
    amount_minor: int | None = None


class TimelineMessage(ApiModel):
    conversation_id: UUID | None
    channel: Channel
    direction: MessageDirection
    status: MessageStatus
    subject: str | None
    body: str
    duration_sec: int | None
    has_attachment: bool = False


class TimelineEvent(ApiModel):
    id: int
    type: EventType
    subject_id: UUID | None
    data: TimelineEventData
    occurred_at: datetime
    # Each of the following is set only for the types that have such a subject.
    note: NoteResponse | None = None
    message: TimelineMessage | None = None
    answers: list[LabeledAnswer] | None = None
    tag_names: list[str] | None = None


class OptOutResponse(ApiModel):
    cause: OptOutCause
    created_at: datetime


class ContactOverview(ApiModel):
    total_paid_minor: int
    package_balance: PackageBalance | None
    email_opt_out: OptOutResponse | None
    sms_opt_out: OptOutResponse | None
