import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/form/FormScreen';
import type { BookingTypeResponse } from '@/services/api/generated';
import { updateBookingTypeMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { closeScreen } from '@/services/navigation';
import { showToast } from '@/services/toast';

import { BookingTypeLoader } from './BookingTypeLoader';
import { PolicySections } from './PolicySections';
import { ScheduleSections } from './ScheduleSections';
import { SessionSections } from './SessionSections';
import { useBookingTypeForm } from './useBookingTypeForm';

export function EditBookingTypeScreen(): ReactNode {
  return (
    <BookingTypeLoader>{(bookingType) => <EditForm bookingType={bookingType} />}</BookingTypeLoader>
  );
}

export function EditHoursScreen(): ReactNode {
  return (
    <BookingTypeLoader>
      {(bookingType) => <EditForm bookingType={bookingType} isScheduleOnly />}
    </BookingTypeLoader>
  );
}

interface EditFormProps {
  bookingType: BookingTypeResponse;
  isScheduleOnly?: boolean;
}

function EditForm({ bookingType, isScheduleOnly = false }: EditFormProps): ReactNode {
  const { t } = useTranslation(['availability', 'common']);
  const path = { booking_type_id: bookingType.id };
  const updateBookingType = useMutation(updateBookingTypeMutation());
  const form = useBookingTypeForm(bookingType, async (body) => {
    await updateBookingType.mutateAsync({ path, body });
    showToast({ message: t('form.saved') });
    closeScreen();
  });
  return (
    <FormScreen
      form={form}
      title={t(isScheduleOnly ? 'hours.edit' : 'form.editTitle')}
      subtitle={bookingType.name}
      submitLabel={t('common:actions.save')}
    >
      {!isScheduleOnly && <SessionSections form={form} />}
      <ScheduleSections form={form} bookingTypeId={bookingType.id} />
      {!isScheduleOnly && <PolicySections form={form} />}
    </FormScreen>
  );
}
