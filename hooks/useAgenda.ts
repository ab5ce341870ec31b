import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useWorkspace } from '@/context/WorkspaceContext';
import type { AgendaResponse } from '@/services/api/generated';
import { getAgendaOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { shiftDay } from '@/utils/dates';
import { DAYS_PER_WEEK, getMonday, getWeekRange } from '@/utils/weeks';

/** Loads the week of `day`. The next week is prefetched, for swiping and for use offline. */
export function useAgenda(day: string): UseQueryResult<AgendaResponse, unknown> {
  const { timeZone } = useWorkspace();
  const queryClient = useQueryClient();
  const nextMonday = shiftDay(getMonday(day), DAYS_PER_WEEK);

  useEffect(() => {
    void queryClient.prefetchQuery(getAgendaOptions({ query: getWeekRange(nextMonday, timeZone) }));
  }, [nextMonday, queryClient, timeZone]);

  return useQuery(getAgendaOptions({ query: getWeekRange(day, timeZone) }));
}
