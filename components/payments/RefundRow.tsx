import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { PaymentResponse, RefundResponse } from '@/services/api/generated';
import { retryRefundMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';
import { formatDate } from '@/utils/dates';
import { formatMinorAmount } from '@/utils/money';

import { canRetryRefund } from './paymentState';

const STATUS_TILES = {
  pending: { icon: 'hourglass-outline', tone: 'amber' },
  succeeded: { icon: 'arrow-undo-outline', tone: 'sky' },
  failed: { icon: 'alert-circle-outline', tone: 'red' },
} as const;

interface RefundRowProps {
  payment: PaymentResponse;
  refund: RefundResponse;
}

export function RefundRow({ payment, refund }: RefundRowProps): ReactNode {
  const { t } = useTranslation('payments', { keyPrefix: 'refund' });
  const workspace = useWorkspace();
  const retry = useMutation({
    ...retryRefundMutation(),
    onSuccess: () => showToast({ message: t('started') }),
  });
  const date = formatDate(refund.succeededAt ?? refund.createdAt, workspace.timeZone);
  return (
    <Row
      title={formatMinorAmount(refund.amountMinor, workspace)}
      subtitle={t(`statuses.${refund.status}`, { date })}
      leading={<IconTile {...STATUS_TILES[refund.status]} />}
      action={
        canRetryRefund(payment, refund) && (
          <Button
            label={t('retry')}
            variant="tinted"
            size="small"
            isLoading={retry.isPending}
            onPress={() => retry.mutate({ path: { refund_id: refund.id } })}
          />
        )
      }
    />
  );
}
