import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ProgressBar } from '@/components/common/ProgressBar';
import type { PortalCourseSummary } from '@/services/api/generated';

type Progress = Pick<PortalCourseSummary, 'completedLessonIds' | 'lessonCount' | 'progressPercent'>;

export function CourseProgress({ progress }: { progress: Progress }): ReactNode {
  const { t } = useTranslation('courses', { keyPrefix: 'progress' });
  const { completedLessonIds, lessonCount, progressPercent } = progress;
  return (
    <View className="gap-1.5">
      <View className="flex-row items-center gap-3">
        <AppText variant="secondary" className="flex-1">
          {t('summary', { completedCount: completedLessonIds.length, count: lessonCount })}
        </AppText>
        <AppText variant="label">{t('percent', { percent: progressPercent })}</AppText>
      </View>
      <ProgressBar label={t('label')} fraction={progressPercent / 100} color="green" />
    </View>
  );
}
