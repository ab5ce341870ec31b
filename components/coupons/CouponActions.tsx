import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { IconButton } from '@/components/common/IconButton';
import type { Disclosure } from '@/hooks/useDisclosure';
import type { CouponResponse } from '@/services/api/generated';
import { deleteCouponMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { copyText } from '@/services/clipboard';
import { closeScreen } from '@/services/navigation';
import { showToast } from '@/services/toast';

interface CouponActionsProps {
  coupon: CouponResponse;
  deleteSheet: Disclosure;
}

/** The header buttons of a saved coupon. */
export function CouponActions({ coupon, deleteSheet }: CouponActionsProps): ReactNode {
  const { t } = useTranslation('payments', { keyPrefix: 'couponForm' });
  const deleteCoupon = useMutation({
    ...deleteCouponMutation(),
    onSuccess: () => {
      deleteSheet.onClose();
      showToast({ message: t('deleted') });
      closeScreen();
    },
  });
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
        isLoading={deleteCoupon.isPending}
        onConfirm={() => deleteCoupon.mutate({ path: { coupon_id: coupon.id } })}
      />
    </>
  );
}
