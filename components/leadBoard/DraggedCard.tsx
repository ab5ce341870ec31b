import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { LocalContact } from '@/services/offline/localContacts';
import { FLOATING_SHADOW } from '@/utils/theme';

import { COLUMN_INSET } from './boardGeometry';
import { LeadSummary } from './LeadSummary';
import type { BoardDrag } from './useBoardDrag';

interface DraggedCardProps extends Pick<BoardDrag, 'position'> {
  contact: LocalContact;
  columnWidth: number;
}

/** A copy of the lifted card that follows the pointer above the columns, which would clip it. */
export function DraggedCard({ contact, position, columnWidth }: DraggedCardProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => {
    const current = position.get();
    if (!current) return { opacity: 0 };
    return {
      opacity: 1,
      transform: [
        { translateX: current.originX + current.translationX },
        { translateY: current.originY + current.translationY },
        { rotate: '3deg' },
      ],
    };
  });
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      <Animated.View style={[{ width: columnWidth - 2 * COLUMN_INSET }, animatedStyle]}>
        <View
          className="rounded-card border border-accent bg-card"
          style={{ boxShadow: FLOATING_SHADOW }}
        >
          <LeadSummary contact={contact} />
        </View>
      </Animated.View>
    </View>
  );
}
