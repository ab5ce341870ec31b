import type { PortalSession, TokenPair } from '@/services/api/generated';
import type { TokenStore } from '@/services/device/tokenStore';

function createBrowserTokenStore<Tokens>(key: string): TokenStore<Tokens> {
  return {
    readTokens: async () => JSON.parse(localStorage.getItem(key) ?? 'null'),
    writeTokens: async (tokens) => localStorage.setItem(key, JSON.stringify(tokens)),
    deleteTokens: async () => localStorage.removeItem(key),
  };
}

export const browserTokenStore = createBrowserTokenStore<TokenPair>('dev/tokens');
export const browserMemberTokenStore = createBrowserTokenStore<PortalSession>('dev/memberSession');
