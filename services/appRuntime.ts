import { observeConnectivity } from './api/connectivity';
import { configureHttpClient } from './api/httpClient';
import { getWorkspaceStoragePrefix, SessionStore } from './api/sessionStore';
import type { Adapters } from './device/adapters';
import { clearNotifications, fetchAndApplyFeed } from './notifications/notifier';

interface AppRuntime {
  sessionStore: SessionStore;
  syncNotifications: () => Promise<void>;
}

/**
 * Starts what lives as long as the process. The React tree does not: Android unmounts it with its
 * activity, and a background task runs without one. Both must use the same SessionStore, because
 * a refresh token is valid once.
 */
export function startAppRuntime({
  apiUrl,
  crashReporter,
  notifications,
  tokenStore,
}: Adapters): AppRuntime {
  const sessionStore = new SessionStore(tokenStore);
  configureHttpClient(apiUrl, sessionStore);

  let previousWorkspaceId: string | null = null;
  sessionStore.addListener(() => {
    const { tokens, workspaceId } = sessionStore.getState();
    crashReporter?.setUserId(tokens?.userId ?? null);
    // Clients' names must not appear on this device after sign-out or a change of workspace.
    if (previousWorkspaceId && previousWorkspaceId !== workspaceId)
      void clearNotifications(notifications);
    previousWorkspaceId = workspaceId;
  });

  const restoration = observeConnectivity().then(() => sessionStore.restoreSession());

  async function syncNotifications(): Promise<void> {
    await restoration;
    const { tokens, workspaceId } = sessionStore.getState();
    if (!tokens || !workspaceId) return;
    await fetchAndApplyFeed(notifications, getWorkspaceStoragePrefix(tokens.userId, workspaceId));
  }

  return { sessionStore, syncNotifications };
}
