import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import { StackHeader } from '@/components/common/Header';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Screen, ScreenFooter } from '@/components/common/Screen';
import type { PortalLesson } from '@/services/api/generated';

import { LessonContent } from './LessonContent';
import { LessonFileRow, type RefetchLesson } from './LessonFileRow';

interface LessonViewProps extends PropsWithChildren {
  lesson: PortalLesson;
  refetchLesson: RefetchLesson;
}

/** A lesson as a member sees it. `children` are the buttons of the footer. */
export function LessonView({ lesson, refetchLesson, children }: LessonViewProps): ReactNode {
  const { t } = useTranslation('courses', { keyPrefix: 'portal.lesson' });
  const { course, number, file } = lesson;
  return (
    <Screen>
      <StackHeader
        title={course.title}
        subtitle={number ? t('position', { number, total: course.lessonCount }) : t('draft')}
        actions={lesson.isCompleted && <Badge label={t('done')} icon="checkmark" tone="green" />}
      >
        <ProgressBar label={t('progress')} fraction={course.progressPercent / 100} color="green" />
      </StackHeader>
      <LessonContent key={lesson.id} lesson={lesson} />
      {file && <LessonFileRow file={file} refetchLesson={refetchLesson} />}
      <ScreenFooter>{children}</ScreenFooter>
    </Screen>
  );
}
