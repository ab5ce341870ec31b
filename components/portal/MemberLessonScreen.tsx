import { useMutation, useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { useMemberSessionStore } from '@/context/MemberSessionContext';
import type { PortalLesson } from '@/services/api/generated';
import {
  getPortalLessonOptions,
  updateLessonCompletionMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { playImpactHaptic } from '@/services/haptics';

import { LESSON_QUERY_OPTIONS } from './lessonQueryOptions';
import { LessonView } from './LessonView';
import { NextLessonButton } from './NextLessonButton';
import { PortalQueryScreen } from './PortalQueryScreen';

export function MemberLessonScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { client } = useMemberSessionStore();
  const query = useQuery({
    ...getPortalLessonOptions({ client, path: { lesson_id: id } }),
    ...LESSON_QUERY_OPTIONS,
  });
  return (
    <PortalQueryScreen query={query} resource="lesson">
      {(lesson) => (
        <LessonView lesson={lesson} refetchLesson={query.refetch}>
          <CompletionButtons lesson={lesson} />
        </LessonView>
      )}
    </PortalQueryScreen>
  );
}

function CompletionButtons({ lesson }: { lesson: PortalLesson }): ReactNode {
  const { t } = useTranslation(['courses', 'common']);
  const { client, queryClient } = useMemberSessionStore();
  const path = { lesson_id: lesson.id };
  const completion = useMutation({
    ...updateLessonCompletionMutation({ client }),
    onSuccess: (updatedLesson) => {
      if (updatedLesson.course.progressPercent === 100)
        router.replace(`/portal/course/${lesson.course.id}/completed`);
    },
    // The refetch shows whether access has ended or the lesson was removed.
    onError: () => void queryClient.invalidateQueries(),
  });

  function toggleCompletion(): void {
    playImpactHaptic();
    completion.mutate({ path, body: { isCompleted: !lesson.isCompleted } });
  }

  const toggle = { isLoading: completion.isPending, onPress: toggleCompletion };
  if (!lesson.isCompleted)
    return <Button {...toggle} label={t('portal.lesson.complete')} icon="checkmark" />;
  return (
    <>
      <Button
        {...toggle}
        label={t('common:actions.undo')}
        icon="arrow-undo-outline"
        variant="secondary"
      />
      <NextLessonButton
        lesson={lesson}
        onOpenLesson={(lessonId) => router.replace(`/portal/lesson/${lessonId}`)}
      />
    </>
  );
}
