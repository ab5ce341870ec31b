import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useColors } from '@/context/ThemeContext';
import type { ColorName } from '@/utils/theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({ label, fraction, color = 'accent' }: ProgressBarProps): ReactNode {
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-border"
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: useColors()[color] }}
      />
    </View>
  );
}
