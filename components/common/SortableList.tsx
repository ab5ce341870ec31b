import type { ReactNode } from 'react';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { playImpactHaptic, playSelectionHaptic } from '@/services/haptics';

import { Icon } from './Icon';

interface SortableListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  /** An item is dragged by the DragHandle that this renders for it. */
  renderItem: (item: Item) => ReactNode;
  onReorder: (items: Item[]) => void;
}

export function SortableList<Item>({
  items,
  getKey,
  renderItem,
  onReorder,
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
      onDragStart={playImpactHaptic}
      onOrderChange={playSelectionHaptic}
      onDragEnd={({ data, fromIndex, toIndex }) => {
        if (fromIndex !== toIndex) onReorder(data);
      }}
      renderItem={({ item }) => renderItem(item)}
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
