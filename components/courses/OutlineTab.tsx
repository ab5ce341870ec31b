import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef } from 'react-native-reanimated';

import { AddButton } from '@/components/common/AddButton';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { IconTile } from '@/components/common/IconTile';
import { QueryContent } from '@/components/common/QueryContent';
import { Row } from '@/components/common/Row';
import { ScreenFooter, ScreenScroll, type ScrollViewRef } from '@/components/common/Screen';
import { DragHandle, SortableList } from '@/components/common/SortableList';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { CourseResponse, ModuleOutline } from '@/services/api/generated';

import { CourseFooter } from './CourseFooter';
import { LessonList } from './LessonList';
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
      return <ModuleList modules={modules} scrollView={scrollView} onReorder={saveOrder} />;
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

interface ModuleListProps {
  modules: ModuleOutline[];
  scrollView: ScrollViewRef;
  onReorder: (modules: ModuleOutline[]) => void;
}

function ModuleList({ modules, scrollView, onReorder }: ModuleListProps): ReactNode {
  const { t } = useTranslation('courses');
  return (
    <SortableList
      items={modules}
      getKey={({ id }) => id}
      scrollableRef={scrollView}
      onReorder={onReorder}
      renderItem={({ title, lessons }) => (
        <Card>
          <Row
            title={title}
            subtitle={t('lessonCount', { count: lessons.length })}
            leading={<IconTile icon="albums" tone="blue" />}
            action={<DragHandle label={t('outline.dragHandle', { title })} />}
          />
        </Card>
      )}
    />
  );
}
