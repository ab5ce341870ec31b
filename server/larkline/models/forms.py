from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from larkline.core.invalidation import Topic
from larkline.models.base import WorkspaceRecord


class Form(WorkspaceRecord):
    __tablename__ = "forms"
    __table_args__ = (Index(None, "workspace_id", "created_at", "id"),)
    invalidation_topic = Topic.FORMS

    name: Mapped[str]
    fields: Mapped[list[dict[str, Any]]]
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]


class FormEntry(WorkspaceRecord):
    __tablename__ = "form_entries"
    __table_args__ = (Index(None, "form_id", "created_at", "id"),)
    invalidation_topic = Topic.FORMS

    form_id: Mapped[UUID] = mapped_column(ForeignKey("forms.id", ondelete="CASCADE"))
    contact_id: Mapped[UUID] = mapped_column(
        ForeignKey("contacts.id", ondelete="CASCADE"), index=True
    )
    # A copy of Form.fields at submission, so that editing the form does not change old answers.
    fields: Mapped[list[dict[str, Any]]]
    answers: Mapped[dict[str, Any]]
    created_at: Mapped[datetime]
