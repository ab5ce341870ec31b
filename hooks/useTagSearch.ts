import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { listTagsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { countTags, normalizeTagName, type TagCount } from '@/utils/tags';

import { useCopiedContacts } from './useContactCopy';
import { useDebouncedSearch } from './useDebouncedSearch';

interface TagSearch {
  /** Undefined until the list has loaded. */
  tags: TagCount[] | undefined;
  isError: boolean;
}

/**
 * Searches the cached first page of tags, and asks the server only if there are more pages. If that
 * page cannot be loaded, it searches the tags of the contacts on the device.
 */
export function useTagSearch(search: string): TagSearch {
  const term = normalizeTagName(search);
  const debouncedTerm = useDebouncedSearch(term);
  const firstPage = useQuery(listTagsOptions());
  const serverMatches = useQuery({
    ...listTagsOptions({ query: { search: debouncedTerm } }),
    enabled: debouncedTerm !== '' && Boolean(firstPage.data?.nextCursor),
  });
  const copiedContacts = useCopiedContacts();
  const copiedTags = useMemo(
    () => (firstPage.isError && copiedContacts ? countTags(copiedContacts) : undefined),
    [copiedContacts, firstPage.isError],
  );
  const tags = (serverMatches.data ?? firstPage.data)?.items ?? copiedTags;
  return {
    tags: tags?.filter((tag) => normalizeTagName(tag.name).includes(term)),
    isError: firstPage.isError,
  };
}
