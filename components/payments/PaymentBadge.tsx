import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import type { PaymentResponse } from '@/services/api/generated';

import { getPaymentState, PAYMENT_STATE_TONES } from './paymentState';

export function PaymentBadge({ payment }: { payment: PaymentResponse }): ReactNode {
  const { t } = useTranslation('payments');
  const state = getPaymentState(payment);
  return <Badge label={t(`states.${state}`)} tone={PAYMENT_STATE_TONES[state]} />;
}
