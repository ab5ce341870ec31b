import { router } from 'expo-router';
import { getFixedT } from 'i18next';
import type { ReactNode } from 'react';

import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { RefundSheet } from '@/components/payments/RefundSheet';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { PaymentResponse } from '@/services/api/generated';
import { formatDate } from '@/utils/dates';
import { joinDetails } from '@/utils/details';
import { type CurrencySettings, formatMinorAmount } from '@/utils/money';

import type { AppointmentProps } from './AppointmentLoader';

const t = getFixedT(null, 'appointments', 'payment');

export function AppointmentPaymentRow({ appointment }: AppointmentProps): ReactNode {
  const workspace = useWorkspace();
  const { payment, paymentState, status } = appointment;
  if (paymentState === 'package')
    return <Row title={t('package')} leading={<IconTile icon="albums-outline" tone="violet" />} />;
  if (!payment)
    return <Row title={t('free')} leading={<IconTile icon="gift-outline" tone="slate" />} />;
  if (payment.succeededAt)
    return <CapturedPaymentRow payment={payment} paidAt={payment.succeededAt} />;
  const isDeclined = status === 'pending_payment' && payment.status === 'failed';
  return (
    <Row
      title={t('unpaid', { amount: formatMinorAmount(payment.amountMinor, workspace) })}
      subtitle={isDeclined ? t('declined') : undefined}
      leading={<IconTile icon="card-outline" tone="amber" />}
    />
  );
}

interface CapturedPaymentRowProps {
  payment: PaymentResponse;
  paidAt: string;
}

function CapturedPaymentRow({ payment, paidAt }: CapturedPaymentRowProps): ReactNode {
  const workspace = useWorkspace();
  const refundSheet = useDisclosure();
  const isRefunded = payment.status === 'refunded';
  const canRefund = payment.refundableMinor > 0;
  const hasFailedRefund = canRefund && payment.refunds.at(-1)?.status === 'failed';
  const details = [
    t(payment.isPaidElsewhere ? 'elsewhere' : 'byCard', {
      date: formatDate(paidAt, workspace.timeZone),
    }),
    payment.couponCode && t('coupon', { code: payment.couponCode }),
    describeRefunds(payment, workspace),
  ];
  return (
    <>
      <Row
        title={t(isRefunded ? 'refunded' : 'paid', {
          amount: formatMinorAmount(payment.amountMinor, workspace),
        })}
        subtitle={joinDetails(details)}
        leading={<IconTile icon="card-outline" tone={isRefunded ? 'slate' : 'green'} />}
        onPress={() => router.push(`/payment/${payment.id}`)}
        badge={hasFailedRefund && <Badge label={t('refundFailed')} tone="red" />}
        action={
          canRefund &&
          !hasFailedRefund && (
            <Button
              label={t('refund')}
              variant="link"
              size="small"
              onPress={refundSheet.onOpen}
              className="-mr-3"
            />
          )
        }
      />
      <RefundSheet {...refundSheet} payment={payment} />
    </>
  );
}

function describeRefunds(payment: PaymentResponse, currency: CurrencySettings): string | null {
  if (payment.refunds.some((refund) => refund.status === 'pending')) return t('refundPending');
  if (payment.refundedMinor === 0 || payment.status === 'refunded') return null;
  return t('refunded', { amount: formatMinorAmount(payment.refundedMinor, currency) });
}
