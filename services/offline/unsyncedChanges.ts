import AsyncStorage from '@react-native-async-storage/async-storage';

import { getUserStoragePrefix } from '@/services/api/sessionStore';

// A queued edit and a page draft each have one key, which is removed once they are synced.
const UNSYNCED_KEY_PATTERN = /\/(edit|pageDraft)\//;

/** Counts the changes of `userId`, in every workspace, that the server does not have. */
export async function countUnsyncedChanges(userId: string): Promise<number> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter(
    (key) => key.startsWith(getUserStoragePrefix(userId)) && UNSYNCED_KEY_PATTERN.test(key),
  ).length;
}
