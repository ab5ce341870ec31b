import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useNow } from '@/hooks/useNow';
import { playSelectionHaptic } from '@/services/haptics';
import { formatDay, getLocalDay, shiftDay } from '@/utils/dates';
import { DAYS_PER_WEEK, formatWeek, listWeekDays } from '@/utils/weeks';

import { SwipePager } from './SwipePager';

const MAX_DOT_COUNT = 3;

export interface DayMarker {
  dotCount: number;
  /** What the dots mean, for screen readers. */
  description: string;
}

interface WeekStripProps {
  day: string;
  onChange: (day: string) => void;
  getMarker: (day: string) => DayMarker;
  disablesPastDays?: boolean;
}

export function WeekStrip({
  day: selectedDay,
  onChange,
  getMarker,
  disablesPastDays = false,
}: WeekStripProps): ReactNode {
  const today = getLocalDay(useNow(), useWorkspace().timeZone);
  return (
    <SwipePager onSwipe={(direction) => onChange(shiftDay(selectedDay, direction * DAYS_PER_WEEK))}>
      <View role="radiogroup" aria-label={formatWeek(selectedDay)} className="flex-row">
        {listWeekDays(selectedDay).map((day) => (
          <DayButton
            key={day}
            day={day}
            marker={getMarker(day)}
            isToday={day === today}
            isDisabled={disablesPastDays && day < today}
            isSelected={day === selectedDay}
            onPress={() => onChange(day)}
          />
        ))}
      </View>
    </SwipePager>
  );
}

interface DayButtonProps {
  day: string;
  marker: DayMarker;
  isToday: boolean;
  isDisabled: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function DayButton({
  day,
  marker,
  isToday,
  isDisabled,
  isSelected,
  onPress,
}: DayButtonProps): ReactNode {
  const todayColor = isToday ? 'blue' : undefined;
  const color = isSelected ? 'on-accent' : todayColor;
  return (
    <Touchable
      role="radio"
      disabled={isDisabled}
      aria-checked={isSelected}
      aria-label={`${formatDay(day, 'EEEE, MMMM d')}, ${marker.description}`}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      className={`min-h-[62px] flex-1 items-center justify-center rounded-button py-1 ${isSelected ? 'bg-accent' : 'bg-transparent'} ${isDisabled ? 'opacity-40' : ''}`}
    >
      <AppText variant="caption" color={color} numberOfLines={1}>
        {formatDay(day, 'EEE')}
      </AppText>
      <AppText variant="heading" color={color}>
        {formatDay(day, 'd')}
      </AppText>
      <View className="mt-0.5 h-[5px] flex-row gap-[3px]">
        {Array.from({ length: Math.min(marker.dotCount, MAX_DOT_COUNT) }, (_, index) => (
          <View
            key={index}
            className={`w-[5px] rounded-full ${isSelected ? 'bg-on-accent' : 'bg-blue'}`}
          />
        ))}
      </View>
    </Touchable>
  );
}
