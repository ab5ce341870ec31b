import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { DateTimeField } from '@/components/form/DateTimeField';
import { AppSwitch } from '@/components/form/SwitchRow';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatWallTime } from '@/utils/dates';
import {
  createDefaultRange,
  END_OF_DAY,
  findRangeError,
  formatWeekday,
  type HoursRange,
  proposeNextRange,
  START_OF_DAY,
} from '@/utils/weeklyHours';

import { CopyHoursSheet } from './CopyHoursSheet';

interface DayHoursEditorProps {
  day: number;
  ranges: HoursRange[];
  onChange: (ranges: HoursRange[]) => void;
  onCopy: (targetDays: number[]) => void;
}

export function DayHoursEditor({ day, ranges, onChange, onCopy }: DayHoursEditorProps): ReactNode {
  const { t } = useTranslation('availability');
  const copySheet = useDisclosure();
  const weekday = formatWeekday(day);
  const lastRange = ranges.at(-1);
  const nextRange = lastRange && proposeNextRange(lastRange);
  const errorCode = findRangeError(ranges);
  return (
    <View className={`gap-1.5 pl-3.5 pr-1 pt-1 ${lastRange ? 'pb-3' : 'pb-1'}`}>
      <View className="flex-row items-center">
        <AppSwitch
          label={weekday}
          value={ranges.length > 0}
          onChange={(isOpen) => onChange(isOpen ? [createDefaultRange(day)] : [])}
        />
        <AppText variant="row" numberOfLines={1} className="ml-3 flex-1">
          {weekday}
        </AppText>
        {lastRange ? (
          <>
            <IconButton
              icon="copy-outline"
              label={t('hours.copy', { weekday })}
              onPress={copySheet.onOpen}
            />
            <IconButton
              icon="add"
              color="blue"
              label={t('hours.addRange', { weekday })}
              isDisabled={!nextRange}
              onPress={() => nextRange && onChange([...ranges, nextRange])}
            />
          </>
        ) : (
          <AppText variant="secondary" color="muted" className="pr-2.5">
            {t('hours.closed')}
          </AppText>
        )}
      </View>
      {ranges.map((range, index) => (
        <RangeEditor
          key={index}
          range={range}
          onChange={(changed) =>
            onChange(ranges.map((other) => (other === range ? changed : other)))
          }
          onRemove={() => onChange(ranges.filter((other) => other !== range))}
        />
      ))}
      {errorCode && (
        <AppText variant="secondary" color="red" role="alert">
          {t(`errors.${errorCode}`)}
        </AppText>
      )}
      <CopyHoursSheet {...copySheet} sourceDay={day} onCopy={onCopy} />
    </View>
  );
}

interface RangeEditorProps {
  range: HoursRange;
  onChange: (range: HoursRange) => void;
  onRemove: () => void;
}

function RangeEditor({ range, onChange, onRemove }: RangeEditorProps): ReactNode {
  const { t } = useTranslation('availability', { keyPrefix: 'hours' });
  const weekday = formatWeekday(range.day);
  const timeField = { mode: 'time', isLabelHidden: true, className: 'flex-1' } as const;
  return (
    <View className="flex-row items-center">
      <DateTimeField
        {...timeField}
        label={t('start', { weekday })}
        value={range.start}
        onChange={(start) => onChange({ ...range, start })}
      />
      <AppText color="muted" aria-hidden className="px-1.5">
        –
      </AppText>
      <DateTimeField
        {...timeField}
        label={t('end', { weekday })}
        value={range.end}
        onChange={(end) => onChange({ ...range, end: end === START_OF_DAY ? END_OF_DAY : end })}
      />
      <IconButton
        icon="close"
        color="muted"
        label={t('removeRange', { weekday, start: formatWallTime(range.start) })}
        onPress={onRemove}
      />
    </View>
  );
}
