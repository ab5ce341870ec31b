import { useSyncExternalStore } from 'react';

import { usePageDraftStore } from '@/hooks/usePageDrafts';
import { useLoggedEdits } from '@/hooks/usePendingEdits';
import type { LoggedEdit } from '@/services/offline/editLog';
import type { PageDraft } from '@/services/offline/pageDraftStore';
import { listReviewEntries } from '@/services/offline/rejectedCreates';

export type ListedPageDraft = PageDraft & { pageId: string };

interface SyncState {
  reviewEntries: LoggedEdit[];
  waitingEntries: LoggedEdit[];
  reviewDrafts: ListedPageDraft[];
  waitingDrafts: ListedPageDraft[];
}

/** Returns the contact edits and page drafts that exist only on this device. */
export function useSyncState(): SyncState {
  const entries = useLoggedEdits();
  const { drafts } = usePageDraftStore();
  const draftsByPageId = useSyncExternalStore(drafts.addListener, drafts.getValue);
  const listedDrafts = [...draftsByPageId].map(([pageId, draft]) => ({ ...draft, pageId }));
  return {
    reviewEntries: listReviewEntries(entries),
    waitingEntries: entries.filter(({ status }) => status === 'waiting'),
    reviewDrafts: listedDrafts.filter(({ status }) => status === 'conflict'),
    waitingDrafts: listedDrafts.filter(({ status }) => status !== 'conflict'),
  };
}
