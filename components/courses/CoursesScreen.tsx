import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { StackHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { CourseCard, CourseListSkeleton } from '@/components/portal/CourseCard';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { listCoursesOptions } from '@/services/api/generated/@tanstack/react-query.gen';

import { CourseFacts } from './CourseFacts';

export function CoursesScreen(): ReactNode {
  const { t } = useTranslation('courses', { keyPrefix: 'list' });
  const query = usePagedQuery(listCoursesOptions());
  const createAction = { icon: 'add', onPress: () => router.push('/courses/new') } as const;
  return (
    <Screen>
      <StackHeader
        title={t('title')}
        subtitle={t('subtitle')}
        actions={<IconButton {...createAction} label={t('new')} variant="primary" />}
      />
      <PagedList
        query={query}
        subject={t('subject')}
        skeleton={<CourseListSkeleton />}
        renderItem={(course) => (
          <CourseCard course={course} onPress={() => router.push(`/courses/${course.id}`)}>
            <CourseFacts course={course} />
          </CourseCard>
        )}
        empty={
          <EmptyState
            icon="school-outline"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={{ ...createAction, label: t('createFirst') }}
          />
        }
      />
    </Screen>
  );
}
