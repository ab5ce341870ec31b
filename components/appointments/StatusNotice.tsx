import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useNoShow } from '@/hooks/useNoShow';
import { useNow } from '@/hooks/useNow';
import { formatDate } from '@/utils/dates';

import { formatHoldRemainder, getClientName } from './appointmentLabels';
import type { AppointmentProps } from './AppointmentLoader';

/** Explains a hold or a cancellation, and offers no-show while the session is in progress. */
export function StatusNotice({ appointment }: AppointmentProps): ReactNode {
  const { t } = useTranslation('appointments');
  const { timeZone } = useWorkspace();
  const now = useNow();
  const { id, status, startAt, holdExpiresAt, cancellationCause, cancelledAt } = appointment;
  const { setNoShow } = useNoShow(id);
  const name = getClientName(appointment);

  if (cancellationCause && cancelledAt) {
    const date = formatDate(cancelledAt, timeZone, now);
    return (
      <Notice
        tone="red"
        icon="close-circle-outline"
        message={t(`detail.cancelledBy.${cancellationCause}`, { name, date })}
      />
    );
  }
  if (holdExpiresAt)
    return (
      <Notice
        tone="amber"
        icon="hourglass-outline"
        title={formatHoldRemainder(holdExpiresAt, now)}
        message={t('hold.message', { name })}
      />
    );
  if (status === 'booked' && new Date(startAt) <= now)
    return (
      <Notice
        tone="blue"
        icon="time-outline"
        message={t('noShow.question', { name })}
        action={{ label: t('noShow.mark'), onPress: () => setNoShow(true) }}
      />
    );
  return null;
}
