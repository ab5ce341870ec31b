import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { flattenPages, type Page } from '@/services/api/paging';

import { usePagedQuery } from './usePagedQuery';

type AllPagesQuery<Item> = Pick<UseQueryResult<Item[]>, 'data' | 'error'> & {
  refetch: () => unknown;
};

/** Loads every page of a list route, for a control that shows all of its options at once. */
export function useAllPages<Item, Key extends [{ query?: object }]>(
  options: Parameters<typeof usePagedQuery<Page<Item>, Key>>[0],
): AllPagesQuery<Item> {
  const { data, error, refetch, hasNextPage, isFetching, fetchNextPage } = usePagedQuery(options);
  useEffect(() => {
    if (hasNextPage && !isFetching && !error) void fetchNextPage();
  }, [data, hasNextPage, isFetching, error, fetchNextPage]);
  return { data: data && flattenPages(data), error, refetch };
}
