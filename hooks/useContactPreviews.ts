// These routes only read, but take a body, so they have no generated query options.
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  type ContactDeletionPreview,
  type ContactMerge,
  type ContactResponse,
  type ContactSelection,
  type DuplicateMatch,
  type DuplicateSearch,
  previewContactDeletion,
  previewContactMerge,
  searchDuplicateContacts,
} from '@/services/api/generated';

/** Returns no match while offline: the server checks the email again when the edit syncs. */
export function useDuplicateMatches(body: DuplicateSearch): DuplicateMatch[] {
  const { data: matches = [] } = useQuery({
    queryKey: [{ _id: 'searchDuplicateContacts', tags: ['contacts'], body }],
    queryFn: async ({ signal }) => (await searchDuplicateContacts({ body, signal })).data,
    placeholderData: keepPreviousData,
  });
  return matches;
}

export function useMergePreview(body: ContactMerge): UseQueryResult<ContactResponse> {
  return useQuery({
    queryKey: [{ _id: 'previewContactMerge', tags: ['contacts'], body }],
    queryFn: async ({ signal }) => (await previewContactMerge({ body, signal })).data,
  });
}

export function useDeletionPreview(
  body: ContactSelection,
  enabled: boolean,
): UseQueryResult<ContactDeletionPreview> {
  return useQuery({
    queryKey: [{ _id: 'previewContactDeletion', tags: ['bookings'], body }],
    queryFn: async ({ signal }) => (await previewContactDeletion({ body, signal })).data,
    enabled,
    staleTime: 0,
  });
}
