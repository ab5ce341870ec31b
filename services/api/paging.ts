import { type InfiniteData, replaceEqualDeep } from '@tanstack/react-query';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type RecordPages = InfiniteData<Page<{ id?: unknown }>>;

export function flattenPages<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/**
 * A `structuralSharing` function under which an unchanged item keeps its identity when its index
 * changes. The default compares by index, so a new first item renders every memoized row again.
 */
export function shareItemsById(previousData: unknown, nextData: unknown): unknown {
  if (replaceEqualDeep(previousData, nextData) === previousData) return previousData;
  const previousItems = flattenPages(previousData as RecordPages | undefined);
  const previousItemsById = new Map(previousItems.map((item) => [item.id, item]));
  const { pages, pageParams } = nextData as RecordPages;
  return {
    pageParams,
    pages: pages.map((page) => ({
      ...page,
      items: page.items.map((item) => replaceEqualDeep(previousItemsById.get(item.id), item)),
    })),
  };
}
