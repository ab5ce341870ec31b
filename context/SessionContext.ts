import { useSyncExternalStore } from 'react';

import type { SessionState, SessionStore } from '@/services/api/sessionStore';

import { createRequiredContext } from './createRequiredContext';

export const [SessionContext, useSessionStore] =
  createRequiredContext<SessionStore>('SessionContext');

export function useSession(): SessionState {
  const store = useSessionStore();
  return useSyncExternalStore(store.addListener, store.getState);
}
