import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { Card } from './Card';

const PULSE_DURATION_MS = 800;

/** Pulses its children, which imitate the shape of the content. Reduced motion stops the pulse. */
export function Skeleton({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      style={{ gap: 8, opacity }}
    >
      {children}
    </Animated.View>
  );
}

/** `className` gives the width and height. */
export function SkeletonBlock({ className }: { className: string }): ReactNode {
  return <View className={`rounded-input bg-input ${className}`} />;
}

export function SkeletonRows({ rowCount }: { rowCount: number }): ReactNode {
  return Array.from({ length: rowCount }, (_, index) => (
    <Card key={index} className="flex-row items-center gap-3 p-3.5">
      <SkeletonBlock className="h-[42px] w-[42px]" />
      <View className="flex-1 gap-2">
        <SkeletonBlock className={index % 2 ? 'h-3.5 w-2/5' : 'h-3.5 w-1/2'} />
        <SkeletonBlock className="h-3 w-3/4" />
      </View>
    </Card>
  ));
}

/** The loading state of a whole screen of cards. */
export function ScreenSkeleton(): ReactNode {
  return (
    <View className="shrink grow overflow-hidden px-4 pt-3">
      <Skeleton>
        <SkeletonRows rowCount={6} />
      </Skeleton>
    </View>
  );
}
