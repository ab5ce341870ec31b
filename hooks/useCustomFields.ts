import { useQuery } from '@tanstack/react-query';

import type { CustomFieldResponse } from '@/services/api/generated';
import { listCustomFieldsOptions } from '@/services/api/generated/@tanstack/react-query.gen';

/** Returns undefined until the workspace's custom fields have loaded. */
export function useCustomFields(): CustomFieldResponse[] | undefined {
  return useQuery(listCustomFieldsOptions()).data?.items;
}
