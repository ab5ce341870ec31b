import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

/** Returns RefreshControl props that refetch every mounted query. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const queryClient = useQueryClient();
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh: () => {
      setRefreshing(true);
      void queryClient.invalidateQueries().finally(() => setRefreshing(false));
    },
  };
}
