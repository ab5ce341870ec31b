import type { PropsWithChildren, ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 64;
// The distance that a flick would still travel in this time counts towards the swipe.
const MOMENTUM_SECONDS = 0.1;

interface SwipePagerProps extends PropsWithChildren {
  /** 1 is the next page and -1 the previous one. */
  onSwipe: (direction: 1 | -1) => void;
  fillsParent?: boolean;
}

export function SwipePager({ onSwipe, fillsParent = false, children }: SwipePagerProps): ReactNode {
  const offset = useSharedValue(0);
  const position = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const pan = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX / 2))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * MOMENTUM_SECONDS;
      if (isCompleted && Math.abs(distance) >= MIN_SWIPE_DISTANCE) {
        const direction = distance < 0 ? 1 : -1;
        // The new page enters from the side opposite to the one that the old page moved to.
        offset.set(direction * MIN_SWIPE_DISTANCE);
        scheduleOnRN(onSwipe, direction);
      }
      offset.set(withTiming(0));
    });
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={[fillsParent && { flex: 1 }, position]}>{children}</Animated.View>
    </GestureDetector>
  );
}
