import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import { OfflineProvider } from '@/context/OfflineContext';
import { useSession } from '@/context/SessionContext';
import { StoragePrefixContext } from '@/context/WorkspaceContext';
import { createQueryClient } from '@/services/api/queryClient';
import { getWorkspaceStoragePrefix } from '@/services/api/sessionStore';
import { createQueryPersister } from '@/services/offline/queryPersister';

import { AppStack } from './AppStack';
import { WorkspaceGate } from './WorkspaceGate';
import { WorkspaceServices } from './WorkspaceServices';

export function WorkspaceLayout(): ReactNode {
  const { tokens, workspaceId } = useSession();
  if (!tokens || !workspaceId) return null;
  const storagePrefix = getWorkspaceStoragePrefix(tokens.userId, workspaceId);
  return <WorkspaceScope key={storagePrefix} storagePrefix={storagePrefix} />;
}

/** Holds the cache of one user in one workspace, so that no other's data can show. */
function WorkspaceScope({ storagePrefix }: { storagePrefix: string }): ReactNode {
  const [persister] = useState(() => createQueryPersister(storagePrefix));
  const [queryClient] = useState(() => createQueryClient(persister.persisterFn));

  useEffect(() => {
    void persister.persisterGc();
  }, [persister]);

  return (
    <QueryClientProvider client={queryClient}>
      <StoragePrefixContext value={storagePrefix}>
        <WorkspaceGate>
          <OfflineProvider>
            <BottomSheetModalProvider>
              <AppStack />
              <WorkspaceServices />
            </BottomSheetModalProvider>
          </OfflineProvider>
        </WorkspaceGate>
      </StoragePrefixContext>
    </QueryClientProvider>
  );
}
