import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/Card';
import { FormScreen } from '@/components/form/FormScreen';
import { SwitchRow } from '@/components/form/SwitchRow';
import { useWorkspace } from '@/context/WorkspaceContext';
import { type AppointmentPreset, useAppointmentForm } from '@/hooks/useAppointmentForm';
import type { BookingTypeResponse } from '@/services/api/generated';
import { listPublicSlotsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { flattenPages } from '@/services/api/paging';
import type { PagedQuery } from '@/services/api/queryState';
import { formatDateTime } from '@/utils/dates';
import { getSlotRange } from '@/utils/slots';

import { BookingTypeSection, ClientSection, PaymentMethodSection } from './NewAppointmentSections';
import { StartTimeSection } from './StartTimeSection';

interface NewAppointmentFormProps {
  bookingTypeQuery: PagedQuery<BookingTypeResponse>;
  preset: AppointmentPreset;
  initialDay: string;
}

export function NewAppointmentForm({
  bookingTypeQuery,
  preset,
  initialDay,
}: NewAppointmentFormProps): ReactNode {
  const { t } = useTranslation('appointments', { keyPrefix: 'new' });
  const { timeZone, sendingNumber } = useWorkspace();
  const { form, contact, paymentMethods, paymentMethod } = useAppointmentForm(preset);
  const { bookingTypeId, startAt } = form.values;
  const [day, setDay] = useState(initialDay);
  const slotQuery = useQuery(
    listPublicSlotsOptions({
      path: { booking_type_id: bookingTypeId },
      query: getSlotRange(day, timeZone),
    }),
  );
  const priceMinor =
    flattenPages(bookingTypeQuery.data).find(({ id }) => id === bookingTypeId)?.priceMinor ?? 0;
  const canText = sendingNumber !== null && Boolean(contact?.phone) && !contact?.smsOptOut;

  return (
    <FormScreen
      form={form}
      title={t('title')}
      submitLabel={
        startAt ? t('submitAt', { time: formatDateTime(startAt, timeZone) }) : t('submit')
      }
    >
      <ClientSection {...form.bindField('contactId')} contact={contact} />
      <BookingTypeSection {...form.bindField('bookingTypeId')} query={bookingTypeQuery} />
      <StartTimeSection
        {...form.bindField('startAt')}
        title={t('when')}
        day={day}
        onDayChange={setDay}
        slotQuery={slotQuery}
      />
      {priceMinor > 0 && (
        <PaymentMethodSection
          {...form.bindField('paymentMethod')}
          value={paymentMethod}
          methods={paymentMethods}
          priceMinor={priceMinor}
        />
      )}
      {canText && (
        <RowGroup>
          <SwitchRow
            {...form.bindField('smsConsent')}
            label={t('smsConsent')}
            subtitle={t('smsConsentSubtitle')}
          />
        </RowGroup>
      )}
    </FormScreen>
  );
}
