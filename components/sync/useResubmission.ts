import { useMutation } from '@tanstack/react-query';

import { useOfflineServices } from '@/context/OfflineContext';
import type { ContactEdit } from '@/services/offline/contactEdits';
import type { LoggedEdit } from '@/services/offline/editLog';

interface Resubmission {
  /** Queues `edit` in place of the entry. The entry stays if the server refuses again. */
  resubmitEdit: (edit: ContactEdit) => void;
  isResubmitting: boolean;
  discardEntry: () => void;
}

export function useResubmission(entry: LoggedEdit): Resubmission {
  const { editLog, editQueue } = useOfflineServices();
  const mutation = useMutation({
    mutationFn: (edit: ContactEdit) => editQueue.submitEdit(edit),
    onSuccess: () => editLog.removeEntry(entry),
  });
  return {
    resubmitEdit: mutation.mutate,
    isResubmitting: mutation.isPending,
    discardEntry: () => void editLog.removeEntry(entry),
  };
}
