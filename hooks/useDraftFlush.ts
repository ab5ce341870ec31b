import { onlineManager } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/services/toast';

import { usePageDraftStore } from './usePageDrafts';

/** Returns a function that sends the drafts of `pageIds`. It explains a failure and resolves to false. */
export function useDraftFlush(pageIds: string[]): () => Promise<boolean> {
  const { t } = useTranslation(['funnels', 'common']);
  const store = usePageDraftStore();
  return async () => {
    if (!onlineManager.isOnline()) {
      showToast({ message: t('common:errors.network'), isError: true });
      return false;
    }
    await store.syncDrafts();
    const isSynced = pageIds.every((pageId) => !store.drafts.getValue().has(pageId));
    if (!isSynced) showToast({ message: t('drafts.notSynced'), isError: true });
    return isSynced;
  };
}
