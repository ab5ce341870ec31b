import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Skeleton, SkeletonBlock } from '@/components/common/Skeleton';
import { Touchable } from '@/components/common/Touchable';
import type { PortalCourseSummary } from '@/services/api/generated';

import { CourseCover } from './CourseCover';

interface CourseCardProps extends PropsWithChildren {
  course: Pick<PortalCourseSummary, 'title' | 'coverUrl'>;
  onPress: () => void;
}

/** `children` go below the cover and the title. */
export function CourseCard({ course, onPress, children }: CourseCardProps): ReactNode {
  return (
    <Card>
      <Touchable onPress={() => onPress()} className="gap-1 p-3.5">
        <CourseCover course={course} />
        <AppText variant="heading" numberOfLines={2} className="mt-1.5">
          {course.title}
        </AppText>
        {children}
      </Touchable>
    </Card>
  );
}

export function CourseListSkeleton(): ReactNode {
  return (
    <View className="flex-1 overflow-hidden px-4 pt-2">
      <Skeleton>
        {[0, 1, 2].map((index) => (
          <Card key={index} className="gap-3 p-3.5">
            <SkeletonBlock className="h-28" />
            <SkeletonBlock className="h-5 w-3/5" />
            <SkeletonBlock className="h-3.5 w-2/5" />
          </Card>
        ))}
      </Skeleton>
    </View>
  );
}
