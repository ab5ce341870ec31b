import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card, RowGroup } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { StackHeader } from '@/components/common/Header';
import { Icon } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { Screen, ScreenFooter, ScreenScroll } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import type { PortalCourse } from '@/services/api/generated';

import { CourseCover } from './CourseCover';
import { CourseProgress } from './CourseProgress';
import { describeLesson } from './lessonText';

const LESSON_MARKERS = {
  completed: { name: 'checkmark-circle', color: 'green' },
  next: { name: 'caret-forward-circle', color: 'blue' },
  incomplete: { name: 'ellipse-outline', color: 'muted' },
} as const;

interface CourseViewProps {
  course: PortalCourse;
  notice?: ReactNode;
  onOpenLesson: (lessonId: string) => void;
}

/** A course as a member sees it, in the portal and in the owner's preview. */
export function CourseView({ course, notice, onOpenLesson }: CourseViewProps): ReactNode {
  const { t } = useTranslation('courses', { keyPrefix: 'portal.course' });
  const { nextLessonId, completedLessonIds } = course;
  return (
    <Screen>
      <StackHeader title={course.title} subtitle={course.workspaceName}>
        <CourseCover course={course} />
        <CourseProgress progress={course} />
      </StackHeader>
      <ScreenScroll>
        {notice}
        {course.progressPercent === 100 && (
          <Notice
            tone="green"
            icon="trophy"
            title={t('finishedTitle')}
            message={t('finishedMessage')}
          />
        )}
        {course.lessonCount === 0 && (
          <EmptyState
            icon="hourglass-outline"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          />
        )}
        {course.modules.map(({ id, title, lessons }, index) => (
          <Section key={id} title={`${index + 1}. ${title}`}>
            <RowGroup>
              {lessons.map((lesson) => (
                <Row
                  key={lesson.id}
                  title={lesson.title}
                  subtitle={describeLesson(lesson)}
                  leading={<LessonMarker course={course} lessonId={lesson.id} />}
                  onPress={() => onOpenLesson(lesson.id)}
                />
              ))}
            </RowGroup>
          </Section>
        ))}
        {course.description !== '' && (
          <Section title={t('about')}>
            <Card className="p-3.5">
              <AppText color="secondary">{course.description}</AppText>
            </Card>
          </Section>
        )}
      </ScreenScroll>
      {nextLessonId !== null && (
        <ScreenFooter>
          <Button
            label={t(completedLessonIds.length > 0 ? 'continue' : 'start')}
            icon="play"
            onPress={() => onOpenLesson(nextLessonId)}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}

function LessonMarker({ course, lessonId }: { course: PortalCourse; lessonId: string }): ReactNode {
  const { t } = useTranslation('courses', { keyPrefix: 'portal.course.markers' });
  const incompleteState = lessonId === course.nextLessonId ? 'next' : 'incomplete';
  const state = course.completedLessonIds.includes(lessonId) ? 'completed' : incompleteState;
  return (
    <View role="img" aria-label={t(state)}>
      <Icon {...LESSON_MARKERS[state]} size={28} />
    </View>
  );
}
