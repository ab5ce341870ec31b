import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { PagedList } from '@/components/common/PagedList';
import { Row } from '@/components/common/Row';
import { ScreenFooter } from '@/components/common/Screen';
import { LabeledValue } from '@/components/detail/LabeledValue';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useCsvShare } from '@/hooks/useCsvShare';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import {
  exportFormEntries,
  type FormEntryResponse,
  type FormResponse,
} from '@/services/api/generated';
import { listFormEntriesOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { formatDate, formatTime } from '@/utils/dates';
import { joinDetails } from '@/utils/details';

export function FormEntryList({ form }: { form: FormResponse }): ReactNode {
  const { t } = useTranslation('forms', { keyPrefix: 'entries' });
  const path = { form_id: form.id };
  const query = usePagedQuery(listFormEntriesOptions({ path }));
  const share = useCsvShare(t('fileName', { name: form.name }), (options) =>
    exportFormEntries({ ...options, path }),
  );
  return (
    <>
      <PagedList
        query={query}
        subject={t('subject')}
        renderItem={(entry) => <EntryCard entry={entry} />}
        empty={
          <EmptyState
            icon="file-tray-outline"
            tone="sky"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={{
              label: t('openFunnels'),
              variant: 'tinted',
              onPress: () => router.push('/funnels'),
            }}
            secondaryAction={{
              label: t('openBookingTypes'),
              onPress: () => router.dismissTo('/calendar?view=types'),
            }}
          />
        }
      />
      {form.entryCount > 0 && (
        <ScreenFooter>
          <Button
            label={t('export')}
            icon="share-outline"
            variant="secondary"
            isLoading={share.isPending}
            onPress={share.mutate}
          />
        </ScreenFooter>
      )}
    </>
  );
}

function EntryCard({ entry }: { entry: FormEntryResponse }): ReactNode {
  const { t } = useTranslation('forms', { keyPrefix: 'entries' });
  const { timeZone } = useWorkspace();
  const { contact, createdAt, source, answers, utm } = entry;
  const submittedAt = `${formatDate(createdAt, timeZone)}, ${formatTime(createdAt, timeZone)}`;
  const campaign = joinDetails(Object.values(utm));
  return (
    <RowGroup>
      <Row
        title={contact.displayName}
        subtitle={source ? `${submittedAt}\n${source}` : submittedAt}
        leading={<Avatar name={contact.displayName} />}
        onPress={() => router.push(`/contact/${contact.id}`)}
      />
      {answers.map((answer, index) => (
        <LabeledValue key={index} {...answer} />
      ))}
      {campaign !== '' && <LabeledValue label={t('campaign')} value={campaign} />}
    </RowGroup>
  );
}
