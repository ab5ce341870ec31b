import { useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { ContactCopy } from '@/services/offline/contactCopy';
import { EditLog } from '@/services/offline/editLog';
import { EditQueue } from '@/services/offline/editQueue';

import { createRequiredContext } from './createRequiredContext';
import { useStoragePrefix } from './WorkspaceContext';

interface OfflineServices {
  contactCopy: ContactCopy;
  editLog: EditLog;
  editQueue: EditQueue;
}

export const [OfflineContext, useOfflineServices] =
  createRequiredContext<OfflineServices>('OfflineContext');

export function OfflineProvider({ children }: PropsWithChildren): ReactNode {
  const queryClient = useQueryClient();
  const storagePrefix = useStoragePrefix();
  const [services] = useState<OfflineServices>(() => {
    const contactCopy = new ContactCopy(storagePrefix);
    const editLog = new EditLog(storagePrefix);
    return { contactCopy, editLog, editQueue: new EditQueue(queryClient, editLog, contactCopy) };
  });

  useEffect(() => {
    void services.contactCopy.restoreContacts();
    void services.editQueue.startSending();
    return () => services.editQueue.stopSending();
  }, [services]);

  return <OfflineContext value={services}>{children}</OfflineContext>;
}
