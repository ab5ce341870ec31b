import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import type { AppointmentStatus } from '@/services/api/generated';
import type { Tone } from '@/utils/theme';

const TONE_BY_STATUS: Record<AppointmentStatus, Tone> = {
  pending_payment: 'amber',
  booked: 'green',
  completed: 'violet',
  cancelled: 'slate',
  no_show: 'red',
};

export function AppointmentStatusBadge({ status }: { status: AppointmentStatus }): ReactNode {
  const { t } = useTranslation('appointments');
  const label = status === 'pending_payment' ? t('paymentState.unpaid') : t(`status.${status}`);
  return <Badge label={label} tone={TONE_BY_STATUS[status]} />;
}
