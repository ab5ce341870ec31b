import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { useWorkspace } from '@/context/WorkspaceContext';

/** For a priced booking type. It renders nothing once a payment account is connected. */
export function PaymentAccountNotice(): ReactNode {
  const { t } = useTranslation('availability', { keyPrefix: 'paymentNotice' });
  if (useWorkspace().paymentAccountId !== null) return null;
  return (
    <Notice
      tone="amber"
      icon="card-outline"
      message={t('message')}
      action={{ label: t('action'), onPress: () => router.push('/settings/payments') }}
    />
  );
}
