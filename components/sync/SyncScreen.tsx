import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Card, RowGroup } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { StackHeader } from '@/components/common/Header';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { Screen, ScreenScroll } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { useCopiedContacts } from '@/hooks/useContactCopy';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { LoggedEdit } from '@/services/offline/editLog';

import { ConflictCard } from './ConflictCard';
import { PageDraftRow } from './PageDraftRow';
import { RejectedCreateCard } from './RejectedCreateCard';
import { RejectedEditCard } from './RejectedEditCard';
import { useEditDescriptions } from './useEditDescriptions';
import { useSyncState } from './useSyncState';

export function SyncScreen(): ReactNode {
  const { t } = useTranslation('sync');
  const isOnline = useIsOnline();
  const { reviewEntries, waitingEntries, reviewDrafts, waitingDrafts } = useSyncState();
  const copiedCount = useCopiedContacts()?.length ?? 0;
  const { describeEdit } = useEditDescriptions();
  const reviewCount = reviewEntries.length + reviewDrafts.length;
  const waitingCount = waitingEntries.length + waitingDrafts.length;

  return (
    <Screen>
      <StackHeader title={t('title')} subtitle={t(isOnline ? 'online' : 'offline')} />
      <ScreenScroll>
        {reviewCount > 0 && (
          <Section title={t('needsReview')}>
            {reviewEntries.map((entry) => (
              <FailedEntry key={entry.sequenceNumber} entry={entry} />
            ))}
            {reviewDrafts.map((draft) => (
              <Card key={draft.pageId}>
                <PageDraftRow draft={draft} />
              </Card>
            ))}
          </Section>
        )}
        {waitingCount > 0 && (
          <Section title={t('waiting')}>
            <RowGroup>
              {waitingEntries.map(({ sequenceNumber, edit }) => (
                <Row
                  key={sequenceNumber}
                  title={edit.contact.displayName}
                  subtitle={describeEdit(edit)}
                  leading={<Avatar name={edit.contact.displayName} />}
                  trailing={<Icon name="time-outline" color="amber" />}
                  onPress={() => router.push(`/contact/${edit.contact.id}`)}
                />
              ))}
              {waitingDrafts.map((draft) => (
                <PageDraftRow key={draft.pageId} draft={draft} />
              ))}
            </RowGroup>
          </Section>
        )}
        {reviewCount + waitingCount === 0 && (
          <EmptyState
            icon="cloud-done-outline"
            tone="green"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          />
        )}
        <AppText variant="caption" className="pt-2 text-center">
          {t('copied', { count: copiedCount })}
        </AppText>
      </ScreenScroll>
    </Screen>
  );
}

function FailedEntry({ entry }: { entry: LoggedEdit }): ReactNode {
  if (entry.status === 'rejected' && entry.edit.type === 'create')
    return <RejectedCreateCard entry={entry} errorCode={entry.errorCode} />;
  if (entry.status === 'rejected')
    return <RejectedEditCard entries={[entry]} edit={entry.edit} errorCode={entry.errorCode} />;
  return (
    entry.status === 'conflict' &&
    entry.edit.type === 'update' && (
      <ConflictCard entry={entry} changes={entry.edit.body} serverContact={entry.serverContact} />
    )
  );
}
