import type { Query, QueryClient, QueryFilters } from '@tanstack/react-query';

// Android runs 5 requests per host at a time, and queues the others.
const FIRST_BATCH_SIZE = 5;

const mountIndexes = new WeakMap<object, number>();
let mountCount = 0;

export function trackMountOrder(queryClient: QueryClient): void {
  queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type === 'observerAdded') mountIndexes.set(query, ++mountCount);
  });
}

function getMountIndex(query: Query): number {
  return mountIndexes.get(query) ?? 0;
}

/**
 * Invalidates the queries that match `filters`, and refetches those mounted last before the others.
 * Every visited tab stays mounted, and its requests must not delay the open screen's.
 */
export async function invalidateNewestFirst(
  queryClient: QueryClient,
  filters: QueryFilters = {},
): Promise<void> {
  const queries = queryClient
    .getQueryCache()
    .findAll({ ...filters, type: 'active' })
    .sort((first, second) => getMountIndex(second) - getMountIndex(first));
  void queryClient.invalidateQueries({ ...filters, refetchType: 'none' });
  for (const batch of [queries.slice(0, FIRST_BATCH_SIZE), queries.slice(FIRST_BATCH_SIZE)])
    await queryClient.invalidateQueries({ predicate: (query) => batch.includes(query) });
}

/** Stores a mutation's `response` in the queries that hold an older copy of the same record. */
export function storeSavedRecord(queryClient: QueryClient, response: unknown): void {
  queryClient.setQueriesData(
    { predicate: (query) => isSameRecord(query.state.data, response) },
    response,
  );
}

/** A record's summary and detail share an id, so the field names must match too. */
function isSameRecord(first: unknown, second: unknown): boolean {
  if (!hasId(first) || !hasId(second)) return false;
  return first.id === second.id && Object.keys(first).join() === Object.keys(second).join();
}

function hasId(value: unknown): value is { id: unknown } {
  return typeof value === 'object' && value !== null && 'id' in value;
}
