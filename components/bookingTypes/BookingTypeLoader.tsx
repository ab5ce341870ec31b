import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryContent';
import type { BookingTypeResponse } from '@/services/api/generated';
import { getBookingTypeOptions } from '@/services/api/generated/@tanstack/react-query.gen';

/** Loads the booking type that the route's `id` names. `children` renders the whole screen. */
export function BookingTypeLoader({
  children,
}: {
  children: (bookingType: BookingTypeResponse) => ReactNode;
}): ReactNode {
  const { t } = useTranslation('availability', { keyPrefix: 'detail' });
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(getBookingTypeOptions({ path: { booking_type_id: id } }));
  return (
    <QueryScreen query={query} title={t('title')} subject={t('subject')}>
      {children}
    </QueryScreen>
  );
}
