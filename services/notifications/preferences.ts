import AsyncStorage from '@react-native-async-storage/async-storage';

export type NotificationKind = 'appointments' | 'followUps' | 'bookings' | 'messages';

const STORAGE_NAME = 'disabledNotificationKinds';

export async function readDisabledKinds(storagePrefix: string): Promise<NotificationKind[]> {
  const json = await AsyncStorage.getItem(storagePrefix + STORAGE_NAME);
  return json ? (JSON.parse(json) as NotificationKind[]) : [];
}

export function writeDisabledKinds(
  storagePrefix: string,
  kinds: NotificationKind[],
): Promise<void> {
  return AsyncStorage.setItem(storagePrefix + STORAGE_NAME, JSON.stringify(kinds));
}
