import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { CourseResponse } from '@/services/api/generated';
import { formatMinorAmount } from '@/utils/money';

/** The counts, publication state and access of a course. */
export function CourseFacts({ course }: { course: CourseResponse }): ReactNode {
  const { t } = useTranslation('courses');
  return (
    <View className="gap-2">
      <AppText variant="secondary">
        {t('lessonCount', { count: course.lessonCount })} ·{' '}
        {t('memberCount', { count: course.memberCount })}
      </AppText>
      <View className="flex-row gap-1.5">
        {course.isPublished ? (
          <Badge label={t('published')} tone="green" />
        ) : (
          <Badge label={t('draft')} tone="slate" />
        )}
        <View className="shrink">
          <AccessBadge course={course} />
        </View>
      </View>
    </View>
  );
}

function AccessBadge({ course }: { course: CourseResponse }): ReactNode {
  const { t } = useTranslation('courses', { keyPrefix: 'access' });
  const workspace = useWorkspace();
  if (course.priceMinor !== null)
    return (
      <Badge label={formatMinorAmount(course.priceMinor, workspace)} icon="card" tone="blue" />
    );
  if (course.access === 'free') return <Badge label={t('free.title')} icon="gift" tone="sky" />;
  if (course.accessTag === null)
    return <Badge label={t('tagDeleted')} icon="pricetag" tone="red" />;
  return <Badge label={course.accessTag} icon="pricetag" />;
}
