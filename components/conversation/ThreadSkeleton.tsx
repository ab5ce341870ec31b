import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/common/Skeleton';

export function ThreadSkeleton(): ReactNode {
  return (
    <View className="flex-1 justify-end p-4">
      <Skeleton>
        <SkeletonBlock className="h-14 w-3/5" />
        <SkeletonBlock className="h-20 w-2/3 self-end" />
        <SkeletonBlock className="h-10 w-2/5" />
        <SkeletonBlock className="h-14 w-1/2 self-end" />
      </Skeleton>
    </View>
  );
}
