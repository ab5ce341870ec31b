import { useMutation, useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryContent';
import {
  getLessonOptions,
  updateLessonMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';

import { LessonForm } from './LessonForm';

export function EditLessonScreen(): ReactNode {
  const { t } = useTranslation('courses');
  const { lessonId } = useLocalSearchParams<{ lessonId: string }>();
  const path = { lesson_id: lessonId };
  // The form reads its values once, so it must not start from an outdated cached lesson.
  const query = useQuery({ ...getLessonOptions({ path }), gcTime: 0, persister: undefined });
  const update = useMutation(updateLessonMutation());
  const title = t('lesson.editTitle');
  return (
    <QueryScreen query={query} title={title} subject={t('portal.lesson.subject')}>
      {(lesson) => (
        <LessonForm
          title={title}
          lesson={lesson}
          onSave={(body) => update.mutateAsync({ path, body })}
        />
      )}
    </QueryScreen>
  );
}
