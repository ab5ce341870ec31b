import { useSyncExternalStore } from 'react';

import { type MemberSessionState, MemberSessionStore } from '@/services/api/memberSessionStore';

import { createRequiredContext } from './createRequiredContext';

export const [MemberSessionContext, useMemberSessionStore] =
  createRequiredContext<MemberSessionStore>('MemberSessionContext');

export function useMemberSession(): MemberSessionState {
  const store = useMemberSessionStore();
  return useSyncExternalStore(store.addListener, store.getState);
}
