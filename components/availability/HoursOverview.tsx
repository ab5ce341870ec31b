import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingTypeTile } from '@/components/bookingTypes/BookingTypeTile';
import { NoBookingTypes } from '@/components/bookingTypes/NoBookingTypes';
import { RowGroup } from '@/components/common/Card';
import { ListHeading } from '@/components/common/ListHeading';
import { PagedList } from '@/components/common/PagedList';
import { Row } from '@/components/common/Row';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { listBookingTypesOptions } from '@/services/api/generated/@tanstack/react-query.gen';

import { BlockedTimeSummary } from './BlockedTimeSummary';
import { WeeklyHoursSummary } from './WeeklyHoursSummary';

export function HoursOverview(): ReactNode {
  const { t } = useTranslation('availability', { keyPrefix: 'hours' });
  const query = usePagedQuery(listBookingTypesOptions());
  return (
    <PagedList
      query={query}
      subject={t('subject')}
      header={
        <>
          <BlockedTimeSummary />
          <ListHeading title={t('title')} />
        </>
      }
      empty={<NoBookingTypes />}
      renderItem={(bookingType) => (
        <RowGroup>
          <Row
            title={bookingType.name}
            leading={<BookingTypeTile bookingType={bookingType} size={32} />}
            onPress={() => router.push(`/booking-type/${bookingType.id}/hours`)}
          />
          <WeeklyHoursSummary hours={bookingType.weeklyHours} />
        </RowGroup>
      )}
    />
  );
}
