import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WeeklyHoursField } from '@/components/availability/WeeklyHoursField';
import { Section } from '@/components/common/Section';
import { FormSection } from '@/components/form/FormSection';
import { MINUTES_PER_HOUR } from '@/utils/dates';
import { areHoursValid } from '@/utils/weeklyHours';

import {
  formatDailyLimit,
  formatHorizon,
  formatOptionalDuration,
  formatStartInterval,
} from './bookingTypeLabels';
import { PresetField } from './PresetField';
import { SlotPreview } from './SlotPreview';
import type { BookingTypeForm } from './useBookingTypeForm';

const BUFFER_PRESETS_MIN = [0, 5, 10, 15, 20, 30, 45, 60, 120];
const START_INTERVAL_PRESETS_MIN = [null, 10, 15, 20, 30, 60, 120];
const NOTICE_PRESETS_MIN = [0, 1, 2, 4, 12, 24, 48, 72, 168].map(
  (hours) => hours * MINUTES_PER_HOUR,
);
const HORIZON_PRESETS_DAYS = [7, 14, 30, 60, 90, 180, 365, 730];
const DAILY_LIMIT_PRESETS = [null, 1, 2, 3, 4, 5, 6, 8, 10];

interface ScheduleSectionsProps {
  form: BookingTypeForm;
  bookingTypeId?: string;
}

export function ScheduleSections({
  form: { values, bindField },
  bookingTypeId,
}: ScheduleSectionsProps): ReactNode {
  const { t } = useTranslation('availability');
  return (
    <>
      <Section title={t('hours.title')}>
        <WeeklyHoursField {...bindField('weeklyHours')} />
      </Section>
      {areHoursValid(values.weeklyHours) && (
        <SlotPreview schedule={values} bookingTypeId={bookingTypeId} />
      )}
      <FormSection title={t('sections.limits')}>
        <PresetField
          {...bindField('bufferMin')}
          label={t('fields.buffer')}
          presets={BUFFER_PRESETS_MIN}
          formatValue={formatOptionalDuration}
        />
        <PresetField
          {...bindField('startIntervalMin')}
          label={t('fields.startInterval')}
          presets={START_INTERVAL_PRESETS_MIN}
          formatValue={formatStartInterval}
        />
        <PresetField
          {...bindField('minNoticeMin')}
          label={t('fields.notice')}
          presets={NOTICE_PRESETS_MIN}
          formatValue={formatOptionalDuration}
        />
        <PresetField
          {...bindField('horizonDays')}
          label={t('fields.horizon')}
          presets={HORIZON_PRESETS_DAYS}
          formatValue={formatHorizon}
        />
        <PresetField
          {...bindField('dailyLimit')}
          label={t('fields.dailyLimit')}
          presets={DAILY_LIMIT_PRESETS}
          formatValue={formatDailyLimit}
        />
      </FormSection>
    </>
  );
}
