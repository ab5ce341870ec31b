import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { ChipGroup, ToggleChip } from '@/components/common/Chip';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { TextField } from '@/components/form/TextField';
import type { FieldBinding } from '@/hooks/useForm';
import { formatDuration, MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/utils/dates';

const MINUTES_BY_UNIT = { minutes: 1, hours: MINUTES_PER_HOUR, days: MINUTES_PER_DAY };

type Unit = keyof typeof MINUTES_BY_UNIT;

const UNITS = Object.keys(MINUTES_BY_UNIT) as Unit[];

const COMMON_DURATIONS_MIN = [1, 3, 7].map((dayCount) => dayCount * MINUTES_PER_DAY);

interface Duration {
  amount: string;
  unit: Unit;
}

function splitDuration(minutes: number): Duration {
  const unit =
    UNITS.findLast((candidate) => minutes % MINUTES_BY_UNIT[candidate] === 0) ?? 'minutes';
  return { amount: String(minutes / MINUTES_BY_UNIT[unit]), unit };
}

/** Edits a number of minutes as an amount and a unit. An unreadable amount gives NaN. */
export function DurationField({ value, onChange, ...status }: FieldBinding<number>): ReactNode {
  const { t } = useTranslation('automations', { keyPrefix: 'fields' });
  const [duration, setDuration] = useState(() => splitDuration(value));

  function changeDuration({ amount, unit }: Duration): void {
    setDuration({ amount, unit });
    onChange(Number(amount) * MINUTES_BY_UNIT[unit]);
  }

  return (
    <Card className="gap-3 p-3.5">
      <TextField
        {...status}
        label={t('duration')}
        inputMode="numeric"
        maxLength={6}
        selectTextOnFocus
        value={duration.amount}
        onChange={(amount) => changeDuration({ ...duration, amount })}
      />
      <SegmentedControl
        label={t('unit')}
        options={UNITS.map((unit) => ({ value: unit, label: t(`units.${unit}`) }))}
        value={duration.unit}
        onChange={(unit) => changeDuration({ ...duration, unit })}
      />
      <ChipGroup>
        {COMMON_DURATIONS_MIN.map((minutes) => (
          <ToggleChip
            key={minutes}
            label={formatDuration(minutes)}
            isSelected={minutes === value}
            onPress={() => changeDuration(splitDuration(minutes))}
          />
        ))}
      </ChipGroup>
    </Card>
  );
}
