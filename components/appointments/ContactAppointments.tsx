import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddButton } from '@/components/common/AddButton';
import { RowGroup } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { Section } from '@/components/common/Section';
import { ShowMoreButton } from '@/components/common/ShowMoreButton';
import { Skeleton, SkeletonRows } from '@/components/common/Skeleton';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { AppointmentSummary } from '@/services/api/generated';
import { listAppointmentsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { flattenPages } from '@/services/api/paging';
import type { PagedQuery } from '@/services/api/queryState';

import { AppointmentRow } from './AppointmentRow';

/** The content of a contact's Bookings tab. The parent scrolls. */
export function ContactAppointments({ contactId }: { contactId: string }): ReactNode {
  const { t } = useTranslation('appointments', { keyPrefix: 'list' });
  const upcoming = usePagedQuery(
    listAppointmentsOptions({ query: { contactId, period: 'upcoming' } }),
  );
  const past = usePagedQuery(listAppointmentsOptions({ query: { contactId, period: 'past' } }));
  const queries = [upcoming, past];
  const bookAction = {
    label: t('book'),
    onPress: () => router.push({ pathname: '/appointment/new', params: { contactId } }),
  };

  const unloaded = queries.find((query) => !query.data);
  if (unloaded?.error)
    return (
      <ErrorState
        error={unloaded.error}
        subject={t('subject')}
        onRetry={() => queries.forEach((query) => query.refetch())}
      />
    );
  if (unloaded)
    return (
      <Skeleton>
        <SkeletonRows rowCount={3} />
      </Skeleton>
    );
  if (queries.every((query) => flattenPages(query.data).length === 0))
    return (
      <EmptyState
        icon="calendar-outline"
        tone="violet"
        title={t('emptyTitle')}
        message={t('emptyMessage')}
        action={{ ...bookAction, icon: 'add' }}
      />
    );
  return (
    <View className="gap-2">
      <AppointmentGroup title={t('upcoming')} query={upcoming} />
      <AddButton {...bookAction} />
      <AppointmentGroup title={t('past')} query={past} />
    </View>
  );
}

interface AppointmentGroupProps {
  title: string;
  query: PagedQuery<AppointmentSummary>;
}

function AppointmentGroup({ title, query }: AppointmentGroupProps): ReactNode {
  const appointments = flattenPages(query.data);
  if (appointments.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {appointments.map((appointment) => (
          <AppointmentRow key={appointment.id} appointment={appointment} />
        ))}
      </RowGroup>
      <ShowMoreButton query={query} />
    </Section>
  );
}
