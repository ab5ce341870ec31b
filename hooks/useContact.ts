import {
  type InfiniteData,
  type QueryClient,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import type { ContactResponse } from '@/services/api/generated';
import {
  getContactOptions,
  listContactsQueryKey,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { flattenPages, type Page } from '@/services/api/paging';
import type { QueryState } from '@/services/api/queryState';
import type { LocalContact } from '@/services/offline/localContacts';

import { useCopiedContacts } from './useContactCopy';
import { useEditOverlay, useLoggedEdits } from './usePendingEdits';

/** Returns a contact with its queued edits applied, from the device until the server answers. */
export function useContact(contactId: string): QueryState<LocalContact> {
  const queryClient = useQueryClient();
  const overlay = useEditOverlay();
  const isUnsent = useLoggedEdits().some(
    ({ edit, status }) =>
      edit.type === 'create' &&
      edit.contact.id === contactId &&
      ['sending', 'waiting'].includes(status),
  );
  const query = useQuery({
    ...getContactOptions({ path: { contact_id: contactId } }),
    enabled: !isUnsent,
  });
  const copied = useCopiedContacts()?.find(({ id }) => id === contactId);
  const listed = useMemo(() => findListedContact(queryClient, contactId), [contactId, queryClient]);
  const edited = overlay.baseContacts.find(({ id }) => id === contactId);

  // After a failed request, the query's stored result can be older than the copy.
  const contact = (query.error ? (copied ?? query.data) : query.data) ?? listed ?? copied ?? edited;
  const data = useMemo(() => contact && overlay.applyTo(contact), [contact, overlay]);
  return { data, error: query.error, refetch: query.refetch };
}

function findListedContact(
  queryClient: QueryClient,
  contactId: string,
): ContactResponse | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<ContactResponse>>>({
      queryKey: [{ ...listContactsQueryKey()[0], _infinite: true }],
    })
    .flatMap(([, list]) => flattenPages(list))
    .find(({ id }) => id === contactId);
}
