import type { InfiniteData } from '@tanstack/react-query';

import type { Page } from './paging';

/** The part of a query result that a screen needs to show data, a skeleton or an error. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

export interface PagedQuery<Item> extends QueryState<InfiniteData<Page<Item>>> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}
