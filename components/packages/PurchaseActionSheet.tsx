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
  const { t } = useTranslation('payments', { keyPrefix: 'purchase' });
  const shareSheet = useDisclosure();
  const { contact, paymentId } = purchase;
  const updatePurchase = useMutation({
    ...updatePackagePurchaseMutation(),
    onSuccess: ({ id, revokedAt }) => {
      const undo = { label: t('undo'), onPress: () => setRevoked(id, false) };
      showToast(revokedAt ? { message: t('revoked'), action: undo } : { message: t('restored') });
    },
  });

  function setRevoked(purchaseId: string, isRevoked: boolean): void {
    updatePurchase.mutate({ path: { purchase_id: purchaseId }, body: { isRevoked } });
  }

  const actions: SheetAction[] = [
    { label: t('share'), icon: 'link-outline', tone: 'blue', onPress: shareSheet.onOpen },
  ];
  if (showsContact)
    actions.push({
      label: t('openContact'),
      icon: 'person-outline',
      tone: 'violet',
      onPress: () => router.push(`/contact/${contact.id}`),
    });
  if (paymentId)
    actions.push({
      label: t('openPayment'),
      icon: 'card-outline',
      tone: 'green',
      onPress: () => router.push(`/payment/${paymentId}`),
    });
  if (purchase.revokedAt)
    actions.push({
      label: t('restore'),
      icon: 'arrow-undo-outline',
      tone: 'sky',
      onPress: () => setRevoked(purchase.id, false),
    });
  if (purchase.remainingCount > 0)
    actions.push({
      label: t('revoke'),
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
        title={t('shareTitle')}
        message={t('shareMessage', { name: contact.displayName })}
        url={purchase.url}
      />
    </>
  );
}
