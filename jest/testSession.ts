import MockAdapter from 'axios-mock-adapter';

import type { TokenPair } from '@/services/api/generated';
import { configureHttpClient } from '@/services/api/httpClient';
import { SessionStore } from '@/services/api/sessionStore';
import type { TokenStore } from '@/services/device/tokenStore';

export const TEST_TOKENS = {
  sessionToken: 'session-1',
  refreshToken: 'refresh-1',
  userId: 'user-1',
};
export const TEST_WORKSPACE_ID = 'workspace-1';

export class InMemoryTokenStore implements TokenStore {
  constructor(public tokens: TokenPair | null = TEST_TOKENS) {}

  async readTokens() {
    return this.tokens;
  }

  async writeTokens(tokens: TokenPair) {
    this.tokens = tokens;
  }

  async deleteTokens() {
    this.tokens = null;
  }
}

/** Returns a signed-in session, and the mock that answers the generated client's requests. */
export async function createTestSession() {
  const sessionStore = new SessionStore(new InMemoryTokenStore());
  const server = new MockAdapter(configureHttpClient('', sessionStore));
  await sessionStore.restoreSession();
  await sessionStore.selectWorkspace(TEST_WORKSPACE_ID);
  return { sessionStore, server };
}
