from datetime import datetime
from uuid import UUID

from pydantic import Field

from larkline.automations.steps import Step
from larkline.contacts.filters import ContactSelection
from larkline.contacts.summary import ContactSummary
from larkline.core.schemas import ApiModel
from larkline.models.automations import RunOutcome, RunStatus


class AutomationRunQuery(ApiModel):
    automation_id: UUID | None = None
    contact_id: UUID | None = None
    statuses: list[RunStatus] = Field(default=[], max_length=len(RunStatus))
    cursor: str | None = None


class AutomationRunsCreate(ApiModel):
    automation_id: UUID
    selection: ContactSelection


class AutomationRunResponse(ApiModel):
    id: UUID
    automation_id: UUID
    automation_name: str
    contact_id: UUID
    contact: ContactSummary
    status: RunStatus
    step_index: int = Field(description="Counts each branch, then its yesSteps, then its noSteps.")
    step: Step | None = Field(description="The step at stepIndex, or null after the last one.")
    resume_at: datetime | None
    attempt_count: int = Field(description="The failed attempts at the step.")
    is_manual: bool
    started_at: datetime
    log: list[str]


class RunEntryResponse(ApiModel):
    step: Step | None
    outcome: RunOutcome
    reason: str | None = None
    attempt_number: int | None = None
    occurred_at: datetime


class AutomationRunDetail(AutomationRunResponse):
    entries: list[RunEntryResponse] = Field(description="The structured form of log.")


class SimulationCreate(ApiModel):
    contact_id: UUID


class SimulatedMessage(ApiModel):
    subject: str | None
    body: str


class SimulatedStep(RunEntryResponse):
    step: Step
    message: SimulatedMessage | None = None


class SimulationResponse(ApiModel):
    entries: list[SimulatedStep]
