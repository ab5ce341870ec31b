import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef } from 'react-native-reanimated';

import { AddButton } from '@/components/common/AddButton';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryContent } from '@/components/common/QueryContent';
import { ScreenFooter, ScreenScroll } from '@/components/common/Screen';
import { Footnote } from '@/components/common/Section';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { CourseResponse, ModuleOutline } from '@/services/api/generated';

import { CourseFooter } from './CourseFooter';
import { LessonList } from './LessonList';
import { ModuleList } from './ModuleList';
import { ModuleSheet } from './ModuleSheet';
import { useOutline } from './useOutline';

export function OutlineTab({ course }: { course: CourseResponse }): ReactNode {
  const { t } = useTranslation(['courses', 'common']);
  const { query, saveOrder } = useOutline(course.id);
  const scrollView = useAnimatedRef<Animated.ScrollView>();
  const newModuleSheet = useDisclosure();
  const [isSortingModules, setIsSortingModules] = useState(false);
  const addModule = { label: t('outline.addModule'), onPress: newModuleSheet.onOpen };

  function renderModules(modules: ModuleOutline[]): ReactNode {
    if (modules.length === 0)
      return (
        <EmptyState
          icon="albums-outline"
          title={t('outline.emptyTitle')}
          message={t('outline.emptyMessage')}
          action={{ ...addModule, icon: 'add' }}
        />
      );
    if (isSortingModules)
      return (
        <>
          <ModuleList modules={modules} scrollView={scrollView} onReorder={saveOrder} />
          <Footnote>{t('outline.reorderHint')}</Footnote>
        </>
      );
    return (
      <>
        <LessonList
          courseId={course.id}
          modules={modules}
          scrollView={scrollView}
          onReorder={saveOrder}
        />
        <AddButton {...addModule} />
        {modules.length > 1 && (
          <Button
            label={t('outline.reorderModules')}
            icon="swap-vertical"
            variant="link"
            onPress={() => setIsSortingModules(true)}
          />
        )}
      </>
    );
  }

  return (
    <>
      <QueryContent query={query} subject={t('outline.subject')}>
        {({ modules }) => <ScreenScroll ref={scrollView}>{renderModules(modules)}</ScreenScroll>}
      </QueryContent>
      {isSortingModules ? (
        <ScreenFooter>
          <Button label={t('common:actions.done')} onPress={() => setIsSortingModules(false)} />
        </ScreenFooter>
      ) : (
        <CourseFooter course={course} />
      )}
      <ModuleSheet {...newModuleSheet} courseId={course.id} />
    </>
  );
}
