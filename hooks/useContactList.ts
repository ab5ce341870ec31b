import { useMemo } from 'react';

import { useWorkspace } from '@/context/WorkspaceContext';
import { isNetworkError } from '@/services/api/errors';
import { listContactsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { flattenPages } from '@/services/api/paging';
import type { PagedQuery } from '@/services/api/queryState';
import {
  buildContactPredicate,
  type ContactListQuery,
  sortContacts,
} from '@/services/offline/localContactQuery';
import type { LocalContact } from '@/services/offline/localContacts';
import { getLocalDay } from '@/utils/dates';

import { useCopiedContacts } from './useContactCopy';
import { useIsOnline } from './useIsOnline';
import { usePagedQuery } from './usePagedQuery';
import { useEditOverlay } from './usePendingEdits';
import { useStableValue } from './useStableValue';

/** Pages contacts with queued edits applied. Without a connection, it searches the device's copy. */
export function useContactList(listQuery: ContactListQuery = {}): PagedQuery<LocalContact> {
  const query = useStableValue(listQuery);
  const { timeZone } = useWorkspace();
  const overlay = useEditOverlay();
  const copiedContacts = useCopiedContacts();
  const serverList = usePagedQuery(listContactsOptions({ query }), { keepsPreviousData: true });
  const isUnreachable = !useIsOnline() || isNetworkError(serverList.error);
  const offlineContacts = isUnreachable && !query.segmentId ? copiedContacts : null;

  const data = useMemo(() => {
    if (!serverList.data && !offlineContacts) return undefined;
    const serverContacts = flattenPages(serverList.data);
    let items = serverContacts.map(overlay.applyTo);
    if (!query.segmentId) {
      const matchesQuery = buildContactPredicate(query, getLocalDay(new Date(), timeZone));
      const editedIds = new Set(overlay.baseContacts.map(({ id }) => id));
      const knownContacts = offlineContacts ?? serverContacts;
      const knownIds = new Set(knownContacts.map(({ id }) => id));
      // An edit can move a contact into or out of this list.
      items = [...overlay.baseContacts.filter(({ id }) => !knownIds.has(id)), ...knownContacts].map(
        overlay.applyTo,
      );
      items = offlineContacts
        ? sortContacts(items.filter(matchesQuery), query.sort)
        : items.filter((contact) => !editedIds.has(contact.id) || matchesQuery(contact));
    }
    return { pages: [{ items, nextCursor: null }], pageParams: [null] };
  }, [offlineContacts, overlay, query, serverList.data, timeZone]);

  return {
    data,
    error: serverList.error,
    refetch: serverList.refetch,
    fetchNextPage: serverList.fetchNextPage,
    hasNextPage: !offlineContacts && serverList.hasNextPage,
    isFetchingNextPage: !offlineContacts && serverList.isFetchingNextPage,
    isFetchNextPageError: !offlineContacts && serverList.isFetchNextPageError,
  };
}
