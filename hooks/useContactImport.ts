import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { ContactImportResponse } from '@/services/api/generated';
import {
  getContactImportOptions,
  getContactImportQueryKey,
} from '@/services/api/generated/@tanstack/react-query.gen';

const POLL_INTERVAL_MS = 2000;

export function isImportInProgress({ status }: ContactImportResponse): boolean {
  return status === 'running' || status === 'undoing';
}

/** Polls while the worker has the import, so that progress shows without live updates too. */
export function useContactImport(id: string): UseQueryResult<ContactImportResponse> {
  return useQuery({
    ...getContactImportOptions({ path: { import_id: id } }),
    refetchInterval: ({ state: { data } }) => {
      const isCounting = data?.status === 'draft' && !data.preview;
      return data && (isCounting || isImportInProgress(data)) ? POLL_INTERVAL_MS : false;
    },
  });
}

/** Returns an `onSuccess` handler that shows a mutation's response before the refetch arrives. */
export function useImportCacheWriter(): (contactImport: ContactImportResponse) => void {
  const queryClient = useQueryClient();
  return (contactImport) =>
    queryClient.setQueryData(
      getContactImportQueryKey({ path: { import_id: contactImport.id } }),
      contactImport,
    );
}
