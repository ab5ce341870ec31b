"""The steps of an automation. A null tag or course, or an empty condition, marks a draft."""

from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field

from larkline.automations.triggers import DefinitionPart
from larkline.campaigns.content import EmailContent, TextMessageContent
from larkline.core.schemas import Name
from larkline.models.contacts import Stage
from larkline.segments.rules import RuleSet

MAX_WAIT_MIN = 365 * 24 * 60
MAX_STEP_COUNT = 100


class BaseStep(DefinitionPart):
    id: str = Field(default_factory=lambda: str(uuid4()), pattern=r"^[A-Za-z0-9_-]{1,64}$")


class WaitConfig(DefinitionPart):
    duration_min: int = Field(ge=1, le=MAX_WAIT_MIN)


class WaitStep(BaseStep):
    type: Literal["wait"]
    config: WaitConfig


class EmailStep(BaseStep):
    type: Literal["send_email"]
    config: EmailContent


class TextMessageStep(BaseStep):
    type: Literal["send_text"]
    config: TextMessageContent


class TagConfig(DefinitionPart):
    tag: Name | None = None


class TagStep(BaseStep):
    type: Literal["add_tag", "remove_tag"]
    config: TagConfig


class StageConfig(DefinitionPart):
    stage: Stage


class StageStep(BaseStep):
    type: Literal["move_stage"]
    config: StageConfig


class CourseConfig(DefinitionPart):
    course_id: UUID | None = None


class CourseStep(BaseStep):
    type: Literal["grant_course"]
    config: CourseConfig


class BranchConfig(DefinitionPart):
    """After yesSteps or noSteps, the run continues with the step that follows the branch."""

    condition: RuleSet
    yes_steps: "StepList" = Field(default_factory=list)
    no_steps: "StepList" = Field(default_factory=list)


class BranchStep(BaseStep):
    type: Literal["branch"]
    config: BranchConfig


Step = Annotated[
    WaitStep | EmailStep | TextMessageStep | TagStep | StageStep | CourseStep | BranchStep,
    Field(discriminator="type"),
]
StepList = Annotated[list[Step], Field(max_length=MAX_STEP_COUNT)]
BranchConfig.model_rebuild()
