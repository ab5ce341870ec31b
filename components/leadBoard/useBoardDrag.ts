import { useEffect, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import type Animated from 'react-native-reanimated';
import {
  type AnimatedRef,
  clamp,
  measure,
  scrollTo,
  type SharedValue,
  useAnimatedReaction,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Stage } from '@/services/api/generated';
import { playImpactHaptic, playSelectionHaptic } from '@/services/haptics';
import type { LocalContact } from '@/services/offline/localContacts';
import { STAGES } from '@/utils/stages';

import { getColumnIndex, getMaxScrollOffset, getScrollVelocity } from './boardGeometry';

const LONG_PRESS_MS = 250;

interface DragPosition {
  /** The card's top left corner within the board when it was lifted. */
  originX: number;
  originY: number;
  translationX: number;
  translationY: number;
  pointerX: number;
}

export interface BoardDrag {
  draggedContact: LocalContact | null;
  /** The column under the pointer. */
  targetStage: Stage | undefined;
  position: SharedValue<DragPosition | null>;
  createGesture: (contact: LocalContact) => PanGesture;
}

/** Drags cards across `board`, which spans the screen's width, and scrolls it near its edges. */
export function useBoardDrag(
  board: AnimatedRef<Animated.ScrollView>,
  boardWidth: number,
  onDrop: (contact: LocalContact, stage: Stage) => void,
): BoardDrag {
  const [draggedContact, setDraggedContact] = useState<LocalContact | null>(null);
  const [targetIndex, setTargetIndex] = useState<number | null>(null);
  const position = useSharedValue<DragPosition | null>(null);
  const reportedScrollOffset = useScrollOffset(board);
  // Scroll events lag behind scrollTo, so a drag keeps its own offset.
  const scrollOffset = useSharedValue(0);

  const autoScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    const current = position.get();
    const velocity =
      current && getScrollVelocity(current.pointerX, current.translationX, boardWidth);
    if (!velocity) return;
    const offset = scrollOffset.get() + velocity * (timeSincePreviousFrame ?? 0);
    scrollOffset.set(clamp(offset, 0, getMaxScrollOffset(boardWidth)));
    scrollTo(board, scrollOffset.get(), 0, false);
  }, false);
  useEffect(() => autoScroll.setActive(draggedContact !== null), [autoScroll, draggedContact]);

  useAnimatedReaction(
    () => {
      const current = position.get();
      return current && getColumnIndex(current.pointerX + scrollOffset.get(), boardWidth);
    },
    (index, previousIndex) => {
      if (index === previousIndex) return;
      scheduleOnRN(setTargetIndex, index);
      if (index !== null && previousIndex !== null) scheduleOnRN(playSelectionHaptic);
    },
  );

  function createGesture(contact: LocalContact): PanGesture {
    function liftCard(): void {
      playImpactHaptic();
      setDraggedContact(contact);
    }

    function dropCard(columnIndex: number, isCompleted: boolean): void {
      setDraggedContact(null);
      // A refetch during the drag can recycle the row, so `contact` may be another contact by now.
      const stage = STAGES[columnIndex];
      if (isCompleted && draggedContact && stage) onDrop(draggedContact, stage);
    }

    return Gesture.Pan()
      .activateAfterLongPress(LONG_PRESS_MS)
      .onStart(({ absoluteX, absoluteY, x, y }) => {
        const originY = absoluteY - y - (measure(board)?.pageY ?? 0);
        scrollOffset.set(reportedScrollOffset.get());
        position.set({
          originX: absoluteX - x,
          originY,
          translationX: 0,
          translationY: 0,
          pointerX: absoluteX,
        });
        scheduleOnRN(liftCard);
      })
      .onUpdate(({ absoluteX, translationX, translationY }) => {
        position.set(
          (current) => current && { ...current, translationX, translationY, pointerX: absoluteX },
        );
      })
      .onEnd(({ absoluteX }, isCompleted) => {
        position.set(null);
        scheduleOnRN(
          dropCard,
          getColumnIndex(absoluteX + scrollOffset.get(), boardWidth),
          isCompleted,
        );
      });
  }

  const targetStage = targetIndex === null ? undefined : STAGES[targetIndex];
  return { draggedContact, targetStage, position, createGesture };
}
