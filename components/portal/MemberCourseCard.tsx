import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import type { PortalCourseSummary } from '@/services/api/generated';

import { CourseCard } from './CourseCard';
import { CourseProgress } from './CourseProgress';

interface MemberCourseCardProps {
  course: PortalCourseSummary;
  onPress: () => void;
}

export function MemberCourseCard({ course, onPress }: MemberCourseCardProps): ReactNode {
  const { t } = useTranslation('courses');
  return (
    <CourseCard course={course} onPress={onPress}>
      {course.isRevoked ? (
        <View className="flex-row">
          <Badge label={t('portal.accessEnded.title')} icon="lock-closed" tone="amber" />
        </View>
      ) : (
        <CourseProgress progress={course} />
      )}
    </CourseCard>
  );
}
