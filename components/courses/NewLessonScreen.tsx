import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createLessonMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { createId } from '@/utils/ids';

import { LessonForm } from './LessonForm';

export function NewLessonScreen(): ReactNode {
  const { t } = useTranslation('courses');
  const { moduleId } = useLocalSearchParams<{ moduleId: string }>();
  const [id] = useState(createId);
  const creation = useMutation(createLessonMutation());
  return (
    <LessonForm
      title={t('lesson.newTitle')}
      onSave={(fields) => creation.mutateAsync({ body: { ...fields, id, moduleId } })}
    />
  );
}
