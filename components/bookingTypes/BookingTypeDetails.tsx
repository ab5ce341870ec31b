import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WeeklyHoursSummary } from '@/components/availability/WeeklyHoursSummary';
import { Card, RowGroup } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { LabeledValue } from '@/components/detail/LabeledValue';
import type { BookingTypeResponse } from '@/services/api/generated';
import { getFormOptions } from '@/services/api/generated/@tanstack/react-query.gen';

import {
  formatDailyLimit,
  formatHorizon,
  formatOffset,
  formatOptionalDuration,
  formatRefund,
  formatStartInterval,
} from './bookingTypeLabels';
import { SlotPreview } from './SlotPreview';

interface BookingTypeProps {
  bookingType: BookingTypeResponse;
}

export function BookingTypeDetails({ bookingType }: BookingTypeProps): ReactNode {
  const { t } = useTranslation('availability');
  const { id } = bookingType;
  return (
    <>
      <Section
        title={t('hours.title')}
        action={{ label: t('hours.edit'), onPress: () => router.push(`/booking-type/${id}/hours`) }}
      >
        <Card>
          <WeeklyHoursSummary hours={bookingType.weeklyHours} />
        </Card>
      </Section>
      {bookingType.archivedAt === null && <SlotPreview bookingTypeId={id} schedule={bookingType} />}
      <ClientTermsSection bookingType={bookingType} />
      <LimitsSection bookingType={bookingType} />
    </>
  );
}

function ClientTermsSection({ bookingType }: BookingTypeProps): ReactNode {
  const { t } = useTranslation('availability');
  const { description, location, locationType, formId, reminderOffsetsMin } = bookingType;
  return (
    <Section title={t('sections.clients')}>
      <RowGroup>
        {description ? <LabeledValue label={t('fields.description')} value={description} /> : null}
        <LabeledValue
          label={t('fields.location')}
          value={location.replace(/^https:\/\//, '') || t(`locations.${locationType}.unset`)}
        />
        {formId ? <IntakeFormValue formId={formId} /> : null}
        <LabeledValue
          label={t('sections.reminders')}
          value={reminderOffsetsMin.map(formatOffset).join(', ') || t('values.none')}
        />
        <LabeledValue
          label={t('fields.cutoff')}
          value={formatOffset(bookingType.cancellationCutoffMin)}
        />
        {bookingType.priceMinor > 0 && (
          <LabeledValue
            label={t('fields.refund')}
            value={formatRefund(bookingType.refundPercent)}
          />
        )}
      </RowGroup>
    </Section>
  );
}

function LimitsSection({ bookingType }: BookingTypeProps): ReactNode {
  const { t } = useTranslation('availability');
  const limits = [
    { label: t('fields.buffer'), value: formatOptionalDuration(bookingType.bufferMin) },
    { label: t('fields.startInterval'), value: formatStartInterval(bookingType.startIntervalMin) },
    { label: t('fields.notice'), value: formatOptionalDuration(bookingType.minNoticeMin) },
    { label: t('fields.horizon'), value: formatHorizon(bookingType.horizonDays) },
    { label: t('fields.dailyLimit'), value: formatDailyLimit(bookingType.dailyLimit) },
  ];
  return (
    <Section title={t('sections.limits')}>
      <RowGroup>
        {limits.map((limit) => (
          <LabeledValue key={limit.label} {...limit} />
        ))}
      </RowGroup>
    </Section>
  );
}

function IntakeFormValue({ formId }: { formId: string }): ReactNode {
  const { t } = useTranslation('availability');
  const { data: form } = useQuery(getFormOptions({ path: { form_id: formId } }));
  return <LabeledValue label={t('fields.form')} value={form?.name ?? t('values.formAttached')} />;
}
