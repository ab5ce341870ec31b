import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { FormScreen } from '@/components/form/FormScreen';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useForm } from '@/hooks/useForm';
import {
  listRescheduleSlotsOptions,
  rescheduleAppointmentMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { closeScreen } from '@/services/navigation';
import { showToast } from '@/services/toast';
import { formatDateTime, getLocalDay } from '@/utils/dates';
import { getSlotRange } from '@/utils/slots';

import { getClientName } from './appointmentLabels';
import { AppointmentLoader, type AppointmentProps } from './AppointmentLoader';
import { StartTimeSection } from './StartTimeSection';

export function RescheduleScreen(): ReactNode {
  return (
    <AppointmentLoader>
      {(appointment) => <RescheduleForm appointment={appointment} />}
    </AppointmentLoader>
  );
}

function RescheduleForm({ appointment }: AppointmentProps): ReactNode {
  const { t } = useTranslation('appointments');
  const { timeZone } = useWorkspace();
  const path = { appointment_id: appointment.id };
  const [day, setDay] = useState(getLocalDay(appointment.startAt, timeZone));
  const slotQuery = useQuery(
    listRescheduleSlotsOptions({ path, query: getSlotRange(day, timeZone) }),
  );
  const reschedule = useMutation(rescheduleAppointmentMutation());
  const form = useForm({
    initialValues: { startAt: '' },
    validationSchema: object({ startAt: string().required(t('start.required')) }),
    onSubmit: async (body) => {
      await reschedule.mutateAsync({ path, body });
      showToast({ message: t('reschedule.done') });
      closeScreen();
    },
  });
  const { startAt } = form.values;
  const messageKey = appointment.contact.email ? 'message' : 'messageWithoutEmail';
  return (
    <FormScreen
      form={form}
      title={t('reschedule.title')}
      subtitle={`${appointment.contact.displayName} · ${appointment.name}`}
      submitLabel={
        startAt
          ? t('reschedule.submit', { time: formatDateTime(startAt, timeZone) })
          : t('reschedule.title')
      }
    >
      <Section title={t('reschedule.current')}>
        <Notice
          tone={appointment.color}
          icon="calendar-outline"
          title={formatDateTime(appointment.startAt, timeZone)}
          message={t(`reschedule.${messageKey}`, { name: getClientName(appointment) })}
        />
      </Section>
      <StartTimeSection
        {...form.bindField('startAt')}
        title={t('reschedule.newTime')}
        day={day}
        onDayChange={setDay}
        slotQuery={slotQuery}
      />
    </FormScreen>
  );
}
