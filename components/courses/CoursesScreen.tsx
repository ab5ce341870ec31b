import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { StackHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { Touchable } from '@/components/common/Touchable';
import { CourseCover } from '@/components/portal/CourseCover';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { CourseResponse } from '@/services/api/generated';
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
        renderItem={(course) => <CourseCard course={course} />}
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

function CourseCard({ course }: { course: CourseResponse }): ReactNode {
  return (
    <Card>
      <Touchable onPress={() => router.push(`/courses/${course.id}`)} className="gap-2.5 p-3.5">
        <CourseCover course={course} />
        <View className="gap-0.5">
          <AppText variant="heading" numberOfLines={2}>
            {course.title}
          </AppText>
          <CourseFacts course={course} />
        </View>
      </Touchable>
    </Card>
  );
}
