"""The order in which a run visits a tree of steps."""

from larkline.automations.steps import BranchStep, Step
from larkline.models.automations import RunOutcome


def flatten_steps(steps: list[Step]) -> list[Step]:
    """Return the steps in reading order: a branch, its yes_steps, then its no_steps."""
    flat_steps = []
    for step in steps:
        flat_steps.append(step)
        if isinstance(step, BranchStep):
            flat_steps += flatten_steps(step.config.yes_steps + step.config.no_steps)
    return flat_steps


def get_branch_depth(steps: list[Step]) -> int:
    configs = [step.config for step in steps if isinstance(step, BranchStep)]
    return max(
        (1 + get_branch_depth(config.yes_steps + config.no_steps) for config in configs), default=0
    )


class Flow:
    """A step index refers to `steps`. The index len(steps) is the end of the flow."""

    def __init__(self, root_steps: list[Step]) -> None:
        self.steps = flatten_steps(root_steps)
        self._index_by_id = {step.id: index for index, step in enumerate(self.steps)}
        self._following_index_by_id: dict[str, int] = {}
        self._link_steps(root_steps, len(self.steps))

    def find_step(self, step_id: str | None) -> Step | None:
        return None if step_id is None else self.steps[self._index_by_id[step_id]]

    def get_next_index(self, index: int, outcome: RunOutcome) -> int:
        step = self.steps[index]
        if isinstance(step, BranchStep):
            path = step.config.yes_steps if outcome == RunOutcome.MATCHED else step.config.no_steps
            if path:
                return self._index_by_id[path[0].id]
        return self._following_index_by_id[step.id]

    def _link_steps(self, steps: list[Step], following_index: int) -> None:
        for step in reversed(steps):
            self._following_index_by_id[step.id] = following_index
            if isinstance(step, BranchStep):
                self._link_steps(step.config.yes_steps, following_index)
                self._link_steps(step.config.no_steps, following_index)
            following_index = self._index_by_id[step.id]
