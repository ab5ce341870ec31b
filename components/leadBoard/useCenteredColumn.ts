import { useState } from 'react';
import type Animated from 'react-native-reanimated';
import { type AnimatedRef, useAnimatedReaction, useScrollOffset } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getColumnIndex } from './boardGeometry';

/** Returns the index of the column at the center of `board`. Scroll events stay on the UI thread. */
export function useCenteredColumn(
  board: AnimatedRef<Animated.ScrollView>,
  boardWidth: number,
): number {
  const [centeredIndex, setCenteredIndex] = useState(0);
  const scrollOffset = useScrollOffset(board);
  useAnimatedReaction(
    () => getColumnIndex(scrollOffset.get() + boardWidth / 2, boardWidth),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setCenteredIndex, index);
    },
  );
  return centeredIndex;
}
