from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Identity, Index, Uuid, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from larkline.core.invalidation import Topic
from larkline.models.base import Base, WorkspaceRecord
from larkline.models.contacts import Contact


class RunStatus(StrEnum):
    RUNNING = "running"
    WAITING = "waiting"
    DONE = "done"
    FAILED = "failed"
    CANCELLED = "cancelled"


ACTIVE_RUN_STATUSES = [RunStatus.RUNNING, RunStatus.WAITING]


class RunOutcome(StrEnum):
    """What one attempt at a step, or an intervention between steps, did to a run."""

    COMPLETED = "completed"
    WAITING = "waiting"
    QUEUED = "queued"
    SENT = "sent"
    SKIPPED = "skipped"
    MATCHED = "matched"
    NOT_MATCHED = "not_matched"
    FAILED = "failed"
    EXITED = "exited"
    CANCELLED = "cancelled"
    RETRIED = "retried"
    LOOP_REFUSED = "loop_refused"


class Automation(WorkspaceRecord):
    __tablename__ = "automations"
    __table_args__ = (Index(None, "workspace_id", "created_at", "id"),)
    invalidation_topic = Topic.AUTOMATIONS

    name: Mapped[str]
    enabled: Mapped[bool] = mapped_column(default=False)
    # An event that occurred earlier starts no run, however late it is processed.
    enabled_at: Mapped[datetime | None]
    # The output of automations.storage.dump_definition.
    definition: Mapped[dict[str, Any]]
    version: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[datetime]


class AutomationVersion(Base):
    """A superseded definition, for the runs that started with it."""

    __tablename__ = "automation_versions"

    automation_id: Mapped[UUID] = mapped_column(
        ForeignKey("automations.id", ondelete="CASCADE"), primary_key=True
    )
    version: Mapped[int] = mapped_column(primary_key=True)
    definition: Mapped[dict[str, Any]]


class RunLogEntry(Base):
    __tablename__ = "run_log_entries"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    run_id: Mapped[UUID] = mapped_column(
        ForeignKey("automation_runs.id", ondelete="CASCADE"), index=True
    )
    # Not a foreign key: the row is deleted with its run.
    automation_id: Mapped[UUID]
    step_id: Mapped[str | None]
    outcome: Mapped[RunOutcome]
    # The error code of a failure, or why the step was skipped or the run cancelled.
    reason: Mapped[str | None]
    attempt_number: Mapped[int | None]
    occurred_at: Mapped[datetime]


class AutomationRun(WorkspaceRecord):
    __tablename__ = "automation_runs"
    __table_args__ = (
        Index(
            "uq_automation_runs_active",
            "automation_id",
            "contact_id",
            unique=True,
            postgresql_where=text("status IN ('running', 'waiting')"),
        ),
        Index(None, "workspace_id", "started_at", "id"),
        Index(None, "automation_id", "started_at", "id"),
        Index(None, "automation_id", "status"),
        Index(None, "resume_at", postgresql_where=text("resume_at IS NOT NULL")),
        Index(None, "message_id", postgresql_where=text("message_id IS NOT NULL")),
    )
    invalidation_topic = Topic.AUTOMATIONS

    automation_id: Mapped[UUID] = mapped_column(ForeignKey("automations.id", ondelete="CASCADE"))
    contact_id: Mapped[UUID] = mapped_column(
        ForeignKey("contacts.id", ondelete="CASCADE"), index=True
    )
    version: Mapped[int]
    status: Mapped[RunStatus]
    # An index into automations.flow.Flow.steps. It equals their count after the last step.
    step_index: Mapped[int]
    # Unlike step_index, it identifies the current step across versions.
    step_id: Mapped[str | None]
    # Null once the run has ended, and while the outbox is sending message_id.
    resume_at: Mapped[datetime | None]
    # The failed attempts at the current step.
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    message_id: Mapped[UUID | None] = mapped_column(ForeignKey("messages.id", ondelete="SET NULL"))
    # Event.automation_ids of the event that started the run.
    causing_automation_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")
    # The import whose tag started the run, so that its undo can cancel the run.
    import_id: Mapped[UUID | None]
    is_manual: Mapped[bool] = mapped_column(server_default="false")
    started_at: Mapped[datetime]

    automation: Mapped[Automation] = relationship()
    contact: Mapped[Contact] = relationship()
    log_entries: Mapped[list[RunLogEntry]] = relationship(order_by=RunLogEntry.id, viewonly=True)
