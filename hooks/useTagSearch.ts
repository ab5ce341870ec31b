import { useQuery } from '@tanstack/react-query';

import type { TagResponse } from '@/services/api/generated';
import { listTagsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { normalizeTagName } from '@/utils/tags';

import { useDebouncedSearch } from './useDebouncedSearch';

interface TagSearch {
  /** Undefined until the list has loaded. */
  tags: TagResponse[] | undefined;
  isError: boolean;
}

/** Searches the cached first page of tags, and asks the server only if there are more pages. */
export function useTagSearch(search: string): TagSearch {
  const term = normalizeTagName(search);
  const debouncedTerm = useDebouncedSearch(term);
  const firstPage = useQuery(listTagsOptions());
  const serverMatches = useQuery({
    ...listTagsOptions({ query: { search: debouncedTerm } }),
    enabled: debouncedTerm !== '' && Boolean(firstPage.data?.nextCursor),
  });
  const page = serverMatches.data ?? firstPage.data;
  return {
    tags: page?.items.filter((tag) => normalizeTagName(tag.name).includes(term)),
    isError: firstPage.isError,
  };
}
