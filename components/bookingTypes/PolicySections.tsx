import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MultiChipField } from '@/components/form/ChipField';
import { FormSection } from '@/components/form/FormSection';
import { formatDuration, MINUTES_PER_HOUR } from '@/utils/dates';

import { formatOffset, formatRefund } from './bookingTypeLabels';
import { buildSortedOptions, PresetField } from './PresetField';
import type { BookingTypeForm } from './useBookingTypeForm';

const REMINDER_PRESETS_MIN = [0.25, 1, 2, 24, 48, 168].map((hours) => hours * MINUTES_PER_HOUR);
const CUTOFF_PRESETS_MIN = [0, 1, 4, 12, 24, 48, 72, 168].map((hours) => hours * MINUTES_PER_HOUR);
const REFUND_PRESETS_PERCENT = [0, 25, 50, 75, 100];

export function PolicySections({ form }: { form: BookingTypeForm }): ReactNode {
  const { t } = useTranslation('availability');
  const reminderOffsets = [...REMINDER_PRESETS_MIN, ...form.initialValues.reminderOffsetsMin];
  return (
    <>
      <FormSection title={t('sections.reminders')}>
        <MultiChipField
          {...form.bindField('reminderOffsetsMin')}
          label={t('fields.reminders')}
          hint={t('fields.remindersHint')}
          options={buildSortedOptions(reminderOffsets, formatDuration)}
        />
      </FormSection>
      <FormSection title={t('sections.cancellation')}>
        <PresetField
          {...form.bindField('cancellationCutoffMin')}
          label={t('fields.cutoff')}
          presets={CUTOFF_PRESETS_MIN}
          formatValue={formatOffset}
        />
        {form.hasPrice && (
          <PresetField
            {...form.bindField('refundPercent')}
            label={t('fields.refund')}
            presets={REFUND_PRESETS_PERCENT}
            formatValue={formatRefund}
          />
        )}
      </FormSection>
    </>
  );
}
