import { type MutationMeta, type UseMutationResult, useMutation } from '@tanstack/react-query';

import {
  type AutomationResponse,
  type AutomationUpdate,
  updateAutomation,
} from '@/services/api/generated';

type AutomationChanges = Omit<AutomationUpdate, 'steps'> & { steps?: AutomationResponse['steps'] };

/** Saves changed fields, and shows the response at once instead of after a refetch. */
export function useAutomationUpdate(
  automationId: string,
  meta?: MutationMeta,
): UseMutationResult<AutomationResponse, Error, AutomationChanges> {
  const path = { automation_id: automationId };
  return useMutation({
    meta,
    mutationFn: async (body: AutomationChanges) => (await updateAutomation({ path, body })).data,
  });
}
