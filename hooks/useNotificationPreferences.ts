import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useStoragePrefix } from '@/context/WorkspaceContext';
import {
  type NotificationKind,
  readDisabledKinds,
  writeDisabledKinds,
} from '@/services/notifications/preferences';

const QUERY_KEY = [{ _id: 'disabledNotificationKinds' }];

interface NotificationPreferences {
  /** Undefined until the device has answered. */
  disabledKinds: NotificationKind[] | undefined;
  setKindEnabled: (kind: NotificationKind, isEnabled: boolean) => void;
}

export function useNotificationPreferences(): NotificationPreferences {
  const storagePrefix = useStoragePrefix();
  const queryClient = useQueryClient();
  const { data: disabledKinds } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => readDisabledKinds(storagePrefix),
  });

  function setKindEnabled(kind: NotificationKind, isEnabled: boolean): void {
    const otherKinds = (disabledKinds ?? []).filter((other) => other !== kind);
    const kinds = isEnabled ? otherKinds : [...otherKinds, kind];
    queryClient.setQueryData(QUERY_KEY, kinds);
    void writeDisabledKinds(storagePrefix, kinds);
  }

  return { disabledKinds, setKindEnabled };
}
