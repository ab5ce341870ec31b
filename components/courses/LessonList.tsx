import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { ScrollViewRef } from '@/components/common/Screen';
import { SortableList } from '@/components/common/SortableList';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { ModuleOutline } from '@/services/api/generated';

import { type OutlineRow, flattenOutline, groupOutline, isModule } from './outlineOrder';
import { OutlineRowMenu } from './OutlineRowMenu';
import { LessonCard, ModuleHeading } from './OutlineRows';

interface LessonListProps {
  courseId: string;
  modules: ModuleOutline[];
  scrollView: ScrollViewRef;
  onReorder: (modules: ModuleOutline[]) => void;
}

/** One sortable list of headings and lessons, so that a lesson can be dragged to any module. */
export function LessonList({
  courseId,
  modules,
  scrollView,
  onReorder,
}: LessonListProps): ReactNode {
  const menu = useDisclosure();
  const [menuRow, setMenuRow] = useState<OutlineRow>();
  // The first heading is outside the list, so that no lesson can be dropped above it.
  const [firstRow, ...sortableRows] = flattenOutline(modules);
  if (!firstRow) return null;

  function renderRow(row: OutlineRow): ReactNode {
    function openMenu(): void {
      setMenuRow(row);
      menu.onOpen();
    }

    return isModule(row) ? (
      <ModuleHeading
        courseModule={row}
        number={modules.indexOf(row) + 1}
        onAddLesson={() => router.push(`/courses/${courseId}/lessons/new?moduleId=${row.id}`)}
        onOpenMenu={openMenu}
      />
    ) : (
      <LessonCard
        lesson={row}
        onPress={() => router.push(`/courses/${courseId}/lessons/${row.id}`)}
        onOpenMenu={openMenu}
      />
    );
  }

  return (
    <>
      {renderRow(firstRow)}
      <SortableList
        items={sortableRows}
        scrollableRef={scrollView}
        getKey={({ id }) => id}
        onReorder={(rows) => onReorder(groupOutline([firstRow, ...rows]))}
        renderItem={renderRow}
      />
      {menuRow && (
        <OutlineRowMenu
          {...menu}
          row={menuRow}
          courseId={courseId}
          modules={modules}
          onReorder={onReorder}
        />
      )}
    </>
  );
}
