import * as SecureStore from 'expo-secure-store';

import type { TokenPair } from '@/services/api/generated';
import type { TokenStore } from '@/services/device/tokenStore';

const KEY = 'larkline.tokens';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  async readTokens() {
    const json = await SecureStore.getItemAsync(KEY, OPTIONS);
    return json ? (JSON.parse(json) as TokenPair) : null;
  },
  writeTokens: (tokens) => SecureStore.setItemAsync(KEY, JSON.stringify(tokens), OPTIONS),
  deleteTokens: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
