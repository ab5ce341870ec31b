import { useMutation } from '@tanstack/react-query';

import { useOfflineServices } from '@/context/OfflineContext';
import type { ContactEdit } from '@/services/offline/contactEdits';
import type { LoggedEdit } from '@/services/offline/editLog';

interface Resubmission {
  /** Queues `edits` in place of the entries. The entries stay if the server refuses again. */
  resubmitEdits: (edits: ContactEdit[]) => void;
  isResubmitting: boolean;
  discardEntries: () => void;
}

export function useResubmission(entries: LoggedEdit[]): Resubmission {
  const { editLog, editQueue } = useOfflineServices();

  async function removeEntries(): Promise<void> {
    await Promise.all(entries.map((entry) => editLog.removeEntry(entry)));
  }

  const mutation = useMutation({
    mutationFn: async (edits: ContactEdit[]) => {
      for (const edit of edits) await editQueue.submitEdit(edit);
      await removeEntries();
    },
  });
  return {
    resubmitEdits: mutation.mutate,
    isResubmitting: mutation.isPending,
    discardEntries: () => void removeEntries(),
  };
}
