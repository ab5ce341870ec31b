import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryContent';
import { LESSON_QUERY_OPTIONS } from '@/components/portal/lessonQueryOptions';
import { LessonView } from '@/components/portal/LessonView';
import { NextLessonButton } from '@/components/portal/NextLessonButton';
import { previewLessonOptions } from '@/services/api/generated/@tanstack/react-query.gen';

export function LessonPreviewScreen(): ReactNode {
  const { t } = useTranslation('courses');
  const { id, lessonId } = useLocalSearchParams<{ id: string; lessonId: string }>();
  const query = useQuery({
    ...previewLessonOptions({ path: { lesson_id: lessonId } }),
    ...LESSON_QUERY_OPTIONS,
  });
  return (
    <QueryScreen query={query} title={t('detail.preview')} subject={t('portal.lesson.subject')}>
      {(lesson) => (
        <LessonView lesson={lesson} refetchLesson={query.refetch}>
          <NextLessonButton
            lesson={lesson}
            onOpenLesson={(nextId) => router.replace(`/courses/${id}/lessons/${nextId}/preview`)}
          />
        </LessonView>
      )}
    </QueryScreen>
  );
}
