import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/common/Skeleton';

const TITLE_WIDTHS = ['w-1/2', 'w-2/5', 'w-3/5', 'w-1/3'];

/** The blocks are darker than SkeletonBlock, because timeline rows have no card behind them. */
export function TimelineSkeleton(): ReactNode {
  return (
    <Skeleton>
      {TITLE_WIDTHS.map((width) => (
        <View key={width} className="flex-row items-center gap-3 py-1.5">
          <View className="h-8 w-8 rounded-input bg-border" />
          <View className="flex-1 gap-2">
            <View className={`h-3.5 rounded-input bg-border ${width}`} />
            <View className="h-3 w-4/5 rounded-input bg-border" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
