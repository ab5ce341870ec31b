import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Touchable } from '@/components/common/Touchable';
import type { PortalCourseSummary } from '@/services/api/generated';

import { CourseCover } from './CourseCover';
import { CourseProgress } from './CourseProgress';

interface MemberCourseCardProps {
  course: PortalCourseSummary;
  onPress: () => void;
}

export function MemberCourseCard({ course, onPress }: MemberCourseCardProps): ReactNode {
  const { t } = useTranslation('courses');
  return (
    <Card>
      <Touchable onPress={() => onPress()} className="gap-2.5 p-3.5">
        <CourseCover course={course} />
        <AppText variant="heading" numberOfLines={2}>
          {course.title}
        </AppText>
        {course.isRevoked ? (
          <View className="flex-row">
            <Badge label={t('portal.accessEnded.title')} icon="lock-closed" tone="amber" />
          </View>
        ) : (
          <CourseProgress progress={course} />
        )}
      </Touchable>
    </Card>
  );
}
