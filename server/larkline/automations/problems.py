"""What keeps an automation from being enabled."""

from collections.abc import Collection
from enum import StrEnum
from uuid import UUID

from larkline.automations.definition import AutomationDefinition
from larkline.automations.flow import flatten_steps
from larkline.automations.references import list_trigger_references
from larkline.automations.steps import BranchStep, CourseStep, StageStep, Step, TagStep
from larkline.automations.triggers import StageTrigger, TagTrigger, Trigger
from larkline.core.schemas import ApiModel
from larkline.tags.names import normalize_tag_name


class AutomationProblemCode(StrEnum):
    NO_STEPS = "no_steps"
    TRIGGER_RECORD_DELETED = "trigger_record_deleted"
    TAG_MISSING = "tag_missing"
    COURSE_MISSING = "course_missing"
    COURSE_DELETED = "course_deleted"
    CONDITION_MISSING = "condition_missing"
    LOOP = "loop"


class AutomationProblem(ApiModel):
    code: AutomationProblemCode
    step_id: str | None = None


def list_problems(
    definition: AutomationDefinition, live_record_ids: Collection[UUID]
) -> list[AutomationProblem]:
    problems = []
    trigger_references = list_trigger_references(definition.trigger)
    if any(record_id not in live_record_ids for _, record_id in trigger_references):
        problems.append(AutomationProblem(code=AutomationProblemCode.TRIGGER_RECORD_DELETED))
    if not definition.steps:
        problems.append(AutomationProblem(code=AutomationProblemCode.NO_STEPS))
    for step in flatten_steps(definition.steps):
        if code := _find_step_problem(step, definition.trigger, live_record_ids):
            problems.append(AutomationProblem(code=code, step_id=step.id))
    return problems


def _find_step_problem(
    step: Step, trigger: Trigger, live_record_ids: Collection[UUID]
) -> AutomationProblemCode | None:
    match step:
        case TagStep() if step.config.tag is None:
            return AutomationProblemCode.TAG_MISSING
        case CourseStep() if step.config.course_id is None:
            return AutomationProblemCode.COURSE_MISSING
        case CourseStep() if step.config.course_id not in live_record_ids:
            return AutomationProblemCode.COURSE_DELETED
        case BranchStep() if not step.config.condition.rules:
            return AutomationProblemCode.CONDITION_MISSING
    return AutomationProblemCode.LOOP if _can_fire_trigger(step, trigger) else None


def _can_fire_trigger(step: Step, trigger: Trigger) -> bool:
    if isinstance(trigger, StageTrigger) and isinstance(step, StageStep):
        return trigger.filter.stage in (None, step.config.stage)
    if isinstance(trigger, TagTrigger) and step.type == "add_tag" and step.config.tag:
        trigger_tag = trigger.filter.tag
        return not trigger_tag or normalize_tag_name(trigger_tag) == normalize_tag_name(
            step.config.tag
        )
    return False
