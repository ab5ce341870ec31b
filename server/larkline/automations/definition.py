from typing import Annotated

from pydantic import AfterValidator

from larkline.automations.flow import flatten_steps, get_branch_depth
from larkline.automations.steps import MAX_STEP_COUNT, BranchStep, Step, StepList
from larkline.automations.triggers import Trigger
from larkline.core.schemas import ApiModel
from larkline.segments.rules import RuleSet

MAX_BRANCH_DEPTH = 3


def _validate_step_tree(steps: list[Step]) -> list[Step]:
    step_ids = [step.id for step in flatten_steps(steps)]
    if len(step_ids) > MAX_STEP_COUNT:
        raise ValueError(f"step count={len(step_ids)} exceeds {MAX_STEP_COUNT}")
    if len(set(step_ids)) < len(step_ids):
        raise ValueError("step ids must be unique")
    if get_branch_depth(steps) > MAX_BRANCH_DEPTH:
        raise ValueError(f"branch depth exceeds {MAX_BRANCH_DEPTH}")
    return steps


def _drop_empty_rule_set(rule_set: RuleSet | None) -> RuleSet | None:
    # An empty rule set matches every contact, and so would end every run.
    return rule_set if rule_set and rule_set.rules else None


StepTree = Annotated[StepList, AfterValidator(_validate_step_tree)]
ExitCondition = Annotated[RuleSet | None, AfterValidator(_drop_empty_rule_set)]


class AutomationDefinition(ApiModel):
    trigger: Trigger
    steps: StepTree
    exit_condition: ExitCondition = None

    def list_rule_sets(self) -> list[RuleSet]:
        steps = flatten_steps(self.steps)
        conditions = [step.config.condition for step in steps if isinstance(step, BranchStep)]
        return [*conditions, self.exit_condition] if self.exit_condition else conditions
