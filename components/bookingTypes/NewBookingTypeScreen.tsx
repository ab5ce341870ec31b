import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/form/FormScreen';
import { createBookingTypeMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/utils/dates';
import { createId } from '@/utils/ids';
import { createDefaultRange } from '@/utils/weeklyHours';

import { BookingTypeLoader } from './BookingTypeLoader';
import { PolicySections } from './PolicySections';
import { ScheduleSections } from './ScheduleSections';
import { SessionSections } from './SessionSections';
import { type BookingTypeDraft, useBookingTypeForm } from './useBookingTypeForm';

const DEFAULT_FIELDS: Omit<BookingTypeDraft, 'name'> = {
  description: '',
  color: 'violet',
  durationMin: MINUTES_PER_HOUR,
  locationType: 'video',
  location: '',
  priceMinor: 0,
  formId: null,
  weeklyHours: [1, 2, 3, 4, 5].map(createDefaultRange),
  bufferMin: 0,
  startIntervalMin: null,
  minNoticeMin: 4 * MINUTES_PER_HOUR,
  horizonDays: 60,
  dailyLimit: null,
  reminderOffsetsMin: [MINUTES_PER_DAY, MINUTES_PER_HOUR],
  cancellationCutoffMin: MINUTES_PER_DAY,
  refundPercent: 100,
};

export function NewBookingTypeScreen(): ReactNode {
  const { t } = useTranslation('availability');
  return <CreateForm draft={{ ...DEFAULT_FIELDS, name: t('form.defaultName') }} />;
}

export function DuplicateBookingTypeScreen(): ReactNode {
  const { t } = useTranslation('availability');
  return (
    <BookingTypeLoader>
      {(source) => (
        <CreateForm draft={{ ...source, name: t('form.copyName', { name: source.name }) }} />
      )}
    </BookingTypeLoader>
  );
}

function CreateForm({ draft }: { draft: BookingTypeDraft }): ReactNode {
  const { t } = useTranslation(['availability', 'common']);
  const [id] = useState(createId);
  const createBookingType = useMutation(createBookingTypeMutation());
  const form = useBookingTypeForm(draft, async (fields) => {
    await createBookingType.mutateAsync({ body: { ...fields, id } });
    router.replace(`/booking-type/${id}?sheet=share`);
  });
  return (
    <FormScreen form={form} title={t('form.newTitle')} submitLabel={t('common:actions.save')}>
      <SessionSections form={form} />
      <ScheduleSections form={form} />
      <PolicySections form={form} />
    </FormScreen>
  );
}
