import type { TokenStore } from '@/services/device/tokenStore';
import { ObservableValue } from '@/utils/ObservableValue';

import { createRetryingInstance } from './createRetryingInstance';
import { getErrorCode } from './errors';
import type { PortalSession } from './generated';
import { endMemberSession } from './generated';
import { type Client, createClient } from './generated/client';
import { createQueryClient } from './queryClient';

export interface MemberSessionState {
  isRestored: boolean;
  session: PortalSession | null;
  /** True after the server ended the session. */
  hasExpired: boolean;
}

/** A course member's session. It shares no token, client or cache with a workspace user's. */
export class MemberSessionStore {
  private readonly state = new ObservableValue<MemberSessionState>({
    isRestored: false,
    session: null,
    hasExpired: false,
  });

  /** Pass it as the `client` option of a generated portal call. */
  readonly client: Client;
  readonly queryClient = createQueryClient();

  constructor(
    apiUrl: string,
    private readonly tokenStore: TokenStore<PortalSession>,
  ) {
    this.client = createClient({
      axios: createRetryingInstance(),
      baseURL: apiUrl,
      auth: () => this.getState().session?.token,
      throwOnError: true,
    });
    this.client.instance.interceptors.response.use(undefined, async (error: unknown) => {
      if (getErrorCode(error) === 'session_expired' && this.getState().session)
        await this.clearSession({ hasExpired: true });
      throw error;
    });
  }

  getState = this.state.getValue;
  addListener = this.state.addListener;

  async restoreSession(): Promise<void> {
    const session = await this.tokenStore.readTokens();
    this.state.setValue({ isRestored: true, session, hasExpired: false });
  }

  async saveSession(session: PortalSession): Promise<void> {
    await this.tokenStore.writeTokens(session);
    this.state.setValue({ isRestored: true, session, hasExpired: false });
    // An invitation can replace the session of another contact whose screens are mounted.
    void this.queryClient.resetQueries();
  }

  /** Works offline: the device no longer has the token, which then expires unused. */
  async signOut(): Promise<void> {
    const token = this.getState().session?.token;
    await this.clearSession({ hasExpired: false });
    await endMemberSession({ client: this.client, auth: token, throwOnError: false });
  }

  private async clearSession({ hasExpired }: { hasExpired: boolean }): Promise<void> {
    await this.tokenStore.deleteTokens();
    this.state.setValue({ isRestored: true, session: null, hasExpired });
  }
}
