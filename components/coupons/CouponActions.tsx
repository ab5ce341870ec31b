import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { IconButton } from '@/components/common/IconButton';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { CouponResponse } from '@/services/api/generated';
import { copyText } from '@/services/clipboard';

interface CouponActionsProps {
  coupon: CouponResponse;
  isDeleting: boolean;
  onDelete: () => void;
}

/** The header buttons of a saved coupon. */
export function CouponActions({ coupon, isDeleting, onDelete }: CouponActionsProps): ReactNode {
  const { t } = useTranslation('payments', { keyPrefix: 'couponForm' });
  const deleteSheet = useDisclosure();
  return (
    <>
      <IconButton
        icon="copy-outline"
        label={t('copy')}
        variant="outlined"
        onPress={() => void copyText(coupon.code)}
      />
      <IconButton
        icon="trash-outline"
        label={t('delete')}
        variant="outlined"
        onPress={deleteSheet.onOpen}
      />
      <ConfirmSheet
        {...deleteSheet}
        icon="trash-outline"
        title={t('deleteTitle', { code: coupon.code })}
        message={t('deleteMessage')}
        confirmLabel={t('confirmDelete')}
        isLoading={isDeleting}
        onConfirm={onDelete}
      />
    </>
  );
}
