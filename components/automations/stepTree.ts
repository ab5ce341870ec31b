import type { AutomationResponse } from '@/services/api/generated';
import { moveItem } from '@/utils/moveItem';

export type Step = AutomationResponse['steps'][number];

export const BRANCH_PATHS = ['yesSteps', 'noSteps'] as const;
export const MAX_BRANCH_DEPTH = 3;

/** Names one path of a branch. Without `branchId`, it names the top-level steps. */
export type StepListKey = { branchId?: string; path?: (typeof BRANCH_PATHS)[number] };

export interface StepLocation {
  step: Step;
  listKey: StepListKey;
  index: number;
  listLength: number;
}

/** Returns every step in reading order: a branch, its Yes path, then its No path. */
export function listStepLocations(steps: Step[], listKey: StepListKey = {}): StepLocation[] {
  return steps.flatMap((step, index) => {
    const location = { step, listKey, index, listLength: steps.length };
    if (step.type !== 'branch') return [location];
    const nestedLocations = BRANCH_PATHS.flatMap((path) =>
      listStepLocations(step.config[path], { branchId: step.id, path }),
    );
    return [location, ...nestedLocations];
  });
}

export function findStepLocation(steps: Step[], stepId: string): StepLocation | undefined {
  return listStepLocations(steps).find(({ step }) => step.id === stepId);
}

/** Returns a copy of `steps` in which `update` has replaced the list that `listKey` names. */
function updateStepList(
  steps: Step[],
  listKey: StepListKey,
  update: (list: Step[]) => Step[],
): Step[] {
  if (!listKey.branchId) return update(steps);
  return steps.map((step) => {
    if (step.type !== 'branch') return step;
    const config = { ...step.config };
    for (const path of BRANCH_PATHS) {
      const isTarget = step.id === listKey.branchId && path === listKey.path;
      config[path] = isTarget
        ? update(config[path])
        : updateStepList(config[path], listKey, update);
    }
    return { ...step, config };
  });
}

/** Replaces the step that has the id of `step`, or else inserts `step` at `index` of `listKey`. */
export function upsertStep(steps: Step[], step: Step, listKey: StepListKey, index: number): Step[] {
  const location = findStepLocation(steps, step.id);
  if (location)
    return updateStepList(steps, location.listKey, (list) =>
      list.map((other) => (other.id === step.id ? step : other)),
    );
  return updateStepList(steps, listKey, (list) => [
    ...list.slice(0, index),
    step,
    ...list.slice(index),
  ]);
}

export function moveStep(steps: Step[], stepId: string, toIndex: number): Step[] {
  const location = findStepLocation(steps, stepId);
  if (!location) return steps;
  return updateStepList(steps, location.listKey, (list) => moveItem(list, location.index, toIndex));
}

export function removeStep(steps: Step[], { step, listKey }: StepLocation): Step[] {
  return updateStepList(steps, listKey, (list) => list.filter(({ id }) => id !== step.id));
}
