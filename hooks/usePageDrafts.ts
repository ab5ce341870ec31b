import { onlineManager, type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { useStoragePrefix, useWorkspace } from '@/context/WorkspaceContext';
import { type PageDraft, PageDraftStore } from '@/services/offline/pageDraftStore';

const AUTOSAVE_DELAY_MS = 800;
const RETRY_INTERVAL_MS = 20_000;

// Each user and workspace has its own QueryClient, and so its own store.
const storesByQueryClient = new WeakMap<QueryClient, PageDraftStore>();

function getOrCreateStore(
  queryClient: QueryClient,
  workspaceId: string,
  storagePrefix: string,
): PageDraftStore {
  const store =
    storesByQueryClient.get(queryClient) ??
    new PageDraftStore(queryClient, workspaceId, storagePrefix);
  storesByQueryClient.set(queryClient, store);
  return store;
}

export function usePageDraftStore(): PageDraftStore {
  return getOrCreateStore(useQueryClient(), useWorkspace().id, useStoragePrefix());
}

export function usePageDraft(pageId: string): PageDraft | undefined {
  const { drafts } = usePageDraftStore();
  return useSyncExternalStore(drafts.addListener, () => drafts.getValue().get(pageId));
}

/** Sends page drafts after each edit and on reconnecting, whether or not the editor is open. */
export function usePageDraftSync(): void {
  const store = usePageDraftStore();
  const scheduleSync = useDebouncedCallback(() => {
    if (onlineManager.isOnline()) void store.syncDrafts();
  }, AUTOSAVE_DELAY_MS);

  useEffect(() => {
    const removeDraftListener = store.drafts.addListener(() => {
      if ([...store.drafts.getValue().values()].some(({ status }) => status === 'waiting'))
        scheduleSync();
    });
    const removeOnlineListener = onlineManager.subscribe(() => scheduleSync());
    const retryTimer = setInterval(scheduleSync, RETRY_INTERVAL_MS);
    scheduleSync();
    return () => {
      removeDraftListener();
      removeOnlineListener();
      clearInterval(retryTimer);
      scheduleSync.cancel();
    };
  }, [store, scheduleSync]);
}
