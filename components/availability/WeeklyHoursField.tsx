import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/Card';
import { Field } from '@/components/form/Field';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { FieldBinding } from '@/hooks/useForm';
import { formatTimeZone } from '@/utils/dates';
import { type HoursRange, ISO_WEEKDAYS, listDayRanges, setDayRanges } from '@/utils/weeklyHours';

import { DayHoursEditor } from './DayHoursEditor';

export function WeeklyHoursField({
  value,
  onChange,
  ...field
}: FieldBinding<HoursRange[]>): ReactNode {
  const { t } = useTranslation('availability', { keyPrefix: 'hours' });
  const { timeZone } = useWorkspace();
  return (
    <Field
      {...field}
      label={t('title')}
      isLabelHidden
      hint={t('zoneHint', { zone: formatTimeZone(timeZone) })}
    >
      <RowGroup>
        {ISO_WEEKDAYS.map((day) => (
          <DayHoursEditor
            key={day}
            day={day}
            ranges={listDayRanges(value, day)}
            onChange={(ranges) => onChange(setDayRanges(value, [day], ranges))}
            onCopy={(days) => onChange(setDayRanges(value, days, listDayRanges(value, day)))}
          />
        ))}
      </RowGroup>
    </Field>
  );
}
