import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { EmptyState } from '@/components/common/EmptyState';
import { StackHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { listExternalCalendarsOptions } from '@/services/api/generated/@tanstack/react-query.gen';

import { AppointmentFeedSection } from './AppointmentFeedSection';
import { ExternalCalendarCard } from './ExternalCalendarCard';

export function CalendarsScreen(): ReactNode {
  const { t } = useTranslation('availability', { keyPrefix: 'calendars' });
  const query = usePagedQuery(listExternalCalendarsOptions());
  const addAction = { label: t('add'), onPress: () => router.push('/settings/calendars/new') };
  return (
    <Screen>
      <StackHeader
        title={t('title')}
        subtitle={t('subtitle')}
        actions={<IconButton {...addAction} icon="add" variant="primary" />}
      />
      <PagedList
        query={query}
        subject={t('subject')}
        header={
          <>
            <AppointmentFeedSection />
            <AppText variant="section" role="heading" className="px-0.5 pt-2">
              {t('listTitle')}
            </AppText>
          </>
        }
        empty={
          <EmptyState
            icon="sync-outline"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={addAction}
          />
        }
        renderItem={(calendar) => <ExternalCalendarCard key={calendar.id} calendar={calendar} />}
      />
    </Screen>
  );
}
