import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { StageCounts } from '@/services/api/generated';
import { countContactsByStageOptions } from '@/services/api/generated/@tanstack/react-query.gen';

import { useLoggedEdits } from './usePendingEdits';

/** Counts the contacts in each stage that match `search`. */
export function useStageCounts(search: string): StageCounts | undefined {
  const loggedEdits = useLoggedEdits();
  const { data } = useQuery({
    ...countContactsByStageOptions({ query: { search } }),
    placeholderData: keepPreviousData,
  });
  if (!data || search) return data;

  // The server has not seen the edits that wait on this device.
  const counts = { ...data };
  for (const { edit } of loggedEdits.filter(({ status }) => status === 'waiting')) {
    if (edit.type === 'create') counts[edit.contact.stage] += 1;
    if (edit.type === 'update' && edit.body.stage) {
      counts[edit.contact.stage] -= 1;
      counts[edit.body.stage] += 1;
    }
  }
  return counts;
}
