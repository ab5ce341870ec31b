import { useMemo } from 'react';

import { useOfflineServices } from '@/context/OfflineContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { getErrorMessage } from '@/services/api/errors';
import type {
  ContactCreate,
  ContactResponse,
  ContactTagsUpdate,
  ContactUpdate,
} from '@/services/api/generated';
import { buildUpdateEdit, type ContactEdit } from '@/services/offline/contactEdits';
import { buildLocalContact } from '@/services/offline/localContacts';
import { showToast } from '@/services/toast';
import { createId } from '@/utils/ids';

export type ContactChanges = Omit<ContactUpdate, 'updatedAt'>;

/** Each call resolves once the edit is saved on the server or the device, and rejects if it is refused at once. */
interface ContactEdits {
  createContact: (body: ContactCreate & { id: string }) => Promise<void>;
  updateContact: (contact: ContactResponse, changes: ContactChanges) => Promise<void>;
  changeTags: (contact: ContactResponse, body: ContactTagsUpdate) => Promise<void>;
  addNote: (contact: ContactResponse, text: string) => Promise<void>;
}

export function useContactEdits(): ContactEdits {
  const { editQueue } = useOfflineServices();
  const workspaceId = useWorkspace().id;

  return useMemo(() => {
    function submitEdit(edit: ContactEdit): Promise<void> {
      const submission = editQueue.submitEdit(edit);
      submission.catch((error: unknown) =>
        showToast({ message: getErrorMessage(error), isError: true }),
      );
      return submission;
    }

    return {
      createContact: (body) => {
        const now = new Date().toISOString();
        return submitEdit({
          type: 'create',
          contact: buildLocalContact(workspaceId, body, now),
          body: { ...body, updatedAt: now },
        });
      },
      updateContact: (contact, changes) => submitEdit(buildUpdateEdit(contact, changes)),
      changeTags: (contact, body) => submitEdit({ type: 'tags', contact, body }),
      addNote: (contact, text) =>
        submitEdit({
          type: 'note',
          contact,
          body: { id: createId(), body: text, createdAt: new Date().toISOString() },
        }),
    };
  }, [editQueue, workspaceId]);
}
