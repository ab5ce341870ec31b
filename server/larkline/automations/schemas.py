from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from larkline.automations.definition import AutomationDefinition, ExitCondition, StepTree
from larkline.automations.problems import AutomationProblem
from larkline.automations.triggers import Trigger
from larkline.core.schemas import ApiModel, Name


class AutomationCreate(AutomationDefinition):
    id: UUID = Field(default_factory=uuid4)
    name: Name
    enabled: bool = False


class AutomationUpdate(ApiModel):
    """An omitted field is unchanged. So is a null one, except exitCondition, which null removes."""

    name: Name | None = None
    trigger: Trigger | None = None
    steps: StepTree | None = None
    exit_condition: ExitCondition = None
    enabled: bool | None = None
    stop_runs: bool = Field(default=False, description="Also cancel the active runs, if disabled.")

    def get_definition_changes(self) -> dict[str, object]:
        values = {"trigger": self.trigger, "steps": self.steps}
        changes: dict[str, object] = {
            name: value for name, value in values.items() if value is not None
        }
        if "exit_condition" in self.model_fields_set:
            changes["exit_condition"] = self.exit_condition
        return changes


class RunCounts(ApiModel):
    started: int
    active: int
    done: int
    failed: int


class AutomationResponse(AutomationDefinition):
    id: UUID
    workspace_id: UUID
    name: str
    enabled: bool
    created_at: datetime
    problems: list[AutomationProblem]
    record_names: dict[UUID, str] = Field(description="The referenced records that still exist.")
    run_counts: RunCounts
    active_counts: dict[str, int] = Field(description="Active runs, by step id.")
    sent_counts: dict[str, int] = Field(description="Sent messages, by step id.")
