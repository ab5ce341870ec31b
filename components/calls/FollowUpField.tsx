import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup, ToggleChip } from '@/components/common/Chip';
import { DateTimePrompt } from '@/components/form/DateTimePrompt';
import { Field } from '@/components/form/Field';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { FieldBinding } from '@/hooks/useForm';
import { useNow } from '@/hooks/useNow';
import { formatDay, getLocalDay, shiftDay } from '@/utils/dates';

const SHORT_DAY_PATTERN = 'MMM d';

interface FollowUpFieldProps extends FieldBinding<string | null> {
  /** The contact's current follow-up date, which a null value keeps. */
  savedDay: string | null;
}

export function FollowUpField({ value, onChange, savedDay }: FollowUpFieldProps): ReactNode {
  const { t } = useTranslation(['contacts', 'calls']);
  const today = getLocalDay(useNow(), useWorkspace().timeZone);
  const datePrompt = useDisclosure();
  const unchangedLabel = savedDay
    ? t('calls:afterCall.keepFollowUp', { date: formatDay(savedDay, SHORT_DAY_PATTERN) })
    : t('calls:afterCall.noFollowUp');
  const presets = [
    { day: null, label: unchangedLabel },
    { day: shiftDay(today, 1), label: t('followUp.tomorrow') },
    { day: shiftDay(today, 3), label: t('followUp.threeDays') },
    { day: shiftDay(today, 7), label: t('followUp.nextWeek') },
  ];
  const customDay = presets.some(({ day }) => day === value) ? null : value;
  return (
    <Field label={t('followUp.action')}>
      <ChipGroup>
        {presets.map(({ day, label }) => (
          <ToggleChip
            key={label}
            label={label}
            isSelected={day === value}
            onPress={() => onChange(day)}
          />
        ))}
        <ToggleChip
          icon="calendar-outline"
          label={customDay ? formatDay(customDay, SHORT_DAY_PATTERN) : t('followUp.pick')}
          isSelected={customDay !== null}
          onPress={datePrompt.onOpen}
        />
      </ChipGroup>
      <DateTimePrompt
        {...datePrompt}
        title={t('fields.followUpOn')}
        mode="date"
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
