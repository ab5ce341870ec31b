import AsyncStorage from '@react-native-async-storage/async-storage';

import { TEST_TOKENS } from '@/jest/testSession';

import { secureTokenStore } from '../secureTokenStore';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => items.set(key, value),
    deleteItemAsync: async (key: string) => items.delete(key),
  };
});

it('reads the tokens that it wrote', async () => {
  await secureTokenStore.writeTokens(TEST_TOKENS);

  expect(await secureTokenStore.readTokens()).toEqual(TEST_TOKENS);
});

it('reads null after deleting the tokens', async () => {
  await secureTokenStore.writeTokens(TEST_TOKENS);

  await secureTokenStore.deleteTokens();

  expect(await secureTokenStore.readTokens()).toBeNull();
});

it('ignores the tokens of an earlier installation', async () => {
  await secureTokenStore.writeTokens(TEST_TOKENS);

  await AsyncStorage.clear();

  expect(await secureTokenStore.readTokens()).toBeNull();
});
