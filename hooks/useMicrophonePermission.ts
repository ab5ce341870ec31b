import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useAdapters } from '@/context/AdaptersContext';

const QUERY_KEY = [{ _id: 'microphonePermission' }];

interface MicrophonePermissionState {
  isDenied: boolean;
  /** Resolves to whether the microphone may be used. */
  requestPermission: () => Promise<boolean>;
}

export function useMicrophonePermission(): MicrophonePermissionState {
  const { voice } = useAdapters();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => voice.getMicrophonePermission(),
    // The user can change the permission in the system settings.
    refetchOnWindowFocus: 'always',
  });

  async function requestPermission(): Promise<boolean> {
    const permission = await voice.requestMicrophonePermission();
    queryClient.setQueryData(QUERY_KEY, permission);
    return permission === 'granted';
  }

  return { isDenied: query.data === 'denied', requestPermission };
}
