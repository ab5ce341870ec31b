import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/common/Skeleton';

export function PageSkeleton(): ReactNode {
  return (
    <View className="flex-1 bg-card p-5">
      <Skeleton>
        <SkeletonBlock className="mb-3 h-44" />
        <SkeletonBlock className="h-8 w-4/5" />
        <SkeletonBlock className="mb-3 h-8 w-3/5" />
        <SkeletonBlock className="h-4" />
        <SkeletonBlock className="mb-3 h-4 w-2/3" />
        <SkeletonBlock className="h-12" />
      </Skeleton>
    </View>
  );
}
