import type { ReactNode } from 'react';
import { View } from 'react-native';
import Sortable, { type SortableGridProps } from 'react-native-sortables';

import { playImpactHaptic, playSelectionHaptic } from '@/services/haptics';

import { Icon } from './Icon';

type GridOptions<Item> = Pick<
  SortableGridProps<Item>,
  | 'dragActivationDelay'
  | 'enableActiveItemSnap'
  | 'itemsLayoutTransitionMode'
  | 'reorderTriggerOrigin'
  | 'rowGap'
  | 'scrollableRef'
>;

interface SortableListProps<Item> extends GridOptions<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  /** An item is dragged by the DragHandle or Sortable.Handle that this renders for it. */
  renderItem: (item: Item, index: number) => ReactNode;
  onReorder: (items: Item[], move: { key: string; toIndex: number }) => void;
}

export function SortableList<Item>({
  items,
  getKey,
  renderItem,
  onReorder,
  ...gridOptions
}: SortableListProps<Item>): ReactNode {
  return (
    <Sortable.Grid
      data={items}
      keyExtractor={getKey}
      rowGap={8}
      customHandle
      overDrag="vertical"
      activeItemScale={1.02}
      dragActivationDelay={0}
      {...gridOptions}
      onDragStart={playImpactHaptic}
      onOrderChange={playSelectionHaptic}
      onDragEnd={({ data, key, fromIndex, toIndex }) => {
        if (fromIndex !== toIndex) onReorder(data, { key, toIndex });
      }}
      renderItem={({ item, index }) => renderItem(item, index)}
    />
  );
}

export function DragHandle({ label }: { label: string }): ReactNode {
  return (
    <Sortable.Handle>
      <View role="img" aria-label={label} className="h-11 w-11 items-center justify-center">
        <Icon name="reorder-three" size={24} color="muted" />
      </View>
    </Sortable.Handle>
  );
}
