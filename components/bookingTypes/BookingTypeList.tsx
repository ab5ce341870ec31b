import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { FilterChips } from '@/components/common/FilterChips';
import { PagedList } from '@/components/common/PagedList';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { listBookingTypesOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { flattenPages } from '@/services/api/paging';

import { BookingTypeCard } from './BookingTypeCard';
import { NoBookingTypes } from './NoBookingTypes';
import { PaymentAccountNotice } from './PaymentAccountNotice';

const FILTERS = ['active', 'archived'] as const;

export function BookingTypeList(): ReactNode {
  const { t } = useTranslation('availability', { keyPrefix: 'list' });
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('active');
  const isArchived = filter === 'archived';
  const query = usePagedQuery(listBookingTypesOptions({ query: { archived: isArchived } }));
  const hasPricedType = flattenPages(query.data).some(({ priceMinor }) => priceMinor > 0);
  return (
    <>
      <FilterChips
        values={FILTERS}
        value={filter}
        onChange={setFilter}
        getLabel={(name) => t(name)}
      />
      <PagedList
        query={query}
        subject={t('subject')}
        header={hasPricedType && !isArchived ? <PaymentAccountNotice /> : undefined}
        empty={
          isArchived ? (
            <EmptyState
              icon="archive-outline"
              tone="slate"
              title={t('noArchivedTitle')}
              message={t('noArchivedMessage')}
            />
          ) : (
            <NoBookingTypes />
          )
        }
        renderItem={(bookingType) => <BookingTypeCard bookingType={bookingType} />}
      />
    </>
  );
}
