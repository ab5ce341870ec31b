import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { ShareLinkSheet } from '@/components/common/ShareLinkSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import { getErrorMessage } from '@/services/api/errors';
import { getBookingPageOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';

export function ShareBookingPageButton(): ReactNode {
  const { t } = useTranslation('availability', { keyPrefix: 'share' });
  const query = useQuery(getBookingPageOptions());
  const sheet = useDisclosure();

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
        onPress={() => void openSheet()}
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
