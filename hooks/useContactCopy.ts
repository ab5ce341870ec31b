import { useQuery } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { useEffect, useRef, useSyncExternalStore } from 'react';
import { useThrottledCallback } from 'use-debounce';

import { useOfflineServices } from '@/context/OfflineContext';
import type { ContactResponse } from '@/services/api/generated';
import { listCustomFieldsOptions } from '@/services/api/generated/@tanstack/react-query.gen';

const SMALL_COPY_CONTACT_COUNT = 500;
const SMALL_COPY_INTERVAL_MS = 5000;
const LARGE_COPY_INTERVAL_MS = 5 * 60_000;

export function useCopiedContacts(): ContactResponse[] | null {
  const { contacts } = useOfflineServices().contactCopy;
  return useSyncExternalStore(contacts.addListener, contacts.getValue);
}

/** Downloads the offline copy again after contacts change, less often for a large list. */
export function useContactCopyRefresh(): void {
  const { contactCopy } = useOfflineServices();
  const isSmall = (useCopiedContacts()?.length ?? 0) <= SMALL_COPY_CONTACT_COUNT;
  const download = useRef<AbortController>(null);
  // Offline editing needs the custom fields, and they are refetched whenever any contact changes.
  const { dataUpdatedAt } = useQuery(listCustomFieldsOptions());

  const refreshCopy = useThrottledCallback(
    () => {
      download.current?.abort();
      download.current = new AbortController();
      contactCopy.downloadContacts(download.current.signal).catch((error: unknown) => {
        // A failed request leaves the previous copy in place until the next change or reconnection.
        if (!isAxiosError(error)) throw error;
      });
    },
    isSmall ? SMALL_COPY_INTERVAL_MS : LARGE_COPY_INTERVAL_MS,
  );

  useEffect(() => {
    if (dataUpdatedAt > 0) refreshCopy();
  }, [dataUpdatedAt, refreshCopy]);
  useEffect(() => () => download.current?.abort(), []);
}
