import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipBar, ToggleChip } from '@/components/common/Chip';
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
  const [showsArchived, setShowsArchived] = useState(false);
  const query = usePagedQuery(listBookingTypesOptions({ query: { archived: showsArchived } }));
  const hasPricedType = flattenPages(query.data).some(({ priceMinor }) => priceMinor > 0);
  return (
    <>
      <ChipBar>
        <ToggleChip
          label={t('active')}
          isSelected={!showsArchived}
          onPress={() => setShowsArchived(false)}
        />
        <ToggleChip
          label={t('archived')}
          isSelected={showsArchived}
          onPress={() => setShowsArchived(true)}
        />
      </ChipBar>
      <PagedList
        query={query}
        subject={t('subject')}
        header={hasPricedType && !showsArchived ? <PaymentAccountNotice /> : undefined}
        empty={
          showsArchived ? (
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
