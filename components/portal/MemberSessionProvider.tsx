import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { useAdapters } from '@/context/AdaptersContext';
import { MemberSessionContext } from '@/context/MemberSessionContext';
import { MemberSessionStore } from '@/services/api/memberSessionStore';

export function MemberSessionProvider({ children }: PropsWithChildren): ReactNode {
  const { apiUrl, memberTokenStore } = useAdapters();
  const [store] = useState(() => new MemberSessionStore(apiUrl, memberTokenStore));
  useEffect(() => {
    void store.restoreSession();
  }, [store]);
  return <MemberSessionContext value={store}>{children}</MemberSessionContext>;
}
