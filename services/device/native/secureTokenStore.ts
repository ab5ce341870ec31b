import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { TokenPair } from '@/services/api/generated';
import type { TokenStore } from '@/services/device/tokenStore';

const KEY = 'larkline.tokens';
// iOS keeps keychain items after an uninstall, so a reinstall would be signed in with no app lock.
const INSTALLATION_MARKER_KEY = 'larkline/hasWrittenTokens';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  async readTokens() {
    if ((await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) === null) return null;
    const json = await SecureStore.getItemAsync(KEY, OPTIONS);
    return json ? (JSON.parse(json) as TokenPair) : null;
  },
  async writeTokens(tokens) {
    await SecureStore.setItemAsync(KEY, JSON.stringify(tokens), OPTIONS);
    await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
  },
  deleteTokens: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
