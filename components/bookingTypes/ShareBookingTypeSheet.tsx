import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ShareLinkSheet } from '@/components/common/ShareLinkSheet';
import type { SheetControl } from '@/components/common/Sheet';
import type { BookingTypeResponse } from '@/services/api/generated';

export function ShareBookingTypeSheet({
  bookingType,
  ...sheet
}: SheetControl & { bookingType: BookingTypeResponse }): ReactNode {
  const { t } = useTranslation('availability', { keyPrefix: 'share' });
  return (
    <ShareLinkSheet
      {...sheet}
      title={t('typeTitle', { name: bookingType.name })}
      message={t('typeMessage')}
      url={bookingType.bookingUrl}
    />
  );
}
