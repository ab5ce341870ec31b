import { type AxiosError, type AxiosInstance, HttpStatusCode } from 'axios';

import { createRetryingInstance } from './createRetryingInstance';
import { client } from './generated/client.gen';
import type { SessionStore } from './sessionStore';

export const WORKSPACE_HEADER = 'X-Workspace-Id';

declare module 'axios' {
  interface AxiosRequestConfig {
    hasRefreshedTokens?: boolean;
  }
}

/** Points the generated client at `apiUrl` and authenticates its requests from `sessionStore`. */
export function configureHttpClient(apiUrl: string, sessionStore: SessionStore): AxiosInstance {
  const instance = createRetryingInstance();

  instance.interceptors.request.use((config) => {
    const { tokens, workspaceId } = sessionStore.getState();
    if (tokens) config.headers.setAuthorization(`Bearer ${tokens.sessionToken}`);
    // `false` keeps the workspace of a retried or queued request after the user switches.
    if (workspaceId) config.headers.set(WORKSPACE_HEADER, workspaceId, false);
    return config;
  });

  instance.interceptors.response.use(undefined, async (error: AxiosError) => {
    const { config, response } = error;
    const { tokens } = sessionStore.getState();
    const isSessionRefused =
      response?.status === HttpStatusCode.Unauthorized && !config?.url?.endsWith('/auth/refresh');
    if (!config || !tokens || !isSessionRefused || config.hasRefreshedTokens) throw error;
    // A slow response can arrive after another request has refreshed the tokens.
    if (config.headers.Authorization === `Bearer ${tokens.sessionToken}`)
      await sessionStore.refreshTokens();
    return instance.request({ ...config, hasRefreshedTokens: true });
  });

  client.setConfig({ baseURL: apiUrl, axios: instance });
  return instance;
}
