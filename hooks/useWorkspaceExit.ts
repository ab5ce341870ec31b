import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback } from 'react';

import { useSessionStore } from '@/context/SessionContext';
import { useStoragePrefix } from '@/context/WorkspaceContext';

/** Returns a function that closes the workspace and deletes its data from the device. */
export function useWorkspaceExit(): () => Promise<void> {
  const sessionStore = useSessionStore();
  const storagePrefix = useStoragePrefix();
  return useCallback(async () => {
    await sessionStore.selectWorkspace(null);
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(storagePrefix)));
  }, [sessionStore, storagePrefix]);
}
