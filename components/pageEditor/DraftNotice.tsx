import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ButtonRow } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { RetryNotice } from '@/components/common/RetryNotice';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePageDraft, usePageDraftStore } from '@/hooks/usePageDrafts';

/** Shown while the page's draft has lost a conflict or cannot be sent. */
export function DraftNotice({ pageId }: { pageId: string }): ReactNode {
  const { t } = useTranslation('funnels');
  const store = usePageDraftStore();
  const draft = usePageDraft(pageId);
  const isOnline = useIsOnline();

  if (draft?.status === 'failed' && isOnline)
    return (
      <View className="border-b border-border bg-card px-4 py-2">
        <RetryNotice message={t('drafts.failed')} onRetry={() => void store.syncDrafts()} />
      </View>
    );
  if (draft?.status !== 'conflict') return null;
  return (
    <View className="gap-2 border-b border-border bg-card px-4 py-3">
      <Notice
        tone="amber"
        icon="git-compare-outline"
        title={t('drafts.conflictTitle')}
        message={t('drafts.conflictMessage')}
      />
      <ButtonRow>
        <Button
          label={t('drafts.useMine')}
          variant="secondary"
          size="small"
          onPress={() => void store.saveDraft(pageId, draft.content)}
        />
        <Button
          label={t('drafts.keepNewer')}
          size="small"
          onPress={() => void store.discardDraft(pageId)}
        />
      </ButtonRow>
    </View>
  );
}
