import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { IconButton } from '@/components/common/IconButton';
import { ShareLinkSheet } from '@/components/common/ShareLinkSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { getErrorMessage } from '@/services/api/errors';
import {
  getBookingPageOptions,
  listBookingTypesOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';

export function ShareBookingPageButton(): ReactNode {
  const { t } = useTranslation('availability', { keyPrefix: 'share' });
  const query = useQuery(getBookingPageOptions());
  const bookingTypes = usePagedQuery(listBookingTypesOptions());
  const isPageEmpty = bookingTypes.data?.pages[0]?.items.length === 0;
  const sheet = useDisclosure();
  const emptyPageSheet = useDisclosure();

  async function openSheet(): Promise<void> {
    const { data, error } = query.data ? query : await query.refetch();
    if (data) sheet.onOpen();
    else showToast({ message: getErrorMessage(error), isError: true });
  }

  return (
    <>
      <IconButton
        icon="link-outline"
        label={t('pageTitle')}
        variant="outlined"
        onPress={isPageEmpty ? emptyPageSheet.onOpen : () => void openSheet()}
      />
      <ConfirmSheet
        {...emptyPageSheet}
        icon="calendar-outline"
        tone="violet"
        title={t('emptyPageTitle')}
        message={t('emptyPageMessage')}
        confirmLabel={t('emptyPageAction')}
        onConfirm={() => {
          emptyPageSheet.onClose();
          router.push('/booking-type/new');
        }}
      />
      {query.data && (
        <ShareLinkSheet
          {...sheet}
          title={t('pageTitle')}
          message={t('pageMessage')}
          url={query.data.url}
        />
      )}
    </>
  );
}
