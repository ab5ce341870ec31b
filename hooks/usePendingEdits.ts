import { useMemo, useSyncExternalStore } from 'react';

import { useOfflineServices } from '@/context/OfflineContext';
import type { PendingNote } from '@/services/offline/contactEdits';
import type { LoggedEdit } from '@/services/offline/editLog';
import { createEditOverlay, type EditOverlay } from '@/services/offline/editOverlay';

export function useLoggedEdits(): LoggedEdit[] {
  const { entries } = useOfflineServices().editLog;
  return useSyncExternalStore(entries.addListener, entries.getValue);
}

export function useEditOverlay(): EditOverlay {
  const entries = useLoggedEdits();
  return useMemo(() => createEditOverlay(entries), [entries]);
}

/** Returns the notes of `contactId` that wait on this device, newest first. */
export function usePendingNotes(contactId: string): PendingNote[] {
  return useLoggedEdits()
    .flatMap(({ status, edit }) =>
      status === 'waiting' && edit.type === 'note' && edit.contact.id === contactId
        ? [edit.body]
        : [],
    )
    .reverse();
}
