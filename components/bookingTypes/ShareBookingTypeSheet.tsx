import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ShareLinkSheet } from '@/components/common/ShareLinkSheet';
import type { SheetControl } from '@/components/common/Sheet';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { BookingTypeResponse } from '@/services/api/generated';

export function ShareBookingTypeSheet({
  bookingType,
  ...sheet
}: SheetControl & { bookingType: BookingTypeResponse }): ReactNode {
  const { t } = useTranslation('availability', { keyPrefix: 'share' });
  const needsPaymentAccount =
    useWorkspace().paymentAccountId === null && bookingType.priceMinor > 0;
  return (
    <ShareLinkSheet
      {...sheet}
      title={t('typeTitle', { name: bookingType.name })}
      message={t(needsPaymentAccount ? 'needsPaymentAccount' : 'typeMessage')}
      url={bookingType.bookingUrl}
    />
  );
}
