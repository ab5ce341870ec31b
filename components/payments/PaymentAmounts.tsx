import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { PaymentResponse } from '@/services/api/generated';
import { formatMinorAmount } from '@/utils/money';

/** The price of a payment, what was taken off or returned, and what remains. */
export function PaymentAmounts({ payment }: { payment: PaymentResponse }): ReactNode {
  const { t } = useTranslation('payments', { keyPrefix: 'amounts' });
  const { amountMinor, discountMinor, refundedMinor, couponCode } = payment;
  return (
    <Section title={t('title')}>
      <Card className="gap-2.5 p-3.5">
        <AmountLine label={t('price')} amountMinor={amountMinor + discountMinor} />
        {couponCode ? (
          <AmountLine label={t('coupon', { code: couponCode })} amountMinor={-discountMinor} />
        ) : null}
        {refundedMinor > 0 && <AmountLine label={t('refunded')} amountMinor={-refundedMinor} />}
        <View className="h-px bg-border" />
        <AmountLine
          label={t(payment.succeededAt ? 'received' : 'unpaid')}
          amountMinor={amountMinor - refundedMinor}
          isTotal
        />
      </Card>
    </Section>
  );
}

interface AmountLineProps {
  label: string;
  amountMinor: number;
  isTotal?: boolean;
}

function AmountLine({ label, amountMinor, isTotal = false }: AmountLineProps): ReactNode {
  const workspace = useWorkspace();
  const variant = isTotal ? 'section' : 'body';
  return (
    <View accessible className="flex-row gap-3">
      <AppText variant={variant} color={isTotal ? 'primary' : 'secondary'} className="flex-1">
        {label}
      </AppText>
      <AppText variant={variant}>{formatMinorAmount(amountMinor, workspace)}</AppText>
    </View>
  );
}
