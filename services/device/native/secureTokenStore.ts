import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { PortalSession, TokenPair } from '@/services/api/generated';
import type { TokenStore } from '@/services/device/tokenStore';

// iOS keeps keychain items after an uninstall, so a reinstall would be signed in with no app lock.
const INSTALLATION_MARKER_PREFIX = 'larkline/hasWritten/';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function createSecureTokenStore<Tokens>(key: string): TokenStore<Tokens> {
  return {
    async readTokens() {
      if ((await AsyncStorage.getItem(INSTALLATION_MARKER_PREFIX + key)) === null) return null;
      const json = await SecureStore.getItemAsync(key, OPTIONS);
      return json ? (JSON.parse(json) as Tokens) : null;
    },
    async writeTokens(tokens) {
      await SecureStore.setItemAsync(key, JSON.stringify(tokens), OPTIONS);
      await AsyncStorage.setItem(INSTALLATION_MARKER_PREFIX + key, 'true');
    },
    deleteTokens: () => SecureStore.deleteItemAsync(key, OPTIONS),
  };
}

export const secureTokenStore = createSecureTokenStore<TokenPair>('larkline.tokens');
export const secureMemberTokenStore =
  createSecureTokenStore<PortalSession>('larkline.memberSession');
