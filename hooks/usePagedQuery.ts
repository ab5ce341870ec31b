import {
  type InfiniteData,
  keepPreviousData,
  type QueryFunction,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { type Page, shareItemsById } from '@/services/api/paging';

type ListQueryKey = [{ query?: object }];

interface ListOptions<PageData, Key extends ListQueryKey> {
  queryKey: ListQueryKey;
  queryFn?: QueryFunction<PageData, Key>;
}

interface PagingOptions {
  enabled?: boolean;
  /** Shows the previous results while a changed search or filter loads. */
  keepsPreviousData?: boolean;
}

/** Pages a list route by cursor: `usePagedQuery(listContactsOptions({ query }))`. */
export function usePagedQuery<PageData extends Page<unknown>, Key extends ListQueryKey>(
  { queryKey: [parameters], queryFn }: ListOptions<PageData, Key>,
  { enabled = true, keepsPreviousData = false }: PagingOptions = {},
): UseInfiniteQueryResult<InfiniteData<PageData>> {
  return useInfiniteQuery({
    queryKey: [{ ...parameters, _infinite: true }],
    queryFn: ({ pageParam: cursor, client, signal, meta }) => {
      if (!queryFn) throw new Error('options has no queryFn');
      // A generated queryFn reads the request parameters from its key.
      const queryKey: ListQueryKey = [{ ...parameters, query: { ...parameters.query, cursor } }];
      return queryFn({ client, signal, meta, queryKey: queryKey as Key });
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page: PageData) => page.nextCursor,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    structuralSharing: shareItemsById,
    enabled,
  });
}
