import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ArchiveFilter } from '@/components/common/ArchiveFilter';
import { EmptyState } from '@/components/common/EmptyState';
import { PagedList } from '@/components/common/PagedList';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { listBookingTypesOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { flattenPages } from '@/services/api/paging';

import { BookingTypeCard } from './BookingTypeCard';
import { NoBookingTypes } from './NoBookingTypes';
import { PaymentAccountNotice } from './PaymentAccountNotice';

export function BookingTypeList(): ReactNode {
  const { t } = useTranslation('availability', { keyPrefix: 'list' });
  const [isArchived, setIsArchived] = useState(false);
  const query = usePagedQuery(listBookingTypesOptions({ query: { archived: isArchived } }));
  const hasPricedType = flattenPages(query.data).some(({ priceMinor }) => priceMinor > 0);
  return (
    <>
      <ArchiveFilter isArchived={isArchived} onChange={setIsArchived} />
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
