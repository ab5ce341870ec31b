import AsyncStorage from '@react-native-async-storage/async-storage';

/** Returns the AsyncStorage entries whose key starts with `prefix`, in key order. */
export async function readEntries(prefix: string): Promise<[key: string, value: string][]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)).sort();
  const entries = await AsyncStorage.multiGet(keys);
  return entries.flatMap(([key, value]): [string, string][] =>
    value === null ? [] : [[key, value]],
  );
}
