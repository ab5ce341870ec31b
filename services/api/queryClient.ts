import { MutationCache, type Query, QueryClient, type QueryPersister } from '@tanstack/react-query';

import { showToast } from '@/services/toast';

import { invalidateNewestFirst, storeSavedRecord, trackMountOrder } from './cacheUpdates';
import { getErrorMessage } from './errors';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** The caller shows the failure, so no toast is needed. */
      showsErrorInline?: boolean;
      /** Success does not refetch the mounted queries, as for an autosave. */
      skipsRefetch?: boolean;
    };
  }
}

const STALE_TIME_MS = 30_000;

export function createQueryClient(persister?: QueryPersister): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      // The HTTP client retries. 'always' lets an offline query fail instead of loading forever.
      queries: {
        staleTime: STALE_TIME_MS,
        retry: false,
        networkMode: 'always',
        refetchOnReconnect: true,
        persister,
      },
      // Only the offline edit queue waits for a connection. Any other mutation fails at once.
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onSuccess: (response, _variables, _result, mutation) => {
        if (mutation.meta?.skipsRefetch) return;
        storeSavedRecord(queryClient, response);
        void invalidateNewestFirst(queryClient);
      },
      onError: (error, _variables, _result, mutation) => {
        if (!mutation.meta?.showsErrorInline)
          showToast({ message: getErrorMessage(error), isError: true });
      },
    }),
  });
  trackMountOrder(queryClient);
  return queryClient;
}

interface QueryParameters {
  tags?: string[];
  body?: unknown;
  query?: Record<string, unknown>;
}

/** Returns the tags and parameters in the key of a generated query. */
export function getQueryParameters(query: Pick<Query, 'queryKey'>): QueryParameters {
  return query.queryKey[0] as QueryParameters;
}

/** Refetches the queries whose route lists one of `topics` among its OpenAPI tags. */
export function invalidateTopics(queryClient: QueryClient, topics: string[]): Promise<void> {
  return invalidateNewestFirst(queryClient, {
    predicate: (query) =>
      getQueryParameters(query).tags?.some((tag) => topics.includes(tag)) ?? false,
  });
}
