import AsyncStorage from '@react-native-async-storage/async-storage';
import { HttpStatusCode } from 'axios';

import type { TokenStore } from '@/services/device/tokenStore';
import { ObservableValue } from '@/utils/ObservableValue';

import { getErrorStatus } from './errors';
import { endSession, refreshSession, type TokenPair } from './generated';

export interface SessionState {
  isRestored: boolean;
  tokens: TokenPair | null;
  workspaceId: string | null;
  /** True after the server ended the session. The user's drafts and queued edits are kept. */
  hasExpired: boolean;
}

/** Returns the prefix of every AsyncStorage key that belongs to `userId`. */
export function getUserStoragePrefix(userId: string): string {
  return `larkline/${userId}/`;
}

export function getWorkspaceStoragePrefix(userId: string, workspaceId: string): string {
  return `${getUserStoragePrefix(userId)}${workspaceId}/`;
}

function getWorkspaceIdKey(userId: string): string {
  return `${getUserStoragePrefix(userId)}workspaceId`;
}

/** The signed-in user and selected workspace, shared by React and the HTTP client. */
export class SessionStore {
  private readonly state = new ObservableValue<SessionState>({
    isRestored: false,
    tokens: null,
    workspaceId: null,
    hasExpired: false,
  });
  private pendingRefresh: Promise<void> | null = null;

  constructor(private readonly tokenStore: TokenStore) {}

  getState = this.state.getValue;
  addListener = this.state.addListener;

  async restoreSession(): Promise<void> {
    const tokens = await this.tokenStore.readTokens();
    const workspaceId = tokens && (await AsyncStorage.getItem(getWorkspaceIdKey(tokens.userId)));
    this.updateState({ isRestored: true, tokens, workspaceId });
  }

  async saveTokens(tokens: TokenPair): Promise<void> {
    await this.tokenStore.writeTokens(tokens);
    this.updateState({ tokens, hasExpired: false });
  }

  /** Opens a workspace. Null returns to the workspace picker. */
  async selectWorkspace(workspaceId: string | null): Promise<void> {
    const { tokens } = this.getState();
    if (!tokens) return;
    const key = getWorkspaceIdKey(tokens.userId);
    await (workspaceId ? AsyncStorage.setItem(key, workspaceId) : AsyncStorage.removeItem(key));
    this.updateState({ workspaceId });
  }

  /** Concurrent callers share one request, because a refresh token is valid once. */
  refreshTokens(): Promise<void> {
    this.pendingRefresh ??= this.exchangeRefreshToken().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  /** Ends the session and deletes the user's cache, drafts and queued edits from the device. */
  async signOut(): Promise<void> {
    const { tokens } = this.getState();
    if (!tokens) return;
    await this.clearTokens({ hasExpired: false });
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(
      keys.filter((key) => key.startsWith(getUserStoragePrefix(tokens.userId))),
    );
    // Signing out works offline: the device no longer has the token, which then expires unused.
    await endSession({ body: { refreshToken: tokens.refreshToken }, throwOnError: false });
  }

  private async exchangeRefreshToken(): Promise<void> {
    const { tokens } = this.getState();
    if (!tokens) return;
    try {
      const response = await refreshSession({ body: { refreshToken: tokens.refreshToken } });
      if (this.getState().tokens === tokens) await this.saveTokens(response.data);
    } catch (error) {
      if (getErrorStatus(error) === HttpStatusCode.Unauthorized)
        await this.clearTokens({ hasExpired: true });
      throw error;
    }
  }

  private async clearTokens({ hasExpired }: { hasExpired: boolean }): Promise<void> {
    await this.tokenStore.deleteTokens();
    this.updateState({ tokens: null, workspaceId: null, hasExpired });
  }

  private updateState(changes: Partial<SessionState>): void {
    this.state.setValue({ ...this.getState(), ...changes });
  }
}
