import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { StackHeader } from '@/components/common/Header';
import { Screen, ScreenFooter, ScreenScroll } from '@/components/common/Screen';
import { closeScreen } from '@/services/navigation';

import { MemberCourseCard } from './MemberCourseCard';
import { MemberCourseLoader } from './MemberCourseLoader';
import { openMyCourses } from './openMyCourses';

export function CompletionScreen(): ReactNode {
  const { t } = useTranslation('courses', { keyPrefix: 'portal' });
  return (
    <MemberCourseLoader>
      {(course) => (
        <Screen>
          <StackHeader title={t('completion.header')} subtitle={course.workspaceName} />
          <ScreenScroll>
            <EmptyState
              icon="trophy"
              tone="green"
              title={t('completion.title')}
              message={t('completion.message')}
            />
            <MemberCourseCard course={course} onPress={closeScreen} />
          </ScreenScroll>
          <ScreenFooter>
            <Button label={t('myCourses.title')} onPress={openMyCourses} />
          </ScreenFooter>
        </Screen>
      )}
    </MemberCourseLoader>
  );
}
