import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/common/ActionSheet';
import { ShareLinkSheet } from '@/components/common/ShareLinkSheet';
import type { SheetControl } from '@/components/common/Sheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { PackagePurchaseResponse } from '@/services/api/generated';
import { updatePackagePurchaseMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';

interface PurchaseActionSheetProps extends SheetControl {
  purchase: PackagePurchaseResponse;
  showsContact: boolean;
}

export function PurchaseActionSheet({
  isOpen,
  onClose,
  purchase,
  showsContact,
}: PurchaseActionSheetProps): ReactNode {
  const { t } = useTranslation(['payments', 'common']);
  const shareSheet = useDisclosure();
  const { contact, paymentId } = purchase;
  const updatePurchase = useMutation({
    ...updatePackagePurchaseMutation(),
    onSuccess: ({ id, revokedAt }) => {
      const undo = { label: t('common:actions.undo'), onPress: () => setRevoked(id, false) };
      showToast(
        revokedAt
          ? { message: t('purchase.revoked'), action: undo }
          : { message: t('purchase.restored') },
      );
    },
  });

  function setRevoked(purchaseId: string, isRevoked: boolean): void {
    updatePurchase.mutate({ path: { purchase_id: purchaseId }, body: { isRevoked } });
  }

  const actions: SheetAction[] = [
    { label: t('purchase.share'), icon: 'link-outline', tone: 'blue', onPress: shareSheet.onOpen },
  ];
  if (!showsContact && purchase.remainingCount > 0)
    actions.push({
      label: t('purchase.book'),
      icon: 'calendar-outline',
      tone: 'violet',
      onPress: () =>
        router.push({
          pathname: '/appointment/new',
          params: { contactId: contact.id, bookingTypeId: purchase.bookingTypeId },
        }),
    });
  if (showsContact)
    actions.push({
      label: t('purchase.openContact'),
      icon: 'person-outline',
      tone: 'sky',
      onPress: () => router.push(`/contact/${contact.id}`),
    });
  if (paymentId)
    actions.push({
      label: t('purchase.openPayment'),
      icon: 'card-outline',
      tone: 'green',
      onPress: () => router.push(`/payment/${paymentId}`),
    });
  if (purchase.revokedAt)
    actions.push({
      label: t('purchase.restore'),
      icon: 'arrow-undo-outline',
      tone: 'sky',
      onPress: () => setRevoked(purchase.id, false),
    });
  if (purchase.remainingCount > 0)
    actions.push({
      label: t('purchase.revoke'),
      icon: 'close-circle-outline',
      tone: 'red',
      onPress: () => setRevoked(purchase.id, true),
    });

  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        onClose={onClose}
        title={showsContact ? contact.displayName : purchase.name}
        actions={actions}
      />
      <ShareLinkSheet
        {...shareSheet}
        title={t('purchase.shareTitle')}
        message={t('purchase.shareMessage', { name: contact.displayName })}
        url={purchase.url}
      />
    </>
  );
}
