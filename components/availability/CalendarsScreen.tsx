import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '@/components/common/AddButton';
import { CalloutCard } from '@/components/common/CalloutCard';
import { StackHeader } from '@/components/common/Header';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen, ScreenScroll } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { ShowMoreButton } from '@/components/common/ShowMoreButton';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { listExternalCalendarsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { flattenPages } from '@/services/api/paging';

import { AppointmentFeedSection } from './AppointmentFeedSection';
import { ExternalCalendarCard } from './ExternalCalendarCard';

export function CalendarsScreen(): ReactNode {
  const { t } = useTranslation('availability', { keyPrefix: 'calendars' });
  const query = usePagedQuery(listExternalCalendarsOptions());
  const addAction = { label: t('add'), onPress: () => router.push('/settings/calendars/new') };
  const calendars = flattenPages(query.data);
  return (
    <Screen>
      <StackHeader title={t('title')} subtitle={t('subtitle')} />
      <QueryContent query={query} subject={t('subject')}>
        {() => (
          <ScreenScroll>
            {calendars.length === 0 ? (
              <CalloutCard
                icon="sync-outline"
                tone="blue"
                title={t('emptyTitle')}
                message={t('emptyMessage')}
                action={addAction}
              />
            ) : (
              <Section title={t('listTitle')}>
                {calendars.map((calendar) => (
                  <ExternalCalendarCard key={calendar.id} calendar={calendar} />
                ))}
                <ShowMoreButton query={query} />
                <AddButton {...addAction} />
              </Section>
            )}
            <AppointmentFeedSection />
          </ScreenScroll>
        )}
      </QueryContent>
    </Screen>
  );
}
