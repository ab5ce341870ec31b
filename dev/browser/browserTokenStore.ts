import type { TokenStore } from '@/services/device/tokenStore';

const KEY = 'dev/tokens';

export const browserTokenStore: TokenStore = {
  readTokens: async () => JSON.parse(localStorage.getItem(KEY) ?? 'null'),
  writeTokens: async (tokens) => localStorage.setItem(KEY, JSON.stringify(tokens)),
  deleteTokens: async () => localStorage.removeItem(KEY),
};
