import { type AxiosError, type AxiosInstance, create, HttpStatusCode } from 'axios';
import axiosRetry, { exponentialDelay, isIdempotentRequestError } from 'axios-retry';

import { client } from './generated/client.gen';
import type { SessionStore } from './sessionStore';

export const WORKSPACE_HEADER = 'X-Workspace-Id';
const TIMEOUT_MS = 20_000;
const RETRY_COUNT = 2;

declare module 'axios' {
  interface AxiosRequestConfig {
    hasRefreshedTokens?: boolean;
  }
}

/** Points the generated client at `apiUrl` and authenticates its requests from `sessionStore`. */
export function configureHttpClient(apiUrl: string, sessionStore: SessionStore): AxiosInstance {
  const instance = create({ timeout: TIMEOUT_MS });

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

  axiosRetry(instance, {
    retries: RETRY_COUNT,
    retryDelay: exponentialDelay,
    retryCondition: isIdempotentRequestError,
  });

  client.setConfig({ baseURL: apiUrl, axios: instance });
  return instance;
}
