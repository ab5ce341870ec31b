import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { formatDay } from '@/utils/dates';

import { GRID_SCALES } from './gridScale';

interface WeekColumnHeadersProps {
  days: string[];
  today: string;
  onSelect: (day: string) => void;
}

export function WeekColumnHeaders({ days, today, onSelect }: WeekColumnHeadersProps): ReactNode {
  return (
    <View
      className="flex-row border-b border-border"
      style={{ paddingLeft: GRID_SCALES.week.gutterWidth }}
    >
      {days.map((day) => (
        <Touchable
          key={day}
          aria-label={formatDay(day, 'EEEE, MMMM d')}
          onPress={() => onSelect(day)}
          className="flex-1 items-center gap-0.5 py-1.5"
        >
          <AppText variant="caption" color={day === today ? 'blue' : 'muted'} numberOfLines={1}>
            {formatDay(day, 'EEE')}
          </AppText>
          <View
            className={`min-h-7 min-w-7 items-center justify-center rounded-full ${day === today ? 'bg-accent' : 'bg-card'}`}
          >
            <AppText variant="section" color={day === today ? 'on-accent' : 'primary'}>
              {formatDay(day, 'd')}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
