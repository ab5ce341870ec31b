import type { SessionStore } from './sessionStore';

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 15_000;
const POLICY_VIOLATION_CODE = 1008;

interface LiveUpdateHandlers {
  onTopics: (topics: string[]) => void;
  /** The session token has expired, or the user was removed from the workspace. */
  onRefused: () => void;
}

/** Keeps the invalidation WebSocket connected until the returned function is called. */
export function subscribeToLiveUpdates(
  apiUrl: string,
  sessionStore: SessionStore,
  handlers: LiveUpdateHandlers,
): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  function openSocket(): void {
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/live-updates`);
    socket.onopen = () => {
      const { tokens, workspaceId } = sessionStore.getState();
      socket.send(JSON.stringify({ sessionToken: tokens?.sessionToken, workspaceId }));
    };
    socket.onmessage = (event) => {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      handlers.onTopics((JSON.parse(event.data) as { topics: string[] }).topics);
    };
    socket.onclose = (event) => {
      if (event.code === POLICY_VIOLATION_CODE) handlers.onRefused();
      reconnectTimer = setTimeout(openSocket, reconnectDelayMs);
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.close();
  };
}
