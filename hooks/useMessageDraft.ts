import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';

import { useStoragePrefix } from '@/context/WorkspaceContext';
import type { MessageCreate } from '@/services/api/generated';
import { createId } from '@/utils/ids';

type MessageDraft = Required<MessageCreate>;

interface MessageDraftState {
  draft: MessageDraft;
  updateDraft: (changes: Partial<Omit<MessageDraft, 'id'>>) => void;
}

const EMPTY_DRAFT: MessageDraft = { id: '', subject: '', body: '' };

/** The unsent reply of a conversation, kept on the device. */
export function useMessageDraft(conversationId: string): MessageDraftState {
  const storageKey = `${useStoragePrefix()}messageDraft/${conversationId}`;
  const [draft, setDraft] = useState(EMPTY_DRAFT);

  useEffect(() => {
    void AsyncStorage.getItem(storageKey).then((stored) => {
      if (stored) setDraft((current) => (current === EMPTY_DRAFT ? JSON.parse(stored) : current));
    });
  }, [storageKey]);

  return {
    draft,
    updateDraft: (changes) => {
      // The id follows the text, so sending an unchanged draft again after a timeout sends it once.
      const updated = { ...draft, ...changes, id: createId() };
      setDraft(updated);
      if (updated.body || updated.subject)
        void AsyncStorage.setItem(storageKey, JSON.stringify(updated));
      else void AsyncStorage.removeItem(storageKey);
    },
  };
}
