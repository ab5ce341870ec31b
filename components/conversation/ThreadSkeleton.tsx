import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Skeleton, SkeletonBlock } from '@/components/common/Skeleton';

const BUBBLE_CLASS_NAMES = ['w-3/5', 'w-2/3 self-end', 'w-2/5', 'w-1/2 self-end'];

export function ThreadSkeleton(): ReactNode {
  return (
    <View className="flex-1 justify-end p-4">
      <Skeleton>
        {BUBBLE_CLASS_NAMES.map((className) => (
          <Card key={className} className={`gap-2 p-3.5 ${className}`}>
            <SkeletonBlock className="h-3" />
            <SkeletonBlock className="h-3 w-2/3" />
          </Card>
        ))}
      </Skeleton>
    </View>
  );
}
