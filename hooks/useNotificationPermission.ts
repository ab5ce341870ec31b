import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useAdapters } from '@/context/AdaptersContext';
import type { NotificationPermission } from '@/services/device/notifications';

const QUERY_KEY = [{ _id: 'notificationPermission' }];

interface NotificationPermissionState {
  /** Undefined until the device has answered. */
  permission: NotificationPermission | undefined;
  requestPermission: () => Promise<void>;
}

export function useNotificationPermission(): NotificationPermissionState {
  const { notifications } = useAdapters();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    // The user can change the permission in the system settings.
    refetchOnWindowFocus: 'always',
  });

  async function requestPermission(): Promise<void> {
    queryClient.setQueryData(QUERY_KEY, await notifications.requestPermission());
  }

  return { permission, requestPermission };
}
