import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { formatDay } from '@/utils/dates';

interface DayHeadingProps {
  day: string;
  isToday: boolean;
  onPress: () => void;
  className: string;
}

export function DayHeading({ day, isToday, onPress, className }: DayHeadingProps): ReactNode {
  return (
    <Touchable
      aria-label={formatDay(day, 'EEEE, MMMM d')}
      onPress={() => onPress()}
      className={`items-center gap-0.5 py-1.5 ${className}`}
    >
      <AppText variant="caption" color={isToday ? 'blue' : 'muted'} numberOfLines={1}>
        {formatDay(day, 'EEE')}
      </AppText>
      <View
        className={`min-h-7 min-w-7 items-center justify-center rounded-full ${isToday ? 'bg-accent' : 'bg-card'}`}
      >
        <AppText variant="section" color={isToday ? 'on-accent' : 'primary'}>
          {formatDay(day, 'd')}
        </AppText>
      </View>
    </Touchable>
  );
}
