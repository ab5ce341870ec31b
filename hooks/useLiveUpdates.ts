import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useThrottledCallback } from 'use-debounce';

import { useAdapters } from '@/context/AdaptersContext';
import { useSessionStore } from '@/context/SessionContext';
import { subscribeToLiveUpdates } from '@/services/api/liveUpdates';
import { invalidateTopics } from '@/services/api/queryClient';

// An import or a campaign commits many times a second.
const MIN_REFETCH_INTERVAL_MS = 1000;

/** Refetches the mounted queries whose data changed on the server. */
export function useLiveUpdates(): void {
  const { apiUrl } = useAdapters();
  const sessionStore = useSessionStore();
  const queryClient = useQueryClient();
  const pendingTopics = useRef<string[]>([]);

  const refetchPendingTopics = useThrottledCallback(() => {
    void invalidateTopics(queryClient, pendingTopics.current.splice(0));
  }, MIN_REFETCH_INTERVAL_MS);

  useEffect(
    () =>
      subscribeToLiveUpdates(apiUrl, sessionStore, {
        onTopics: (topics) => {
          pendingTopics.current.push(...topics);
          refetchPendingTopics();
        },
        // The workspace request refreshes an expired token, or finds that access was removed.
        onRefused: () => void invalidateTopics(queryClient, ['workspace']),
      }),
    [apiUrl, sessionStore, queryClient, refetchPendingTopics],
  );
}
