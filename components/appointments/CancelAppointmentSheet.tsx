import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/Card';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import type { SheetControl } from '@/components/common/Sheet';
import { SwitchRow } from '@/components/form/SwitchRow';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { FieldBinding } from '@/hooks/useForm';
import type { AppointmentCancellation } from '@/services/api/generated';
import { cancelAppointmentMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';
import { formatDateTime } from '@/utils/dates';
import { formatMinorAmount } from '@/utils/money';

import { getClientName } from './appointmentLabels';
import type { AppointmentProps } from './AppointmentLoader';

/** Cancels a booked appointment, or releases an unpaid hold. */
export function CancelAppointmentSheet({
  appointment,
  isOpen,
  onClose,
}: AppointmentProps & SheetControl): ReactNode {
  const { t } = useTranslation('appointments');
  const { timeZone } = useWorkspace();
  const [options, setOptions] = useState({ refund: true, notifyClient: true });
  const action = appointment.paymentState === 'unpaid' ? 'release' : 'cancel';
  const cancellation = useMutation({
    ...cancelAppointmentMutation(),
    onSuccess: () => {
      onClose();
      showToast({ message: t(`${action}.done`) });
    },
  });
  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      icon="calendar-clear-outline"
      title={t(`${action}.title`)}
      message={t(`${action}.message`, {
        name: getClientName(appointment),
        time: formatDateTime(appointment.startAt, timeZone),
      })}
      cancelLabel={t(`${action}.keep`)}
      confirmLabel={t(`${action}.confirm`)}
      isLoading={cancellation.isPending}
      onConfirm={() =>
        cancellation.mutate({ path: { appointment_id: appointment.id }, body: options })
      }
    >
      {action === 'cancel' && (
        <CancellationOptions appointment={appointment} value={options} onChange={setOptions} />
      )}
    </ConfirmSheet>
  );
}

function CancellationOptions({
  appointment,
  value,
  onChange,
}: AppointmentProps & FieldBinding<Required<AppointmentCancellation>>): ReactNode {
  const { t } = useTranslation('appointments', { keyPrefix: 'cancel' });
  const workspace = useWorkspace();
  const { payment, paymentState, contact } = appointment;
  const canRefund = payment !== null && payment.refundableMinor > 0;
  const hasCredit = paymentState === 'package';
  const refundSwitch = {
    value: value.refund,
    onChange: (refund: boolean) => onChange({ ...value, refund }),
  };
  if (!canRefund && !hasCredit && !contact.email) return null;
  return (
    <RowGroup>
      {canRefund && (
        <SwitchRow
          {...refundSwitch}
          label={t('refund', { amount: formatMinorAmount(payment.refundableMinor, workspace) })}
          subtitle={t(payment.isPaidElsewhere ? 'refundElsewhere' : 'refundCard')}
        />
      )}
      {hasCredit && <SwitchRow {...refundSwitch} label={t('returnCredit')} />}
      {contact.email !== null && (
        <SwitchRow
          label={t('notify', { name: getClientName(appointment) })}
          subtitle={t('notifySubtitle')}
          value={value.notifyClient}
          onChange={(notifyClient) => onChange({ ...value, notifyClient })}
        />
      )}
    </RowGroup>
  );
}
