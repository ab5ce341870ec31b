import {
  findStepLocation,
  listStepLocations,
  moveStep,
  removeStep,
  type Step,
  upsertStep,
} from '../stepTree';
import { createStep } from '../stepTypes';

function buildBranch(id: string, yesSteps: Step[], noSteps: Step[]): Step {
  return { id, type: 'branch', config: { condition: { rules: [] }, yesSteps, noSteps } };
}

function listIds(steps: Step[]) {
  return listStepLocations(steps).map(({ step }) => step.id);
}

const INNER_BRANCH = buildBranch('inner', [createStep('wait', 'a')], [createStep('wait', 'b')]);
const STEPS = [buildBranch('outer', [INNER_BRANCH, createStep('wait', 'c')], [])];

it('inserts a step into one path of a nested branch', () => {
  const steps = upsertStep(
    STEPS,
    createStep('wait', 'new'),
    { branchId: 'inner', path: 'noSteps' },
    0,
  );

  expect(listIds(steps)).toEqual(['outer', 'inner', 'a', 'new', 'b', 'c']);
});

it('replaces a step that is saved twice', () => {
  expect(listIds(upsertStep(STEPS, createStep('wait', 'b'), {}, 0))).toEqual(listIds(STEPS));
});

it('moves a branch with its paths', () => {
  expect(listIds(moveStep(STEPS, 'inner', 1))).toEqual(['outer', 'c', 'inner', 'a', 'b']);
});

it('removes a branch with its paths', () => {
  expect(listIds(removeStep(STEPS, findStepLocation(STEPS, 'inner')!))).toEqual(['outer', 'c']);
});
