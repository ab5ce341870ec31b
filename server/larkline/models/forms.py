from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from larkline.core.invalidation import Topic
from larkline.models.base import WorkspaceRecord
from larkline.models.contacts import Contact
from larkline.models.row_counts import CountedContactRow


class Form(WorkspaceRecord):
    __tablename__ = "forms"
    __table_args__ = (Index(None, "workspace_id", "created_at", "id"),)
    invalidation_topic = Topic.FORMS

    name: Mapped[str]
    fields: Mapped[list[dict[str, Any]]]
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]


class FormEntry(CountedContactRow, WorkspaceRecord):
    __tablename__ = "form_entries"
    __table_args__ = (Index(None, "form_id", "created_at", "id", "contact_id"),)
    invalidation_topic = Topic.FORMS

    form_id: Mapped[UUID] = mapped_column(ForeignKey("forms.id", ondelete="CASCADE"))
    contact_id: Mapped[UUID] = mapped_column(
        ForeignKey("contacts.id", ondelete="CASCADE"), index=True
    )
    # A copy of Form.fields at submission, so that editing the form does not change old answers.
    fields: Mapped[list[dict[str, Any]]]
    answers: Mapped[dict[str, Any]]
    # The name of the funnel or booking type on which the form was submitted.
    source: Mapped[str] = mapped_column(default="")
    # The utm_* query parameters of the visit.
    utm: Mapped[dict[str, Any]] = mapped_column(default=dict)
    created_at: Mapped[datetime]

    contact: Mapped[Contact] = relationship()
