"""Placeholders for the ids and tokens of seeded rows."""

from dataclasses import dataclass

from pydantic.alias_generators import to_snake
from sqlalchemy import func, select, text

from larkline.models.automations import Automation
from larkline.models.availability import BookingType
from larkline.models.base import Base
from larkline.models.bookings import Appointment
from larkline.models.campaigns import Campaign
from larkline.models.contact_imports import ContactImport
from larkline.models.contacts import Contact
from larkline.models.courses import Course, CourseModule, Lesson
from larkline.models.custom_fields import CustomField
from larkline.models.forms import Form, FormEntry
from larkline.models.funnels import Funnel, FunnelPage
from larkline.models.media import Media
from larkline.models.messaging import Conversation
from larkline.models.payments import Payment
from larkline.models.workspaces import Membership
from tests.clock import NOW

MODELS = {to_snake(mapper.class_.__name__): mapper.class_ for mapper in Base.registry.mappers}

# The kind of an id is its field name without "Id", or for "id" the noun of the operation id.
# A kind that is the name of a model needs no entry here.
KIND_ALIASES = {
    "user": "membership",
    "calendar": "external_calendar",
    "cover_media": "image",
    "excluded": "contact",
    "export": "workspace_export",
    "field": "custom_field",
    "file_media": "video",
    "import": "contact_import",
    "logo_media": "image",
    "module": "course_module",
    "page": "funnel_page",
    "purchase": "package_purchase",
    "referrer_page": "funnel_page",
    "reply": "saved_reply",
    "run": "automation_run",
    "target": "contact",
    "video_media": "video",
}

# The rows of a kind that most operations accept, where not every row will do.
QUERIES = {
    "appointment": select(Appointment.id).where(
        Appointment.status == "booked", Appointment.start_at > NOW
    ),
    "assignee": select(Membership.id).where(Membership.role == "owner"),
    "automation": select(Automation.id).where(Automation.name.startswith("Seeded")),
    "course": select(Course.id).where(Course.title.startswith("Seeded")),
    "course_module": select(CourseModule.id).where(CourseModule.title.startswith("Seeded")),
    "custom_field": select(CustomField.id).where(CustomField.type == "text"),
    "formless_booking_type": select(BookingType.id).where(BookingType.name.startswith("Seeded")),
    "funnel": select(Funnel.id).where(Funnel.name.startswith("Seeded")),
    "funnel_page": select(FunnelPage.id).where(
        FunnelPage.funnel_id.in_(select(Funnel.id).where(Funnel.name.startswith("Seeded")))
    ),
    "lesson": select(Lesson.id).where(Lesson.title.startswith("Seeded")),
    "most_submitted_form": select(Form.id).order_by(
        select(func.count()).where(FormEntry.form_id == Form.id).scalar_subquery().desc()
    ),
    "linked_campaign": select(Campaign.id).where(func.cardinality(Campaign.link_urls) > 0),
    "sent_campaign": select(Campaign.id).where(Campaign.status == "sent"),
    "campaign": select(Campaign.id).where(Campaign.status == "draft"),
    "contact": select(Contact.id).where(Contact.email == "member@example.com"),
    "contact_import": select(ContactImport.id).where(ContactImport.status == "draft"),
    "completed_import": select(ContactImport.id).where(ContactImport.status == "completed"),
    "conversation": select(Conversation.id).where(Conversation.channel == "email"),
    "image": select(Media.id).where(Media.file_name == "example.png"),
    "invitation": select(Membership.id).where(Membership.accepted_at.is_(None)),
    "membership": select(Membership.id).where(Membership.accepted_at.is_(None)),
    "payment": select(Payment.id).where(Payment.status == "succeeded"),
    "source": select(Contact.id).where(Contact.email == "imported@example.com"),
    "video": select(Media.id).where(Media.file_name == "example.mp4"),
}
# These belong to the workspace's owner and not to the workspace.
USER_KINDS = {"invitation", "passkey"}


@dataclass(frozen=True)
class SeededValue:
    """A token or another value that linked_records.py returns under name."""

    name: str


@dataclass(frozen=True)
class RecordId:
    kind: str

    def load_value(self, session, workspace):
        """Return the id of the first row of this kind that was stored in the workspace."""
        kind = KIND_ALIASES.get(self.kind, self.kind)
        if kind == "workspace":
            return str(workspace.id)
        assert kind in QUERIES or kind in MODELS, (
            f"kind={kind} is not a model. Add it to KIND_ALIASES or QUERIES in {__file__}"
        )
        query = QUERIES[kind] if kind in QUERIES else select(MODELS[kind].id)
        scope = (
            {"user_id": workspace.owner_id}
            if kind in USER_KINDS
            else {"workspace_id": workspace.id}
        )
        # Ids are random, so the storage order is the only order that every run shares.
        record_id = session.scalar(query.filter_by(**scope).order_by(text("ctid")))
        assert record_id, f"No row has kind={kind}. Add one to dev/demo or to example_records.py"
        return str(record_id)
