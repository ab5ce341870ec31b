import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { QueryScreen } from '@/components/common/QueryContent';
import { CourseView } from '@/components/portal/CourseView';
import { previewCourseOptions } from '@/services/api/generated/@tanstack/react-query.gen';

export function CoursePreviewScreen(): ReactNode {
  const { t } = useTranslation('courses');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(previewCourseOptions({ path: { course_id: id } }));
  return (
    <QueryScreen query={query} title={t('detail.preview')} subject={t('portal.course.subject')}>
      {(course) => (
        <CourseView
          course={course}
          notice={<Notice tone="blue" icon="eye-outline" message={t('detail.previewNotice')} />}
          onOpenLesson={(lessonId) => router.push(`/courses/${id}/lessons/${lessonId}/preview`)}
        />
      )}
    </QueryScreen>
  );
}
