import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import type { ScrollViewRef } from '@/components/common/Screen';
import { DragHandle, SortableList } from '@/components/common/SortableList';
import type { ModuleOutline } from '@/services/api/generated';

interface ModuleListProps {
  modules: ModuleOutline[];
  scrollView: ScrollViewRef;
  onReorder: (modules: ModuleOutline[]) => void;
}

export function ModuleList({ modules, scrollView, onReorder }: ModuleListProps): ReactNode {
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
