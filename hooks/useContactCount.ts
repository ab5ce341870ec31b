import { useQuery } from '@tanstack/react-query';

import type { CountContactsData } from '@/services/api/generated';
import { countContactsOptions } from '@/services/api/generated/@tanstack/react-query.gen';

/** Returns undefined until the server has counted. Without `query`, it counts every contact. */
export function useContactCount(query?: CountContactsData['query']): number | undefined {
  return useQuery(countContactsOptions({ query })).data?.count;
}
